import { object, tuple } from 'yup';
import { removeDuplicates } from '../../../src/model/collections';
import {
  booleanField,
  createEnumField,
  createListField,
  numberField,
  textField,
} from '../../../src/model/schemaFields';
import { TRANSIT_EFFECTS, type TransitRule } from '../../../src/reference/flights/transitRules';
import {
  airportCodeField,
  countryCodeField,
  readRecords,
  reviewDateField,
  webUrlField,
  type SubjectCheck,
} from '../datasetCheck';

const countryListField = createListField(countryCodeField);

const citationField = object({
  sourceUrl: webUrlField,
  sourceName: textField.required(),
  reviewedOn: reviewDateField,
  isAgeUnknown: booleanField.optional(),
  basis: createEnumField(['official', 'secondHand']),
}).required();

export const recordSchemas: SubjectCheck['recordSchemas'] = {
  'flights/airlines.json': tuple([
    textField.matches(/^[A-Z0-9]{2}$/),
    textField.matches(/^([A-Z]{3})?$/),
    textField.required(),
  ]),
  'flights/terminals.json': tuple([airportCodeField, createListField(textField.required()).min(2)]),
  'flights/preclearance.json': object({
    airports: createListField(airportCodeField),
    citation: citationField,
  }),
  'flights/transitRules.json': object({
    id: textField.required(),
    via: countryListField,
    effect: createEnumField(TRANSIT_EFFECTS),
    appliesTo: countryListField.optional(),
    text: textField.required(),
    document: textField.optional(),
    airports: createListField(airportCodeField).optional(),
    writtenFor: countryCodeField.optional(),
    maxHours: numberField.optional(),
    exemptPermits: object({ visa: countryListField, residence: countryListField }).optional(),
    citation: citationField,
  }),
};

export function describeCoverage(): string[] {
  const rules = readRecords<TransitRule>('flights/transitRules.json');
  const countryCount = removeDuplicates(rules.flatMap(({ via }) => via)).length;
  const officialCount = rules.filter(({ citation }) => citation.basis === 'official').length;
  return [
    `${rules.length} transit rules for ${countryCount} countries: ${officialCount} official, ${rules.length - officialCount} second-hand`,
    `${readRecords('flights/airlines.json').length} airlines, terminals for ${readRecords('flights/terminals.json').length} airports`,
  ];
}
