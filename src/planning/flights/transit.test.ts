import fc from 'fast-check';
import { buildLeg, buildPassport, buildTrip } from '../../../dev/samples/builders';
import { buildContext, TEST_TODAY } from '../../../test/support/planContext';
import { NOT_IN_DATA_MESSAGE } from '../../model/finding';
import type { Leg } from '../../model/leg';
import type { Permit } from '../../model/passport';
import type { Trip } from '../../model/trip';
import { findAirport, listAirports } from '../../reference/places/airports';
import { listCountries } from '../../reference/places/countries';
import { toLocalDateTime } from '../../reference/places/timeZones';
import { listConnectionFindings } from './findings';
import { checkFlights } from './flightCheck';
import { listLandsideStops } from './landsideStops';
import { listFlightTasks } from './tasks';

const COLLECTED = { bagsThrough: false };

/** Six-hour legs with three-hour layovers along `route`, starting on `day` of June 2027. */
function buildRoute(route: string, firstLeg: Partial<Leg> = {}, day = 10) {
  const airports = route.split(' ');
  function getLocalTime(hour: number, iata: string) {
    return toLocalDateTime(Date.UTC(2027, 5, day, hour), findAirport(iata)!.tz);
  }
  return airports.slice(1).map((toAirport, index) =>
    buildLeg({
      fromAirport: airports[index]!,
      toAirport,
      depLocal: getLocalTime(index * 9, airports[index]!),
      arrLocal: getLocalTime(index * 9 + 6, toAirport),
      ...(index === 0 && firstLeg),
    }),
  );
}

function buildTransitTrip(nationalities: string, route: string, firstLeg: Partial<Leg> = {}) {
  return buildTrip({
    originAirport: route.slice(0, 3),
    destAirport: route.slice(-3),
    passports: nationalities.split(' ').map((nationality) => buildPassport({ nationality })),
    legs: buildRoute(route, firstLeg),
  });
}

function addPermit(trip: Trip, permit: Omit<Permit, 'id'>) {
  return { ...trip, documents: { ...trip.documents, permits: [{ id: 'permit', ...permit }] } };
}

function listFlaggedAirports(trip: Trip, flag: 'immigration' | 'transitVisa') {
  return checkFlights(trip, TEST_TODAY)
    .connections.filter(({ flags }) => flags.includes(flag))
    .map(({ arriving }) => arriving.leg.toAirport);
}

function findFinding(trip: Trip, kind: string, today = TEST_TODAY) {
  return checkFlights(trip, today).findings.find(({ id }) => id.startsWith(`flights:${kind}:`));
}

describe('immigration point', () => {
  test.each([
    ['JFK FRA FCO', {}, ['FRA']],
    ['FCO FRA JFK', {}, []],
    ['FCO FRA JFK', COLLECTED, []],
    ['LHR DXB BKK', {}, []],
    ['LHR DXB BKK', COLLECTED, ['DXB']],
    ['LHR MIA LIM', {}, ['MIA']],
    ['YYZ ORD MEX', {}, []],
    ['YOW YYZ JFK', {}, ['YYZ']],
    ['SJU MIA LHR', {}, []],
    ['LHR HKG PEK', {}, []],
    ['RUN CDG FCO', {}, ['CDG']],
    ['JFK LGW FCO', {}, ['LGW']],
    ['JFK LHR DUB', {}, ['LHR']],
    ['DUB LHR EDI', {}, []],
  ])('%s with %j is at %j', (route, firstLeg, expected) => {
    expect(listFlaggedAirports(buildTransitTrip('DE', route, firstLeg), 'immigration')).toEqual(
      expected,
    );
  });

  test('warns of queues with under an hour to spare', () => {
    const trip = buildTransitTrip('US', 'JFK FRA FCO', { arrLocal: '2027-06-10T09:01' });

    expect(findFinding(trip, 'queues')?.status).toBe('warn');
  });

  test('does not warn of queues with an hour to spare', () => {
    const trip = buildTransitTrip('US', 'JFK FRA FCO', { arrLocal: '2027-06-10T09:00' });

    expect(findFinding(trip, 'queues')).toBeUndefined();
  });
});

test.each([
  ['DEL FRA MUC JFK', ['FRA']],
  ['DEL LHR JFK', []],
  ['YYZ ORD MEX', ['ORD']],
  ['CDG DUB BOS', []],
])('the landside stops of %s are %j', (route, expected) => {
  expect(
    listLandsideStops(buildTransitTrip('IN', route)).map(({ airport }) => airport.iata),
  ).toEqual(expected);
});

describe('transit visa flag', () => {
  test.each([
    ['NG', 'LOS AMS YYZ', {}, ['AMS']],
    ['IN', 'DEL AMS JFK', {}, []],
    ['IN', 'DEL PRG JFK', {}, ['PRG']],
    ['US', 'JFK LHR FCO', {}, []],
    ['US', 'JFK LHR FCO', COLLECTED, ['LHR']],
    ['US', 'JFK LGW FCO', {}, ['LGW']],
    ['GB', 'LHR YYZ MEX', {}, ['YYZ']],
    ['US', 'SEA YVR HND', {}, []],
    ['CA', 'LHR MIA LIM', {}, []],
    ['FR', 'YYZ ORD DFW MEX', {}, ['ORD']],
    ['AU', 'SYD AKL SCL', {}, []],
    ['CN', 'PVG AKL SCL', {}, ['AKL']],
    ['US', 'SFO PVG BKK', {}, []],
    ['PK', 'KHI IST LHR', {}, []],
    ['GB', 'LHR JED DEL', {}, []],
    ['GB', 'LHR JED DEL', { bookingGroup: 'B' }, ['JED']],
    ['IN DE', 'DEL LHR JFK', {}, []],
    ['IN GB', 'DEL LHR JFK', COLLECTED, []],
  ])('%s on %s with %j is raised at %j', (nationalities, route, firstLeg, expected) => {
    expect(
      listFlaggedAirports(buildTransitTrip(nationalities, route, firstLeg), 'transitVisa'),
    ).toEqual(expected);
  });

  test('is raised once for an area passed through both ways, with a note the second time', () => {
    const outbound = buildTransitTrip('IN', 'DEL LHR JFK');
    const trip = { ...outbound, legs: [...outbound.legs, ...buildRoute('JFK MAN DEL', {}, 20)] };

    expect(listFlaggedAirports(trip, 'transitVisa')).toEqual(['LHR']);
    expect(findFinding(trip, 'repeatTransit')?.title).toContain('Manchester');
  });

  test('is not raised for an area where the trip also stays', () => {
    const outbound = buildTransitTrip('IN', 'DEL LHR JFK');
    const trip = { ...outbound, legs: [...outbound.legs, ...buildRoute('JFK LHR', {}, 20)] };

    expect(listFlaggedAirports(trip, 'transitVisa')).toEqual([]);
  });

  test('ignores an easier passport that has expired', () => {
    const passports = [
      buildPassport({ nationality: 'IN' }),
      buildPassport({ nationality: 'DE', expiryDate: '2027-01-01' }),
    ];

    expect(
      listFlaggedAirports({ ...buildTransitTrip('IN', 'DEL LHR JFK'), passports }, 'transitVisa'),
    ).toEqual(['LHR']);
  });

  test('follows the passport chosen for the area', () => {
    const trip = buildTransitTrip('IN DE', 'DEL LHR JFK');
    const documents = {
      ...trip.documents,
      passportChoices: [{ entryArea: 'GB', nationality: 'IN' }],
    };

    expect(listFlaggedAirports({ ...trip, documents }, 'transitVisa')).toEqual(['LHR']);
  });
});

describe('transit findings', () => {
  const viaHeathrow = buildTransitTrip('IN', 'DEL LHR JFK');

  test('cite the rule with its source and date', () => {
    expect(findFinding(viaHeathrow, 'transit')?.citation).toMatchObject({
      sourceUrl: 'https://www.gov.uk/transit-visa',
      reviewedOn: '2026-08-21',
    });
  });

  test('name a permit held that an exemption lists', () => {
    const trip = addPermit(viaHeathrow, { kind: 'visa', countryCode: 'CA' });

    expect(findFinding(trip, 'exemption')?.title).toBe(
      'Your visa for Canada may exempt you in London',
    );
  });

  test('do not name a permit that expires before the connection', () => {
    const trip = addPermit(viaHeathrow, {
      kind: 'visa',
      countryCode: 'CA',
      expiryDate: '2027-06-09',
    });

    expect(findFinding(trip, 'exemption')?.title).toBe('Transit visa exemptions in London');
  });

  test('name a permit held for the area itself', () => {
    const trip = addPermit(buildTransitTrip('IN', 'DEL FRA MUC JFK'), {
      kind: 'residence',
      countryCode: 'FR',
    });

    expect(findFinding(trip, 'transit')?.reason).toContain(
      'Check that your residence permit for France covers',
    );
  });

  test('do not offer ESTA to a British-Iranian', () => {
    expect(findFinding(buildTransitTrip('GB IR', 'LHR MIA LIM'), 'transit')?.reason).toContain(
      'British passport needs a visa',
    );
  });

  test('make a country without a rule a confirm item', () => {
    expect(findFinding(buildTransitTrip('IN', 'DEL HND SFO'), 'transit')).toMatchObject({
      reason: expect.stringContaining(NOT_IN_DATA_MESSAGE),
      task: { title: 'Confirm what you need to pass through Japan' },
    });
  });

  test.each(['DEL FRA JFK', 'DEL DUB YYZ'])('ask an Indian passport on %s to verify', (route) => {
    expect(findFinding(buildTransitTrip('IN', route), 'transit')?.status).toBe('verify');
  });

  test('turn a rule more than a year old into a confirm item', () => {
    const trip = buildTransitTrip('PK', 'KHI IST LHR');

    expect(findFinding(trip, 'transit')?.task).toBeUndefined();
    expect(findFinding(trip, 'transit', '2027-12-01')?.task).toBeDefined();
  });

  test('give the entry rules of an airside stop on separate tickets', () => {
    const trip = buildTransitTrip('IN', 'DEL AMS JFK', { bookingGroup: 'B' });

    expect(findFinding(trip, 'stopEntry')?.reason).toContain('Indian passport needs a visa');
  });

  test('ask for a passport when a domestic trip connects abroad', () => {
    expect(
      findFinding({ ...buildTransitTrip('US', 'BOS YYZ SEA'), passports: [] }, 'noPassport')
        ?.status,
    ).toBe('warn');
  });

  test('use the nationalities passed in place of passports', () => {
    const findings = listConnectionFindings({ ...viaHeathrow, passports: [] }, buildContext(), [
      'IN',
    ]);

    expect(findings).toContainEqual(findFinding(viaHeathrow, 'transit'));
  });
});

test.each([
  ['DEL LHR JFK', true],
  ['DEL FRA MUC JFK', false],
])('%s has a transit task besides those of Documents: %s', (route, expected) => {
  const tasks = listFlightTasks(buildTransitTrip('IN', route), buildContext());

  expect(tasks.some(({ id }) => id.startsWith('flights:transit:'))).toBe(expected);
});

describe('on any route and passport', () => {
  const hubs = listAirports()
    .slice(0, 200)
    .map(({ iata }) => iata);
  const findings = fc
    .tuple(
      fc.constantFrom(...listCountries().map(({ code }) => code)),
      fc.shuffledSubarray(hubs, { minLength: 3, maxLength: 6 }),
      fc.record({ bagsThrough: fc.boolean(), bookingGroup: fc.constantFrom('A', 'B') }),
    )
    .map(([nationality, airports, firstLeg]) =>
      listConnectionFindings(
        buildTransitTrip(nationality, airports.join(' '), firstLeg),
        buildContext(),
      ),
    );

  test('no finding passes a connection or promises it', () => {
    fc.assert(
      fc.property(findings, (list) =>
        list.every(
          ({ status, title, reason }) =>
            status !== 'pass' && !/safe|guarantee/i.test(title + reason),
        ),
      ),
    );
  });

  test('finding ids are unique', () => {
    fc.assert(
      fc.property(findings, (list) => new Set(list.map(({ id }) => id)).size === list.length),
    );
  });
});
