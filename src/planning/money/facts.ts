import type { Trip } from '../../model/trip';
import { formatCurrencyName } from '../../reference/money/currencies';
import { getCountryNameInSentence } from '../../reference/places/countries';
import { memoizePlan } from '../context';
import { describeCashPlan } from './cashPlan';
import { listForeignCountries, listForeignCurrencies, listLocalCurrencies } from './currencies';
import { describePayment, getTippingLabel, listTippingDetails } from './customs';
import { describeRateSource, formatRate } from './rateFormat';
import { findActiveRate, getHomeCurrency } from './rates';
import { planSim, SIM_LABELS, type SimPlan } from './simPlan';

interface MoneyFact {
  label: string;
  value: string;
}

function listCurrencyFacts(trip: Trip, homeCurrency: string, currency: string): MoneyFact[] {
  const currencyFact = { label: 'Currency', value: formatCurrencyName(currency) };
  const rate = findActiveRate(trip.money, homeCurrency, currency);
  if (!rate) return [currencyFact];
  const credit = rate.source === 'fetched' && rate.credit ? ` (${rate.credit.label})` : '';
  return [
    currencyFact,
    { label: 'Rate', value: `${formatRate(rate)}. ${describeRateSource(rate)}${credit}.` },
  ];
}

function listCustomFacts(countryCode: string): MoneyFact[] {
  const country = getCountryNameInSentence(countryCode);
  const tipping = [getTippingLabel(countryCode), ...listTippingDetails(countryCode)].join('. ');
  return [
    { label: `Paying in ${country} (general guidance)`, value: describePayment(countryCode) },
    { label: `Tipping in ${country} (general guidance)`, value: `${tipping}.` },
  ];
}

function describeSimChoice(
  { money: { simChoice } }: Trip,
  { dataGb, recommendation }: SimPlan,
): string {
  return simChoice === 'undecided'
    ? `Not chosen yet. Suggested: ${SIM_LABELS[recommendation.option]}, about ${dataGb} GB.`
    : `${SIM_LABELS[simChoice]}, about ${dataGb} GB.`;
}

/** The money plan as lines of text, for the exported document. */
export const listMoneyFacts = memoizePlan((trip, context): MoneyFact[] => {
  const { profile } = context;
  const homeCurrency = getHomeCurrency(trip, profile);
  const cashPlan = describeCashPlan(trip, profile);
  const simPlan = planSim(trip, context);
  const foreignCountries = listForeignCountries(trip, profile);
  // That the home currency is in use is worth saying only abroad.
  const currencies =
    foreignCountries.length > 0 ? listLocalCurrencies(trip) : listForeignCurrencies(trip, profile);
  return [
    ...currencies.flatMap((code) => listCurrencyFacts(trip, homeCurrency, code)),
    ...(cashPlan ? [{ label: 'Cash', value: `${cashPlan.total}. ${cashPlan.perDay}.` }] : []),
    ...foreignCountries.flatMap(listCustomFacts),
    ...(simPlan ? [{ label: 'Mobile data', value: describeSimChoice(trip, simPlan) }] : []),
  ];
});
