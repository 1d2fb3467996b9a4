import { tuple } from 'yup';
import {
  createEnumField,
  createListField,
  numberField,
  textField,
} from '../../../src/model/schemaFields';
import { PAYMENT_HABITS, TIPPING_CUSTOMS } from '../../../src/reference/money/customs';
import { ROAMING_MEMBERSHIPS } from '../../../src/reference/money/roaming';
import { countryCodeField, readRecords, type SubjectCheck } from '../datasetCheck';

export const recordSchemas: SubjectCheck['recordSchemas'] = {
  'money/currencies.json': tuple([
    textField.matches(/^[A-Z]{3}$/),
    textField.required(),
    textField,
    numberField.oneOf([0, 2, 3]),
  ]),
  'money/tipping.json': tuple([
    countryCodeField,
    createEnumField(TIPPING_CUSTOMS),
    textField.required(),
    textField.required(),
  ]),
  'money/payments.json': tuple([
    countryCodeField,
    createEnumField(PAYMENT_HABITS),
    createListField(textField.required()),
  ]),
  'money/roaming.json': tuple([countryCodeField, createEnumField(ROAMING_MEMBERSHIPS)]),
};

export function describeCoverage(): string[] {
  return [
    `${readRecords('money/currencies.json').length} currencies`,
    `tipping for ${readRecords('money/tipping.json').length} countries and territories`,
    `card and cash habits for ${readRecords('money/payments.json').length}`,
  ];
}
