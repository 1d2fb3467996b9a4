import { expectFields, readReservations } from '../../../../test/support/reservations';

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

test.each([
  'Check-in: 10 June 2027\n4 nights',
  'Dates: Jun 10 - Jun 14, 2027, 4 nights',
  'Jun 10\nCheck In: 3:00PM\n4 Nights\nJun 14\nCheck Out: 11:00AM',
])('uses the number of nights in %j', (text) =>
  expectFields(`Hotel: Example Suites\n${text}`, {
    checkInDate: '2027-06-10',
    checkOutDate: '2027-06-14',
  }),
);

test('prefers a stated check-out to a number of nights', () =>
  expectFields('Check-in: 10 June\nDeposit: 1 night\nCheck-out: 14 June', {
    checkOutDate: '2027-06-14',
  }));

test('does not take the nights between two flights for a stay', async () => {
  const reservations = await readReservations(
    'BA117 LHR-JFK 10 June\n4 nights\nBA112 JFK-LHR 14 June\nNeed a hotel?',
  );

  expect(reservations).toMatchObject([{ type: 'flight' }, { type: 'flight' }]);
});

test.each([
  ['Novotel Example City\n1 Example Street', 'Novotel Example City'],
  ['Quiet loft near the river\nEntire home hosted by Sam', 'Quiet loft near the river'],
  ['Hilton Honors', undefined],
  ['Example Traveller\n1 Example Street', undefined],
])('reads the title in %j as %s', (text, title) =>
  expectFields(`${text}\nCheck-in: 10 June\nCheck-out: 14 June`, { title }),
);

test('does not count the night of a fee', () =>
  expectFields('Check-in: 10 June\nNo-show fee: 1 night\n4 nights', {
    checkOutDate: '2027-06-14',
  }));

test('reads an address that has a British postcode and no house number', () =>
  expectFields('Example Inn\nHigh Road, London SE1 7PB\nCheck-in: 10 June\nCheck-out: 14 June', {
    address: 'High Road, London SE1 7PB',
  }));
