import { formatDuration, formatWeekdayDate } from '../../model/dateFormat';
import {
  getDatePart,
  getTimePart,
  type ClockTime,
  type Instant,
  type IsoDate,
} from '../../model/dates';
import type { Direction } from '../../model/leadTimes';
import { formatCount } from '../../model/text';
import type { Trip } from '../../model/trip';
import { toLocalDateTime } from '../../reference/places/timeZones';
import { formatFlightNumber } from '../flights/flightNumber';
import {
  BAG_DROP_MINUTES,
  GATE_CLOSE_MINUTES,
  getDepartureTimes,
  type DepartureTimes,
} from './departureTimes';

export type StepName = Exclude<keyof DepartureTimes, 'flight' | 'zone' | 'departure'>;

interface DepartureStep {
  name: StepName;
  title: string;
  /** How the time was worked out. */
  detail: string;
  instant: Instant;
  date: IsoDate;
  time: ClockTime;
}

/** The departure times in the words that the screen, the tasks and the PDF share. */
export interface DepartureSchedule {
  times: DepartureTimes;
  airportName: string;
  flightDate: IsoDate;
  /** "BA 5 at 10:00 from London Heathrow" */
  flightLabel: string;
  leaveHome: DepartureStep;
  checkInOpens: DepartureStep;
  /** All five, in chronological order. */
  steps: DepartureStep[];
}

const LEAVE_TITLES: Record<Direction, string> = {
  outbound: 'Leave home',
  homebound: 'Leave for the airport',
};

export function buildDepartureSchedule(
  trip: Trip,
  direction: Direction,
): DepartureSchedule | undefined {
  const times = getDepartureTimes(trip, direction);
  if (!times) return undefined;
  const { leg, from } = times.flight;
  const { checkInOpensHrs, homeToAirportMin, arriveBeforeMin } = trip.leadTimes[direction];
  const airportName = from?.name ?? leg.fromAirport;

  const createStep = (name: StepName, title: string, detail: string): DepartureStep => {
    const instant = times[name];
    const local = toLocalDateTime(instant, times.zone);
    return { name, title, detail, instant, date: getDatePart(local), time: getTimePart(local) };
  };
  const checkInOpens = createStep(
    'checkInOpens',
    'Online check-in opens',
    `${formatCount(checkInOpensHrs, 'hour')} before the flight`,
  );
  const leaveHome = createStep(
    'leaveHome',
    LEAVE_TITLES[direction],
    `${formatDuration(homeToAirportMin)} to get there`,
  );
  const steps = [
    checkInOpens,
    leaveHome,
    createStep(
      'airportArrival',
      'Arrive at the airport',
      `${formatDuration(arriveBeforeMin)} before the flight`,
    ),
    createStep('bagDrop', 'Bag drop closes', `Typically ${BAG_DROP_MINUTES} minutes before`),
    createStep('gateClose', 'Gate closes', `Typically ${GATE_CLOSE_MINUTES} minutes before`),
  ].sort((left, right) => left.instant - right.instant);

  return {
    times,
    airportName,
    flightDate: getDatePart(leg.depLocal),
    flightLabel: `${formatFlightNumber(leg.flightNo) || 'Flight'} at ${getTimePart(leg.depLocal)} from ${airportName}`,
    leaveHome,
    checkInOpens,
    steps,
  };
}

/** "07:15 on Thu 10 Jun" */
export function formatStepTime({ time, date }: DepartureStep): string {
  return `${time} on ${formatWeekdayDate(date)}`;
}

/** The way home becomes the one that matters on the day after the flight out. */
export function getCurrentDirection(trip: Trip, today: IsoDate): Direction {
  const departure = getDepartureTimes(trip, 'outbound')?.flight.leg.depLocal ?? trip.departDate;
  return trip.type === 'return' && today > getDatePart(departure) ? 'homebound' : 'outbound';
}
