import { useState, type ReactElement } from 'react';
import { AmountField } from '../../../components/fields/AmountField';
import {
  findAmountError,
  formatAmountInput,
  parseAmountInput,
} from '../../../components/fields/amountInput';
import { FieldRow } from '../../../components/fields/FieldRow';
import type { ExchangeRate } from '../../../model/moneyPlan';
import { convertAmount } from '../../../planning/money/rates';
import { formatMoney, roundMoney } from '../../../reference/money/currencies';
import type { CurrencyPair } from '../useRateFetch';

interface ConverterFieldsProps {
  pair: CurrencyPair;
  rate: ExchangeRate | undefined;
}

/** Typing in either field converts into the other. */
export function ConverterFields({ pair, rate }: ConverterFieldsProps): ReactElement {
  const [input, setInput] = useState({ currency: pair.local, text: '' });
  const amount = parseAmountInput(input.text);
  const result = amount && rate && convertAmount(amount, input.currency, rate);

  function renderField(currency: string): ReactElement {
    const props = {
      label: `Amount in ${currency}`,
      currencyCode: currency,
      onChange: (text: string) => setInput({ currency, text }),
    };
    if (currency === input.currency)
      return <AmountField {...props} value={input.text} error={findAmountError(input.text)} />;
    if (!result) return <AmountField {...props} value="" hint={amount && 'Needs a rate first'} />;
    return (
      <AmountField
        {...props}
        isComputed
        value={formatAmountInput(roundMoney(result, currency))}
        hint={`About ${formatMoney(result, currency)}`}
      />
    );
  }

  return (
    <FieldRow>
      {renderField(pair.local)}
      {renderField(pair.home)}
    </FieldRow>
  );
}
