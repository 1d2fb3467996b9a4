import type { ReactElement } from 'react';
import { getCountryName } from '../../reference/places/countries';
import { searchCountries } from '../../reference/places/searchCountries';
import type { FieldProps } from './FieldFrame';
import { LookupField, type LookupResult } from './LookupField';

function searchCountryResults(query: string): LookupResult[] {
  return searchCountries(query).map(({ code, name }) => ({ code, title: name }));
}

export function CountryField(props: FieldProps): ReactElement {
  return (
    <LookupField
      {...props}
      displayValue={getCountryName(props.value)}
      icon="flag-outline"
      searchLabel="Search countries"
      search={searchCountryResults}
      noResultsHint="No country matches. Try its name in English."
    />
  );
}
