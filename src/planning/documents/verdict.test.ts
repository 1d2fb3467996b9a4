import { buildPassport, buildTrip } from '../../../dev/samples/builders';
import { buildFlights, buildPassports, VIA_SCHENGEN_TRIP } from '../../../test/support/documents';
import { buildContext } from '../../../test/support/planContext';
import type { Trip } from '../../model/trip';
import { setTaskDone } from '../timeline/taskState';
import { summarizeDocuments } from './summary';
import { getVerdict } from './verdict';

const context = buildContext();
const SHORT_PASSPORTS = [buildPassport({ expiryDate: '2027-10-20' })];

const VIA_TORONTO_TRIP = buildTrip({
  destAirport: 'MEX',
  legs: buildFlights(
    'LHR YYZ 2027-06-10T09:00 2027-06-10T12:00',
    'YYZ MEX 2027-06-10T15:00 2027-06-10T18:00',
  ),
});

function buildOpenJaw(homeboundAirport: string) {
  const legs = buildFlights(
    'LHR HND 2027-06-10T09:00 2027-06-11T07:00',
    `${homeboundAirport} LHR 2027-06-20T10:00 2027-06-20T17:00`,
  );
  return { legs };
}

function completeNextTask(trip: Trip) {
  return setTaskDone(trip, getVerdict(trip, context).nextTask, true);
}

test.each([
  ['Your passport passes our checks, and you need no visa for Japan.', 'pass', {}],
  ['You need an approved ESTA for the United States.', 'warn', { destAirport: 'JFK' }],
  ['You may need a visa for China.', 'verify', { destAirport: 'PEK' }],
  ['Your passport has less than six months to spare.', 'warn', { passports: SHORT_PASSPORTS }],
  [
    'Your passport expires too soon for Thailand.',
    'fail',
    { destAirport: 'BKK', passports: SHORT_PASSPORTS },
  ],
  [
    'You need a visa for the United States and a Schengen visa for Germany.',
    'warn',
    VIA_SCHENGEN_TRIP,
  ],
  [
    'You need no visa for Japan, but you may need a K-ETA for South Korea.',
    'verify',
    buildOpenJaw('ICN'),
  ],
  [
    'Your passport passes our checks, and you need no visa for Japan or Taiwan.',
    'pass',
    buildOpenJaw('TPE'),
  ],
  [
    'You need no visa for Mexico, but you may need an approved Canada eTA to pass through Canada.',
    'warn',
    VIA_TORONTO_TRIP,
  ],
  [
    'Your passport passes our checks, and you have free movement in Spain.',
    'verify',
    { destAirport: 'MAD', passports: buildPassports('IE') },
  ],
  ['A one-way ticket may not get you into Japan.', 'warn', { type: 'oneWay' }],
  ['This is a domestic trip, with no border to cross.', 'pass', { destAirport: 'EDI' }],
  ['This trip crosses a border, so you need a passport.', 'warn', { passports: [] }],
])('%s', (sentence, status, trip) => {
  expect(getVerdict(buildTrip(trip), context)).toMatchObject({ sentence, badge: { status } });
});

test('ticking an application settles it', () => {
  expect(getVerdict(completeNextTask(buildTrip({ destAirport: 'JFK' })), context)).toMatchObject({
    sentence: 'Your passport passes our checks, and you have applied for your ESTA.',
    badge: { status: 'pass' },
  });
});

test('ticking an airside transit item settles it', () => {
  expect(getVerdict(completeNextTask(VIA_TORONTO_TRIP), context).badge.status).toBe('pass');
});

test('an airside transit item marks the tile without a second alert', () => {
  expect(summarizeDocuments(VIA_TORONTO_TRIP, context)).toMatchObject({
    status: 'warn',
    alert: undefined,
  });
});

test('ticking a renewal does not clear a fail', () => {
  const trip = completeNextTask(buildTrip({ destAirport: 'BKK', passports: SHORT_PASSPORTS }));
  expect(getVerdict(trip, context).badge.status).toBe('fail');
});

test('a Verify item reopens when the dates change', () => {
  const trip = completeNextTask(buildTrip({ destAirport: 'PEK' }));
  expect(getVerdict(trip, context).badge.status).toBe('pass');
  expect(getVerdict({ ...trip, returnDate: '2027-06-25' }, context).badge.label).toBe(
    '1 to verify',
  );
});

test('a required yellow fever certificate is a task', () => {
  expect(
    getVerdict(buildTrip({ destAirport: 'ACC' }), context).tasks.map(({ title }) => title),
  ).toContain('Get your yellow fever certificate');
});

test.each([
  ['GB', 'HND', 'Visa-free', undefined],
  ['GB', 'JFK', 'ESTA', 'warn'],
  ['GB', 'PEK', 'Verify', 'verify'],
  ['IN', 'CDG', 'Visa', 'warn'],
  ['NG', 'JFK', 'Restricted', 'fail'],
  ['GB', 'EDI', 'Photo ID', undefined],
  ['IE', 'MAD', 'No visa', 'verify'],
])('the tile for %s to %s shows %s', (nationality, destAirport, figure, alertStatus) => {
  const summary = summarizeDocuments(
    buildTrip({ destAirport, passports: buildPassports(nationality) }),
    context,
  );
  expect([summary.figure, summary.alert?.status]).toEqual([figure, alertStatus]);
});
