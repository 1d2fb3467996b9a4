import { formatDuration } from '../../model/dateFormat';
import { formatCount } from '../../model/text';
import type { Trip } from '../../model/trip';
import type { Connection } from '../../planning/flights/connection';
import type { CheckedJourney, CheckedLeg, FlightCheck } from '../../planning/flights/flightCheck';
import { findHomeboundJourney, findOutboundJourney } from '../../planning/route/journeys';
import { getCityName } from '../../reference/places/airports';

export type ConnectionRow = { key: string } & (
  | { kind: 'heading'; title: string; hint: string }
  | { kind: 'leg'; checkedLeg: CheckedLeg }
  | { kind: 'layover' | 'flags'; connection: Connection }
);

function createHeadingRow(trip: Trip, { journey, totalMinutes }: CheckedJourney): ConnectionRow {
  const { first, last, legs } = journey;
  const facts = [
    first.leg === findOutboundJourney(trip)?.first.leg && 'Way out',
    first.leg === findHomeboundJourney(trip)?.first.leg && 'Way home',
    legs.length === 1 ? 'Direct' : formatCount(legs.length - 1, 'stop'),
    totalMinutes !== undefined && formatDuration(totalMinutes),
  ];
  return {
    kind: 'heading',
    key: `heading:${first.leg.id}`,
    title: `${getCityName(first.leg.fromAirport)} to ${getCityName(last.leg.toAirport)}`,
    hint: facts.filter(Boolean).join(' · '),
  };
}

function listLegRows(checkedLeg: CheckedLeg): ConnectionRow[] {
  const { leg, connection } = checkedLeg;
  const rows: ConnectionRow[] = [{ kind: 'leg', key: `leg:${leg.id}`, checkedLeg }];
  // Overlapping legs have no layover to draw. The second leg shows the error.
  if (!connection || (connection.minutes ?? 0) < 0) return rows;
  rows.push({ kind: 'layover', key: `layover:${leg.id}`, connection });
  if (connection.findings.length > 0)
    rows.push({ kind: 'flags', key: `flags:${leg.id}`, connection });
  return rows;
}

export function listConnectionRows(trip: Trip, { journeys }: FlightCheck): ConnectionRow[] {
  return journeys.flatMap((journey) => [
    createHeadingRow(trip, journey),
    ...journey.legs.flatMap(listLegRows),
  ]);
}
