import Big from 'big.js';
import { removeDuplicates } from '../../model/collections';
import type { Decimal } from '../../model/money';
import type { DataUse, SimOption } from '../../model/moneyPlan';
import { formatCount } from '../../model/text';
import { formatMoney } from '../../reference/money/currencies';
import { hasEuRoaming } from '../../reference/money/roaming';
import { formatCountryList } from '../../reference/places/countries';
import { memoizePlan } from '../context';
import { getHomeCountry, listStays } from '../route/stays';
import { countTripDays } from '../route/tripDates';
import { getBudgetCurrency, listForeignCountries } from './currencies';

/** In ascending order of effort, which breaks a tie in price. */
export const SIM_OPTIONS: readonly SimOption[] = ['roaming', 'eSIM', 'localSIM'];

export const SIM_LABELS: Record<SimOption, string> = {
  roaming: 'Roaming',
  eSIM: 'eSIM',
  localSIM: 'Local SIM',
};

const DAILY_DATA_MB: Record<DataUse, number> = { light: 300, regular: 700, heavy: 2000 };
const MB_PER_GB = 1000;

const ROAMING_LIMITS = { dayCount: 3, dataGb: 3 };
const LOCAL_SIM_THRESHOLDS_PER_COUNTRY = { dayCount: 28, dataGb: 20 };
/** A network may add charges once four months are spent mostly abroad. */
const EU_FAIR_USE_DAYS = 120;

interface SimNeeds {
  dayCount: number;
  dataGb: number;
  countries: string[];
  /** The subset of `countries` where EU roaming does not apply to the user's plan. */
  chargedCountries: string[];
  /** The whole-trip cost, in `currency`, of each option that has a price. */
  costs: Partial<Record<SimOption, Decimal>>;
  currency: string;
}

interface Recommendation {
  option: SimOption;
  reason: string;
}

export interface SimPlan extends SimNeeds {
  recommendation: Recommendation;
}

function recommendEuRoaming({
  chargedCountries,
  dayCount,
  costs,
}: SimNeeds): Recommendation | undefined {
  // An entered roaming price means that the user's own plan is not covered.
  const isCharged = chargedCountries.length > 0 || Number(costs.roaming ?? 0) > 0;
  if (isCharged || dayCount > EU_FAIR_USE_DAYS) return undefined;
  return {
    option: 'roaming',
    reason:
      'EU roaming rules let a plan from your home country work there at its home prices. Your network may cap the data.',
  };
}

function recommendByPrice({ costs, currency }: SimNeeds): Recommendation | undefined {
  const [cheapest, runnerUp] = SIM_OPTIONS.flatMap((option) => {
    const cost = costs[option];
    return cost === undefined ? [] : { option, cost };
  }).sort((left, right) => new Big(left.cost).cmp(right.cost));
  if (!cheapest) return undefined;
  const { option, cost } = cheapest;
  if (Number(cost) === 0)
    return { option, reason: 'By the price you entered, it costs nothing extra.' };
  if (!runnerUp) return undefined;
  const comparison = `${formatMoney(cost, currency)} for the trip, against ${formatMoney(runnerUp.cost, currency)}`;
  return { option, reason: `No price you entered is lower: ${comparison} for the next best.` };
}

function recommendByUse({ dayCount, dataGb, countries }: SimNeeds): Recommendation {
  if (dayCount <= ROAMING_LIMITS.dayCount && dataGb <= ROAMING_LIMITS.dataGb)
    return {
      option: 'roaming',
      reason: `For ${formatCount(dayCount, 'day')}, a roaming pass usually costs little and needs no setting up.`,
    };
  if (
    dayCount / countries.length >= LOCAL_SIM_THRESHOLDS_PER_COUNTRY.dayCount ||
    dataGb / countries.length >= LOCAL_SIM_THRESHOLDS_PER_COUNTRY.dataGb
  )
    return {
      option: 'localSIM',
      reason:
        'For a long stay or a lot of data, a local plan usually costs least and gives you a local number.',
    };
  const benefit =
    countries.length > 1
      ? `One regional eSIM can cover ${formatCountryList(countries)}`
      : 'An eSIM usually costs less than roaming for this much data';
  return { option: 'eSIM', reason: `${benefit}, and it works as you land.` };
}

function describePartialEuRoaming({ countries, chargedCountries }: SimNeeds): string {
  if (chargedCountries.length === 0 || chargedCountries.length === countries.length) return '';
  return ` EU roaming covers part of this trip, but not ${formatCountryList(chargedCountries)}.`;
}

function multiplyPrice(price: string, quantity: number): Decimal | undefined {
  return price === '' ? undefined : new Big(price).times(quantity).toFixed();
}

/** Returns undefined when every stay is in the home country. */
export const planSim = memoizePlan((trip, { profile }): SimPlan | undefined => {
  const countries = listForeignCountries(trip, profile);
  if (countries.length === 0) return undefined;
  const { dataUse, simPrices } = trip.money;
  const homeCountry = getHomeCountry(trip, profile);
  const dayCount = countTripDays(trip);
  const chargedCountries = removeDuplicates(
    listStays(trip)
      .filter(
        ({ airport }) =>
          countries.includes(airport.countryCode) && !hasEuRoaming(homeCountry, airport),
      )
      .map(({ airport }) => airport.countryCode),
  );
  const needs: SimNeeds = {
    dayCount,
    dataGb: Math.ceil((dayCount * DAILY_DATA_MB[dataUse]) / MB_PER_GB),
    countries,
    chargedCountries,
    currency: getBudgetCurrency(trip, profile),
    costs: {
      roaming: multiplyPrice(simPrices.roaming, dayCount),
      eSIM: multiplyPrice(simPrices.eSIM, 1),
      localSIM: multiplyPrice(simPrices.localSIM, countries.length),
    },
  };
  const { option, reason } =
    recommendEuRoaming(needs) ?? recommendByPrice(needs) ?? recommendByUse(needs);
  return { ...needs, recommendation: { option, reason: reason + describePartialEuRoaming(needs) } };
});

/** True when roaming is recommended and EU rules make it free, so there is nothing to decide. */
export function isRoamingIncluded({ chargedCountries, recommendation }: SimPlan): boolean {
  return chargedCountries.length === 0 && recommendation.option === 'roaming';
}
