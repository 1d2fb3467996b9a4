import fc from 'fast-check';
import { zipSync } from 'fflate';
import { compareBookings } from '../../../scripts/bookings/compareBookings';
import expectations from '../../../test/fixtures/bookings/expected.json';
import { readFixture } from '../../../test/support/confirmations';
import { TEST_TODAY } from '../../../test/support/planContext';
import { readReservations } from '../../../test/support/reservations';
import { isClockTime, isIsoDate } from '../../model/dates';
import { MAX_SOURCE_BYTES } from './importFailure';
import { readConfirmation } from './readConfirmation';

const FILE_NAMES = Object.keys(expectations);
const TEXT_FILE_NAMES = FILE_NAMES.filter((name) => name.endsWith('.txt'));

async function listDifferences(fileName: string, source: string | Uint8Array) {
  return compareBookings(expectations[fileName].bookings, await readReservations(source));
}

describe.each(FILE_NAMES)('%s', (fileName) => {
  test('is read in full', async () => {
    expect(await listDifferences(fileName, readFixture(fileName))).toEqual([]);
  });

  test('yields no name, passport number or home address', async () => {
    const reservations = await readReservations(readFixture(fileName));

    expect(JSON.stringify(reservations)).not.toMatch(/traveller|X0000000|placeholder/i);
  });
});

const FORWARD_HEADER = `---------- Forwarded message ---------
From: Example Travel <bookings@example.com>
Date: Mon, 4 Jan 2027 at 09:12
Subject: Your booking

`;

function respellDates(replacement: string) {
  return (text: string) => text.replace(/(\d\d) June 2027/g, replacement);
}

test.each<[string, (text: string) => string]>([
  ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['CR line ends', (text) => text.replaceAll('\n', '\r')],
  ['blank lines', (text) => text.replaceAll('\n', '\n\n')],
  ['upper case', (text) => text.toUpperCase()],
  ['lower case', (text) => text.toLowerCase()],
  ['no-break spaces', (text) => text.replaceAll(' ', '\u00a0')],
  ['decomposed accents', (text) => text.normalize('NFD')],
  ['quoting', (text) => (FORWARD_HEADER + text).replace(/^/gm, '> ')],
  ['double quoting', (text) => `On 5 Jan 2027, at 10:15, A wrote:\n${text.replace(/^/gm, '>> ')}`],
  ['ISO dates', respellDates('2027-06-$1')],
  ['dotted dates', respellDates('$1.06.2027')],
  ['day-first dates', respellDates('$1/06/27')],
  ['month-first dates', respellDates('6/$1/2027')],
  ['US dates', respellDates('Jun. $1th, 2027')],
  ['compact dates', respellDates('$1JUN27')],
  ['hyphenated dates', respellDates('$1-Jun-2027')],
  ['Spanish dates', respellDates('$1 de junio de 2027')],
])('text with %s gives the same result', async (_name, transform) => {
  for (const fileName of TEXT_FILE_NAMES) {
    const text = transform(readFixture(fileName).toString());

    expect(await listDifferences(fileName, text)).toEqual([]);
  }
});

test.each([
  ['nothingFound', 'Lunch on 14 June at 12:30 in room B12?'],
  ['pdf', Buffer.from('%PDF-1.7\n')],
  ['picture', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
  ['tooLarge', new Uint8Array(MAX_SOURCE_BYTES + 1)],
  ['tooLargeUnpacked', zipSync({ 'pass.json': new Uint8Array(MAX_SOURCE_BYTES + 1) })],
  ['unsupportedFile', zipSync({ 'document.xml': new Uint8Array(1) })],
  ['damaged', 'BEGIN:VCALENDAR\nBEGIN:VEVENT\n'],
  ['cancelled', 'Your flight BA117 from LHR to JFK on 14 June 2027 has been cancelled.'],
])('names the failure %s', async (failure, source) => {
  expect(await readConfirmation(source, TEST_TODAY)).toEqual({ status: 'failed', failure });
});

describe('fuzzing', () => {
  // The mail parser logs a corrupted character set name.
  beforeAll(() => void jest.spyOn(console, 'error').mockImplementation());
  afterAll(() => void jest.restoreAllMocks());

  async function expectWellFormedResult(source: string | Uint8Array) {
    const result = await readConfirmation(source, TEST_TODAY);
    const fields = result.status === 'found' ? result.reservations.flatMap(Object.entries) : [];
    const invalidFields = fields.filter(
      ([name, value]) =>
        (name.endsWith('Date') && !isIsoDate(value)) ||
        (name.endsWith('Time') && !isClockTime(value)) ||
        (name.endsWith('Airport') && !/^[A-Z]{3}$/.test(value)),
    );
    expect(invalidFields).toEqual([]);
  }

  test('a corrupted file gives well-formed values or a failure', async () => {
    const edits = fc.array(fc.tuple(fc.nat(2000), fc.nat(255)), { minLength: 1, maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...FILE_NAMES), edits, (fileName, byteEdits) => {
        const bytes = readFixture(fileName);
        for (const [offset, value] of byteEdits) bytes[offset % bytes.length] = value;
        return expectWellFormedResult(bytes);
      }),
      { numRuns: 600 },
    );
  });

  test('shuffled confirmation words give well-formed values or a failure', async () => {
    const words = TEXT_FILE_NAMES.flatMap((name) => readFixture(name).toString().split(' '));
    await fc.assert(
      fc.asyncProperty(fc.array(fc.constantFrom(...words), { size: 'medium' }), (sample) =>
        expectWellFormedResult(sample.join(' ')),
      ),
      { numRuns: 300 },
    );
  });

  test('arbitrary values in a reservation give well-formed values or a failure', async () => {
    await fc.assert(
      fc.asyncProperty(fc.jsonValue(), (value) => {
        const flight = { flightNumber: value, departureAirport: value, departureTime: value };
        return expectWellFormedResult(
          JSON.stringify({ '@type': 'FlightReservation', reservationFor: [flight, value] }),
        );
      }),
    );
  });
});
