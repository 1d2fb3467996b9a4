import { addDays, getDatePart, joinDateTime, type Instant, type IsoDate } from '../../model/dates';
import { memoizeByIdentity } from '../../model/memoize';
import type { Trip } from '../../model/trip';
import { findAirport } from '../../reference/places/airports';
import { toInstant, toLocalDateTime } from '../../reference/places/timeZones';
import { getDepartureTimes } from '../departureDay/departureTimes';
import { listStays } from '../route/stays';
import { isBeforeDeparture } from '../timeline/milestones';
import type { TimelineTask } from '../timeline/timeline';

export const REMINDER_CLOCK_TIME = '09:00';

interface ReminderTime {
  /** The local date of `instant`, which can differ from the task's date. */
  date: IsoDate;
  instant: Instant;
}

function getMorningOn(date: IsoDate, zone: string): ReminderTime {
  return { date, instant: toInstant(joinDateTime(date, REMINDER_CLOCK_TIME), zone) };
}

function getLastMorningBefore(instant: Instant, zone: string): ReminderTime {
  const morning = getMorningOn(getDatePart(toLocalDateTime(instant, zone)), zone);
  return morning.instant < instant ? morning : getMorningOn(addDays(morning.date, -1), zone);
}

function getOriginZone(trip: Trip): string {
  return findAirport(trip.originAirport)?.tz ?? 'UTC';
}

/** Until a flight is entered, the user may leave home at any time on departure day. */
const getLastMorningAtHome = memoizeByIdentity((trip: Trip): ReminderTime => {
  const leaveHome = getDepartureTimes(trip, 'outbound')?.leaveHome;
  return leaveHome === undefined
    ? getMorningOn(addDays(trip.departDate, -1), getOriginZone(trip))
    : getLastMorningBefore(leaveHome, getOriginZone(trip));
});

function getTimeBeforeDeparture(trip: Trip, { date }: TimelineTask): ReminderTime {
  const lastMorning = getLastMorningAtHome(trip);
  return date < lastMorning.date ? getMorningOn(date, getOriginZone(trip)) : lastMorning;
}

/** A date after the last stay is in the origin's zone again. */
function getStayZone(trip: Trip, { date, milestone }: TimelineTask): string {
  const stays = listStays(trip).filter(({ endDate }) => !endDate || endDate >= date);
  const stay = milestone === 'preReturn' ? stays.at(-1) : stays[0];
  return stay?.airport.tz ?? getOriginZone(trip);
}

/** Never precedes take-off: 09:00 in Tokyo on departure day is the night before it in London. */
function getTimeAfterDeparture(trip: Trip, task: TimelineTask): ReminderTime | undefined {
  const zone = getStayZone(trip, task);
  const takeOff =
    getDepartureTimes(trip, 'outbound')?.departure ??
    toInstant(joinDateTime(trip.departDate, '23:59'), getOriginZone(trip));
  const firstDate = addDays(getLastMorningBefore(takeOff, zone).date, 1);
  if (task.date >= firstDate) return getMorningOn(task.date, zone);
  const isHomeAgain = trip.returnDate !== undefined && firstDate > trip.returnDate;
  return isHomeAgain ? undefined : getMorningOn(firstDate, zone);
}

/** Returns undefined when the task is done or late, or when its reminder time is not after `now`. */
export function findReminderTime(
  trip: Trip,
  task: TimelineTask,
  now: Instant,
): ReminderTime | undefined {
  if (task.done || task.isLate) return undefined;
  const time = isBeforeDeparture(task.milestone)
    ? getTimeBeforeDeparture(trip, task)
    : getTimeAfterDeparture(trip, task);
  return time && time.instant > now ? time : undefined;
}
