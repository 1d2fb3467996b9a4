import { removeDuplicates } from '../../src/model/collections';
import { getDatePart, getTimePart } from '../../src/model/dates';
import { normalizeText } from '../../src/model/text';
import { parseFlightNumber } from '../../src/planning/flights/flightNumber';
import { isFlight, type Reservation } from '../../src/planning/import/reservation';

/** One entry of `bookings` in expected.json. Times are local; an offset after them is ignored. */
export type ExpectedBooking = { type: string } & Partial<Record<string, string>>;

export interface Difference {
  /** `wrong` covers a value that differs and a value that the file should not yield at all. */
  kind: 'wrong' | 'missing';
  description: string;
}

type Fields = Partial<Record<string, string | boolean>>;

/** The date and time fields of a reservation for each timestamp of expected.json. */
const TIMESTAMP_FIELDS: Record<string, [date: string | undefined, time: string]> = {
  departure: ['depDate', 'depTime'],
  arrival: ['arrDate', 'arrTime'],
  boarding: [undefined, 'boardingTime'],
  checkIn: ['checkInDate', 'checkInTime'],
  checkOut: ['checkOutDate', 'checkOutTime'],
};

/** Compared only where expected.json has them. */
const OPTIONAL_FIELDS = ['phone'];

function toFields(booking: ExpectedBooking): Fields {
  const fields: Fields = {};
  for (const [name, value = ''] of Object.entries(booking)) {
    const [dateField, timeField] = TIMESTAMP_FIELDS[name] ?? [];
    if (dateField) fields[dateField] = getDatePart(value);
    if (timeField) fields[timeField] = getTimePart(value).slice(0, 5) || undefined;
    else fields[name] = value;
  }
  // The app stores "EZY8724" under the airline's IATA designator, as "U28724".
  return {
    ...fields,
    flightNo: parseFlightNumber(booking.flightNo ?? '')?.flightNo ?? booking.flightNo,
  };
}

/** Ignores letter case and punctuation, and the order of the parts of an address. */
function toComparable(name: string, value: Fields[string]): string {
  const text = normalizeText(String(value));
  return name === 'address' ? removeDuplicates(text.split(' ')).sort().join(' ') : text;
}

function compareFields(expected: Fields, actual: Fields, subject: string): Difference[] {
  return Object.keys({ ...expected, ...actual }).flatMap((name): Difference[] => {
    const [expectedValue, actualValue] = [expected[name], actual[name]];
    if (toComparable(name, expectedValue) === toComparable(name, actualValue)) return [];
    if (expectedValue === undefined && OPTIONAL_FIELDS.includes(name)) return [];
    const description = `${subject} ${name}: expected ${expectedValue ?? 'nothing'}`;
    return actualValue === undefined
      ? [{ kind: 'missing', description }]
      : [{ kind: 'wrong', description: `${description}, read ${actualValue}` }];
  });
}

/** Pairs the most similar bookings first, so that one missed flight does not shift the others. */
export function compareBookings(expected: ExpectedBooking[], actual: Reservation[]): Difference[] {
  const describe = (booking: ExpectedBooking): string =>
    booking.flightNo ?? booking.title ?? booking.type;
  const pairs = expected
    .flatMap((booking) =>
      actual
        .filter(({ type }) => type === booking.type)
        .map((reservation) => ({
          booking,
          reservation,
          differences: compareFields(toFields(booking), { ...reservation }, describe(booking)),
        })),
    )
    .sort((left, right) => left.differences.length - right.differences.length);

  const unpairedBookings = new Set(expected);
  const unpairedReservations = new Set(actual);
  const differences: Difference[] = [];
  for (const pair of pairs) {
    if (!unpairedBookings.has(pair.booking) || !unpairedReservations.has(pair.reservation))
      continue;
    unpairedBookings.delete(pair.booking);
    unpairedReservations.delete(pair.reservation);
    differences.push(...pair.differences);
  }
  for (const booking of unpairedBookings)
    differences.push({ kind: 'missing', description: `${describe(booking)}: not read` });
  for (const reservation of unpairedReservations) {
    const name = isFlight(reservation) ? reservation.flightNo : reservation.title;
    differences.push({ kind: 'wrong', description: `${name ?? reservation.type}: not expected` });
  }
  return differences;
}
