import { tuple } from 'yup';
import { numberField, textField } from '../../../src/model/schemaFields';
import type { SubjectCheck } from '../datasetCheck';

export const recordSchemas: SubjectCheck['recordSchemas'] = {
  'money/currencies.json': tuple([
    textField.matches(/^[A-Z]{3}$/),
    textField.required(),
    textField,
    numberField.oneOf([0, 2, 3]),
  ]),
};
