import { boolean, number, object, string, tuple } from 'yup';
import { ACTIVITIES } from '../../../src/model/activities';
import { PACKING_CATEGORIES } from '../../../src/model/packing';
import {
  booleanField,
  createEnumField,
  createListField,
  numberField,
  textField,
} from '../../../src/model/schemaFields';
import { WEATHER_CONDITIONS } from '../../../src/model/weather';
import { TRIP_FACT_NAMES } from '../../../src/planning/packing/tripFacts';
import { listCatalogueItems, PLACEMENTS } from '../../../src/reference/packing/catalogue';
import { findClimateStation } from '../../../src/reference/packing/climate';
import { listAirports, type Airport } from '../../../src/reference/places/airports';
import {
  countryCodeField,
  readRecords,
  reviewDateField,
  webUrlField,
  type SubjectCheck,
} from '../datasetCheck';

const FACT_PATTERN = `(${[...TRIP_FACT_NAMES, ...ACTIVITIES, ...WEATHER_CONDITIONS].join('|')})`;

/** The first fact of a clause gives the item its reason, so it must not be negated. */
const conditionField = createListField(
  textField.matches(
    new RegExp(`^${FACT_PATTERN}( !?${FACT_PATTERN})*$`),
    '${path} must be known facts, the first without "!": ${value}',
  ),
).min(1);

const catalogueItemSchema = object({
  id: textField
    .matches(/^[a-z0-9-]+$/)
    .test(
      'unique',
      '${path} is used twice: ${value}',
      (id) => listCatalogueItems().filter((item) => item.id === id).length === 1,
    ),
  name: textField.required(),
  category: createEnumField(PACKING_CATEGORIES),
  weightG: numberField.integer().positive(),
  when: conditionField,
  halvedWhen: conditionField.optional(),
  qty: number().integer().min(2),
  daysPerUnit: number().min(1),
  placement: createEnumField(PLACEMENTS).optional(),
  isLiquid: boolean(),
  wear: createEnumField(['byDefault', 'optional']).optional(),
  article: createEnumField(['a', 'an']).optional(),
  note: string(),
}).exact();

const climateRecordSchema = tuple([
  textField.required(),
  textField.matches(/^[A-Z]{3}\d+( [A-Z]{3}\d+)*$/),
  textField.matches(/^[ -~]{36}$/),
]);

export const recordSchemas: SubjectCheck['recordSchemas'] = {
  'packing/catalogue.json': catalogueItemSchema,
  'packing/climateWmo.json': climateRecordSchema,
  'packing/climateWikipedia.json': climateRecordSchema,
  'packing/power.json': tuple([
    countryCodeField,
    textField.matches(/^[A-O]+$/),
    createListField(numberField.min(100).max(240)).min(1),
    createListField(numberField.oneOf([50, 60])).min(1),
    booleanField,
  ]),
  'packing/cabinBags.json': tuple([
    textField.matches(/^[A-Z0-9]{2}$/),
    textField.required(),
    numberField.integer().min(0).max(25_000),
    createListField(numberField.positive()).min(1).max(3),
    booleanField,
    webUrlField,
    reviewDateField,
  ]),
};

function describeStationShare(airports: readonly Airport[]): string {
  const coveredCount = airports.filter((airport) => findClimateStation(airport)).length;
  return `${coveredCount} of ${airports.length} (${Math.floor((coveredCount / airports.length) * 100)}%)`;
}

export function describeCoverage(): string[] {
  const airports = listAirports();
  const largeAirports = airports.filter(({ isLarge }) => isLarge);
  return [
    `${listCatalogueItems().length} catalogue items`,
    `climate normals for ${describeStationShare(largeAirports)} large airports and ${describeStationShare(airports)} in all`,
    `plugs for ${readRecords('packing/power.json').length} countries, cabin bags for ${readRecords('packing/cabinBags.json').length} airlines`,
  ];
}
