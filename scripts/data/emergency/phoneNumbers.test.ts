import { toInternationalNumber } from './phoneNumbers';

it.each([
  ['[44] (0) 20-7946-0123', 'GB', '+44 20 7946 0123'],
  ['Phone: (+44 020) 7946 0123 or 7946 0456', 'GB', '+44 20 7946 0123'],
  ['+(44)(20) 7946-0123 (5pm-8am)', 'GB', '+44 20 7946 0123'],
  ['(011) [44]-20-7946-0123', 'GB', '+44 20 7946 0123'],
  ['(246) 555-0123', 'BB', '+1 246 555 0123'],
  ['020 7946 0123', 'GB', undefined],
  ['+44 20 7946 0123', 'FR', undefined],
])('toInternationalNumber(%s, %s) is %s', (text, countryCode, expected) => {
  expect(toInternationalNumber(text, countryCode)).toBe(expected);
});
