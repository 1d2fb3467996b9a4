import { object, type InferType, type ObjectSchema } from 'yup';
import type { IsoDate, LocalDateTime } from './dates';
import type { Citation } from './finding';
import {
  booleanField,
  createEnumField,
  createListField,
  dateField,
  textField,
} from './schemaFields';

export const MAX_QUESTION_LENGTH = 2000;

/** All that Ask may send about a trip. */
export interface TripSummary {
  /** An IATA airport code. */
  destination: string;
  departDate: IsoDate;
  returnDate?: IsoDate;
  nationalities: string[];
  legs: { from: string; to: string; dep: LocalDateTime; arr: LocalDateTime }[];
}

/** The kinds of saved value that are removed from a question before it is sent. */
export const REDACTION_KINDS = ['name', 'confirmation', 'policyRef'] as const;
export type RedactionKind = (typeof REDACTION_KINDS)[number];

/** A tap opens the URL, so a reply or a restored backup must not bring another scheme. */
export const webUrlField = textField.matches(/^https?:\/\/\S+$/);

export const citationSchema: ObjectSchema<Citation> = object({
  sourceUrl: webUrlField,
  sourceName: textField,
  reviewedOn: dateField,
  isAgeUnknown: booleanField.optional(),
  basis: createEnumField(['official', 'secondHand']),
});

export const chatMessageSchema = object({
  id: textField,
  role: createEnumField(['user', 'assistant']),
  text: textField,
  sources: createListField(webUrlField),
  createdAt: textField,
  citations: createListField(citationSchema).optional(),
  isSample: booleanField.optional(),
  redactions: createListField(createEnumField(REDACTION_KINDS)).optional(),
});
export type ChatMessage = InferType<typeof chatMessageSchema>;
