import fc from 'fast-check';
import ICAL from 'ical.js';
import { buildBookedTrip, FLIGHT_OUT, HOTEL, TOUR } from '../../../test/support/bookedTrip';
import { buildContext } from '../../../test/support/planContext';
import type { Booking } from '../../model/booking';
import type { Trip } from '../../model/trip';
import { setTaskDone } from '../timeline/taskState';
import { buildTimeline } from '../timeline/timeline';
import { buildCalendar } from './calendar';
import { redactPlan } from './redactPlan';

const NOW = Date.parse('2027-01-08T12:00:00Z');

function exportEvents(trip: Trip, now = NOW) {
  const text = buildCalendar(redactPlan(trip, buildContext(), []), now);
  const components = ICAL.Component.fromString(text).getAllSubcomponents('vevent');
  return components.map((component) => new ICAL.Event(component));
}

function findEvent(trip: Trip, id: string) {
  return exportEvents(trip).find(({ uid }) => uid.includes(id));
}

function getPeriod(event: ICAL.Event | undefined) {
  return `${event?.startDate} ${event?.endDate}`;
}

test('writes a flight as two UTC instants', () => {
  expect(getPeriod(findEvent(buildBookedTrip(), FLIGHT_OUT.id))).toBe(
    '2027-06-10T09:00:00Z 2027-06-10T22:50:00Z',
  );
});

test('claims no zone for an airport that the data lacks', () => {
  const trip = buildBookedTrip({ legs: [{ ...FLIGHT_OUT, fromAirport: 'QQQ' }] });
  expect(String(findEvent(trip, FLIGHT_OUT.id)?.startDate)).toBe('2027-06-10T10:00:00');
});

test.each<[string, Booking, string]>([
  ['a stay, check-out day included', HOTEL, '2027-06-11 2027-06-21'],
  ['a timed activity', TOUR, '2027-06-12T21:30:00Z 2027-06-13T00:00:00Z'],
  ['an untimed one', { ...TOUR, start: '2027-06-13', end: undefined }, '2027-06-13 2027-06-14'],
  [
    'a transfer into another zone',
    { ...TOUR, type: 'transfer', endZone: 'Asia/Shanghai' },
    '2027-06-12T21:30:00Z 2027-06-13T01:00:00Z',
  ],
])('writes the period of %s', (_case, booking, expected) => {
  expect(getPeriod(findEvent(buildBookedTrip({ bookings: [booking] }), booking.id))).toBe(expected);
});

test('writes an open task on its date', () => {
  expect(getPeriod(findEvent(buildBookedTrip(), 'checkIn:outbound'))).toBe('2027-06-09 2027-06-10');
});

test('leaves out a finished task', () => {
  const trip = buildBookedTrip();
  const task = buildTimeline(trip, buildContext())[0]!;
  expect(findEvent(setTaskDone(trip, task, true), `${task.id}@`)).toBeUndefined();
});

test('keeps ids through an edit', () => {
  const editedTrip = buildBookedTrip({ bookings: [{ ...TOUR, title: 'Sumo' }, HOTEL] });
  const expected = exportEvents(buildBookedTrip()).map(({ uid }) => uid);
  expect(exportEvents(editedTrip).map(({ uid }) => uid)).toEqual(expected);
});

test('shares no id between a trip and its copy', () => {
  const trips = [buildBookedTrip(), buildBookedTrip({ id: 'copy' })];
  const ids = trips.flatMap((trip) => exportEvents(trip).map(({ uid }) => uid));
  expect(new Set(ids).size).toBe(ids.length);
});

test('gives a later export a higher sequence number', () => {
  const [earlier] = exportEvents(buildBookedTrip());
  const [later] = exportEvents(buildBookedTrip(), NOW + 60_000);
  expect(later!.sequence).toBeGreaterThan(earlier!.sequence);
});

test('round-trips a title in any script, with any iCalendar syntax in it', () => {
  const unit = fc.constantFrom('a', ';', ',', ':', '\\', '"', '\n', '東', '🗼', '\nEND:VEVENT');
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1, maxLength: 80, size: 'max' }), (title) => {
      const trip = buildBookedTrip({ bookings: [{ ...TOUR, title }] });
      expect(findEvent(trip, TOUR.id)?.summary).toBe(title);
    }),
    { numRuns: 30 },
  );
});

test('drops a carriage return, which would end the line', () => {
  const trip = buildBookedTrip({ bookings: [{ ...TOUR, title: 'Tour\r\nat dawn' }] });
  expect(findEvent(trip, TOUR.id)?.summary).toBe('Tour\nat dawn');
});
