import type { Citation } from '../../model/finding';
import type { Trip } from '../../model/trip';
import { findPreclearanceCitation } from '../../reference/flights/preclearance';
import { listTransitRules } from '../../reference/flights/transitRules';
import type { Airport } from '../../reference/places/airports';
import { getEntryArea } from '../../reference/places/entryAreas';
import type { Journey } from '../route/journeys';
import { getGapMinutes, type TimedLeg } from '../route/timedLegs';
import { compareTerminals } from './terminals';

/** Why a traveller who is only changing planes enters an area. */
export type EntryCause =
  | 'usArrival'
  | 'precleared'
  | 'onwardFlight'
  | 'airportChange'
  | 'bagCollection'
  | 'flightToIreland'
  | 'noAirsideTransit';

/** An airport at which a layover reaches a new entry area. */
export interface BorderStop {
  airport: Airport;
  /** Undefined when the traveller can stay airside. */
  entryCause: EntryCause | undefined;
}

/** The facts of a gap between two legs that hold for every nationality. */
export interface Layover {
  arriving: TimedLeg;
  leaving: TimedLeg;
  /** Negative when the legs overlap. Undefined at an airport that the data lacks. */
  minutes: number | undefined;
  hasSeparateTickets: boolean;
  changesAirport: boolean;
  /** Undefined on an airport change. */
  terminals: ReturnType<typeof compareTerminals> | undefined;
  bags: 'none' | 'through' | 'collected';
  /** Two when an airport change crosses a border by land. */
  borderStops: BorderStop[];
  /** Set when US immigration is cleared here, before the next flight. */
  preclearance: Citation | undefined;
}

type Transfer = Pick<Layover, 'arriving' | 'leaving' | 'changesAirport' | 'bags'>;

export function hasCheckedBags({ luggagePlan }: Pick<Trip, 'luggagePlan'>): boolean {
  return luggagePlan !== 'carryOnOnly';
}

function findArea(airport: Airport | undefined): string | undefined {
  return airport && getEntryArea(airport.countryCode);
}

function findPreclearance({ from, to }: TimedLeg): Citation | undefined {
  return from && findArea(to) === 'US' ? findPreclearanceCitation(from.iata) : undefined;
}

function allowsAirsideTransit({ iata, countryCode }: Airport): boolean {
  return listTransitRules(countryCode, 'airsideAirports').every(({ airports }) =>
    airports?.includes(iata),
  );
}

function findEntryCause(airport: Airport, transfer: Transfer): EntryCause | undefined {
  const area = findArea(airport);
  const nextArea = findArea(transfer.leaving.to);
  if (area === 'US') return findPreclearance(transfer.arriving) ? 'precleared' : 'usArrival';
  if (nextArea === area) return 'onwardFlight';
  if (transfer.changesAirport) return 'airportChange';
  // Flights within the Common Travel Area leave from beyond UK border control.
  if (area === 'GB' && nextArea === 'IE') return 'flightToIreland';
  if (transfer.bags === 'collected') return 'bagCollection';
  return allowsAirsideTransit(airport) ? undefined : 'noAirsideTransit';
}

function listBorderStops(transfer: Transfer): BorderStop[] {
  const { arriving, leaving } = transfer;
  const stops: BorderStop[] = [];
  if (arriving.to && findArea(arriving.to) !== findArea(arriving.from))
    stops.push({ airport: arriving.to, entryCause: findEntryCause(arriving.to, transfer) });
  if (arriving.to && leaving.from && findArea(leaving.from) !== findArea(arriving.to))
    stops.push({ airport: leaving.from, entryCause: 'airportChange' });
  return stops;
}

function createLayover(arriving: TimedLeg, leaving: TimedLeg, checksBags: boolean): Layover {
  const changesAirport =
    (arriving.to?.iata ?? arriving.leg.toAirport) !==
    (leaving.from?.iata ?? leaving.leg.fromAirport);
  const checkedBags = arriving.leg.bagsThrough ? 'through' : 'collected';
  const bags = checksBags ? checkedBags : 'none';
  return {
    arriving,
    leaving,
    changesAirport,
    bags,
    minutes: arriving.to && leaving.from ? getGapMinutes(arriving, leaving) : undefined,
    hasSeparateTickets: arriving.leg.bookingGroup !== leaving.leg.bookingGroup,
    terminals: changesAirport
      ? undefined
      : compareTerminals(arriving.leg.arrTerminal, leaving.leg.depTerminal),
    borderStops: listBorderStops({ arriving, leaving, changesAirport, bags }),
    preclearance: findPreclearance(leaving),
  };
}

export function listLayovers({ legs }: Journey, trip: Pick<Trip, 'luggagePlan'>): Layover[] {
  return legs.flatMap((arriving, index) => {
    const leaving = legs[index + 1];
    return leaving ? createLayover(arriving, leaving, hasCheckedBags(trip)) : [];
  });
}
