import Big from 'big.js';
import type { IsoDate } from '../../model/dates';
import type { Decimal } from '../../model/money';
import type { ExchangeRate, FetchedRate, MoneyPlan } from '../../model/moneyPlan';
import type { Profile } from '../../model/profile';
import type { Trip } from '../../model/trip';
import { findCountry } from '../../reference/places/countries';
import { getHomeCountry } from '../route/stays';

/** For a home country that has no currency. */
const FALLBACK_CURRENCY = 'USD';

export type ActiveRate =
  (ExchangeRate & { source: 'manual' }) | (FetchedRate & { source: 'fetched' });

interface DatedRate {
  /** Units of the quote currency for one unit of the base currency. */
  rate: Decimal;
  date: IsoDate;
}

export function getHomeCurrency(trip: Trip, profile: Profile): string {
  const homeCountry = findCountry(getHomeCountry(trip, profile));
  return profile.homeCurrency || homeCountry?.currency || FALLBACK_CURRENCY;
}

function isRateForPair({ base, quote }: ExchangeRate, first: string, second: string): boolean {
  return (base === first && quote === second) || (base === second && quote === first);
}

/** Finds the rate between two currencies, in whichever direction it was stored. */
export function findPairRate<Rate extends ExchangeRate>(
  rates: readonly Rate[],
  first: string,
  second: string,
): Rate | undefined {
  return rates.find((rate) => isRateForPair(rate, first, second));
}

export function removePairRate<Rate extends ExchangeRate>(
  rates: readonly Rate[],
  first: string,
  second: string,
): Rate[] {
  return rates.filter((rate) => !isRateForPair(rate, first, second));
}

export function upsertPairRate<Rate extends ExchangeRate>(
  rates: readonly Rate[],
  rate: Rate,
): Rate[] {
  return [...removePairRate(rates, rate.base, rate.quote), rate];
}

/** The fetched rate when that source is chosen and one is stored, otherwise the manual rate. */
export function findActiveRate(
  plan: MoneyPlan,
  first: string,
  second: string,
): ActiveRate | undefined {
  const fetchedRate = findPairRate(plan.fetchedRates, first, second);
  if (fetchedRate && plan.rateSource === 'fetched') return { ...fetchedRate, source: 'fetched' };
  const manualRate = findPairRate(plan.manualRates, first, second);
  return manualRate && { ...manualRate, source: 'manual' };
}

/** Converts to the rate's other currency. The result is unrounded, so that display rounds once. */
export function convertAmount(
  amount: Decimal,
  fromCurrency: string,
  { base, rate }: ExchangeRate,
): Decimal {
  const value = new Big(amount);
  return (fromCurrency === base ? value.times(rate) : value.div(rate)).toFixed();
}

export function findDatedRate(trip: Trip, base: string, quote: string): DatedRate | undefined {
  const activeRate = findActiveRate(trip.money, base, quote);
  return activeRate && { rate: convertAmount('1', base, activeRate), date: activeRate.date };
}
