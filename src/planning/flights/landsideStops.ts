import { getDatePart, type IsoDate } from '../../model/dates';
import { memoizeByIdentity } from '../../model/memoize';
import type { Trip } from '../../model/trip';
import type { Airport } from '../../reference/places/airports';
import { getCountryNameInSentence } from '../../reference/places/countries';
import { getEntryArea, SCHENGEN_AREA } from '../../reference/places/entryAreas';
import { listJourneys } from '../route/journeys';
import { listLayovers, type EntryCause } from './layovers';

interface LandsideStop {
  airport: Airport;
  /** The local date of arrival. */
  date: IsoDate;
  /** A full sentence that names the city. */
  reason: string;
}

const ENTRY_REASONS: Record<EntryCause, (areaName: string, airport: Airport) => string> = {
  usArrival: (_areaName, { city }) =>
    `You pass US immigration in ${city}, as everyone does at their first US airport.`,
  precleared: (areaName, { city }) => `You enter ${areaName} to change planes in ${city}.`,
  onwardFlight: (areaName, { city }) =>
    `You enter ${areaName} in ${city}, because your next flight stays inside it.`,
  airportChange: (areaName, { city }) => `You enter ${areaName} to change airports in ${city}.`,
  bagCollection: (_areaName, { city }) =>
    `You pass border control in ${city} to collect your bags.`,
  flightFromIreland: (areaName, { city }) =>
    `You enter ${areaName} when you land in ${city} from Ireland, even without a passport check.`,
  flightToIreland: (areaName, { city }) =>
    `You enter ${areaName} in ${city}, because flights to Ireland leave from beyond its border control.`,
  noAirsideTransit: (areaName, { city, name }) =>
    `You enter ${areaName} in ${city}, because ${name} has no airside connections.`,
};

/** "the Schengen area", "the United Kingdom" or "Japan" */
export function getAreaName({ countryCode }: Airport): string {
  const area = getEntryArea(countryCode);
  return area === SCHENGEN_AREA ? 'the Schengen area' : getCountryNameInSentence(area);
}

export function describeEntryCause(airport: Airport, entryCause: EntryCause): string {
  return ENTRY_REASONS[entryCause](getAreaName(airport), airport);
}

/** Each connection at which an entry area is entered, also when the trip then stays in that area. */
export const listLandsideStops = memoizeByIdentity((trip: Trip): LandsideStop[] =>
  listJourneys(trip)
    .flatMap((journey) => listLayovers(journey, trip))
    .flatMap(({ arriving, borderStops }) =>
      borderStops.flatMap(({ airport, entryCause }) => {
        if (!entryCause) return [];
        const date = getDatePart(arriving.leg.arrLocal);
        return { airport, date, reason: describeEntryCause(airport, entryCause) };
      }),
    ),
);
