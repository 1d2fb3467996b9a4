import { formatDate } from '../../model/dateFormat';
import type { IsoDate } from '../../model/dates';
import type { TaskDraft } from '../../model/task';
import type { Trip } from '../../model/trip';
import { isDomesticTrip } from '../route/stays';
import { buildDepartureSchedule, formatStepTime, type DepartureSchedule } from './schedule';

type Schedule = DepartureSchedule | undefined;

const GENERAL_CHECK_IN_REASON =
  'It usually opens a day before the flight, and some airlines charge for it at the desk.';

/** Leaves out the time, so that entering the flight after ticking a task does not reopen it. */
function describeFlightDate(schedule: Schedule, tripDate: IsoDate): string {
  return `a flight on ${formatDate(schedule?.flightDate ?? tripDate)}`;
}

function listOutboundTasks(trip: Trip): TaskDraft[] {
  const schedule = buildDepartureSchedule(trip, 'outbound');
  const ride: TaskDraft = {
    id: 'departureDay:ride:outbound',
    milestone: 'd7',
    title: 'Arrange how you will get to the airport',
    reason: 'Parking, trains and taxis can sell out, and often cost more on the day.',
    inputs: describeFlightDate(schedule, trip.departDate),
  };
  const checkIn: TaskDraft = {
    id: 'departureDay:checkIn:outbound',
    milestone: 'd1',
    title: 'Check in online',
    reason: schedule
      ? `It should open at ${formatStepTime(schedule.checkInOpens)}. Save the boarding pass so that it opens offline.`
      : GENERAL_CHECK_IN_REASON,
    inputs: describeFlightDate(schedule, trip.departDate),
    dueDate: schedule?.checkInOpens.date,
  };
  const leave: TaskDraft = {
    id: 'departureDay:leave:outbound',
    milestone: 'd0',
    title: schedule ? `Leave home at ${schedule.leaveHome.time}` : 'Leave home in good time',
    reason: schedule
      ? `${schedule.flightLabel}. Check the flight and the traffic before you go.`
      : 'Add your flight in Departure day to get the exact time.',
    inputs: describeFlightDate(schedule, trip.departDate),
    dueDate: schedule?.leaveHome.date,
  };
  return isDomesticTrip(trip) ? [checkIn, leave] : [ride, checkIn, leave];
}

function listHomeboundTasks(trip: Trip): TaskDraft[] {
  if (!trip.returnDate) return [];
  const schedule = buildDepartureSchedule(trip, 'homebound');
  const checkIn: TaskDraft = {
    id: 'departureDay:checkIn:homebound',
    milestone: 'preReturn',
    title: 'Check in for the flight home',
    reason: schedule
      ? `It should open at ${formatStepTime(schedule.checkInOpens)}. Leave for the airport at ${formatStepTime(schedule.leaveHome)}.`
      : GENERAL_CHECK_IN_REASON,
    inputs: describeFlightDate(schedule, trip.returnDate),
  };
  const ride: TaskDraft = {
    id: 'departureDay:ride:homebound',
    milestone: 'preReturn',
    title: 'Arrange your way back to the airport',
    reason: 'Ask locally how long it takes at that hour, and whether trains or buses run then.',
    inputs: describeFlightDate(schedule, trip.returnDate),
  };
  return isDomesticTrip(trip) ? [checkIn] : [checkIn, ride];
}

export function listDepartureDayTasks(trip: Trip): TaskDraft[] {
  return [...listOutboundTasks(trip), ...listHomeboundTasks(trip)].map((task) => ({
    ...task,
    section: 'DepartureDay',
  }));
}
