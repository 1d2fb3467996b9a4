import { findCurrency } from '../../reference/money/currencies';
import { memoizePlan } from '../context';
import { listLocalCurrencies } from './currencies';
import { describeRateSource, formatRate } from './rateFormat';
import { findActiveRate, getHomeCurrency } from './rates';

export interface MoneyFact {
  label: string;
  value: string;
}

/** The money plan as lines of text, for the exported document. */
export const listMoneyFacts = memoizePlan((trip, { profile }): MoneyFact[] =>
  listLocalCurrencies(trip).flatMap((code) => {
    const rate = findActiveRate(trip.money, getHomeCurrency(trip, profile), code);
    return [
      { label: 'Currency', value: `${findCurrency(code)?.name} (${code})` },
      ...(rate
        ? [{ label: 'Rate', value: `${formatRate(rate)}. ${describeRateSource(rate)}.` }]
        : []),
    ];
  }),
);
