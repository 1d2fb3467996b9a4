import type { TripSummary } from '../../model/chat';
import { formatDate } from '../../model/dateFormat';
import { getDatePart, getTimePart, type LocalDateTime } from '../../model/dates';
import { memoizeByIdentity } from '../../model/memoize';
import { formatList } from '../../model/text';
import type { Trip } from '../../model/trip';
import { getCityName } from '../../reference/places/airports';
import { getCountryName } from '../../reference/places/countries';
import { sortLegs } from '../route/timedLegs';

interface SummaryLine {
  label: string;
  value: string;
}

/** Names each field and spreads nothing, so that a field added to `Trip` is never sent. */
export const buildTripSummary = memoizeByIdentity((trip: Trip): TripSummary => ({
  destination: trip.destAirport,
  departDate: trip.departDate,
  returnDate: trip.returnDate,
  nationalities: trip.passports.map(({ nationality }) => nationality),
  legs: sortLegs(trip.legs).map(({ leg }) => ({
    from: leg.fromAirport,
    to: leg.toAirport,
    dep: leg.depLocal,
    arr: leg.arrLocal,
  })),
}));

function formatLocalDateTime(local: LocalDateTime): string {
  return `${formatDate(getDatePart(local))}, ${getTimePart(local)}`;
}

function describeLeg({ from, to, dep, arr }: TripSummary['legs'][number]): SummaryLine {
  const isSameDay = getDatePart(dep) === getDatePart(arr);
  const arrival = isSameDay ? ` to ${getTimePart(arr)}` : `\nto ${formatLocalDateTime(arr)}`;
  return { label: `${from} → ${to}`, value: formatLocalDateTime(dep) + arrival };
}

/** The summary as the user reads it. The record type forces a line for every field. */
export function describeTripSummary(summary: TripSummary): SummaryLine[] {
  const { destination, departDate, returnDate, nationalities, legs } = summary;
  const linesByField: Record<keyof TripSummary, SummaryLine[]> = {
    destination: [{ label: 'Destination', value: `${getCityName(destination)} (${destination})` }],
    departDate: [{ label: 'Departure', value: formatDate(departDate) }],
    returnDate: [{ label: 'Return', value: returnDate ? formatDate(returnDate) : 'One-way' }],
    nationalities: [
      {
        label: nationalities.length > 1 ? 'Nationalities' : 'Nationality',
        value: formatList(nationalities.map(getCountryName)) || 'None entered',
      },
    ],
    legs: legs.length > 0 ? legs.map(describeLeg) : [{ label: 'Flights', value: 'None entered' }],
  };
  return Object.values(linesByField).flat();
}
