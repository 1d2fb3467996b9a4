import type { ReactElement } from 'react';
import { NOT_IN_DATA_MESSAGE } from '../../model/finding';
import { findAirport } from '../../reference/places/airports';
import { getCountryName } from '../../reference/places/countries';
import { searchAirports } from '../../reference/places/searchAirports';
import type { FieldProps } from './FieldFrame';
import { LookupField, type LookupResult } from './LookupField';

function searchKnownAirports(query: string): LookupResult[] {
  return searchAirports(query).map(({ iata, name, city, countryCode }) => ({
    code: iata,
    title: name,
    detail: `${city}, ${getCountryName(countryCode)}`,
  }));
}

function searchAnyAirport(query: string): LookupResult[] {
  const results = searchKnownAirports(query);
  const code = query.trim().toUpperCase();
  if (!/^[A-Z]{3}$/.test(code) || findAirport(code)) return results;
  return [...results, { code, title: `Use “${code}” as typed`, detail: NOT_IN_DATA_MESSAGE }];
}

interface AirportFieldProps extends FieldProps {
  /** Also offers a typed three-letter code that the data lacks. */
  allowsUnknownCode?: boolean;
}

export function AirportField({ allowsUnknownCode, ...props }: AirportFieldProps): ReactElement {
  const airport = props.value ? findAirport(props.value) : undefined;
  return (
    <LookupField
      {...props}
      displayValue={airport ? `${airport.city} (${airport.iata})` : props.value}
      icon="airplane-outline"
      searchLabel="City, airport or code"
      search={allowsUnknownCode ? searchAnyAirport : searchKnownAirports}
      noResultsHint="No airport matches. Try the three-letter code on your ticket, or a nearby city."
    />
  );
}
