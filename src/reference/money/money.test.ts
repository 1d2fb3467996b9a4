import { findAirport } from '../places/airports';
import { listCountries } from '../places/countries';
import { findCurrency, formatMoney, listCurrencies } from './currencies';
import { findTipping } from './customs';
import payments from './payments.json';
import { hasEuRoaming } from './roaming';
import { searchCurrencies } from './searchCurrencies';
import tipping from './tipping.json';

describe('currencies', () => {
  it('covers the currency of every country', () => {
    expect(listCountries().filter(({ currency }) => currency && !findCurrency(currency))).toEqual(
      [],
    );
  });

  it.each([
    ['1150.315', 'EUR', '1,150.32 EUR'],
    ['16239.5', 'JPY', '16,240 JPY'],
    ['1.2345', 'KWD', '1.235 KWD'],
  ])('formats %s with the digits of %s', (amount, code, expected) => {
    expect(formatMoney(amount, code)).toBe(expected);
  });
});

describe('searchCurrencies', () => {
  it.each([
    ['jpy', 'JPY'],
    ['Yen', 'JPY'],
    ['euros', 'EUR'],
    ['dollar', 'USD'],
    ['sterling', 'GBP'],
    ['€', 'EUR'],
    ['$', 'USD'],
    ['france', 'EUR'],
    ['uk', 'GBP'],
    ['złoty', 'PLN'],
    ['vietn', 'VND'],
  ])('ranks the expected currency first for "%s"', (query, expected) => {
    expect(searchCurrencies(query)[0]?.code).toBe(expected);
  });

  it('lists every currency for an empty query', () => {
    expect(searchCurrencies(' ')).toHaveLength(listCurrencies().length);
  });

  it('returns nothing for an unknown term', () => {
    expect(searchCurrencies('zzzz')).toEqual([]);
  });
});

describe('customs', () => {
  it('has tipping guidance for more than 110 countries', () => {
    expect(listCountries().filter(({ code }) => findTipping(code)).length).toBeGreaterThan(110);
  });

  it.each([tipping, payments])('lists each country once in "$title"', ({ records }) => {
    expect(new Set(records.map(([code]) => code)).size).toBe(records.length);
  });
});

describe('hasEuRoaming', () => {
  it.each([
    ['DE', 'CDG', true],
    ['DE', 'KEF', true],
    ['DE', 'RUN', true],
    ['DE', 'RMO', true],
    ['NO', 'RMO', false],
    ['DE', 'ZRH', false],
    ['DE', 'LHR', false],
    ['GB', 'CDG', false],
    ['DE', 'ECN', false],
  ])('for a plan from %s at %s is %s', (homeCountry, iata, expected) => {
    expect(hasEuRoaming(homeCountry, findAirport(iata)!)).toBe(expected);
  });
});
