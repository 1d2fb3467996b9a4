import { TEST_TODAY } from '../../../../test/support/planContext';
import { expectFields, readReservations } from '../../../../test/support/reservations';
import { readConfirmation } from '../readConfirmation';

const ROUTE = 'Flight BA117 LHR-JFK 14 June 2027';

describe('times', () => {
  test.each([
    '18:25',
    '6:25 PM',
    '6.25pm',
    '18h25',
    '18.25 Uhr',
    '1825',
    '1825H',
    '6:25 in the evening',
    '오후 6:25',
  ])('reads %s', (time) => expectFields(`${ROUTE}\nDeparture: ${time}`, { depTime: '18:25' }));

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
    'Bag drop closes 40 min before departure at 07:45',
  ])('reads no flight time from %j', (text) =>
    expectFields(`${ROUTE}\n${text}`, { depTime: undefined, arrTime: undefined }),
  );

  test('drops two unlabelled times that no flight could join', () =>
    expectFields(`${ROUTE} 08:00 03:30`, { depTime: undefined, arrTime: undefined }));

  test.each([
    ['2:25-5:05pm', '14:25'],
    ['11:25-2:05pm', '11:25'],
  ])('reads the start of %s as %s', (range, depTime) =>
    expectFields(`${ROUTE} ${range}`, { depTime }),
  );

  test('does not take the German "am" for a meridiem', () =>
    expectFields('Flug LH400 FRA-JFK, Abflug 12:30 am 17. Juli 2027', { depTime: '12:30' }));

  test('ends a sentence at the full stop after "pm"', () =>
    expectFields(`${ROUTE} 2.25pm-5pm. Meet me around 5:45, my number is 0412 345 678`, {
      depTime: '14:25',
      arrTime: '17:00',
    }));

  test('keeps a flight without its three unlabelled times', () =>
    expectFields('BA117 14 June 2027\nLHR 08:25  07:40  JFK 11:05', {
      toAirport: 'JFK',
      depTime: undefined,
    }));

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

  test('derives the departure date from the arrival date', () =>
    expectFields('BA112 JFK 18:30 LHR 06:30\nArrives 15 June 2027', { depDate: '2027-06-14' }));

  test('does not date the return of a distant trip in the recent past', async () => {
    const flights = await readReservations('BA117 LHR-JFK 1 Dec\nBA112 JFK-LHR 15 Dec');

    expect(flights).toMatchObject([{ depDate: '2027-12-01' }, { depDate: '2027-12-15' }]);
  });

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

  test.each(['CDT', 'IST'])('does not take the time zone %s for an airport', (zone) =>
    expectFields(`Flight AI101\nDeparts 06:15 ${zone}\nMumbai\nArrives 07:35 ${zone}\nAhmedabad`, {
      fromAirport: 'BOM',
      toAirport: 'AMD',
    }),
  );

  test('reads IST after only one of two times as Istanbul', () =>
    expectFields('TK717 14 June 06:55 DEL - 11:25 IST', { fromAirport: 'DEL', toAirport: 'IST' }));

  test.each([
    ['Geneva to Gatwick (North Terminal)', 'North'],
    ['Geneva (GVA)\tBudapest Terminal 2B (BUD)', '2B'],
    ['GVA\tLAX\nTerminal No : 1\tTerminal No : B', 'B'],
  ])('reads the arrival terminal in %j', (text, arrTerminal) =>
    expectFields(`Flight LX400 14 June\n${text}`, { arrTerminal }),
  );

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
    ['Southwest Airlines\nFlight\n# 2214', 'WN2214'],
    ['Southwest Airlines\nFlight 1', undefined],
    ['Alaska Airlines or American Airlines\nFlight 331', undefined],
    ['Airbus A330', undefined],
  ])('reads %j as %s', (text, flightNo) =>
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
