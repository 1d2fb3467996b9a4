import { object, type InferType, type ObjectSchema } from 'yup';
import { citationSchema, webUrlField } from '../src/model/chat';
import {
  booleanField,
  createEnumField,
  createListField,
  dateField,
  numberField,
  textField,
} from '../src/model/schemaFields';
import {
  API_ERROR_CODES,
  type AskReply,
  type RateReply,
  type WeatherReply,
} from '../src/services/remote';

const attributionFields = {
  credit: object({ label: textField, url: webUrlField }).optional(),
  isSample: booleanField,
};

export const askReplySchema: ObjectSchema<AskReply> = object({
  answer: textField,
  sources: createListField(webUrlField),
  citations: createListField(citationSchema),
  isSample: booleanField,
});

export const weatherReplySchema: ObjectSchema<WeatherReply> = object({
  ...attributionFields,
  days: createListField(
    object({ date: dateField, tMinC: numberField, tMaxC: numberField, precipProb: numberField }),
  ),
});

const POSITIVE_DECIMAL = /^(?=.*[1-9])\d+(\.\d+)?$/;

export const rateReplySchema: ObjectSchema<RateReply> = object({
  ...attributionFields,
  rate: textField.matches(POSITIVE_DECIMAL),
  date: dateField,
});

export const errorReplySchema = object({
  error: object({ code: createEnumField(API_ERROR_CODES), message: textField }).defined(),
}).defined();
export type ErrorReply = InferType<typeof errorReplySchema>;
