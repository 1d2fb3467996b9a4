import { removeDuplicates } from '../../model/collections';
import {
  addDays,
  countMinutesBetween,
  getDatePart,
  getTimePart,
  isClockTime,
  isIsoDate,
  joinDateTime,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
  type ClockTime,
  type Instant,
  type IsoDate,
} from '../../model/dates';
import { getDistanceKm } from '../../model/geo';
import { findCurrentOrFormerAirport } from '../../reference/import/formerAirports';
import { listAirports } from '../../reference/places/airports';
import { toInstant, toLocalDateTime } from '../../reference/places/timeZones';
import type { FlightReservation } from './reservation';

/** Wide bounds on a flight's duration. They span under a day, so they single out one date. */
const MAX_SPEED_KMH = 1500;
const MIN_SPEED_KMH = 650;
const MAX_GROUND_HOURS = 6;

/** Crossing the date line, a flight can land the day before it leaves or two days after. */
export const ARRIVAL_DAY_OFFSETS = [-1, 0, 1, 2];

/** The first year of the bundled time-zone rules. */
const FIRST_ZONE_RULE_YEAR = 2015;

const TIMESTAMP =
  /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d)(?::\d\d(?:\.\d+)?)? ?(Z|[+-](?:\d\d?:|\d\d)?\d\d)?)?$/;

export interface DateAndTime {
  date?: IsoDate;
  time?: ClockTime;
}

interface Timestamp extends DateAndTime {
  offsetMinutes?: number;
}

/** Parses ISO 8601 into the written date, clock time and offset. Invalid parts are undefined. */
export function parseTimestamp(text: string = ''): Timestamp {
  const [, date = '', time = '', offset] = TIMESTAMP.exec(text.trim().toUpperCase()) ?? [];
  if (!isIsoDate(date)) return {};
  if (!isClockTime(time)) return { date };
  if (!offset) return { date, time };
  const digits = offset.replace(/^[+-](?=\d:)/, '0').replace(/\D/g, '');
  const minutes = Number(digits.slice(0, 2)) * MINUTES_PER_HOUR + Number(digits.slice(2));
  return { date, time, offsetMinutes: offset.startsWith('-') ? -minutes : minutes };
}

/** Undefined for an invalid `date`, which a parser returns for a value that it cannot read. */
export function toUtcDate(date: Date | undefined): IsoDate | undefined {
  return parseTimestamp(date?.toJSON() ?? '').date;
}

/** Empty when the airport's offset at `instant` is unknown. */
export function toAirportTime(instant: Instant, iata: string | undefined): DateAndTime {
  const zone = findCurrentOrFormerAirport(iata)?.tz;
  if (!zone || !(instant >= Date.UTC(FIRST_ZONE_RULE_YEAR))) return {};
  const local = toLocalDateTime(instant, zone);
  return { date: getDatePart(local), time: getTimePart(local) };
}

function listSeasonalOffsets(zone: string, date: IsoDate): number[] {
  const year = Math.max(Number(date.slice(0, 4)), FIRST_ZONE_RULE_YEAR);
  return [`${year}-01-15T12:00`, `${year}-07-15T12:00`].map((local) =>
    countMinutesBetween(toInstant(local, zone), Date.parse(`${local}:00Z`)),
  );
}

/** False for UTC in an unknown country, and for an offset that the country never uses. */
export function canOffsetBeLocal(
  { date, offsetMinutes }: Timestamp,
  countryCode: string | undefined,
): boolean {
  if (!date || offsetMinutes === undefined) return true;
  const airports = listAirports().filter((airport) => airport.countryCode === countryCode);
  if (airports.length === 0) return offsetMinutes !== 0;
  return removeDuplicates(airports.map(({ tz }) => tz)).some((zone) =>
    listSeasonalOffsets(zone, date).includes(offsetMinutes),
  );
}

/**
 * The local time at `iata` for an ISO 8601 timestamp. The written clock time stands when it has no
 * offset or an offset of the airport's own zone, because senders often use the wrong season's.
 */
export function readAirportTime(text: string | undefined, iata: string | undefined): DateAndTime {
  const { date, time, offsetMinutes } = parseTimestamp(text);
  if (!date || !time || offsetMinutes === undefined) return { date, time };
  const zone = findCurrentOrFormerAirport(iata)?.tz;
  const isLocal =
    offsetMinutes !== 0 && (!zone || listSeasonalOffsets(zone, date).includes(offsetMinutes));
  if (isLocal) return { date, time };
  return toAirportTime(Date.parse(`${date}T${time}:00Z`) - offsetMinutes * MS_PER_MINUTE, iata);
}

/** The local dates and times of a flight whose source gives ISO 8601 timestamps. */
export function readSchedule(
  fromAirport: string | undefined,
  toAirport: string | undefined,
  timestamps: Record<'departure' | 'arrival' | 'boarding', string | undefined>,
): Pick<FlightReservation, 'depDate' | 'depTime' | 'arrDate' | 'arrTime' | 'boardingTime'> {
  const departure = readAirportTime(timestamps.departure, fromAirport);
  const arrival = readAirportTime(timestamps.arrival, toAirport);
  return {
    depDate: departure.date,
    depTime: departure.time,
    arrDate: arrival.date,
    arrTime: arrival.time,
    boardingTime: readAirportTime(timestamps.boarding, fromAirport).time,
  };
}

/** The dates on which `arrTime` gives a possible duration. Undefined when that cannot be tested. */
export function listPossibleArrivalDates(flight: FlightReservation): IsoDate[] | undefined {
  const { depDate, depTime, arrTime } = flight;
  const from = findCurrentOrFormerAirport(flight.fromAirport);
  const to = findCurrentOrFormerAirport(flight.toAirport);
  if (!from || !to || !depDate || !depTime || !arrTime) return undefined;

  const distanceKm = getDistanceKm(from, to);
  const departure = toInstant(joinDateTime(depDate, depTime), from.tz);
  return ARRIVAL_DAY_OFFSETS.map((dayCount) => addDays(depDate, dayCount)).filter((arrDate) => {
    const arrival = toInstant(joinDateTime(arrDate, arrTime), to.tz);
    const hours = countMinutesBetween(departure, arrival) / MINUTES_PER_HOUR;
    return (
      hours > distanceKm / MAX_SPEED_KMH && hours <= distanceKm / MIN_SPEED_KMH + MAX_GROUND_HOURS
    );
  });
}

/** For a source that dates only the arrival: the date on which the duration fits the distance. */
export function deriveDepartureDate(flight: FlightReservation): IsoDate | undefined {
  const { arrDate } = flight;
  if (!arrDate) return undefined;
  return ARRIVAL_DAY_OFFSETS.map((dayCount) => addDays(arrDate, -dayCount)).find((depDate) =>
    listPossibleArrivalDates({ ...flight, depDate })?.includes(arrDate),
  );
}

/** Derives an omitted or impossible arrival date, and drops an arrival that no date makes possible. */
export function resolveArrivalDate(flight: FlightReservation): FlightReservation {
  const possibleDates = listPossibleArrivalDates(flight);
  if (!possibleDates) return flight;
  const [arrDate] = possibleDates;
  return { ...flight, arrDate, arrTime: arrDate && flight.arrTime };
}
