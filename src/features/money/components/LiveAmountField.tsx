import { useState, type ReactElement } from 'react';
import { AmountField, type AmountFieldProps } from '../../../components/fields/AmountField';
import {
  findAmountError,
  formatAmountInput,
  parseAmountInput,
} from '../../../components/fields/amountInput';

/** `value` is a stored amount or empty. Invalid text shows an error and leaves the value unchanged. */
export function LiveAmountField({ value, onChange, ...props }: AmountFieldProps): ReactElement {
  const [text, setText] = useState(() => formatAmountInput(value));

  function handleChange(newText: string): void {
    setText(newText);
    if (!findAmountError(newText)) onChange(parseAmountInput(newText) ?? '');
  }

  return (
    <AmountField {...props} value={text} onChange={handleChange} error={findAmountError(text)} />
  );
}
