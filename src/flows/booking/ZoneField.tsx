import { useCallback, type ReactElement } from 'react';
import type { FieldProps } from '../../components/fields/FieldFrame';
import { LookupField, type LookupResult } from '../../components/fields/LookupField';
import { removeDuplicates } from '../../model/collections';
import type { Trip } from '../../model/trip';
import { formatZone, getAirportZone } from '../../planning/itinerary/entryZones';
import { findAirport, type Airport } from '../../reference/places/airports';
import { getCountryName } from '../../reference/places/countries';
import { searchAirports } from '../../reference/places/searchAirports';

function listTripAirports(trip: Trip): Airport[] {
  const legCodes = trip.legs.flatMap(({ fromAirport, toAirport }) => [fromAirport, toAirport]);
  return removeDuplicates([trip.destAirport, trip.originAirport, ...legCodes]).flatMap(
    (code) => findAirport(code) ?? [],
  );
}

/** One row a city. An empty query lists the places of the trip. */
function searchCities(query: string, trip: Trip | undefined): LookupResult[] {
  const airports = trip && query.trim() === '' ? listTripAirports(trip) : searchAirports(query);
  const results = airports.map(({ iata, city, countryCode, tz }) => ({
    code: iata,
    title: `${city}, ${getCountryName(countryCode)}`,
    detail: formatZone(tz),
  }));
  return results.filter(
    (result) =>
      result ===
      results.find(({ title, detail }) => title === result.title && detail === result.detail),
  );
}

/** Picks an IANA time zone by way of a nearby city, since few people know their zone's name. */
export function ZoneField({
  trip,
  onChange,
  ...props
}: FieldProps & { trip: Trip | undefined }): ReactElement {
  const search = useCallback((query: string) => searchCities(query, trip), [trip]);
  return (
    <LookupField
      {...props}
      onChange={(iata) => onChange(getAirportZone(iata))}
      displayValue={formatZone(props.value)}
      icon="globe-outline"
      searchLabel="Nearest city"
      search={search}
      noResultsHint="No city matches. Try the nearest one that has an airport, or the country."
    />
  );
}
