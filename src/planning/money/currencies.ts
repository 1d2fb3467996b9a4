import { removeDuplicates } from '../../model/collections';
import type { Profile } from '../../model/profile';
import type { Trip } from '../../model/trip';
import { findCountry } from '../../reference/places/countries';
import { getEntryCountry } from '../../reference/places/entryAreas';
import { getHomeCountry, listStayCountries } from '../route/stays';
import { getHomeCurrency } from './rates';

/** Compares with the home country, so a domestic flight abroad still counts as foreign. */
export function listForeignCountries(trip: Trip, profile: Profile): string[] {
  const homeCountry = getEntryCountry(getHomeCountry(trip, profile));
  return listStayCountries(trip).filter((code) => getEntryCountry(code) !== homeCountry);
}

/** The currencies of the stays, in travel order. */
export function listLocalCurrencies(trip: Trip): string[] {
  return removeDuplicates(
    listStayCountries(trip).flatMap((code) => findCountry(code)?.currency || []),
  );
}

export function listForeignCurrencies(trip: Trip, profile: Profile): string[] {
  const homeCurrency = getHomeCurrency(trip, profile);
  return listLocalCurrencies(trip).filter((code) => code !== homeCurrency);
}

/** Amounts keep the currency that they were entered in, even when the home currency changes. */
export function getBudgetCurrency(trip: Trip, profile: Profile): string {
  const { budgetCurrency, cashAmount, simPrices } = trip.money;
  const hasAmounts = [cashAmount, ...Object.values(simPrices)].some((amount) => amount !== '');
  return hasAmounts && budgetCurrency ? budgetCurrency : getHomeCurrency(trip, profile);
}
