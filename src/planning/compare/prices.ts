import Big from 'big.js';
import { removeDuplicates } from '../../model/collections';
import type { IsoDate } from '../../model/dates';
import type { Option } from '../../model/leg';
import { formatDecimal, type Decimal } from '../../model/money';
import type { Trip } from '../../model/trip';
import { formatMoney, getCurrencyDigits } from '../../reference/money/currencies';
import { findDatedRate } from '../money/rates';

/** The prices of several options in one currency. */
export interface ComparablePrices {
  currency: string;
  /** By option id, rounded to the digits of `currency`. */
  amounts: Map<string, Big>;
  /** The date of the oldest rate used. Undefined when nothing was converted. */
  rateDate: IsoDate | undefined;
}

/** Leaves the decimals off a whole amount: "140 EUR", "139.50 EUR". */
export function formatPrice(amount: Decimal, currency: string): string {
  const isWhole = new Big(amount).mod(1).eq(0);
  return isWhole ? `${formatDecimal(amount, 0)} ${currency}` : formatMoney(amount, currency);
}

function convertPrices(
  trip: Trip,
  options: readonly Option[],
  currency: string,
): ComparablePrices | undefined {
  const prices: ComparablePrices = { currency, amounts: new Map(), rateDate: undefined };
  for (const option of options) {
    let amount = new Big(option.price);
    if (option.currency !== currency) {
      const datedRate = findDatedRate(trip, option.currency, currency);
      if (!datedRate) return undefined;
      amount = amount.times(datedRate.rate);
      if (!prices.rateDate || datedRate.date < prices.rateDate) prices.rateDate = datedRate.date;
    }
    prices.amounts.set(option.id, amount.round(getCurrencyDigits(currency), Big.roundHalfUp));
  }
  return prices;
}

/** Undefined unless `pricedOptions` share a currency or the trip holds dated rates between them. */
export function findComparablePrices(
  trip: Trip,
  pricedOptions: readonly Option[],
): ComparablePrices | undefined {
  return removeDuplicates(pricedOptions.map(({ currency }) => currency))
    .map((currency) => convertPrices(trip, pricedOptions, currency))
    .find((prices) => prices !== undefined);
}
