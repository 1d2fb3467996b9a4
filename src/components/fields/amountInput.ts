import { string } from 'yup';
import { parseDecimal, type Decimal } from '../../model/money';
import { getDeviceLocale } from '../../services/deviceLocale';

const INVALID_AMOUNT_MESSAGE = 'Enter an amount in figures, such as 1250 or 12.50.';

/** Parses an `AmountField`'s text. Returns undefined for empty or invalid text. */
export function parseAmountInput(text: string): Decimal | undefined {
  return parseDecimal(text, getDeviceLocale().decimalSeparator);
}

/**
 * The `AmountField` text for a stored amount. A stored "1.125" must not be passed as it is: a
 * locale with a decimal comma would parse that as 1125.
 */
export function formatAmountInput(amount: Decimal): string {
  return amount.replace('.', getDeviceLocale().decimalSeparator);
}

function isValidAmountInput(text: string = ''): boolean {
  return text.trim() === '' || parseAmountInput(text) !== undefined;
}

/** The same rule as `amountInputSchema`, for a field outside a form. */
export function findAmountError(text: string): string | undefined {
  return isValidAmountInput(text) ? undefined : INVALID_AMOUNT_MESSAGE;
}

/** Validates an `AmountField`'s text. Accepts empty text unless `.required()` is added. */
export const amountInputSchema = string()
  .trim()
  .test('amount', INVALID_AMOUNT_MESSAGE, (text) => isValidAmountInput(text));
