import type { Option } from '../../model/leg';
import type { Preferences } from '../../model/preferences';
import type { Trip } from '../../model/trip';
import type { PlanContext } from '../context';
import { listConfirmTasks, type Connection, type ConnectionFlag } from '../flights/connection';
import { isTight } from '../flights/estimate';
import { getFlightCheck, hasFailure, type FlightCheck } from '../flights/flightCheck';

export const SEPARATE_TICKET_WEIGHT = 2;

export interface Complexity {
  legCount: number;
  separateTicketCount: number;
  airportChangeCount: number;
  transitVisaCount: number;
  total: number;
}

export interface OptionScore {
  option: Option;
  check: FlightCheck;
  complexity: Complexity;
  actionCount: number;
  /** False while the option has no legs, or legs that cannot be flown. */
  isRanked: boolean;
  /** Noun phrases for the flying preferences that the option goes against. */
  unmetPreferences: string[];
}

function countFlag(connections: readonly Connection[], flag: ConnectionFlag): number {
  return connections.filter(({ flags }) => flags.includes(flag)).length;
}

function getComplexity(legCount: number, connections: readonly Connection[]): Complexity {
  const separateTicketCount = countFlag(connections, 'separateTickets');
  const airportChangeCount = countFlag(connections, 'airportChange');
  const transitVisaCount = countFlag(connections, 'transitVisa');
  const total =
    legCount + SEPARATE_TICKET_WEIGHT * separateTicketCount + airportChangeCount + transitVisaCount;
  return { legCount, separateTicketCount, airportChangeCount, transitVisaCount, total };
}

function listUnmetPreferences(
  connections: readonly Connection[],
  preferences: Preferences,
): string[] {
  const { prefersDirect, avoidsOvernightLayovers, minLayoverMinutes } = preferences;
  const needsExtraTime = preferences.hasChildren || preferences.needsAssistance;
  const unmet: string[] = [];
  if (prefersDirect && connections.length > 0) unmet.push('direct flights');
  if (avoidsOvernightLayovers && countFlag(connections, 'overnight') > 0)
    unmet.push('no overnight layovers');
  if (connections.some(({ estimate, minutes = 0 }) => estimate && minutes < minLayoverMinutes))
    unmet.push('your shortest layover');
  if (needsExtraTime && connections.some(({ estimate }) => isTight(estimate)))
    unmet.push(preferences.needsAssistance ? 'time for assistance' : 'time for children');
  return unmet;
}

export function scoreOption(trip: Trip, option: Option, context: PlanContext): OptionScore {
  const check = getFlightCheck({ ...trip, legs: option.legs }, context);
  return {
    option,
    check,
    complexity: getComplexity(option.legs.length, check.connections),
    actionCount: listConfirmTasks(check.findings).length,
    isRanked: option.legs.length > 0 && !hasFailure(check.findings),
    unmetPreferences: listUnmetPreferences(check.connections, trip.preferences),
  };
}
