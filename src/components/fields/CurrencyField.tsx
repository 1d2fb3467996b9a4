import type { ReactElement } from 'react';
import { findCurrency } from '../../reference/money/currencies';
import { searchCurrencies } from '../../reference/money/searchCurrencies';
import type { FieldProps } from './FieldFrame';
import { LookupField, type LookupResult } from './LookupField';

function searchCurrencyResults(query: string): LookupResult[] {
  return searchCurrencies(query).map(({ code, name }) => ({ code, title: name }));
}

export function CurrencyField(props: FieldProps): ReactElement {
  const currency = props.value ? findCurrency(props.value) : undefined;
  return (
    <LookupField
      {...props}
      displayValue={currency ? `${currency.name} (${currency.code})` : props.value}
      icon="cash-outline"
      searchLabel="Currency, country or code"
      search={searchCurrencyResults}
      noResultsHint="No currency matches. Try its three-letter code, or the country’s name."
    />
  );
}
