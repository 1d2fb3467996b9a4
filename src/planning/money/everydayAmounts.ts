import Big from 'big.js';
import type { Decimal } from '../../model/money';
import type { ExchangeRate } from '../../model/moneyPlan';
import { convertAmount } from './rates';

const MULTIPLIERS = [1, 5, 10, 20, 50, 100];

/**
 * Round local prices from a snack to a dinner. The scale is the power of ten nearest to one unit of
 * the stronger currency: 100 for the yen against the pound, 1 for the euro against the yen.
 */
export function listEverydayAmounts(rate: ExchangeRate, homeCurrency: string): Decimal[] {
  const localPerHomeUnit = Number(convertAmount('1', homeCurrency, rate));
  const exponent = Math.max(0, Math.round(Math.log10(localPerHomeUnit)));
  return MULTIPLIERS.map((multiplier) => new Big(10).pow(exponent).times(multiplier).toFixed());
}
