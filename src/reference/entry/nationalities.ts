import { createLazy } from '../../model/memoize';
import type { Dataset } from '../dataset';
import { getCountryName } from '../places/countries';

export type NationalityRecord = [countryCode: string, adjective: string];

const getAdjectivesByCode = createLazy(() => {
  const dataset: Dataset<NationalityRecord> = require('./nationalities.json');
  return new Map(dataset.records);
});

/** "British", or the country's name where that is the usual form: "New Zealand". */
export function getNationalityName(countryCode: string): string {
  return getAdjectivesByCode().get(countryCode) ?? getCountryName(countryCode);
}

/** "British passport" */
export function getPassportName(countryCode: string): string {
  return `${getNationalityName(countryCode)} passport`;
}
