import fc from 'fast-check';
import { buildLeg, buildPassport, buildTrip } from '../../../dev/samples/builders';
import { buildContext } from '../../../test/support/planContext';
import { buildUserTask } from '../../../test/support/tasks';
import { removeDuplicates } from '../../model/collections';
import { addDays } from '../../model/dates';
import { MILESTONES, type Task } from '../../model/task';
import type { Trip } from '../../model/trip';
import { findMilestoneForDate, getMilestoneDates } from './milestones';
import { summarizeTimeline } from './summary';
import { setTaskDone } from './taskState';
import { buildTimeline, listUnlistedDoneTasks } from './timeline';

const context = buildContext();
const overnightLeg = buildLeg({
  fromAirport: 'LHR',
  toAirport: 'HND',
  depLocal: '2027-06-10T19:00',
  arrLocal: '2027-06-11T17:00',
});

const internationalTripArbitrary = fc
  .record({
    originAirport: fc.constantFrom('LHR', 'BER', 'JFK', 'DEL'),
    destAirport: fc.constantFrom('HND', 'CDG', 'DUB', 'BKK', 'NBO', 'SYD', 'YYZ'),
    returnDate: fc.nat(60).map((dayCount) => addDays('2027-06-10', dayCount)),
    passports: fc
      .constantFrom('GB', 'DE', 'US', 'IN')
      .map((nationality) => [buildPassport({ nationality })]),
    luggagePlan: fc.constantFrom('carryOnOnly', 'checked', 'mixed'),
  })
  .map(buildTrip);

function listUsedMilestones(trip: Trip) {
  return removeDuplicates(buildTimeline(trip, context).map(({ milestone }) => milestone));
}

function completeAllTasks(trip: Trip) {
  return buildTimeline(trip, context).reduce(
    (current, task) => setTaskDone(current, task, true),
    trip,
  );
}

function resolveUserTask(fields: Partial<Task>, today: string, overrides: Partial<Trip> = {}) {
  const trip = buildTrip({ ...overrides, tasks: [buildUserTask(fields)] });
  return buildTimeline(trip, buildContext({ today })).find(({ source }) => source === 'user');
}

describe('milestones', () => {
  it('counts back from departure, and follows the landing and the return', () => {
    expect(getMilestoneDates(buildTrip({ legs: [overnightLeg] }))).toEqual({
      d60: '2027-04-11',
      d30: '2027-05-11',
      d14: '2027-05-27',
      d7: '2027-06-03',
      d3: '2027-06-07',
      d1: '2027-06-09',
      d0: '2027-06-10',
      arrival: '2027-06-11',
      preReturn: '2027-06-19',
    });
  });

  it('never puts "before the return" ahead of a day trip', () => {
    expect(getMilestoneDates(buildTrip({ returnDate: '2027-06-10' })).preReturn).toBe('2027-06-10');
  });

  it.each([
    ['2027-01-01', 'd60'],
    ['2027-06-05', 'd7'],
    ['2027-06-10', 'd0'],
    ['2027-06-15', 'arrival'],
    ['2027-06-20', 'preReturn'],
  ])('assigns %s to %s', (date, expected) => {
    expect(findMilestoneForDate(buildTrip(), date)).toBe(expected);
  });
});

describe('generated tasks', () => {
  it('cover all nine milestones, in order, on any international return trip', () => {
    fc.assert(
      fc.property(internationalTripArbitrary, (trip) => {
        expect(listUsedMilestones(trip)).toEqual(MILESTONES);
      }),
    );
  });

  it('still cover all nine milestones once flights and lodging are entered', () => {
    const homeboundLeg = buildLeg({
      fromAirport: 'HND',
      toAirport: 'LHR',
      depLocal: '2027-06-20T09:50',
      arrLocal: '2027-06-20T16:25',
    });
    const trip = buildTrip({
      legs: [overnightLeg, homeboundLeg],
      bookings: [
        { id: 'hotel', type: 'lodging', title: 'Hotel', start: '2027-06-11', zone: 'Asia/Tokyo' },
      ],
    });
    expect(listUsedMilestones(trip)).toEqual(MILESTONES);
  });

  it('each have a reason', () => {
    fc.assert(
      fc.property(internationalTripArbitrary, (trip) => {
        expect(buildTimeline(trip, context).filter(({ reason }) => reason === '')).toEqual([]);
      }),
    );
  });

  it('include nothing before the return on a one-way trip', () => {
    expect(listUsedMilestones(buildTrip({ type: 'oneWay' }))).not.toContain('preReturn');
  });

  it('are few for a domestic weekend', () => {
    const trip = buildTrip({ destAirport: 'EDI', returnDate: '2027-06-12' });
    expect(buildTimeline(trip, context).length).toBeLessThanOrEqual(10);
  });
});

describe('lateness', () => {
  it.each<[string, Partial<Task>, string, boolean]>([
    ['due today', { milestone: 'd7' }, '2027-06-03', false],
    ['due yesterday', { milestone: 'd7' }, '2027-06-04', true],
    ['done', { milestone: 'd7', done: true }, '2027-06-04', false],
    ['due on landing, one day later', { milestone: 'arrival' }, '2027-06-11', false],
    ['due on landing, two days later', { milestone: 'arrival' }, '2027-06-12', true],
    ['in a trip that has ended', { milestone: 'd7' }, '2027-06-21', false],
  ])('of a task that is %s', (_description, fields, today, expected) => {
    expect(resolveUserTask(fields, today)?.isLate).toBe(expected);
  });
});

describe('editing a trip', () => {
  const movedDates = { departDate: '2027-07-01', returnDate: '2027-07-11' };

  it('keeps or visibly reopens every tick when the dates move', () => {
    const trip = { ...completeAllTasks(buildTrip({ tasks: [buildUserTask()] })), ...movedDates };
    const lostTicks = buildTimeline(trip, context).filter(
      ({ done, reopenedReason }) => !done && !reopenedReason,
    );
    expect(lostTicks).toEqual([]);
  });

  it('moves a user task with its milestone', () => {
    expect(resolveUserTask({ milestone: 'd7' }, context.today, movedDates)?.date).toBe(
      '2027-06-24',
    );
  });

  it('regroups a user task that has its own date', () => {
    const task = resolveUserTask(
      { milestone: 'd7', dueDate: '2027-06-05' },
      context.today,
      movedDates,
    );
    expect(task).toMatchObject({ milestone: 'd30', date: '2027-06-05' });
  });

  it('keeps a user task for the return when the trip becomes one-way', () => {
    expect(
      resolveUserTask({ milestone: 'preReturn' }, context.today, { type: 'oneWay' })?.milestone,
    ).toBe('arrival');
  });

  it('still reports a tick whose rule no longer applies', () => {
    const trip = { ...completeAllTasks(buildTrip()), destAirport: 'EDI', destCountry: 'GB' };
    expect(listUnlistedDoneTasks(trip, context).map(({ id }) => id)).toContain('money:bank');
  });
});

describe('summarizeTimeline', () => {
  const checkedTrip = completeAllTasks(buildTrip());
  const trip = {
    ...checkedTrip,
    tasks: [...checkedTrip.tasks, buildUserTask({ milestone: 'd7' })],
  };

  it.each([
    ['2027-06-01', 'Next in 2 days'],
    ['2027-06-03', 'Due today'],
    ['2027-06-04', '1 late'],
    ['2027-07-01', 'Trip ended'],
  ])('on %s reads "%s"', (today, expected) => {
    expect(summarizeTimeline(trip, buildContext({ today })).badge).toBe(expected);
  });

  it('passes once every task is done', () => {
    expect(summarizeTimeline(checkedTrip, context).status).toBe('pass');
  });
});

test('preparation is no longer late after departure day', () => {
  const timeline = buildTimeline(buildTrip(), buildContext({ today: '2027-06-15' }));

  const lateMilestones = timeline.filter(({ isLate }) => isLate).map(({ milestone }) => milestone);

  expect(new Set(lateMilestones)).toEqual(new Set(['arrival']));
});
