import { buildBooking, buildLeg, buildTrip } from '../../dev/samples/builders';
import type { Trip } from '../../src/model/trip';

export const FLIGHT_OUT = buildLeg({
  flightNo: 'BA5',
  fromAirport: 'LHR',
  toAirport: 'HND',
  depLocal: '2027-06-10T10:00',
  arrLocal: '2027-06-11T07:50',
  depTerminal: '5',
  arrTerminal: '3',
  confirmation: 'QX7P2L',
});

export const FLIGHT_HOME = buildLeg({
  flightNo: 'BA6',
  fromAirport: 'HND',
  toAirport: 'LHR',
  depLocal: '2027-06-20T13:00',
  arrLocal: '2027-06-20T19:30',
});

export const HOTEL = buildBooking({
  title: 'Hotel Kagura',
  start: '2027-06-11T15:00',
  end: '2027-06-20T11:00',
  address: '3-7 Kagurazaka #2 (A&B), 新宿区, Tokyo',
  phone: '+44 (0)20 7946 0123',
  confirmation: 'HK-48213377',
  notes: 'The key box is behind the fern',
});

export const TOUR = buildBooking({
  type: 'activity',
  title: 'Fish market tour',
  start: '2027-06-13T06:30',
  end: '2027-06-13T09:00',
});

/** The default trip with its flights, a hotel and a tour. */
export function buildBookedTrip(overrides: Partial<Trip> = {}) {
  return buildTrip({ legs: [FLIGHT_OUT, FLIGHT_HOME], bookings: [TOUR, HOTEL], ...overrides });
}
