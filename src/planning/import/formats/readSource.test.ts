import { encode } from 'bcbp';
import { zipSync } from 'fflate';
import { readFixture } from '../../../../test/support/confirmations';
import { readReservations } from '../../../../test/support/reservations';

function buildFlightJson(flight: object) {
  return JSON.stringify({
    '@type': 'FlightReservation',
    reservationFor: {
      flightNumber: 'LH400',
      departureAirport: { iataCode: 'FRA' },
      arrivalAirport: { iataCode: 'JFK' },
      ...flight,
    },
  });
}

function buildCalendar(...eventLines: string[]) {
  return ['BEGIN:VCALENDAR', 'BEGIN:VEVENT', ...eventLines, 'END:VEVENT', 'END:VCALENDAR'].join(
    '\n',
  );
}

test.each([
  ['utc-and-windows-zone.ics', '  \n'],
  ['mail-with-attachment.eml', '\r'],
])('reads %s with the line end %j', async (fileName, lineEnd) => {
  const text = readFixture(fileName).toString();

  expect(await readReservations(text.replaceAll('\n', lineEnd))).toEqual(
    await readReservations(text),
  );
});

describe('mail', () => {
  const buildMail = (header: string) =>
    `Content-Type: text/plain; charset=utf-8\n${header}\n\nLH400 FRA→JFK 14 June`;

  test('refuses a long run of base64 padding', async () => {
    const mail = `Content-Transfer-Encoding: base64\n\n${'='.repeat(5000)}`;

    await expect(readReservations(mail)).rejects.toThrow('damaged');
  });

  test('takes a reference that only the subject has', async () => {
    expect(
      await readReservations(buildMail('Subject: Booking confirmation: QX7T2M')),
    ).toMatchObject([{ confirmation: 'QX7T2M' }]);
  });

  test.each([
    ['Sun, 2 Mar 2025 10:00:00 +0100', '2025-06-14'],
    ['yesterday', '2027-06-14'],
  ])('infers the year from the date header %j', async (date, depDate) => {
    expect(await readReservations(buildMail(`Date: ${date}`))).toMatchObject([{ depDate }]);
  });
});

describe('schema.org', () => {
  test.each([
    ['no offset', '2027-06-14T10:50'],
    ['the right offset', '2027-06-14T10:50:00+02:00'],
    ['the winter offset in summer', '2027-06-14T10:50:00+01:00'],
    ['UTC', '2027-06-14T08:50:00Z'],
    ['the offset of another zone', '2027-06-14T04:50:00-04:00'],
    ['a local spelling', '14.06.2027 10:50'],
  ])('reads a time with %s as local to its airport', async (_form, departureTime) => {
    const [flight] = await readReservations(buildFlightJson({ departureTime }));

    expect(flight).toMatchObject({ depDate: '2027-06-14', depTime: '10:50' });
  });

  test('moves an arrival that is dated before take-off to the next day', async () => {
    const json = buildFlightJson({
      departureTime: '2027-06-14T22:00',
      arrivalTime: '2027-06-14T00:45',
    });

    expect(await readReservations(json)).toMatchObject([{ arrDate: '2027-06-15' }]);
  });

  test.each([
    ['+01:00', '15:00'],
    ['Z', undefined],
    ['+05:30', undefined],
  ])('reads a check-in in France at 15:00%s as %s', async (offset, expectedTime) => {
    const json = readFixture('hotel.json').toString().replace('+01:00', offset);

    const [lodging] = await readReservations(json);

    expect(lodging.checkInTime).toBe(expectedTime);
  });

  test('gives one flight for the reservations of two passengers', async () => {
    const json = buildFlightJson({ departureTime: '2027-06-14T10:50' });

    expect(await readReservations(`[${json},${json}]`)).toHaveLength(1);
  });

  test('follows the links of a JSON-LD graph', async () => {
    const graph = [
      {
        '@type': 'FlightReservation',
        reservationNumber: 'QX7T2M',
        reservationFor: { '@id': '#flight' },
      },
      {
        '@type': 'Flight',
        '@id': '#flight',
        flightNumber: 'LH400',
        arrivalAirport: { '@id': '#jfk' },
      },
      { '@type': 'Airport', '@id': '#jfk', iataCode: 'JFK' },
    ];

    expect(await readReservations(JSON.stringify({ '@graph': graph }))).toMatchObject([
      { flightNo: 'LH400', toAirport: 'JFK', confirmation: 'QX7T2M' },
    ]);
  });

  test('reads JSON-LD that has a trailing comma', async () => {
    const html = `<script type="application/ld+json">[${buildFlightJson({})},]</script>`;

    expect(await readReservations(html)).toMatchObject([{ flightNo: 'LH400' }]);
  });
});

describe('calendars', () => {
  const SUMMARY = 'SUMMARY:Flight LH400 FRA-JFK';

  test.each([
    ['starts at boarding', ['DESCRIPTION:Boarding 10:10', 'DTSTART:20270614T101000']],
    ['lasts all day', ['DTSTART;VALUE=DATE:20270614']],
    ['names an undefined zone', ['DTSTART;TZID=Unknown:20270614T105000']],
  ])('takes no departure time from an event that %s', async (_case, lines) => {
    const [flight] = await readReservations(buildCalendar(SUMMARY, ...lines));

    expect(flight).not.toHaveProperty('depTime');
  });

  test('knows a Windows zone that the file does not define', async () => {
    const calendar = buildCalendar(SUMMARY, 'DTSTART;TZID="Eastern Standard Time":20270614T045000');

    expect(await readReservations(calendar)).toMatchObject([{ depTime: '10:50' }]);
  });

  test('uses the rules in the file for a zone that is not bundled', async () => {
    const calendar = readFixture('utc-and-windows-zone.ics').toString();

    expect(await readReservations(calendar.replaceAll('Standard Time', 'Custom Time'))).toEqual(
      await readReservations(calendar),
    );
  });

  test('ignores a date in the description that precedes the event', async () => {
    const calendar = buildCalendar(
      SUMMARY,
      'DTSTART:20270614T105000',
      'DESCRIPTION:Synced 5 Jan 2027',
    );

    expect(await readReservations(calendar)).toMatchObject([{ depDate: '2027-06-14' }]);
  });

  test('derives the arrival from a duration', async () => {
    const calendar = buildCalendar(SUMMARY, 'DTSTART:20270614T085000Z', 'DURATION:PT8H45M');

    expect(await readReservations(calendar)).toMatchObject([
      { depTime: '10:50', arrTime: '13:35' },
    ]);
  });

  test('does not read a local start plus a duration as a local arrival', async () => {
    const [flight] = await readReservations(
      buildCalendar(SUMMARY, 'DTSTART:20270614T105000', 'DURATION:PT8H45M'),
    );

    expect(flight).not.toHaveProperty('arrTime');
  });

  test('leaves the check-out of an all-day stay empty', async () => {
    const calendar = buildCalendar(
      'SUMMARY:Stay at Example Suites',
      'DTSTART;VALUE=DATE:20270614',
      'DTEND;VALUE=DATE:20270619',
    );

    expect(await readReservations(calendar)).toEqual([
      { type: 'lodging', title: 'Example Suites', checkInDate: '2027-06-14' },
    ]);
  });
});

describe('boarding passes', () => {
  test.each([
    ['across the new year', '2026-12-31', '2027-01-01'],
    ['in a leap year', '2024-12-30', '2024-12-31'],
    ['in the last decade', '2017-09-15', '2017-09-15'],
  ])('takes the year from a date of issue %s', async (_case, issueDate, depDate) => {
    const leg = {
      operatingCarrierPNR: 'QX7T2M',
      departureAirport: 'LHR',
      arrivalAirport: 'FRA',
      operatingCarrierDesignator: 'LH',
      flightNumber: '0921',
      flightDate: new Date(depDate),
    };
    const code = encode({
      data: { passengerName: 'TRAVELLER/EXAMPLE', issuanceDate: new Date(issueDate), legs: [leg] },
    });

    expect(await readReservations(code)).toMatchObject([{ depDate }]);
  });

  test('reads a bundle of passes', async () => {
    const bundle = zipSync({ 'first.pkpass': new Uint8Array(readFixture('boarding.pkpass')) });

    expect(await readReservations(bundle)).toMatchObject([{ flightNo: 'LH921' }]);
  });

  test('reads the semantic tags of a pass', async () => {
    const pass = JSON.stringify({
      boardingPass: { transitType: 'PKTransitTypeAir' },
      semantics: {
        departureAirportCode: 'LHR',
        destinationAirportCode: 'FRA',
        currentDepartureDate: '2027-06-14T05:30:00Z',
      },
    });

    expect(await readReservations(pass)).toMatchObject([{ toAirport: 'FRA', depTime: '06:30' }]);
  });
});
