import { getDatePart, getTimePart, type LocalDateTime } from '../../model/dates';
import type { Citation } from '../../model/finding';
import { hasCheckedBags, type Trip } from '../../model/trip';
import { findPreclearanceCitation } from '../../reference/flights/preclearance';
import { listTransitRules } from '../../reference/flights/transitRules';
import type { Airport } from '../../reference/places/airports';
import { getEntryArea } from '../../reference/places/entryAreas';
import type { Journey } from '../route/journeys';
import { getGapMinutes, pairConsecutive, type TimedLeg } from '../route/timedLegs';
import { compareTerminals } from './terminals';

const NIGHT = { start: '00:00', end: '05:00' };

/** Why a traveller who is only changing planes enters an area. */
export type EntryCause =
  | 'usArrival'
  | 'precleared'
  | 'onwardFlight'
  | 'airportChange'
  | 'bagCollection'
  | 'flightFromIreland'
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
  isOvernight: boolean;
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

export function findArea(airport: Airport | undefined): string | undefined {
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
  // Flights within the Common Travel Area arrive and leave beyond UK border control.
  if (area === 'GB' && findArea(transfer.arriving.from) === 'IE') return 'flightFromIreland';
  if (area === 'GB' && nextArea === 'IE') return 'flightToIreland';
  if (nextArea === area) return 'onwardFlight';
  if (transfer.changesAirport) return 'airportChange';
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

function overlapsNight(arrival: LocalDateTime, departure: LocalDateTime): boolean {
  const passesMidnight = getDatePart(departure) > getDatePart(arrival);
  return (
    getTimePart(arrival) < NIGHT.end || (passesMidnight && getTimePart(departure) > NIGHT.start)
  );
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
    isOvernight: overlapsNight(arriving.leg.arrLocal, leaving.leg.depLocal),
    hasSeparateTickets: arriving.leg.bookingGroup !== leaving.leg.bookingGroup,
    terminals: changesAirport
      ? undefined
      : compareTerminals(arriving.leg.arrTerminal, leaving.leg.depTerminal),
    borderStops: listBorderStops({ arriving, leaving, changesAirport, bags }),
    preclearance: findPreclearance(leaving),
  };
}

export function listLayovers({ legs }: Journey, trip: Pick<Trip, 'luggagePlan'>): Layover[] {
  return pairConsecutive(legs).map(([arriving, leaving]) =>
    createLayover(arriving, leaving, hasCheckedBags(trip)),
  );
}

/** An area can be entered without a control: after US preclearance, or in the UK from Ireland. */
export function hasEntryControl({ entryCause }: BorderStop): boolean {
  return (
    entryCause !== undefined && entryCause !== 'precleared' && entryCause !== 'flightFromIreland'
  );
}
