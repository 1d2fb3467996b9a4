import { buildPassport, buildTrip } from '../../../dev/samples/builders';
import {
  buildDocuments,
  buildFlights,
  buildPassports,
  planDestination,
  VIA_SCHENGEN_TRIP,
} from '../../../test/support/documents';
import { buildContext } from '../../../test/support/planContext';
import { DEFAULT_PREFERENCES } from '../../model/preferences';
import type { Trip } from '../../model/trip';
import { setTaskDone } from '../timeline/taskState';
import { planDocuments } from './documentPlan';
import { listDocumentFindings, listRuleFindings } from './findings';
import { listDocumentTasks } from './tasks';

const context = buildContext();

function findFinding(trip: Partial<Trip>, key: string) {
  return listDocumentFindings(buildTrip(trip), context).find(({ id }) =>
    id.startsWith(`documents:${key}`),
  );
}

function listAreas(trip: Trip) {
  return planDocuments(trip, context).borders.map(({ border }) => border.area);
}

describe('borders', () => {
  test('a connection that goes landside is a border', () => {
    expect(listAreas(VIA_SCHENGEN_TRIP)).toEqual(['US', 'SCHENGEN']);
  });

  test('an airside connection is not a border', () => {
    const legs = buildFlights(
      'LHR DOH 2027-06-10T08:00 2027-06-10T17:00',
      'DOH HND 2027-06-10T20:00 2027-06-11T12:00',
    );
    expect(listAreas(buildTrip({ legs }))).toEqual(['JP']);
  });

  test('an open jaw has both ends', () => {
    const legs = buildFlights(
      'LHR HND 2027-06-10T09:00 2027-06-11T07:00',
      'ICN LHR 2027-06-20T10:00 2027-06-20T17:00',
    );
    expect(listAreas(buildTrip({ legs }))).toEqual(['JP', 'KR']);
  });

  test('a flight inside Schengen still checks the Schengen rules', () => {
    expect(listAreas(buildTrip({ originAirport: 'FRA', destAirport: 'MAD' }))).toEqual([
      'SCHENGEN',
    ]);
  });
});

describe('domestic trips', () => {
  test('an expired passport does not fail', () => {
    const trip = buildTrip({
      destAirport: 'EDI',
      passports: [buildPassport({ expiryDate: '2026-01-01' })],
    });
    expect(listDocumentFindings(trip, context)).toMatchObject([
      { status: 'pass', reason: expect.stringContaining('take another ID') },
    ]);
  });

  test('a connection abroad asks for a passport', () => {
    const legs = buildFlights(
      'LHR AMS 2027-06-10T08:00 2027-06-10T10:20',
      'AMS EDI 2027-06-10T13:00 2027-06-10T13:30',
    );
    expect(
      planDocuments(buildTrip({ destAirport: 'EDI', passports: [], legs }), context).kind,
    ).toBe('passportMissing');
  });
});

describe('coming home', () => {
  test("a dual citizen's expired home passport fails", () => {
    const passports = [
      buildPassport({ nationality: 'US', expiryDate: '2027-06-15' }),
      buildPassport({ nationality: 'IT' }),
    ];
    expect(
      findFinding({ originAirport: 'JFK', destAirport: 'FCO', passports }, 'valid:US').status,
    ).toBe('fail');
  });

  test('an expired home passport does not fail when the other one has free movement there', () => {
    const passports = [
      buildPassport({ expiryDate: '2027-01-01' }),
      buildPassport({ nationality: 'IE' }),
    ];
    expect(findFinding({ destAirport: 'FCO', passports }, 'valid:GB')).toBeUndefined();
  });

  test('a foreign national is asked to check re-entry', () => {
    expect(findFinding({ passports: buildPassports('IN') }, 're-entry').status).toBe('verify');
  });

  test('a residence permit that expires before the return is a warning', () => {
    const documents = buildDocuments({
      kind: 'residence',
      countryCode: 'GB',
      expiryDate: '2027-06-19',
    });
    expect(findFinding({ passports: buildPassports('IN'), documents }, 're-entry').status).toBe(
      'warn',
    );
  });
});

describe('arrival cards', () => {
  test('the window counts back from the landing day', () => {
    const legs = buildFlights('LHR BKK 2027-06-10T12:00 2027-06-11T06:00');
    expect(findFinding({ destAirport: 'BKK', legs }, 'arrival-card').task.dueDate).toBe(
      '2027-06-08',
    );
  });

  test('a card comes on top of a visa', () => {
    const taskIds = listDocumentTasks(buildTrip({ destAirport: 'DEL' }), context).map(
      ({ id }) => id,
    );
    expect(taskIds).toEqual(
      expect.arrayContaining(['documents:apply:IN', 'documents:arrival-card:IN']),
    );
  });

  test.each([
    ['TH', 'BKK', 0],
    ['SG', 'SIN', 1],
  ])('a %s citizen at %s has %i', (nationality, destAirport, expected) => {
    expect(
      planDestination({ destAirport, passports: buildPassports(nationality) }).arrivalCards,
    ).toHaveLength(expected);
  });
});

test.each([
  ['GB', 'CDG', ['documents:etias', 'documents:ees']],
  ['IN', 'CDG', ['documents:ees']],
  ['GB', 'LCA', ['documents:etias']],
  ['IE', 'CDG', []],
  ['US', 'DUB', []],
])('%s to %s meets the European systems %j', (nationality, destAirport, expected) => {
  const { europeanSystems } = planDestination({
    destAirport,
    passports: buildPassports(nationality),
  });
  expect(europeanSystems.map(({ id }) => id)).toEqual(expected);
});

test.each([
  ['a visitor', {}, 'warn'],
  ['a citizen', { passports: buildPassports('TH') }, undefined],
  [
    'a resident',
    { documents: buildDocuments({ kind: 'residence', countryCode: 'TH' }) },
    undefined,
  ],
])('onward travel on a one-way trip for %s', (_description, trip, expected) => {
  expect(findFinding({ destAirport: 'BKK', type: 'oneWay', ...trip }, 'onward')?.status).toBe(
    expected,
  );
});

test('compulsory insurance is among the proofs', () => {
  expect(findFinding({ destAirport: 'TBS' }, 'insurance').reason).toContain('GEL 30,000');
});

test('companions get a task of their own', () => {
  const preferences = { ...DEFAULT_PREFERENCES, hasCompanions: true };
  expect(findFinding({ preferences }, 'companions').task.reason).toContain(
    'each traveller needs their own documents',
  );
});

test('outdated sources at one border share one Verify task', () => {
  const { findings } = planDestination({}, { today: '2029-01-01' });
  const sharedFindings = findings.filter(({ task }) => task?.id === 'documents:verify:JP');
  expect(sharedFindings).toHaveLength(3);
  expect(findings.filter(({ status, task }) => status === 'verify' && !task)).toEqual([]);
});

test('rule findings need neither passport dates nor an origin', () => {
  const trip = buildTrip({ originAirport: '', destAirport: 'BKK', passports: [] });
  expect(listRuleFindings(trip, ['GB'], context).map(({ title }) => title)).toEqual([
    'You need no visa for Thailand',
    'Passport rule for Thailand',
    'Complete the Thailand Digital Arrival Card (TDAC)',
    'What you may be asked to show in Thailand',
  ]);
});

describe('caching', () => {
  const trip = buildTrip({ destAirport: 'CDG' });

  test('a tick reuses the plan', () => {
    const plan = planDocuments(trip, buildContext({ savedTrips: [trip] }));
    const checkedTrip = setTaskDone(trip, listDocumentTasks(trip, context)[0], true);
    expect(planDocuments(checkedTrip, buildContext({ savedTrips: [checkedTrip] }))).toBe(plan);
  });

  test('a change to another saved trip does not', () => {
    const plan = planDocuments(trip, buildContext());
    expect(
      planDocuments(trip, buildContext({ savedTrips: [buildTrip({ id: 'trip-2' })] })),
    ).not.toBe(plan);
  });
});

test('an application is listed as a warning until it is ticked', () => {
  const trip = buildTrip({ destAirport: 'JFK' });
  const { status, task } = findFinding(trip, 'entry');
  expect([status, findFinding(setTaskDone(trip, task, true), 'entry').status]).toEqual([
    'warn',
    'info',
  ]);
});

test('an arrival card with no known window is due before an overnight flight leaves', () => {
  const legs = buildFlights('LHR JNB 2027-06-10T19:00 2027-06-11T07:00');
  expect(findFinding({ destAirport: 'JNB', legs }, 'arrival-card').task.dueDate).toBe('2027-06-09');
});

test('an arrival card with a generic name says which country it is for', () => {
  expect(findFinding({ destAirport: 'PVG' }, 'arrival-card').title).toBe(
    'Complete the online arrival card for China',
  );
});
