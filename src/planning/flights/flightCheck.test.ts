import { buildTrip } from '../../../dev/samples/builders';
import { parseLeg } from '../../../test/support/legs';
import { buildContext } from '../../../test/support/planContext';
import { NOT_IN_DATA_MESSAGE } from '../../model/finding';
import type { Leg } from '../../model/leg';
import { DEFAULT_PREFERENCES, type Preferences } from '../../model/preferences';
import type { Trip } from '../../model/trip';
import { getTaskState, setTaskDone } from '../timeline/taskState';
import { getFlightCheck } from './flightCheck';
import { summarizeConnections } from './summary';
import { listFlightTasks } from './tasks';

const context = buildContext();

/** Boston to Denver with 70 minutes in Chicago, on one ticket and in one terminal. */
function buildChicagoTrip(
  arriving: Partial<Leg> = {},
  leaving: Partial<Leg> = {},
  overrides: Partial<Trip> = {},
) {
  return buildTrip({
    type: 'oneWay',
    originAirport: 'BOS',
    destAirport: 'DEN',
    legs: [
      parseLeg('BOS 06-10T08:00 ORD 06-10T09:45', { arrTerminal: '1', ...arriving }),
      parseLeg('ORD 06-10T10:55 DEN 06-10T12:35', { depTerminal: '1', ...leaving }),
    ],
    ...overrides,
  });
}

function buildTripWithLegs(...legs: string[]) {
  return buildChicagoTrip({}, {}, { legs: legs.map((text) => parseLeg(text)) });
}

function applyPreferences(trip: Trip, preferences: Partial<Preferences>) {
  return { ...trip, preferences: { ...DEFAULT_PREFERENCES, ...preferences } };
}

function getConnection(trip: Trip) {
  return getFlightCheck(trip, context).connections[0]!;
}

function findFinding(trip: Trip, kind: string) {
  return getFlightCheck(trip, context).findings.find(({ id }) => id.startsWith(`flights:${kind}:`));
}

describe('estimate', () => {
  test('a layover equal to the estimate is not tight', () => {
    expect(
      findFinding(buildChicagoTrip({ arrLocal: '2027-06-10T09:55' }), 'tight'),
    ).toBeUndefined();
  });

  test('a layover one minute below the estimate is tight', () => {
    expect(findFinding(buildChicagoTrip({ arrLocal: '2027-06-10T09:56' }), 'tight')?.status).toBe(
      'warn',
    );
  });

  test('the base is 45 minutes at a smaller airport', () => {
    const trip = buildTripWithLegs(
      'BOS 06-10T08:00 ACK 06-10T08:50',
      'ACK 06-10T10:00 JFK 06-10T11:10',
    );

    expect(getConnection(trip).estimate?.totalMinutes).toBe(45);
  });

  test('bags add nothing on a carry-on trip', () => {
    const trip = buildChicagoTrip({ bagsThrough: false }, {}, { luggagePlan: 'carryOnOnly' });

    expect(getConnection(trip)).toMatchObject({ flags: [], estimate: { totalMinutes: 60 } });
  });

  test('a blank terminal adds a confirm item and no minutes', () => {
    expect(getConnection(buildChicagoTrip({ arrTerminal: undefined }))).toMatchObject({
      estimate: { totalMinutes: 60 },
      findings: [{ task: { title: 'Confirm your terminals in Chicago' } }],
    });
  });
});

describe('separate tickets', () => {
  const trip = buildChicagoTrip({}, { bookingGroup: 'B', flightNo: 'UA1' });

  test('give the second airline’s bag-drop time', () => {
    expect(findFinding(trip, 'tickets')?.reason).toContain(
      'Bag drop with United Airlines typically closes at 09:55.',
    );
  });

  test('query bags entered as checked through', () => {
    expect(findFinding(trip, 'bagsThrough')?.reason).toContain('45 minutes');
  });
});

test.each([
  ['06-10T22:00', '06-11T00:00', false],
  ['06-10T22:00', '06-11T00:01', true],
  ['06-11T04:59', '06-11T07:00', true],
  ['06-11T05:00', '06-11T07:00', false],
  ['06-10T22:00', '06-11T07:00', true],
])('a layover from %s to %s is overnight: %s', (arrival, departure, expected) => {
  const trip = buildTripWithLegs(
    `BOS 06-10T20:00 ORD ${arrival}`,
    `ORD ${departure} DEN 06-11T09:00`,
  );

  expect(getConnection(trip).flags.includes('overnight')).toBe(expected);
});

describe('invalid and uncertain times', () => {
  test('overlapping legs are an error and not tight', () => {
    const { findings, totalMinutes } = getFlightCheck(
      buildChicagoTrip({ arrLocal: '2027-06-10T11:05' }),
      context,
    );

    expect(findings).toMatchObject([{ status: 'fail', title: 'Two flights overlap' }]);
    expect(totalMinutes).toBeUndefined();
  });

  test('a flight home that overlaps the way out is an error', () => {
    const trip = buildTripWithLegs(
      'BOS 06-10T08:00 DEN 06-10T10:30',
      'DEN 06-10T10:00 BOS 06-10T16:00',
    );

    expect(findFinding(trip, 'overlap')?.status).toBe('fail');
  });

  test('an overlap is found also when a leg starts at an unknown airport', () => {
    const trip = buildTripWithLegs(
      'QQQ 06-10T14:00 ICN 06-11T09:00',
      'ICN 06-11T08:00 HND 06-11T10:30',
    );

    expect(findFinding(trip, 'overlap')?.status).toBe('fail');
  });

  test('a time that the clocks skip is an error with its reason', () => {
    const trip = buildTripWithLegs('ORD 03-14T02:30 DEN 03-14T05:00');

    expect(findFinding(trip, 'times')).toMatchObject({
      status: 'fail',
      reason: expect.stringContaining('clocks go forward'),
    });
  });

  test('a repeated time takes the shorter layover and is flagged', () => {
    const trip = buildTripWithLegs(
      'BOS 11-06T23:50 ORD 11-07T01:30',
      'ORD 11-07T03:00 DEN 11-07T04:40',
    );

    expect(getConnection(trip).minutes).toBe(90);
    expect(findFinding(trip, 'repeatedTime')?.reason).toContain('01:30 comes twice');
  });

  test('an unknown airport keeps its connection, without minutes', () => {
    const trip = buildTripWithLegs(
      'LHR 06-10T10:00 QQQ 06-10T12:00',
      'QQQ 06-10T14:00 HND 06-11T09:00',
    );

    expect(getConnection(trip)).toMatchObject({
      city: 'QQQ',
      minutes: undefined,
      estimate: undefined,
    });
    expect(findFinding(trip, 'airport')?.title).toBe(NOT_IN_DATA_MESSAGE);
  });
});

describe('flying preferences', () => {
  test.each<[Partial<Preferences>, string]>([
    [{ minLayoverMinutes: 90 }, 'ownMinimum'],
    [{ hasChildren: true }, 'pace'],
    [{ needsAssistance: true }, 'pace'],
  ])('%j adds the note %s', (preferences, kind) => {
    expect(findFinding(buildChicagoTrip(), kind)).toBeUndefined();
    expect(findFinding(applyPreferences(buildChicagoTrip(), preferences), kind)).toBeDefined();
  });

  test.each<[Partial<Preferences>, string]>([
    [{ seat: 'aisle' }, 'Choose an aisle seat'],
    [{ hasCompanions: true }, 'Choose seats together'],
    [{ hasChildren: true, seat: 'window' }, 'Choose seats together, with a window seat'],
    [{ needsAssistance: true }, 'Book airport assistance with each airline'],
  ])('%j adds the task "%s"', (preferences, title) => {
    expect(
      listFlightTasks(applyPreferences(buildChicagoTrip(), preferences), context),
    ).toMatchObject([{ title }]);
  });

  test('avoiding overnight layovers raises one to a warning', () => {
    const trip = buildTripWithLegs(
      'BOS 06-10T20:00 ORD 06-10T22:00',
      'ORD 06-11T07:00 DEN 06-11T09:00',
    );

    expect(findFinding(trip, 'overnight')?.status).toBe('verify');
    expect(
      findFinding(applyPreferences(trip, { avoidsOvernightLayovers: true }), 'overnight')?.status,
    ).toBe('warn');
  });
});

describe('tasks', () => {
  const tightTrip = buildChicagoTrip({}, { bookingGroup: 'B' });
  const { tasks } = setTaskDone(tightTrip, findFinding(tightTrip, 'tight')!.task!, true);

  function isTightTaskDone(legs: Leg[]) {
    const trip = { ...tightTrip, legs, tasks };
    return getTaskState(trip, findFinding(trip, 'tight')!.task!).done;
  }

  test('a tick survives moving the flights to another day', () => {
    expect(
      isTightTaskDone([
        parseLeg('BOS 06-17T08:00 ORD 06-17T09:45'),
        parseLeg('ORD 06-17T10:55 DEN 06-17T12:35', { bookingGroup: 'B' }),
      ]),
    ).toBe(true);
  });

  test('a tick reopens when the layover gets shorter', () => {
    expect(
      isTightTaskDone(
        buildChicagoTrip({ arrLocal: '2027-06-10T10:15' }, { bookingGroup: 'B' }).legs,
      ),
    ).toBe(false);
  });

  test.each([
    [[], 'Book your flights and add them'],
    [[parseLeg('LHR 06-10T10:00 HND 06-11T07:00')], 'Add your flight home'],
  ])('ask for the missing flights (%#)', (legs, title) => {
    expect(listFlightTasks(buildTrip({ legs }), context)).toMatchObject([{ title }]);
  });
});

describe('summarizeConnections', () => {
  test('does not pass a connection that has no findings', () => {
    expect(summarizeConnections(buildChicagoTrip(), context)).toMatchObject({
      figure: '1 stop',
      status: 'neutral',
    });
  });

  test('raises a tight connection as the alert', () => {
    expect(
      summarizeConnections(buildChicagoTrip({}, { bookingGroup: 'B' }), context),
    ).toMatchObject({
      badge: 'Tight — confirm',
      alert: { title: 'Tight connection in Chicago' },
    });
  });
});
