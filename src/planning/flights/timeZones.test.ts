import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { buildLeg, buildTrip } from '../../../dev/samples/builders';
import { TEST_TODAY } from '../../../test/support/planContext';
import { MS_PER_MINUTE } from '../../model/dates';
import { findAirport } from '../../reference/places/airports';
import { checkFlights } from './flightCheck';

const DEVICE_ZONES = [
  'UTC',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/Santiago',
  'Australia/Lord_Howe',
];
const DATE_LINE_AIRPORTS = ['AKL', 'HNL', 'APW', 'PPG', 'CXI', 'NAN', 'LAX', 'KTM'];
const CLOCK_CHANGES = [
  ['FRA', '2027-03-28T01:00Z'],
  ['FRA', '2027-10-31T01:00Z'],
  ['ORD', '2027-03-14T08:00Z'],
  ['ORD', '2027-11-07T07:00Z'],
  ['SYD', '2027-04-03T16:00Z'],
  ['SYD', '2027-10-02T16:00Z'],
  ['SCL', '2027-04-04T03:00Z'],
  ['SCL', '2027-09-05T04:00Z'],
] as const;

function formatWallClock(instant: number, iata: string) {
  return moment.tz(instant, findAirport(iata)!.tz).format('YYYY-MM-DDTHH:mm');
}

function addMinutes(instant: number, minutes: number) {
  return instant + minutes * MS_PER_MINUTE;
}

interface Itinerary {
  airports: string[];
  landing: number;
  flightMinutes: number;
  layoverMinutes: number;
}

function buildItineraryTrip({ airports, landing, flightMinutes, layoverMinutes }: Itinerary) {
  const [origin, hub, destination] = airports as [string, string, string];
  function buildFlight(fromAirport: string, toAirport: string, departure: number) {
    const depLocal = formatWallClock(departure, fromAirport);
    const arrLocal = formatWallClock(addMinutes(departure, flightMinutes), toAirport);
    return buildLeg({ fromAirport, toAirport, depLocal, arrLocal });
  }
  return buildTrip({
    originAirport: origin,
    destAirport: destination,
    // In reverse order, so that the check has to sort them.
    legs: [
      buildFlight(hub, destination, addMinutes(landing, layoverMinutes)),
      buildFlight(origin, hub, addMinutes(landing, -flightMinutes)),
    ],
  });
}

function checkItinerary(itinerary: Itinerary) {
  return checkFlights(buildItineraryTrip(itinerary), TEST_TODAY);
}

/** True when the hub's clock shows the same time `shiftMinutes` away from `instant`. */
function isRepeated(instant: number, shiftMinutes: number, hub: string) {
  return formatWallClock(instant, hub) === formatWallClock(addMinutes(instant, shiftMinutes), hub);
}

const flightMinutes = fc.integer({ min: 30, max: 1000 });

// No clocks change at these airports from May to August.
const dateLineItinerary = fc.record({
  airports: fc.shuffledSubarray(DATE_LINE_AIRPORTS, { minLength: 3, maxLength: 3 }),
  landing: fc.nat(150_000).map((minutes) => addMinutes(Date.parse('2027-05-01T00:00Z'), minutes)),
  flightMinutes,
  layoverMinutes: fc.integer({ min: 1, max: 1440 }),
});

const clockChangeItinerary = fc
  .record({
    change: fc.constantFrom(...CLOCK_CHANGES),
    minutesAfterChange: fc.integer({ min: -180, max: 70 }),
    flightMinutes,
    layoverMinutes: fc.integer({ min: 121, max: 300 }),
  })
  .map(({ change: [hub, instant], minutesAfterChange, ...durations }) => ({
    airports: ['DXB', hub, 'HND'],
    landing: addMinutes(Date.parse(instant), minutesAfterChange),
    ...durations,
  }));

test('a layover is the elapsed time across the date line', () => {
  fc.assert(
    fc.property(dateLineItinerary, (itinerary) => {
      expect(checkItinerary(itinerary).connections).toMatchObject([
        { minutes: itinerary.layoverMinutes },
      ]);
    }),
  );
});

test('the total is the elapsed time across the date line and on clock-change nights', () => {
  fc.assert(
    fc.property(fc.oneof(dateLineItinerary, clockChangeItinerary), (itinerary) => {
      expect(checkItinerary(itinerary).totalMinutes).toBe(
        2 * itinerary.flightMinutes + itinerary.layoverMinutes,
      );
    }),
  );
});

test('on a clock-change night a layover is the shortest time that the local times allow', () => {
  fc.assert(
    fc.property(clockChangeItinerary, (itinerary) => {
      const { airports, landing, layoverMinutes } = itinerary;
      const mayLandLater = isRepeated(landing, 60, airports[1]!);
      const mayLeaveEarlier = isRepeated(addMinutes(landing, layoverMinutes), -60, airports[1]!);
      const expected = layoverMinutes - 60 * (Number(mayLandLater) + Number(mayLeaveEarlier));

      expect(checkItinerary(itinerary).connections).toMatchObject([{ minutes: expected }]);
    }),
    { numRuns: 300 },
  );
});

test('results are the same under any device time zone', () => {
  const trips = fc
    .sample(fc.oneof(dateLineItinerary, clockChangeItinerary), 100)
    .map(buildItineraryTrip);

  const output = execFileSync(
    process.execPath,
    [
      '--require',
      'tsx/cjs',
      require.resolve('../../../test/support/checkInDeviceZones'),
      ...DEVICE_ZONES,
    ],
    { input: JSON.stringify(trips), encoding: 'utf8', maxBuffer: Infinity },
  );

  const [utcResult, ...otherResults] = JSON.parse(output);
  expect(otherResults).toHaveLength(DEVICE_ZONES.length - 1);
  for (const { deviceOffset, checks } of otherResults) {
    expect(deviceOffset).not.toBe(utcResult.deviceOffset);
    expect(checks).toEqual(utcResult.checks);
  }
});
