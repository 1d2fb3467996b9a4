import { expectFields, readReservations } from '../../../../test/support/reservations';

const ROUTE = 'Flight BA117 LHR-JFK 14 June 2027';

test.each([
  ['a meridiem in its own cell', '2:25\tPM\t5:05\tPM'],
  ['a meridiem on its own line', '2:25\npm\n5:05\npm'],
  ['no space before a name', '2:25 PMLondon Heathrow\n5:05 PMNew York JFK'],
  ['one header for both', 'Departs/ Arrives\tSeat\n14:25 17:05\t12C'],
  ['each one in both clocks', 'Depart\tArrive\n2:25pm / 14:25\n5:05pm / 17:05'],
  ['each one restated in brackets', 'Depart\tArrive\n1425 hrs (2:25PM)\n1705 hrs (5:05PM)'],
])('reads times with %s', (_layout, text) =>
  expectFields(`${ROUTE}\n${text}`, { depTime: '14:25', arrTime: '17:05' }),
);

test('reads a flight number that is joined to its aircraft type', () =>
  expectFields('LHR-JFK 14 June 2027 08:25 11:05\nBoeing 777BA 117', { flightNo: 'BA117' }));

test.each(['[08/01/2027, 18:42:11] Sam:', '[18:42, 08/01/2027] Sam:', '1/8/27, 6:42 PM - Sam:'])(
  'ignores the chat prefix %s',
  (prefix) => expectFields(`${prefix} ${ROUTE}`, { depDate: '2027-06-14', depTime: undefined }),
);

test.each([',', ';', '\t'])('reads each row of a table separated by %j', async (delimiter) => {
  const table = `Date,Flight,From,To,Dep,Arr,Ref
2027-06-14,BA117,LHR,JFK,08:25,11:05,QX7T2M
2027-06-18,DL400,JFK,LAX,15:00,18:10,B7N4MC`;

  expect(await readReservations(table.replaceAll(',', delimiter))).toMatchObject([
    { toAirport: 'JFK', arrTime: '11:05', confirmation: 'QX7T2M' },
    { toAirport: 'LAX', arrTime: '18:10', confirmation: 'B7N4MC' },
  ]);
});

test('reads outbound and return flights that stand side by side', async () => {
  const flights = await readReservations(`Outbound\tReturn
    14 May 2027\t17 May 2027
    EI 154\tEI 179
    DUB 07:30\tLHR 20:15
    LHR 08:55\tDUB 21:35`);

  expect(flights).toMatchObject([
    { flightNo: 'EI154', depDate: '2027-05-14', depTime: '07:30', arrTime: '08:55' },
    { flightNo: 'EI179', depDate: '2027-05-17', depTime: '20:15', arrTime: '21:35' },
  ]);
});
