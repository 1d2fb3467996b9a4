import Big from 'big.js';
import fc from 'fast-check';
import { buildMoneyTrip, FETCHED_RATE, MANUAL_RATE } from '../../../test/support/moneyTrips';
import { EMPTY_PROFILE } from '../../model/profile';
import { roundMoney } from '../../reference/money/currencies';
import { listEverydayAmounts } from './everydayAmounts';
import { describeRateSource, formatRate } from './rateFormat';
import { convertAmount, findDatedRate, getHomeCurrency, upsertPairRate } from './rates';

describe('getHomeCurrency', () => {
  it.each([
    [{}, 'GBP'],
    [{ homeCountry: 'US' }, 'USD'],
    [{ homeCountry: 'US', homeCurrency: 'CHF' }, 'CHF'],
  ])('for a London departure and the profile %j is %s', (profile, expected) => {
    expect(getHomeCurrency(buildMoneyTrip(), { ...EMPTY_PROFILE, ...profile })).toBe(expected);
  });
});

describe('findDatedRate', () => {
  const bothRates = { manualRates: [MANUAL_RATE], fetchedRates: [FETCHED_RATE] };

  it.each([
    ['manual', { rate: '190', date: '2027-01-02' }],
    ['fetched', { rate: '200', date: '2027-01-07' }],
  ] as const)('uses the %s rate when that source is chosen', (rateSource, expected) => {
    expect(findDatedRate(buildMoneyTrip({ ...bothRates, rateSource }), 'GBP', 'JPY')).toEqual(
      expected,
    );
  });

  it('falls back to the manual rate when none was fetched', () => {
    const trip = buildMoneyTrip({ manualRates: [MANUAL_RATE], rateSource: 'fetched' });
    expect(findDatedRate(trip, 'GBP', 'JPY')?.rate).toBe('190');
  });

  it('inverts a rate stored in the other direction', () => {
    const trip = buildMoneyTrip({ ...bothRates, rateSource: 'fetched' });
    expect(findDatedRate(trip, 'JPY', 'GBP')?.rate).toBe('0.005');
  });

  it('never applies a rate to another pair', () => {
    expect(findDatedRate(buildMoneyTrip(bothRates), 'GBP', 'EUR')).toBeUndefined();
  });
});

describe('convertAmount', () => {
  it('rounds an exact half up, where binary floating point would round down', () => {
    const rate = { ...MANUAL_RATE, quote: 'EUR', rate: '1.005' };
    expect(roundMoney(convertAmount('1', 'GBP', rate), 'EUR')).toBe('1.01');
  });

  it('returns the original amount when converted there and back', () => {
    fc.assert(
      fc.property(fc.nat(), fc.integer({ min: 1 }), (cents, scaledRate) => {
        const amount = new Big(cents).div(100).toFixed();
        const rate = { ...MANUAL_RATE, rate: new Big(scaledRate).div(10_000).toFixed() };
        expect(convertAmount(convertAmount(amount, 'GBP', rate), 'JPY', rate)).toBe(amount);
      }),
    );
  });
});

describe('upsertPairRate', () => {
  it('replaces the rate stored in the other direction', () => {
    const inverseRate = { ...MANUAL_RATE, base: 'JPY', quote: 'GBP', rate: '0.005' };
    expect(upsertPairRate([MANUAL_RATE], inverseRate)).toEqual([inverseRate]);
  });
});

describe('rate display', () => {
  it.each([
    ['EUR', 'JPY', '162.4', '1 EUR = 162.4 JPY'],
    ['EUR', 'GBP', '0.85', '1 EUR = 0.85 GBP'],
    ['VND', 'EUR', '0.00004', '1 EUR = 25,000 VND'],
  ])('formats %s to %s at %s', (base, quote, rate, expected) => {
    expect(formatRate({ ...MANUAL_RATE, base, quote, rate })).toBe(expected);
  });

  it('labels a fetched rate as a reference with its date', () => {
    expect(describeRateSource({ ...FETCHED_RATE, source: 'fetched' })).toBe(
      'Reference rate of 7 Jan 2027',
    );
  });

  it.each([
    ['GBP', ['100', '500', '1000', '2000', '5000', '10000']],
    ['JPY', ['1', '5', '10', '20', '50', '100']],
  ])('scales the everyday amounts for the home currency %s', (homeCurrency, expected) => {
    expect(listEverydayAmounts(MANUAL_RATE, homeCurrency)).toEqual(expected);
  });
});
