import { object, string, type Schema } from 'yup';
import { toIsoDate, type IsoDate } from '../../src/model/dates';
import { dateField, textField } from '../../src/model/schemaFields';
import type { Dataset } from '../../src/reference/dataset';
import { findAirport } from '../../src/reference/places/airports';
import { findCountry } from '../../src/reference/places/countries';
import { readJson, REFERENCE_DIRECTORY } from './files';

/** What a subject's `check.ts` exports. */
export interface SubjectCheck {
  /** The schema of one record, by data file path relative to `src/reference`. */
  recordSchemas: Record<string, Schema>;
  /** Report lines on coverage and expiry. They never fail the check. */
  describeCoverage?: (today: IsoDate) => string[];
}

export function readRecords<DataRecord>(relativePath: string): DataRecord[] {
  return readJson<Dataset<DataRecord>>(REFERENCE_DIRECTORY, relativePath).records;
}

export const countryCodeField = textField.test({
  name: 'country-code',
  message: '${path} is not a bundled country: ${value}',
  skipAbsent: true,
  test: (code) => findCountry(code) !== undefined,
});

export const airportCodeField = textField.test({
  name: 'airport-code',
  message: '${path} is not a bundled airport: ${value}',
  skipAbsent: true,
  test: (code) => findAirport(code) !== undefined,
});

export const webUrlField = string()
  .defined()
  .test({
    name: 'web-url',
    message: '${path} is not an http or https URL: ${value}',
    skipAbsent: true,
    test: (url) => /^https?:\/\/\S+$/.test(url) && URL.canParse(url),
  });

export const reviewDateField = dateField.test({
  name: 'not-in-future',
  message: '${path} is in the future: ${value}',
  skipAbsent: true,
  test: (date) => date <= toIsoDate(new Date()),
});

export const dataSourceSchema = object({
  name: string().required(),
  url: webUrlField.optional(),
  licence: string().required(),
  credit: string(),
  dataDate: string().matches(/^\d{4}(-\d{2}){0,2}$/),
});
