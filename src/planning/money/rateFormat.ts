import Big from 'big.js';
import { formatDate } from '../../model/dateFormat';
import { countFractionDigits, formatDecimal, type Decimal } from '../../model/money';
import type { ExchangeRate } from '../../model/moneyPlan';
import { convertAmount, type ActiveRate } from './rates';

const RATE_SIGNIFICANT_DIGITS = 7;
/** A smaller rate is mostly leading zeros, so it is shown in the other direction. */
const MIN_READABLE_RATE = 0.1;

/** Units of the other currency for one unit of `fromCurrency`, rounded for display. */
export function getUnitRate(rate: ExchangeRate, fromCurrency: string): Decimal {
  return new Big(convertAmount('1', fromCurrency, rate))
    .prec(RATE_SIGNIFICANT_DIGITS, Big.roundHalfUp)
    .toFixed();
}

/** "1 EUR = 162.4 JPY" */
export function formatRate(rate: ExchangeRate): string {
  const { base, quote } = rate;
  const [from, to] = new Big(rate.rate).lt(MIN_READABLE_RATE) ? [quote, base] : [base, quote];
  const unitRate = getUnitRate(rate, from);
  return `1 ${from} = ${formatDecimal(unitRate, countFractionDigits(unitRate))} ${to}`;
}

export function describeRateSource(rate: ActiveRate): string {
  const date = formatDate(rate.date);
  if (rate.source === 'manual') return `Your rate, entered ${date}`;
  return rate.isSample
    ? `Sample reference rate of ${date}, not a real one`
    : `Reference rate of ${date}`;
}
