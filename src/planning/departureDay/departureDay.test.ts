import fc from 'fast-check';
import { buildLeg, buildTrip } from '../../../dev/samples/builders';
import {
  awkwardAirportArbitrary,
  clockChangeDayArbitrary,
  dayOffsetArbitrary,
  readLocalClock,
} from '../../../test/support/awkwardTimes';
import { buildContext } from '../../../test/support/planContext';
import { addDays, MS_PER_MINUTE } from '../../model/dates';
import type { Direction, LeadTimes } from '../../model/leadTimes';
import type { Trip } from '../../model/trip';
import { listInstants } from '../../reference/places/timeZones';
import { getDepartureTimes } from './departureTimes';
import { listDepartureFindings } from './findings';
import { buildDepartureSchedule } from './schedule';
import { summarizeDepartureDay } from './summary';
import { listDepartureDayTasks } from './tasks';

const FLIGHT_HOME = buildLeg({
  fromAirport: 'HND',
  toAirport: 'LHR',
  depLocal: '2027-12-20T13:00',
  arrLocal: '2027-12-20T18:30',
});

function buildTripDeparting(depLocal: string, leadTimes?: Partial<LeadTimes>, fromAirport = 'LHR') {
  const arrLocal = `${addDays(depLocal.slice(0, 10), 2)}T07:50`;
  return buildTrip({
    departDate: depLocal.slice(0, 10),
    returnDate: '2027-12-20',
    legs: [buildLeg({ fromAirport, toAirport: 'HND', depLocal, arrLocal }), FLIGHT_HOME],
    leadTimes: {
      outbound: { arriveBeforeMin: 120, homeToAirportMin: 45, checkInOpensHrs: 24, ...leadTimes },
      homebound: { arriveBeforeMin: 180, homeToAirportMin: 30, checkInOpensHrs: 48 },
    },
  });
}

function getClockTimes(trip: Trip, direction: Direction = 'outbound') {
  const { steps } = buildDepartureSchedule(trip, direction)!;
  return Object.fromEntries(steps.map(({ name, date, time }) => [name, `${date}T${time}`]));
}

function listFindings(trip: Trip) {
  return listDepartureFindings(trip, getDepartureTimes(trip, 'outbound')!);
}

describe('departure times', () => {
  test('derives the five times from a 10:00 flight', () => {
    expect(getClockTimes(buildTripDeparting('2027-06-10T10:00'))).toEqual({
      checkInOpens: '2027-06-09T10:00',
      leaveHome: '2027-06-10T07:15',
      airportArrival: '2027-06-10T08:00',
      bagDrop: '2027-06-10T09:00',
      gateClose: '2027-06-10T09:40',
    });
  });

  test('leaves home the day before a 00:30 flight', () => {
    expect(getClockTimes(buildTripDeparting('2027-06-10T00:30')).leaveHome).toBe(
      '2027-06-09T21:45',
    );
  });

  test.each([
    ['forward', '2027-03-28T03:00', '2027-03-27T23:15'],
    ['back', '2027-10-31T03:00', '2027-10-31T01:15'],
  ])('keeps the real interval when the clocks go %s', (_change, depLocal, expected) => {
    expect(getClockTimes(buildTripDeparting(depLocal)).leaveHome).toBe(expected);
  });

  test('gives the flight home its own lead times', () => {
    expect(getClockTimes(buildTripDeparting('2027-06-10T10:00'), 'homebound')).toMatchObject({
      checkInOpens: '2027-12-18T13:00',
      leaveHome: '2027-12-20T09:30',
    });
  });

  test('works from the ticket time at an airport that the data lacks', () => {
    const trip = buildTripDeparting('2027-06-10T10:00', {}, 'QQQ');
    expect(getClockTimes(trip).leaveHome).toBe('2027-06-10T07:15');
  });

  test('does not take a lone flight home for the flight out', () => {
    expect(getDepartureTimes(buildTrip({ legs: [FLIGHT_HOME] }), 'outbound')).toBeUndefined();
  });

  test('matches an independent clock in any zone, around clock changes', () => {
    const leadTimesArbitrary = fc.record({
      homeToAirportMin: fc.nat(720),
      arriveBeforeMin: fc.nat(480),
      checkInOpensHrs: fc.nat(72),
    });
    fc.assert(
      fc.property(
        awkwardAirportArbitrary,
        clockChangeDayArbitrary,
        dayOffsetArbitrary,
        leadTimesArbitrary,
        ({ iata, tz }, day, offset, leadTimes) => {
          const readClockBefore = (minuteCount: number) =>
            readLocalClock(day + offset - minuteCount * MS_PER_MINUTE, tz);
          fc.pre(listInstants(readClockBefore(0), tz).length === 1);

          expect(getClockTimes(buildTripDeparting(readClockBefore(0), leadTimes, iata))).toEqual({
            checkInOpens: readClockBefore(leadTimes.checkInOpensHrs * 60),
            leaveHome: readClockBefore(leadTimes.arriveBeforeMin + leadTimes.homeToAirportMin),
            airportArrival: readClockBefore(leadTimes.arriveBeforeMin),
            bagDrop: readClockBefore(60),
            gateClose: readClockBefore(20),
          });
        },
      ),
    );
  });

  test('takes the earlier instant of a repeated departure time', () => {
    const { flight } = getDepartureTimes(buildTripDeparting('2027-10-31T01:30'), 'outbound')!;
    expect(flight.departure).toBe(Date.parse('2027-10-31T00:30:00Z'));
  });
});

describe('departure findings', () => {
  test.each([
    [60, []],
    [59, ['warn']],
    [21, ['warn']],
    [20, ['fail']],
  ])('arriving %i minutes before gives %j', (arriveBeforeMin, expected) => {
    const findings = listFindings(buildTripDeparting('2027-06-10T10:00', { arriveBeforeMin }));
    expect(findings.map(({ status }) => status)).toEqual(expected);
  });

  test.each([
    ['2027-03-28T10:00', 'The clocks change before you leave'],
    ['2027-03-28T03:00', 'The clocks change after you leave'],
  ])('notes the clock change for a flight at %s', (depLocal, title) => {
    expect(listFindings(buildTripDeparting(depLocal))).toMatchObject([{ title }]);
  });
});

describe('departure summary', () => {
  test.each([
    ['2027-06-10', '07:15'],
    ['2027-06-11', '09:30'],
  ])('on %s shows %s', (today, expected) => {
    const trip = buildTripDeparting('2027-06-10T10:00');
    expect(summarizeDepartureDay(trip, buildContext({ today })).figure).toBe(expected);
  });

  test('raises a late arrival as an alert', () => {
    const trip = buildTripDeparting('2027-06-10T10:00', { arriveBeforeMin: 45 });
    expect(summarizeDepartureDay(trip, buildContext()).alert?.status).toBe('warn');
  });
});

describe('departure tasks', () => {
  test('dates leaving home to the day it happens', () => {
    expect(listDepartureDayTasks(buildTripDeparting('2027-06-10T00:30'))).toContainEqual(
      expect.objectContaining({ title: 'Leave home at 21:45', dueDate: '2027-06-09' }),
    );
  });

  test('has none before the return on a one-way trip', () => {
    const tasks = listDepartureDayTasks(buildTrip({ type: 'oneWay' }));
    expect(tasks.map(({ milestone }) => milestone)).toEqual(['d7', 'd1', 'd0']);
  });

  test('keeps a domestic trip to three', () => {
    expect(listDepartureDayTasks(buildTrip({ destAirport: 'EDI' }))).toHaveLength(3);
  });

  test('keeps ids and inputs when the flights are entered later', () => {
    const trip = buildTripDeparting('2027-06-10T10:00');
    const expected = listDepartureDayTasks(trip).map(({ id, inputs }) => ({ id, inputs }));
    expect(listDepartureDayTasks({ ...trip, legs: [] })).toMatchObject(expected);
  });
});
