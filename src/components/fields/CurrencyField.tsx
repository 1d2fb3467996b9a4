import type { ReactElement } from 'react';
import { formatCurrencyName } from '../../reference/money/currencies';
import { searchCurrencies } from '../../reference/money/searchCurrencies';
import type { FieldProps } from './FieldFrame';
import { LookupField, type LookupResult } from './LookupField';

function searchCurrencyResults(query: string): LookupResult[] {
  return searchCurrencies(query).map(({ code, name }) => ({ code, title: name }));
}

export function CurrencyField(props: FieldProps): ReactElement {
  return (
    <LookupField
      {...props}
      displayValue={formatCurrencyName(props.value)}
      icon="cash-outline"
      searchLabel="Currency, country or code"
      search={searchCurrencyResults}
      noResultsHint="No currency matches. Try its three-letter code, or the country’s name."
    />
  );
}
