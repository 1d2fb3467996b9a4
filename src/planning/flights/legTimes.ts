import { formatDayMonth, formatDuration } from '../../model/dateFormat';
import {
  addDays,
  countMinutesBetween,
  getDatePart,
  getTimePart,
  isLocalDateTime,
  joinDateTime,
  MINUTES_PER_HOUR,
  type IsoDate,
  type LocalDateTime,
} from '../../model/dates';
import { getDistanceKm } from '../../model/geo';
import type { Leg } from '../../model/leg';
import { findAirport, type Airport } from '../../reference/places/airports';
import { listInstants, toInstant } from '../../reference/places/timeZones';
import { toArrivalInstant } from '../route/timedLegs';

/** Wide enough for a jet stream at one end, and for closed airspace or a fuel stop at the other. */
const MAX_SPEED_KMH = 1150;
const MIN_SPEED_KMH = 600;
const MAX_GROUND_MINUTES = 150;

/** Across the date line a flight can land from one day earlier to two days later. */
const ARRIVAL_DAY_OFFSETS = [-1, 0, 1, 2];

interface DurationProblem {
  /** False when the duration is positive but does not fit the distance. */
  isImpossible: boolean;
  title: string;
  reason: string;
}

/** Undefined until both times are complete and both airports are in the data. */
export function getFlightMinutes(leg: Partial<Leg>): number | undefined {
  const { fromAirport = '', toAirport = '', depLocal = '', arrLocal = '' } = leg;
  const from = findAirport(fromAirport);
  const to = findAirport(toAirport);
  if (!from || !to || !isLocalDateTime(depLocal) || !isLocalDateTime(arrLocal)) return undefined;
  return countMinutesBetween(toInstant(depLocal, from.tz), toArrivalInstant(arrLocal, to.tz));
}

export function checkDuration(
  from: Airport,
  to: Airport,
  minutes: number,
): DurationProblem | undefined {
  if (minutes <= 0) {
    return {
      isImpossible: true,
      title: `The flight to ${to.city} lands before it takes off`,
      reason: 'Times are local at each airport. Check the arrival date.',
    };
  }
  const distanceKm = getDistanceKm(from, to);
  const isTooShort = minutes < (distanceKm / MAX_SPEED_KMH) * MINUTES_PER_HOUR;
  const isTooLong = minutes > (distanceKm / MIN_SPEED_KMH) * MINUTES_PER_HOUR + MAX_GROUND_MINUTES;
  if (!isTooShort && !isTooLong) return undefined;
  return {
    isImpossible: false,
    title: `Is ${formatDuration(minutes)} right?`,
    reason: `That is ${isTooShort ? 'short' : 'long'} for a flight from ${from.city} to ${to.city}. Check the dates, and that each time is local.`,
  };
}

export function findDurationProblem(leg: Partial<Leg>): DurationProblem | undefined {
  const from = findAirport(leg.fromAirport ?? '');
  const to = findAirport(leg.toAirport ?? '');
  const minutes = getFlightMinutes(leg);
  return from && to && minutes !== undefined ? checkDuration(from, to, minutes) : undefined;
}

/** The first date on which the arrival time falls after take-off, unless `leg` already has it. */
export function suggestArrivalDate(leg: Partial<Leg>): IsoDate | undefined {
  const { depLocal = '', arrLocal = '' } = leg;
  if (!isLocalDateTime(depLocal)) return undefined;
  const date = ARRIVAL_DAY_OFFSETS.map((offset) => addDays(getDatePart(depLocal), offset)).find(
    (candidate) => {
      const candidateLeg = { ...leg, arrLocal: joinDateTime(candidate, getTimePart(arrLocal)) };
      return (getFlightMinutes(candidateLeg) ?? 0) > 0;
    },
  );
  return date === getDatePart(arrLocal) ? undefined : date;
}

/** Explains a local time that a daylight-saving change skips. Undefined for any other time. */
export function describeSkippedTime(local: LocalDateTime, airport: Airport): string | undefined {
  if (listInstants(local, airport.tz).length > 0) return undefined;
  return `There is no ${getTimePart(local)} in ${airport.city} on ${formatDayMonth(getDatePart(local))}, because the clocks go forward that night.`;
}
