import { expectFields, readReservations } from '../../../../test/support/reservations';

const ROUTE = 'Flight BA117 LHR-JFK 14 June 2027';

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

test.each([
  'Details of your booking QX7T2M',
  'ref is QX7T2M',
  '[Reservation Number] QX7T2M',
  'Conf# QX7T2M',
  'Booking reference no.\nQX7T2M',
  '予約番号 QX7T2M',
])('reads the reference in %j', (text) =>
  expectFields(`${text}\n${ROUTE}`, { confirmation: 'QX7T2M' }),
);

test.each(['BA0117', '14JUN27'])('does not take %s after "booking" for a reference', (text) =>
  expectFields(`Your booking ${text}\n${ROUTE}`, { confirmation: undefined }),
);

test.each(['Agency record locator', 'Parking reference'])(
  'prefers a plain reference to the %s',
  (label) =>
    expectFields(`${label}: ZXCVBN\n${ROUTE}\nConfirmation: QX7T2M`, { confirmation: 'QX7T2M' }),
);

test('gives a stay in an itinerary the reference that follows its name', async () => {
  const reservations = await readReservations(`${ROUTE}\nConfirmation: QX7T2M
    Car rental\nConfirmation: K9912345678
    Hotel: Example Suites\nCheck-in: 14 June\nCheck-out: 18 June\nConfirmation: 44120987`);

  expect(reservations).toMatchObject([{ confirmation: 'QX7T2M' }, { confirmation: '44120987' }]);
});
