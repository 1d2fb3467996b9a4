import { removeDuplicates } from '../../model/collections';
import { findMostSevere, getSeverity, type Finding } from '../../model/finding';
import type { SectionSummary } from '../../model/section';
import { formatCount, formatList } from '../../model/text';
import type { Trip } from '../../model/trip';
import type { PlanContext } from '../context';
import { getTaskState } from '../timeline/taskState';
import { listConfirmTasks, TIGHT_LABEL, type Connection } from './connection';
import { isTight } from './estimate';
import { getFlightCheck } from './flightCheck';
import { DATE_MISMATCH_TITLE, describeDateChange, findDateChange } from './flightDates';

const MAX_NAMED_CITIES = 2;

const NO_FLIGHTS_SUMMARY: SectionSummary = {
  figure: 'No flights',
  caption: 'Check each layover',
  status: 'neutral',
  badge: 'Add flights',
};

/** Leaves out the confirm items that are ticked. */
export function listOpenFindings(trip: Trip, findings: readonly Finding[]): Finding[] {
  return findings.filter(({ task }) => !task || !getTaskState(trip, task).done);
}

function describeRoute(
  trip: Trip,
  connections: readonly Connection[],
): Pick<SectionSummary, 'figure' | 'caption'> {
  if (connections.length === 0)
    return { figure: 'Direct', caption: formatCount(trip.legs.length, 'flight') };
  const cities = removeDuplicates(connections.map(({ city }) => city));
  return {
    figure: formatCount(connections.length, 'stop'),
    caption: `In ${cities.length > MAX_NAMED_CITIES ? `${cities.length} cities` : formatList(cities)}`,
  };
}

/** The status is never `pass`: no check can promise a connection. */
export function summarizeConnections(trip: Trip, context: PlanContext): SectionSummary {
  if (trip.legs.length === 0) return NO_FLIGHTS_SUMMARY;
  const { connections, findings } = getFlightCheck(trip, context);
  const route = describeRoute(trip, connections);
  const openFindings = listOpenFindings(trip, findings);
  const worst = findMostSevere(openFindings);
  if (worst?.status === 'fail')
    return { ...route, status: 'fail', badge: 'Check times', alert: worst };

  const dateChange = findDateChange(trip);
  if (dateChange) {
    const reason = describeDateChange(trip, dateChange);
    const alert = { status: 'warn', title: DATE_MISMATCH_TITLE, reason } as const;
    return { ...route, status: 'warn', badge: 'Dates differ', alert };
  }

  const hasTightConnection = connections.some(({ estimate }) => isTight(estimate));
  if (!worst || getSeverity(worst.status) < getSeverity('verify'))
    return { ...route, status: 'neutral', badge: hasTightConnection ? 'Tight' : 'Entered' };
  const openCount = listConfirmTasks(openFindings).length;
  const countBadge = openCount > 0 ? `${openCount} to confirm` : 'Verify';
  return {
    ...route,
    status: worst.status,
    badge: hasTightConnection ? TIGHT_LABEL : countBadge,
    alert: worst.status === 'warn' ? worst : undefined,
  };
}
