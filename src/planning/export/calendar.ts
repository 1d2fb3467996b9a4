import ICAL from 'ical.js';
import type { Booking } from '../../model/booking';
import {
  addDays,
  countMinutesBetween,
  getDatePart,
  isLocalDateTime,
  type Instant,
  type IsoDate,
} from '../../model/dates';
import { removeEmptyParts } from '../../model/text';
import { toInstant } from '../../reference/places/timeZones';
import { listItineraryEntries, type FlightEntry } from '../itinerary/entries';
import { formatZone, getEndZone, getStartZone } from '../itinerary/entryZones';
import type { TimelineTask } from '../timeline/timeline';
import {
  formatAirport,
  formatDateTime,
  formatFlightTitle,
  listBookingDetails,
  listFlightDetails,
} from './entryDetails';
import type { RedactedPlan } from './redactPlan';

/** Every control character but tab and line feed. ical.js escapes only the line feed. */
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f]/g;

interface Period {
  start: ICAL.Time;
  end?: ICAL.Time;
}

interface CalendarEvent extends Period {
  /** Unique within the trip, and the same in every export. */
  id: string;
  summary: string;
  location?: string;
  details: string[];
}

function toUtcTime(instant: Instant): ICAL.Time {
  return ICAL.Time.fromJSDate(new Date(instant), true);
}

function createTimedPeriod(start: Instant, end: Instant = start): Period {
  return { start: toUtcTime(start), end: end > start ? toUtcTime(end) : undefined };
}

/** The end of an all-day event is exclusive. */
function createAllDayPeriod(firstDate: IsoDate, lastDate: IsoDate = firstDate): Period {
  return {
    start: ICAL.Time.fromDateString(firstDate),
    end: ICAL.Time.fromDateString(addDays(lastDate, 1)),
  };
}

function createFlightEvent(entry: FlightEntry): CalendarEvent {
  const { leg, from, to, departure, arrival } = entry.flight;
  // The zone of an airport that the data lacks is unknown, so its time is written without one.
  const period = from
    ? createTimedPeriod(departure, to && arrival)
    : { start: ICAL.Time.fromDateTimeString(`${leg.depLocal}:00`) };
  return {
    ...period,
    id: entry.id,
    summary: `Flight: ${formatFlightTitle(entry)}`,
    location: formatAirport(leg.fromAirport, leg.depTerminal),
    details: listFlightDetails(leg),
  };
}

function getBookingPeriod(booking: Booking): Period {
  const { type, start, end = start } = booking;
  const [firstDate, lastDate] = [getDatePart(start), getDatePart(end)];
  const hasTimes = isLocalDateTime(start) && (isLocalDateTime(end) || lastDate === firstDate);
  if (type === 'lodging' || !hasTimes) return createAllDayPeriod(firstDate, lastDate);
  return createTimedPeriod(
    toInstant(start, getStartZone(booking)),
    isLocalDateTime(end) ? toInstant(end, getEndZone(booking)) : undefined,
  );
}

function createBookingEvent(booking: Booking): CalendarEvent {
  const { id, type, title, start, end, address } = booking;
  const [startLabel, endLabel] =
    type === 'lodging' ? ['Check in', 'Check out'] : ['Starts', 'Ends'];
  return {
    ...getBookingPeriod(booking),
    id: `booking:${id}`,
    summary: title,
    location: address,
    details: removeEmptyParts([
      `${startLabel} ${formatDateTime(start)} (${formatZone(getStartZone(booking))})`,
      end && `${endLabel} ${formatDateTime(end)} (${formatZone(getEndZone(booking))})`,
      ...listBookingDetails(booking),
    ]),
  };
}

/** An all-day event, because many calendar apps ignore VTODO. */
function createTaskEvent({ id, title, reason, date, url }: TimelineTask): CalendarEvent {
  return {
    ...createAllDayPeriod(date),
    id: `task:${id}`,
    summary: title,
    details: removeEmptyParts([reason, url]),
  };
}

function listEvents({ trip, tasks }: RedactedPlan): CalendarEvent[] {
  return [
    ...listItineraryEntries(trip)
      .filter((entry) => entry.kind === 'flight')
      .map(createFlightEvent),
    ...trip.bookings.map(createBookingEvent),
    ...tasks.filter(({ done }) => !done).map(createTaskEvent),
  ];
}

function createComponent(
  name: string,
  properties: Record<string, string | number | ICAL.Time | undefined>,
): ICAL.Component {
  const component = new ICAL.Component(name);
  for (const [key, value] of Object.entries(properties)) {
    const cleanValue = typeof value === 'string' ? value.replace(CONTROL_CHARACTERS, '') : value;
    if (cleanValue !== undefined) component.addPropertyWithValue(key, cleanValue);
  }
  return component;
}

/** An iCalendar (RFC 5545) file of the flights, the bookings and the open tasks. */
export function buildCalendar(plan: RedactedPlan, now: Instant): string {
  const { trip } = plan;
  const calendar = createComponent('vcalendar', { version: '2.0', prodid: '-//Runup//Trip//EN' });
  // Grows with time, so that a calendar app lets a later export replace an earlier one.
  const sequence = Math.max(0, countMinutesBetween(Date.parse(trip.createdAt), now));
  for (const { id, summary, location, details, start, end } of listEvents(plan)) {
    calendar.addSubcomponent(
      createComponent('vevent', {
        uid: `${trip.id}:${id}@runup`,
        dtstamp: toUtcTime(now),
        sequence,
        dtstart: start,
        dtend: end,
        summary,
        location,
        description: [...details, `Trip: ${trip.name}`].join('\n'),
        transp: start.isDate ? 'TRANSPARENT' : 'OPAQUE',
      }),
    );
  }
  return ICAL.stringify(calendar.toJSON());
}
