import { object, type InferType } from 'yup';
import { createEnumField, createListField, textField } from './schemaFields';

export const chatMessageSchema = object({
  id: textField,
  role: createEnumField(['user', 'assistant']),
  text: textField,
  sources: createListField(textField),
  createdAt: textField,
});
export type ChatMessage = InferType<typeof chatMessageSchema>;
