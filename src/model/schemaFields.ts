import {
  array,
  boolean,
  number,
  string,
  type ArraySchema,
  type ISchema,
  type StringSchema,
  type AnyObject,
} from 'yup';
import { isIsoDate, isLocalDateTime } from './dates';

// Stored schemas check structure only. Lengths and ranges belong to the forms, so that changing
// a limit never makes stored data unreadable.
export const textField = string().defined();
export const numberField = number().defined();
export const booleanField = boolean().defined();

export const dateField = textField.test({
  name: 'iso-date',
  message: '${path} must be a YYYY-MM-DD date',
  skipAbsent: true,
  test: isIsoDate,
});

export const localDateTimeField = textField.test({
  name: 'local-date-time',
  message: '${path} must be a YYYY-MM-DDTHH:mm time',
  skipAbsent: true,
  test: isLocalDateTime,
});

export function createEnumField<Value extends string>(
  values: readonly Value[],
): StringSchema<Value> {
  return string<Value>().oneOf(values).defined() as StringSchema<Value>;
}

export function createListField<Item>(itemSchema: ISchema<Item>): ArraySchema<Item[], AnyObject> {
  return array(itemSchema).defined();
}
