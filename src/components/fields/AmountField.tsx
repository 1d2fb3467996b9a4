import type { ReactElement } from 'react';
import { countFractionDigits, formatDecimal, type Decimal } from '../../model/money';
import { getCurrencyDigits } from '../../reference/money/currencies';
import { parseAmountInput } from './amountInput';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

const MAX_AMOUNT_LENGTH = 24;

export interface AmountFieldProps extends FieldProps {
  currencyCode?: string;
  /** True while the text is a result and not the user's input, so it needs no reading back. */
  isComputed?: boolean;
}

/** Does not round, because the user must see exactly what was parsed. */
function describeParsedAmount(amount: Decimal, currencyCode: string = ''): string {
  const minDigits = currencyCode ? getCurrencyDigits(currencyCode) : 0;
  const digits = Math.max(minDigits, countFractionDigits(amount));
  return `Read as ${formatDecimal(amount, digits)} ${currencyCode}`.trim();
}

/** `value` is the text as typed. amountInput.ts validates it and converts it to and from storage. */
export function AmountField({
  currencyCode,
  isComputed,
  hint,
  ...props
}: AmountFieldProps): ReactElement {
  const amount = isComputed ? undefined : parseAmountInput(props.value);
  return (
    <TextField
      {...props}
      hint={amount === undefined ? hint : describeParsedAmount(amount, currencyCode)}
      inputMode="decimal"
      autoComplete="off"
      maxLength={MAX_AMOUNT_LENGTH}
    />
  );
}
