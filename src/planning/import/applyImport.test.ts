import { randomUUID } from 'node:crypto';
import { buildLeg, buildTrip } from '../../../dev/samples/builders';
import { readFixture } from '../../../test/support/confirmations';
import { readReservations } from '../../../test/support/reservations';
import { tripSchema, type Trip } from '../../model/trip';
import { applyImport, outlineTrip } from './applyImport';
import { buildReviewItems, listCompleteEntries, listMissingFields } from './reviewItems';

const CONNECTION = readFixture('labelled-connection.txt').toString();
const HOTEL = readFixture('hotel.txt').toString();
const BOARDING_PASS = readFixture('boarding-pass-code.txt').toString();

async function reviewText(trip: Trip, text: string) {
  return buildReviewItems(await readReservations(text), trip, randomUUID);
}

async function importTexts(texts: string[], trip = buildTrip()) {
  for (const text of texts)
    trip = applyImport(trip, listCompleteEntries(await reviewText(trip, text)));
  return tripSchema.validateSync(trip, { strict: true });
}

test('importing the same bookings twice changes nothing', async () => {
  const trip = await importTexts([CONNECTION, HOTEL]);

  expect(await importTexts([CONNECTION, HOTEL], trip)).toEqual(trip);
});

test('a rescheduled booking replaces its legs', async () => {
  const moved = CONNECTION.replaceAll('15 June', '17 June').replaceAll('14 June', '16 June');

  const { legs } = await importTexts([CONNECTION, moved]);

  expect(legs.map(({ depLocal }) => depLocal)).toEqual(['2027-06-16T06:30', '2027-06-16T09:50']);
});

test('an updated stay keeps the notes of the saved one', async () => {
  const trip = await importTexts([HOTEL]);
  const annotatedTrip = { ...trip, bookings: [{ ...trip.bookings[0], notes: 'Ring twice' }] };

  const { bookings } = await importTexts([HOTEL.replace('18 June', '19 June')], annotatedTrip);

  expect(bookings).toMatchObject([{ end: '2027-06-19T11:00', notes: 'Ring twice' }]);
});

test('a boarding pass keeps the times of its saved leg', async () => {
  const trip = await importTexts([CONNECTION]);

  expect(await reviewText(trip, BOARDING_PASS)).toMatchObject([
    { isUpdate: true, leg: trip.legs[0] },
  ]);
});

test('a boarding pass for a new leg asks for both times', async () => {
  const [item] = await reviewText(buildTrip(), BOARDING_PASS);

  expect(listMissingFields(item)).toEqual(['departure time', 'arrival time']);
});

test('a new departure time does not keep the old arrival time', async () => {
  const trip = await importTexts([CONNECTION]);

  const [item] = await reviewText(trip, 'Flight LH921 LHR-FRA 14 June 2027, departs 07:30');

  expect(listMissingFields(item)).toEqual(['arrival time']);
});

test('another reference becomes a separate ticket', async () => {
  const onward = 'Booking reference: ZZ9PLA\nFlight JL505 HND-CTS 15 June 2027 09:30 11:00';

  const { legs } = await importTexts([CONNECTION, onward]);

  expect(legs.map(({ bookingGroup }) => bookingGroup)).toEqual(['A', 'A', 'B']);
});

test('a new leg joins the ticket of a typed leg that the same booking updates', async () => {
  const typedLeg = buildLeg({
    fromAirport: 'LHR',
    toAirport: 'FRA',
    depLocal: '2027-06-14T06:00',
    arrLocal: '2027-06-14T09:00',
  });

  const { legs } = await importTexts([CONNECTION], buildTrip({ legs: [typedLeg] }));

  expect(legs).toMatchObject([{ id: typedLeg.id, bookingGroup: 'A' }, { bookingGroup: 'A' }]);
});

describe('outlineTrip', () => {
  test('a connection is a one-way trip to its last airport', async () => {
    expect(outlineTrip(await importTexts([CONNECTION]))).toMatchObject({
      type: 'oneWay',
      originAirport: 'LHR',
      destAirport: 'HND',
      departDate: '2027-06-14',
    });
  });

  test.each([
    ['the same airport', 'HND-LHR'],
    ['another airport of the city', 'HND-LGW'],
    ['a nearby city, from another country', 'ICN-MAN'],
  ])('a flight home to %s makes a return trip', async (_case, route) => {
    const trip = await importTexts([CONNECTION, `Flight BA6 ${route} 28 June 2027 09:00 15:30`]);

    expect(outlineTrip(trip)).toMatchObject({
      type: 'return',
      destAirport: 'HND',
      returnDate: '2027-06-28',
    });
  });

  test('a stay alone gives only the dates', async () => {
    expect(outlineTrip(await importTexts([HOTEL]))).toEqual({
      departDate: '2027-06-14',
      returnDate: '2027-06-18',
    });
  });
});
