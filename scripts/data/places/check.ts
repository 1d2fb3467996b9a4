import { tuple } from 'yup';
import { createListField, numberField, textField } from '../../../src/model/schemaFields';
import { listAirports } from '../../../src/reference/places/airports';
import { listCountries } from '../../../src/reference/places/countries';
import { isKnownZone } from '../../../src/reference/places/timeZones';
import { countryCodeField, type SubjectCheck } from '../datasetCheck';

export const recordSchemas: SubjectCheck['recordSchemas'] = {
  'places/airports.json': tuple([
    textField.matches(/^[A-Z]{3}$/),
    textField.required(),
    textField.required(),
    countryCodeField,
    numberField.min(-90).max(90),
    numberField.min(-180).max(180),
    textField.test('time-zone', '${path} is not a bundled time zone: ${value}', isKnownZone),
    textField,
    textField,
    textField,
  ]),
  'places/countries.json': tuple([
    textField.matches(/^[A-Z]{2}$/),
    textField.required(),
    textField.matches(/^([A-Z]{3})?$/),
    textField,
    textField.matches(/^([A-Z]{2})?$/),
    createListField(textField),
  ]),
  'places/timeZones.json': tuple([
    createListField(textField),
    createListField(numberField),
    createListField(numberField),
  ]),
  'places/silhouettes.json': tuple([countryCodeField, textField.required()]),
};

export function describeCoverage(): string[] {
  return [`${listAirports().length} airports, ${listCountries().length} countries and territories`];
}
