import Big from 'big.js';
import { formatDate } from '../../model/dateFormat';
import { countFractionDigits, formatDecimal } from '../../model/money';
import type { ExchangeRate } from '../../model/moneyPlan';
import type { ActiveRate } from './rates';

const RATE_SIGNIFICANT_DIGITS = 7;

/** "1 EUR = 162.4 JPY" */
export function formatRate({ base, quote, rate }: ExchangeRate): string {
  const rounded = new Big(rate).prec(RATE_SIGNIFICANT_DIGITS, Big.roundHalfUp).toFixed();
  return `1 ${base} = ${formatDecimal(rounded, countFractionDigits(rounded))} ${quote}`;
}

export function describeRateSource(rate: ActiveRate): string {
  const date = formatDate(rate.date);
  if (rate.source === 'manual') return `Your rate, entered ${date}`;
  return rate.isSample
    ? `Sample reference rate of ${date}, not a real one`
    : `Reference rate of ${date}`;
}
