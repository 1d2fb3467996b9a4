import { sumBy } from '../../model/collections';
import { countMinutesBetween, type IsoDate } from '../../model/dates';
import type { Finding } from '../../model/finding';
import { createInputCache } from '../../model/inputCache';
import type { Leg } from '../../model/leg';
import type { Trip } from '../../model/trip';
import { getCityName } from '../../reference/places/airports';
import type { PlanContext } from '../context';
import { listNationalities } from '../documents/crossing';
import { listJourneys, type Journey } from '../route/journeys';
import type { Connection, ConnectionFlag, EstimatedLayover } from './connection';
import { estimateConnection, listAdditions } from './estimate';
import { findArea, listLayovers, type BorderStop, type Layover } from './layovers';
import { listLegFindings } from './legFindings';
import { isImmigrationPoint, listTimingFindings } from './timingFindings';
import { listTransferFindings } from './transferFindings';
import {
  checkTransit,
  createRepeatTransitFinding,
  type TransitCheck,
  type Traveller,
} from './transitFindings';

export interface CheckedLeg {
  leg: Leg;
  findings: Finding[];
  /** The connection to the next leg. Undefined for the last leg of a journey. */
  connection: Connection | undefined;
}

export interface CheckedJourney {
  journey: Journey;
  legs: CheckedLeg[];
  /** Flying time plus layovers. Undefined when a time is invalid or has no time zone. */
  totalMinutes: number | undefined;
}

export interface FlightCheck {
  journeys: CheckedJourney[];
  connections: Connection[];
  /** Of every leg and connection, in order of travel. */
  findings: Finding[];
  /** The sum of the journeys, which leaves out stays. */
  totalMinutes: number | undefined;
}

/** The inputs of one check, and what its earlier connections have already reported. */
interface CheckState {
  trip: Trip;
  traveller: Traveller;
  flaggedAreas: Set<string | undefined>;
  reportedFindingIds: Set<string>;
  routeCounts: Map<string, number>;
}

function createConnectionId({ arriving, leaving }: Layover, { routeCounts }: CheckState): string {
  const route = `${arriving.leg.fromAirport}-${arriving.leg.toAirport}-${leaving.leg.toAirport}`;
  const count = (routeCounts.get(route) ?? 0) + 1;
  routeCounts.set(route, count);
  return count === 1 ? route : `${route}-${count}`;
}

/** Leaves out the stop at which the journey enters the area where it ends. */
function listTransitStops({ borderStops, leaving }: Layover, { legs }: Journey): BorderStop[] {
  return borderStops.filter(({ airport }) =>
    legs.slice(legs.indexOf(leaving)).some(({ to }) => findArea(to) !== findArea(airport)),
  );
}

function checkNewTransits(
  layover: EstimatedLayover,
  journey: Journey,
  state: CheckState,
): TransitCheck {
  const result: TransitCheck = { mayNeedVisa: false, findings: [] };
  for (const stop of listTransitStops(layover, journey)) {
    const { mayNeedVisa, findings } = checkTransit(stop, layover, state.traveller);
    const area = findArea(stop.airport);
    if (mayNeedVisa && state.flaggedAreas.has(area)) {
      result.findings.push(createRepeatTransitFinding(stop.airport, layover.id));
    } else if (mayNeedVisa) {
      state.flaggedAreas.add(area);
      result.mayNeedVisa = true;
    }
    for (const finding of findings) {
      if (!state.reportedFindingIds.has(finding.id)) result.findings.push(finding);
      state.reportedFindingIds.add(finding.id);
    }
  }
  return result;
}

function checkConnection(facts: Layover, journey: Journey, state: CheckState): Connection {
  const layover: EstimatedLayover = {
    ...facts,
    id: createConnectionId(facts, state),
    city: getCityName(facts.arriving.leg.toAirport),
    estimate: estimateConnection(facts),
  };
  // Overlapping legs are reported as an error on the second leg.
  if ((layover.minutes ?? 0) < 0) return { ...layover, flags: [], findings: [] };

  const transit = checkNewTransits(layover, journey, state);
  const flags: ConnectionFlag[] = listAdditions(layover);
  if (layover.isOvernight) flags.push('overnight');
  if (isImmigrationPoint(layover)) flags.push('immigration');
  if (transit.mayNeedVisa) flags.push('transitVisa');

  const otherFindings = [
    ...listTimingFindings(layover, state.trip.preferences),
    ...listTransferFindings(layover),
  ];
  const findings = transit.mayNeedVisa
    ? [...transit.findings, ...otherFindings]
    : [...otherFindings, ...transit.findings];
  return { ...layover, flags, findings };
}

function checkJourney(
  journey: Journey,
  previous: Journey | undefined,
  state: CheckState,
): CheckedJourney {
  const layovers = listLayovers(journey, state.trip);
  const legs = journey.legs.map((timedLeg, index): CheckedLeg => {
    const layover = layovers[index];
    return {
      leg: timedLeg.leg,
      findings: listLegFindings(timedLeg, journey.legs[index - 1] ?? previous?.last),
      connection: layover && checkConnection(layover, journey, state),
    };
  });
  const { first, last } = journey;
  const isTimed = first.from && last.to && !legs.some(({ findings }) => hasFailure(findings));
  return {
    journey,
    legs,
    totalMinutes: isTimed ? countMinutesBetween(first.departure, last.arrival) : undefined,
  };
}

export function hasFailure(findings: readonly Finding[]): boolean {
  return findings.some(({ status }) => status === 'fail');
}

export function checkFlights(
  trip: Trip,
  today: IsoDate,
  nationalities: readonly string[] = listNationalities(trip),
): FlightCheck {
  const tripJourneys = listJourneys(trip);
  const stayAreas = new Set(
    tripJourneys.flatMap(({ first, last }) => [findArea(first.from), findArea(last.to)]),
  );
  const { passports, documents } = trip;
  const state: CheckState = {
    trip,
    traveller: { passports, documents, nationalities, stayAreas, today },
    flaggedAreas: new Set(),
    reportedFindingIds: new Set(),
    routeCounts: new Map(),
  };
  const journeys = tripJourneys.map((journey, index) =>
    checkJourney(journey, tripJourneys[index - 1], state),
  );
  const legs = journeys.flatMap((journey) => journey.legs);
  const isTimed =
    legs.length > 0 && journeys.every(({ totalMinutes }) => totalMinutes !== undefined);
  return {
    journeys,
    connections: legs.flatMap(({ connection }) => connection ?? []),
    findings: legs.flatMap(({ findings, connection }) =>
      findings.concat(connection?.findings ?? []),
    ),
    totalMinutes: isTimed ? sumBy(journeys, ({ totalMinutes = 0 }) => totalMinutes) : undefined,
  };
}

const getCachedCheck = createInputCache<FlightCheck>();

/**
 * Cached by the fields that the check reads and not by the trip, so that an unrelated edit such as
 * a tick returns the same objects and the screen's memoized rows do not render again.
 */
export function getFlightCheck(trip: Trip, { today }: PlanContext): FlightCheck {
  const { legs, destAirport, luggagePlan, preferences, passports, documents } = trip;
  const inputs = [today, destAirport, luggagePlan, preferences, passports, documents];
  return getCachedCheck(legs, inputs, () => checkFlights(trip, today));
}
