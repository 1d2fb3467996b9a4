import { tuple, type Schema } from 'yup';
import { createListField, numberField, textField } from '../../../src/model/schemaFields';
import { findCurrentOrFormerAirport } from '../../../src/reference/import/formerAirports';
import { isKnownZone } from '../../../src/reference/places/timeZones';
import type { SubjectCheck } from '../datasetCheck';
import { recordSchemas as placeSchemas } from '../places/check';

const codeField = textField.test(
  'airport-code',
  '${path} is not a current or former airport: ${value}',
  (code) => findCurrentOrFormerAirport(code) !== undefined,
);

const zoneField = textField.test(
  'time-zone',
  '${path} is not a bundled zone: ${value}',
  isKnownZone,
);

export const recordSchemas: SubjectCheck['recordSchemas'] = {
  'import/formerAirports.json': tuple([
    placeSchemas['places/airports.json'] as Schema,
    numberField.integer().min(2015),
  ]),
  'import/airportAliases.json': tuple([
    createListField(codeField).min(1),
    createListField(textField.matches(/^[a-z]+( [a-z]+)*$/)).min(1),
  ]),
  'import/windowsZones.json': tuple([textField, zoneField]),
};
