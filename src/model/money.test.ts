import Big from 'big.js';
import fc from 'fast-check';
import { formatDecimal, parseDecimal, type DecimalSeparator } from './money';

const separatorArbitrary = fc.constantFrom<DecimalSeparator>('.', ',');
const amountArbitrary = fc
  .bigInt({ min: 0n, max: 10n ** 18n })
  .map((cents) => new Big(String(cents)).div(100).toFixed());

describe('parseDecimal', () => {
  it.each([
    ['12,50', '12.5'],
    ['12.50', '12.5'],
    ['1.150,32', '1150.32'],
    ['1,150.32', '1150.32'],
    ['1 200', '1200'],
    ['1\u202f200,5', '1200.5'],
    ['1’200.50', '1200.5'],
    ['12,34,567', '1234567'],
    ['1.234.567', '1234567'],
    ['0,125', '0.125'],
    [',5', '0.5'],
    ['12.', '12'],
    [' 007 ', '7'],
  ])('parses "%s" as %s in either locale', (text, expected) => {
    expect(parseDecimal(text, '.')).toBe(expected);
    expect(parseDecimal(text, ',')).toBe(expected);
  });

  it.each([
    ['1,250', '.', '1250'],
    ['1,250', ',', '1.25'],
    ['1.250', '.', '1.25'],
    ['1.250', ',', '1250'],
  ] as const)(
    'resolves the ambiguous "%s" by the locale separator "%s"',
    (text, separator, expected) => {
      expect(parseDecimal(text, separator)).toBe(expected);
    },
  );

  it.each(['', ' ', '.', 'abc', '-5', '1e3', '1,2,3', '1.2.3', '12 5', '1,150.32.5', '1,5.25'])(
    'rejects "%s"',
    (text) => {
      expect(parseDecimal(text, '.')).toBeUndefined();
    },
  );

  it('parses every amount that formatDecimal writes', () => {
    fc.assert(
      fc.property(amountArbitrary, separatorArbitrary, (amount, separator) => {
        expect(parseDecimal(formatDecimal(amount, 2), separator)).toBe(amount);
      }),
    );
  });

  it('returns a plain decimal or undefined for any mix of digits and separators', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'0159., ’') });
    fc.assert(
      fc.property(textArbitrary, separatorArbitrary, (text, separator) => {
        expect(parseDecimal(text, separator) ?? '0').toMatch(/^\d+(\.\d+)?$/);
      }),
    );
  });
});

describe('formatDecimal', () => {
  it.each([
    ['1.005', 2, '1.01'],
    ['1.0049', 2, '1.00'],
    ['2.5', 0, '3'],
    ['999999.995', 2, '1,000,000.00'],
    ['1234.5678', 4, '1,234.5678'],
  ])('formats %s to %i digits as %s', (amount, digits, expected) => {
    expect(formatDecimal(amount, digits)).toBe(expected);
  });
});
