import ICAL from 'ical.js';
import { addDays, joinDateTime, type Instant } from '../../../model/dates';
import { toIanaZone } from '../../../reference/import/windowsZones';
import { isKnownZone, toInstant } from '../../../reference/places/timeZones';
import { cleanText } from '../fieldValues';
import { parseTimestamp, toAirportTime, type DateAndTime } from '../flightTimes';
import { parseOrFail } from '../importFailure';
import { areCompatible, preferEarlier } from '../mergeReservations';
import {
  findOnlyValue,
  type FlightReservation,
  type LodgingReservation,
  type ReadContext,
  type Reservation,
} from '../reservation';
import { isAboutGroundTravel, readFlights, readSingleFlight } from '../text/readFlights';
import { readLodgingDetails, readLodgings } from '../text/readLodgings';
import { tokenize } from '../text/tokenize';
import { listTokens, type Line, type Role } from '../text/tokens';
import { parseJson } from './json';
import { readSchemaOrg } from './schemaOrg';

const MS_PER_SECOND = 1000;
/** Spaces before a folded line belong to its value. */
const TRAILING_SPACES = /[ \t]{1,80}$(?!\n[ \t])/gm;
const LOWER_CASE_TIMESTAMP = /\d{8}t\d{6}z?/g;
/** Roles in a summary that make the event a reminder about a flight, not the flight itself. */
const REMINDER_ROLES: (Role | undefined)[] = ['boarding', 'checkIn', 'unrelated'];

interface EventTime extends DateAndTime {
  /** `floating` is a local time without a zone, and also a date without a time. */
  zone: 'floating' | 'utc' | 'named';
  /** Undefined for a floating time, and for a zone that is neither bundled nor defined in the file. */
  instant?: Instant;
}

interface CalendarEvent {
  summary: string;
  location: string;
  description: string;
  start: EventTime;
  end: EventTime;
  /** schema.org data in custom properties, as itinerary apps export it. */
  embeddedJson: string[];
  isCancelled: boolean;
}

function readEventTime(time: ICAL.Time | null, zoneName: unknown): EventTime {
  const { date, time: clockTime } = parseTimestamp(time?.toString());
  const written = { date, time: clockTime };
  if (!time || !date || !clockTime) return { ...written, zone: 'floating' };
  if (time.zone === ICAL.Timezone.utcTimezone)
    return { ...written, zone: 'utc', instant: time.toUnixTime() * MS_PER_SECOND };
  if (typeof zoneName !== 'string') return { ...written, zone: 'floating' };
  const zone = toIanaZone(zoneName);
  if (isKnownZone(zone))
    return { ...written, zone: 'named', instant: toInstant(joinDateTime(date, clockTime), zone) };
  const isDefinedInFile = time.zone !== ICAL.Timezone.localTimezone;
  const canExpand = isDefinedInFile && hasOnlyYearlyRules(time.zone.component);
  return {
    ...written,
    zone: 'named',
    instant: canExpand ? time.toUnixTime() * MS_PER_SECOND : undefined,
  };
}

/** Expanding a zone rule that recurs more often than yearly could take minutes. */
function hasOnlyYearlyRules(zone: ICAL.Component): boolean {
  return zone
    .getAllSubcomponents()
    .map((period) => period.getFirstPropertyValue('rrule'))
    .every((rule) => !(rule instanceof ICAL.Recur) || rule.freq === 'YEARLY');
}

function listEvents(calendar: ICAL.Component): CalendarEvent[] {
  const method = calendar.getFirstPropertyValue('method');
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const getText = (name: string): string => String(component.getFirstPropertyValue(name) ?? '');
    // Without `exceptions`, each event would scan the whole calendar for its recurrences.
    const event = new ICAL.Event(component, { exceptions: [] });
    const startProperty = component.getFirstProperty('dtstart');
    const endProperty = component.getFirstProperty('dtend') ?? startProperty;
    const start = readEventTime(event.startDate, startProperty?.getParameter('tzid'));
    // A duration gives the local time at the other end only from a start that is a known instant.
    const hasEnd =
      component.hasProperty('dtend') ||
      (component.hasProperty('duration') && start.instant !== undefined);
    return {
      summary: getText('summary'),
      location: getText('location'),
      description: getText('description'),
      start,
      end: readEventTime(hasEnd ? event.endDate : null, endProperty?.getParameter('tzid')),
      embeddedJson: component
        .getAllProperties()
        .filter(({ name }) => name.startsWith('x-'))
        .map((property) => String(property.getFirstValue()).replace(/\\([,;\\])/g, '$1'))
        .filter((value) => value.includes('"@type"')),
      isCancelled: [getText('status'), getText('summary'), String(method)].some((text) =>
        /^cancel/i.test(text),
      ),
    };
  });
}

function parseEvents(text: string): CalendarEvent[] {
  // ical.js rejects trailing spaces, and reads a time that ends in a lower-case "z" as local.
  const source = text
    .replace(TRAILING_SPACES, '')
    .replace(LOWER_CASE_TIMESTAMP, (timestamp) => timestamp.toUpperCase());
  const parsed = ICAL.parse(source);
  const calendars: unknown[][] = typeof parsed[0] === 'string' ? [parsed] : parsed;
  return calendars.flatMap((calendar) => listEvents(new ICAL.Component(calendar)));
}

function localize(time: EventTime, iata: string | undefined): DateAndTime {
  if (time.zone === 'floating') return time;
  return time.instant === undefined ? {} : toAirportTime(time.instant, iata);
}

/** Times in the text come first, because an event often starts at boarding or check-in. */
function addEventTimes(flight: FlightReservation, event: CalendarEvent): FlightReservation {
  const start = localize(event.start, flight.fromAirport);
  const end = localize(event.end, flight.toAirport);
  const spansFlight =
    start.time !== undefined &&
    start.time > (flight.boardingTime ?? '') &&
    areCompatible(start.time, flight.depTime) &&
    areCompatible(start.date, flight.depDate);
  const schedule = spansFlight && { depTime: start.time, arrDate: end.date, arrTime: end.time };
  return preferEarlier(flight, { type: 'flight', depDate: start.date, ...schedule });
}

function readLodgingEvent(event: CalendarEvent, lines: Line[]): LodgingReservation[] {
  const [lodging = readLodgingDetails(lines)] = readLodgings(lines, []);
  const { start, end } = event;
  const isNamedInSummary = readLodgingDetails(lines.slice(0, 1)).title !== undefined;
  if (!lodging.checkInDate && !(isNamedInSummary && (end.date ?? '') > (start.date ?? '')))
    return [];
  // A hotel's zone is unknown, so UTC gives neither its time nor, for certain, its date. Senders
  // disagree on whether an all-day event ends on the day of check-out or the day after.
  const checkIn: DateAndTime = start.zone === 'utc' ? {} : start;
  const checkOut: DateAndTime = end.zone === 'utc' || !end.time ? {} : end;
  return [
    preferEarlier(
      { ...lodging, address: cleanText(event.location) ?? lodging.address },
      {
        type: 'lodging',
        checkInDate: checkIn.date,
        checkInTime: checkIn.time,
        checkOutDate: checkOut.date,
        checkOutTime: checkOut.time,
      },
    ),
  ];
}

/** In an event about one flight, a date before the event is when it was booked or exported. */
function markEarlierDates(lines: Line[], { start }: CalendarEvent): void {
  const flightNo = findOnlyValue(listTokens(lines, 'flight').map(({ value }) => value));
  if (!flightNo || !start.date) return;
  // The event's zone can be a day ahead of the airport's.
  const earliestDate = addDays(start.date, -1);
  for (const date of listTokens(lines, 'date')) {
    if (date.value && date.value < earliestDate) date.role ??= 'issued';
  }
}

function readEvent(event: CalendarEvent, outerContext: ReadContext): Reservation[] {
  const context = {
    ...outerContext,
    referenceDate: event.start.date ?? outerContext.referenceDate,
  };
  const markedUp = readSchemaOrg(event.embeddedJson.map(parseJson), context);
  if (markedUp.length > 0) return markedUp;

  const lines = tokenize([event.summary, event.location, event.description].join('\n'), context);
  markEarlierDates(lines, event);
  const flights = readFlights(lines, context);
  const isReminder = lines[0]?.tokens.some(({ role }) => REMINDER_ROLES.includes(role));
  if (flights.length > 1 || (flights.length === 1 && isReminder)) return flights;

  const flight = preferEarlier(readSingleFlight(lines, context), flights[0] ?? { type: 'flight' });
  const isFlightEvent =
    flights.length === 1 ||
    (flight.flightNo && flight.toAirport && !isReminder && !isAboutGroundTravel(lines));
  return isFlightEvent ? [addEventTimes(flight, event)] : readLodgingEvent(event, lines);
}

export function readCalendar(text: string, context: ReadContext): Reservation[] {
  return parseOrFail(() => parseEvents(text)).flatMap((event) =>
    readEvent(event, context).map((item) => ({
      ...item,
      isCancelled: event.isCancelled || undefined,
    })),
  );
}
