import Big from 'big.js';
import type { Profile } from '../../model/profile';
import { formatCount, formatList } from '../../model/text';
import type { Trip } from '../../model/trip';
import { formatMoney } from '../../reference/money/currencies';
import { countTripDays } from '../route/tripDates';
import { getBudgetCurrency, listLocalCurrencies } from './currencies';
import { convertAmount, findActiveRate } from './rates';

interface CashPlan {
  /** "200.00 GBP", followed by ", about 38,100 JPY" for each local currency that has a rate. */
  total: string;
  /** "18.18 GBP a day for 11 days" */
  perDay: string;
}

/** Returns undefined until an amount above zero is entered. */
export function describeCashPlan(trip: Trip, profile: Profile): CashPlan | undefined {
  const { cashAmount } = trip.money;
  if (Number(cashAmount) === 0) return undefined;
  const currency = getBudgetCurrency(trip, profile);
  const localAmounts = listLocalCurrencies(trip).flatMap((localCurrency) => {
    const rate = findActiveRate(trip.money, currency, localCurrency);
    return rate ? formatMoney(convertAmount(cashAmount, currency, rate), localCurrency) : [];
  });
  const equivalent = localAmounts.length > 0 ? `, about ${formatList(localAmounts, 'or')}` : '';
  const dayCount = countTripDays(trip);
  const dailyAmount = new Big(cashAmount).div(dayCount).toFixed();
  return {
    total: `${formatMoney(cashAmount, currency)}${equivalent}`,
    perDay: `${formatMoney(dailyAmount, currency)} a day for ${formatCount(dayCount, 'day')}`,
  };
}
