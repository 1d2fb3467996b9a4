import { readReservations } from '../../../../test/support/confirmations';
import { TEST_TODAY } from '../../../../test/support/planContext';
import { readConfirmation } from '../readConfirmation';

const ROUTE = 'Flight BA117 LHR-JFK 14 June 2027';

/** `expected` may hold undefined, for a field that must stay empty. */
async function expectFields(text: string, expected: object) {
  const reservations = await readReservations(text);
  const fields = reservations.map((reservation) =>
    Object.fromEntries(Object.keys(expected).map((name) => [name, reservation[name]])),
  );
  expect(fields).toEqual([expected]);
}

describe('times', () => {
  test.each(['18:25', '6:25 PM', '6.25pm', '18h25', '18.25 Uhr', '1825'])('reads %s', (time) =>
    expectFields(`${ROUTE}\nDeparture: ${time}`, { depTime: '18:25' }),
  );

  test.each([
    'Boarding 07:45',
    '07:45 Boarding',
    'Boarding time\n07:45',
    'Gate  Boarding  Seat\nB36  07:45  41A',
    'Boarding for this flight starts at\n07:45',
  ])('does not take boarding for departure in %j', (text) =>
    expectFields(`${ROUTE}\n${text}`, { boardingTime: '07:45', depTime: undefined }),
  );

  test.each([
    'Gate closes 07:45',
    'Duration: 07:45',
    'Check-in from 07:45',
    'Please arrive by 07:45',
    'Lounge access 07:45',
    'Total 07.45 EUR',
    'Departure 07:45 UTC',
  ])('reads no flight time from %j', (text) =>
    expectFields(`${ROUTE}\n${text}`, { depTime: undefined, arrTime: undefined }),
  );

  test('drops two unlabelled times that no flight could join', () =>
    expectFields(`${ROUTE} 08:00 03:30`, { depTime: undefined, arrTime: undefined }));

  test('drops a time on which two mentions of a flight disagree', () =>
    expectFields(`${ROUTE} 08:25 11:05\n${ROUTE} 08:40 11:05`, {
      depTime: undefined,
      arrTime: '11:05',
    }));

  test('takes the new time of a schedule change', () =>
    expectFields(`Previous: ${ROUTE} 08:25 11:05\nNew: ${ROUTE} 09:25 12:05`, {
      depTime: '09:25',
    }));

  test('dates a departure after midnight on the day after boarding', () =>
    expectFields('Flight LH400 FRA-JFK\nBoarding 14 June 2027 23:45\nDeparture 00:20', {
      depDate: '2027-06-15',
    }));
});

describe('dates', () => {
  test('offers both readings of an ambiguous date', async () => {
    expect(await readConfirmation('Flight BA117 LHR-JFK 03/04/2027', TEST_TODAY)).toMatchObject({
      status: 'ambiguous',
      readings: { dayFirst: [{ depDate: '2027-04-03' }], monthFirst: [{ depDate: '2027-03-04' }] },
    });
  });

  test.each([
    ['its weekday', 'Thu 03/04/2027', '2027-03-04'],
    ['another date', '03/04/2027\nIssued 25/12/2026', '2027-04-03'],
    ['its dots', '03.04.2027', '2027-04-03'],
    ['equal numbers', '04/04/2027', '2027-04-04'],
  ])('settles the order of a date by %s', (_evidence, text, depDate) =>
    expectFields(`Flight BA117 LHR-JFK ${text}`, { depDate }),
  );

  test.each([
    ['the next occurrence', '14 Nov', '2027-11-14'],
    ['a trip under way', '30 Dec', '2026-12-30'],
    ['the weekday', 'Sat 14 Nov', '2026-11-14'],
    ['the date of issue', '14 Nov\nIssued 2 March 2025', '2025-11-14'],
  ])('infers a missing year from %s', (_evidence, text, depDate) =>
    expectFields(`Flight BA117 LHR-JFK ${text}`, { depDate }),
  );

  test('leaves a date that does not exist empty', () =>
    expectFields('Flight BA117 LHR-JFK 31 June 2027', { depDate: undefined }));

  test('gives a connection the date on which the previous flight lands', async () => {
    const flights = await readReservations(`Rio de Janeiro to London, 24 June
      TP74  GIG 15:35  LIS 05:20 +1
      TP1350  LIS 07:10  LHR 09:55`);

    expect(flights).toMatchObject([{ depDate: '2027-06-24' }, { depDate: '2027-06-25' }]);
  });
});

describe('airports', () => {
  test.each([
    ['Gatwick', 'LGW'],
    ['London City', 'LCY'],
    ['London', undefined],
    ['Frankfurt', 'FRA'],
    ['Frankfurt Hahn', 'HHN'],
    ['Barcelona (Girona)', 'GRO'],
    ['Barcelona (GRO)', 'GRO'],
    ['Manchester', 'MAN'],
    ['Manchester, NH', 'MHT'],
    ['Kopenhagen', 'CPH'],
    ['Berlin', 'BER'],
    ['Berlin Tegel', 'TXL'],
  ])('reads %s as %s', (name, fromAirport) =>
    expectFields(`Flight FR113\nFrom: ${name}\nTo: Dublin\nDate: 14 June 2027`, { fromAirport }),
  );

  test('follows "to" and "from" against the written order', () =>
    expectFields('Flight FR113 to Dublin from Gatwick on 14 June', {
      fromAirport: 'LGW',
      toAirport: 'DUB',
    }));

  test('leaves a terminal empty when it could belong to either end', () =>
    expectFields(`${ROUTE} 08:25 11:05\nTerminal 5`, {
      depTerminal: undefined,
      arrTerminal: undefined,
    }));
});

describe('flight numbers', () => {
  test.each([
    ['BA 0117', 'BA117'],
    ['EZY8571', 'U28571'],
    ['Delta 1234', 'DL1234'],
    ['United Airlines flight 110', 'UA110'],
    ['Airbus A330', undefined],
  ])('reads %s as %s', (text, flightNo) =>
    expectFields(`${text}\nLHR-JFK 14 June 2027 08:25 11:05`, { flightNo }),
  );

  test('does not take a train for a flight', async () => {
    const text = 'Train EC 173\n14 June 2027\nBerlin 09:16\nPrague 13:35\nPlatform 2';

    expect(await readConfirmation(text, TEST_TODAY)).toMatchObject({ failure: 'nothingFound' });
  });

  test('separates two flights in one paragraph', async () => {
    const flights = await readReservations(
      'Flight LH 400 leaves Frankfurt on 10 June at 10:50 and arrives in New York JFK at 13:35. ' +
        'Flight LH 401 departs JFK on 20 June at 15:55 and lands in Frankfurt at 05:35.',
    );

    expect(flights).toMatchObject([
      { flightNo: 'LH400', toAirport: 'JFK', arrDate: '2027-06-10' },
      { flightNo: 'LH401', toAirport: 'FRA', arrDate: '2027-06-21' },
    ]);
  });
});

describe('references', () => {
  test('gives each ticket its own reference', async () => {
    const flights = await readReservations(`Booking reference: AAA111\n${ROUTE} 08:25 11:05
      Booking reference: BBB222\nFlight DL400 JFK-LAX 14 June 2027 15:00 18:10`);

    expect(flights).toMatchObject([{ confirmation: 'AAA111' }, { confirmation: 'BBB222' }]);
  });

  test('does not give a flight the reference of a stay', async () => {
    const reservations = await readReservations(`${ROUTE} 08:25 11:05
      Hotel: Example Suites\nBooking number: H-99881\nCheck-in: 14 June\nCheck-out: 18 June`);

    expect(reservations.map(({ confirmation }) => confirmation)).toEqual([undefined, 'H-99881']);
  });

  test('reads a reference from a row whose other cell is empty', () =>
    expectFields(`Identity document   Booking code\n                    QX7T2M\n${ROUTE}`, {
      confirmation: 'QX7T2M',
    }));

  test('does not take a word for a reference', () =>
    expectFields(`${ROUTE}\nKEEP YOUR BOOKING REFERENCE HANDY.`, { confirmation: undefined }));
});

describe('stays', () => {
  test('reads dates and times from columns', () =>
    expectFields('Check-in   Checkout\nThu, Jun 10   Mon, Jun 14\n3:00 PM   11:00 AM', {
      checkInDate: '2027-06-10',
      checkInTime: '15:00',
      checkOutDate: '2027-06-14',
      checkOutTime: '11:00',
    }));

  test.each(['10–14 June 2027', 'June 10-14, 2027'])('reads the range %s', (range) =>
    expectFields(`Hotel: Example Suites\nStay: ${range}`, {
      checkInDate: '2027-06-10',
      checkOutDate: '2027-06-14',
    }),
  );

  test('reads arrival and departure as check-in and check-out, without inventing times', () =>
    expectFields(
      'Hotel Beispiel\nMusterweg 7, 10117 Berlin\nArrival 10.06.2027\nDeparture 12.06.2027',
      {
        title: 'Hotel Beispiel',
        address: 'Musterweg 7, 10117 Berlin',
        checkInDate: '2027-06-10',
        checkInTime: undefined,
      },
    ));
});
