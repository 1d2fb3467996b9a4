import { toFileName } from './fileName';

test.each([
  ['Tokyo in June', 'Tokyo in June'],
  ['Rome/Naples: 50% "off"?', 'Rome Naples 50 off'],
  ['../東京 🗼', '東京 🗼'],
  ['🗼'.repeat(61), '🗼'.repeat(60)],
  [' ./ ', 'Trip'],
])('names the file of %j %j', (tripName, expected) => {
  expect(toFileName(tripName)).toBe(expected);
});
