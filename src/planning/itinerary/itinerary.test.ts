import fc from 'fast-check';
import { buildBooking, buildLeg, buildTrip } from '../../../dev/samples/builders';
import {
  awkwardAirportArbitrary,
  clockChangeDayArbitrary,
  dayOffsetArbitrary,
  readLocalClock,
} from '../../../test/support/awkwardTimes';
import type { Booking } from '../../model/booking';
import type { Trip } from '../../model/trip';
import { listInstants } from '../../reference/places/timeZones';
import { listItineraryDays } from './days';
import { findNextEntry, listItineraryEntries, type BookingEntry } from './entries';
import { describeBookingTimes } from './entryText';
import { suggestBookingZone } from './entryZones';

function buildFlight(fromAirport: string, depLocal: string, toAirport: string, arrLocal: string) {
  return buildLeg({ fromAirport, depLocal, toAirport, arrLocal });
}

const PARIS = 'Europe/Paris';
const PARIS_TRIP = buildTrip({
  destAirport: 'CDG',
  returnDate: '2027-06-13',
  legs: [
    buildFlight('LHR', '2027-06-10T19:00', 'CDG', '2027-06-10T21:20'),
    buildFlight('CDG', '2027-06-13T07:00', 'LHR', '2027-06-13T07:20'),
  ],
});

function listKinds(trip: Trip, bookings: Booking[]) {
  return listItineraryEntries({ ...trip, bookings }).map(({ kind }) => kind);
}

describe('listItineraryEntries', () => {
  test.each([
    ['2027-06-10T15:00', '2027-06-13T11:00'],
    ['2027-06-10', '2027-06-13'],
  ])('puts a stay from %s to %s between the flights', (start, end) => {
    const hotel = buildBooking({ title: 'Hotel', start, end, zone: PARIS });
    expect(listKinds(PARIS_TRIP, [hotel])).toEqual(['flight', 'checkIn', 'checkOut', 'flight']);
  });

  test('puts airport transfers between the flights and the stay', () => {
    const bookings = [
      { title: 'Hotel', start: '2027-06-10T15:00', end: '2027-06-13T11:00' },
      { title: 'Taxi in', type: 'transfer', start: '2027-06-10T22:00' } as const,
      { title: 'Taxi out', type: 'transfer', start: '2027-06-13T04:30' } as const,
    ].map((fields) => buildBooking({ ...fields, zone: PARIS }));
    expect(listKinds(PARIS_TRIP, bookings).join(' ')).toBe(
      'flight transfer checkIn checkOut transfer flight',
    );
  });

  test('checks in after a flight that lands past midnight', () => {
    const legs = [buildFlight('LHR', '2027-06-10T22:00', 'CDG', '2027-06-11T00:20')];
    const hotel = buildBooking({
      title: 'Hotel',
      start: '2027-06-10T15:00',
      end: '2027-06-11',
      zone: PARIS,
    });
    expect(listKinds({ ...PARIS_TRIP, legs }, [hotel])).toEqual(['flight', 'checkIn', 'checkOut']);
  });

  test('keeps an airport hotel before the next morning’s domestic flight', () => {
    const legs = [buildFlight('HND', '2027-06-10T01:30', 'KIX', '2027-06-10T02:45')];
    const hotel = buildBooking({ title: 'Hotel', start: '2027-06-09T15:00', end: '2027-06-10' });
    const trip = buildTrip({ originAirport: 'HND', destAirport: 'KIX', legs });
    expect(listKinds(trip, [hotel])).toEqual(['checkIn', 'checkOut', 'flight']);
  });

  test('orders an untimed moving day as check-out, transfer, check-in', () => {
    const bookings = [
      buildBooking({ title: 'Inn', start: '2027-06-14' }),
      buildBooking({ title: 'Train', type: 'transfer', start: '2027-06-14' }),
      buildBooking({ title: 'Hotel', start: '2027-06-11', end: '2027-06-14' }),
    ];
    expect(listKinds(buildTrip(), bookings)).toEqual([
      'checkIn',
      'checkOut',
      'transfer',
      'checkIn',
    ]);
  });

  test('never checks out of a day room before checking in', () => {
    const room = buildBooking({ title: 'Day room', start: '2027-06-11', end: '2027-06-11' });
    expect(listKinds(buildTrip(), [room])).toEqual(['checkIn', 'checkOut']);
  });

  test('keeps a booking whose zone is unknown', () => {
    const room = buildBooking({ title: 'Hotel', start: '2027-06-11', zone: 'Nowhere/Town' });
    expect(listKinds(buildTrip(), [room])).toEqual(['checkIn']);
  });

  test('sorts by real time across zones, the date line and clock changes', () => {
    const eventsArbitrary = fc.uniqueArray(
      fc.record({
        airport: awkwardAirportArbitrary,
        offset: dayOffsetArbitrary,
        isFlight: fc.boolean(),
      }),
      { selector: ({ offset }) => offset, minLength: 2 },
    );
    fc.assert(
      fc.property(clockChangeDayArbitrary, eventsArbitrary, (day, events) => {
        const trip = buildTrip({ legs: [], bookings: [] });
        for (const { airport, offset, isFlight } of events) {
          const start = readLocalClock(day + offset, airport.tz);
          fc.pre(listInstants(start, airport.tz).length === 1);
          const tour = buildBooking({ title: 'Tour', type: 'activity', start, zone: airport.tz });
          if (isFlight) trip.legs.push(buildFlight(airport.iata, start, 'SIN', start));
          else trip.bookings.push(tour);
        }

        const entries = listItineraryDays(trip).flatMap((itineraryDay) => itineraryDay.entries);

        const expected = events.map(({ offset }) => day + offset).sort((a, b) => a - b);
        expect(entries.map(({ instant }) => instant)).toEqual(expected);
      }),
    );
  });
});

describe('listItineraryDays', () => {
  test('goes back a date after flying east across the date line', () => {
    const activity = { type: 'activity', zone: 'Pacific/Honolulu' } as const;
    const trip = buildTrip({
      originAirport: 'AKL',
      destAirport: 'HNL',
      legs: [buildFlight('AKL', '2027-06-10T10:00', 'HNL', '2027-06-09T20:45')],
      bookings: [
        buildBooking({ ...activity, title: 'Surfing', start: '2027-06-10T08:00' }),
        buildBooking({ ...activity, title: 'Supper', start: '2027-06-09T22:30' }),
      ],
    });
    expect(listItineraryDays(trip)).toMatchObject([
      { date: '2027-06-10', entries: [{ title: 'Auckland to Honolulu' }] },
      { date: '2027-06-09', label: 'The date goes back', entries: [{ title: 'Supper' }] },
      { date: '2027-06-10', entries: [{ title: 'Surfing' }] },
    ]);
  });
});

describe('findNextEntry', () => {
  test.each([
    ['2027-06-10T18:00:00Z', 'London to Paris'],
    ['2027-06-10T18:01:00Z', 'Paris to London'],
    ['2027-06-14T00:00:00Z', undefined],
  ])('at %s is %s', (now, expected) => {
    expect(findNextEntry(PARIS_TRIP, Date.parse(now))?.title).toBe(expected);
  });
});

describe('suggestBookingZone', () => {
  test.each([
    ['transfer', '2027-06-10T16:00', 'Europe/London'],
    ['transfer', '2027-06-10T22:00', PARIS],
    ['lodging', '2027-06-09', 'Europe/London'],
    ['lodging', '2027-06-10T15:00', PARIS],
    ['transfer', '2027-06-13T04:30', PARIS],
    ['transfer', '2027-06-13T08:00', 'Europe/London'],
  ] as const)('puts a %s at %s in %s', (type, start, expected) => {
    expect(suggestBookingZone(PARIS_TRIP, { type, start })).toBe(expected);
  });

  test('uses the destination while there are no flights', () => {
    expect(suggestBookingZone(buildTrip(), { type: 'activity', start: '2027-06-12' })).toBe(
      'Asia/Tokyo',
    );
  });
});

describe('describeBookingTimes', () => {
  test.each<[Partial<Booking>, string]>([
    [{ end: '2027-06-12' }, 'From 15:00 Tokyo time · 1 night'],
    [{ type: 'activity', end: '2027-06-11T17:00' }, '15:00 Tokyo time · Until 17:00'],
    [
      { type: 'transfer', end: '2027-06-12T10:00', endZone: 'Asia/Shanghai' },
      '15:00 Tokyo time · Until Sat 12 Jun 10:00 Shanghai time',
    ],
  ])('describes %j', (fields, expected) => {
    const bookings = [buildBooking({ title: 'Booking', start: '2027-06-11T15:00', ...fields })];
    const [entry] = listItineraryEntries(buildTrip({ bookings }));
    expect(describeBookingTimes(entry as BookingEntry)).toBe(expected);
  });
});
