import { string } from 'yup';
import { createPhoneUrl } from '../../services/links';

/** Accepts any text that holds a number to dial, and empty text unless `.required()` is added. */
export const phoneInputSchema = string()
  .trim()
  .test('phone', 'Enter a number to dial.', (text) => !text || /\d{2}/.test(createPhoneUrl(text)));

export const PHONE_FIELD_PROPS = {
  inputMode: 'tel',
  autoComplete: 'off',
  hint: 'Start with + and the country code, so that it works from abroad.',
} as const;
