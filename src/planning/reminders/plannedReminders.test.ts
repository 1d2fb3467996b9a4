import fc from 'fast-check';
import { buildLeg, buildTrip } from '../../../dev/samples/builders';
import { buildContext } from '../../../test/support/planContext';
import { buildUserTask } from '../../../test/support/tasks';
import { addDays } from '../../model/dates';
import type { Task } from '../../model/task';
import type { Trip } from '../../model/trip';
import { listPlannedReminders } from './plannedReminders';

const NOW = '2027-01-08T12:00Z';

function planReminders(savedTrips: Trip[], now = NOW) {
  return listPlannedReminders(
    buildContext({ savedTrips, today: now.slice(0, 10) }),
    Date.parse(now),
  );
}

/** The UTC time of the reminder for one task of a London to Tokyo trip, 10 to 20 June. */
function findFireTime(fields: Partial<Task>, overrides: Partial<Trip> = {}, now = NOW) {
  const trip = buildTrip({ ...overrides, tasks: [buildUserTask({ remind: true, ...fields })] });
  const [reminder] = planReminders([trip], now);
  return reminder && new Date(reminder.fireAt).toISOString().slice(0, 16);
}

function buildOutboundLeg(departureTime: string) {
  return buildLeg({
    fromAirport: 'LHR',
    toAirport: 'HND',
    depLocal: `2027-06-10T${departureTime}`,
    arrLocal: '2027-06-11T17:00',
  });
}

describe('reminder times', () => {
  it('uses 09:00 in the origin’s zone before departure', () => {
    expect(findFireTime({ milestone: 'd7' })).toBe('2027-06-03T08:00');
  });

  it('uses the offset in force on the reminder’s own date', () => {
    expect(findFireTime({ dueDate: '2027-03-27' })).toBe('2027-03-27T09:00');
  });

  it('uses 09:00 in the destination’s zone on the day before the return', () => {
    expect(findFireTime({ milestone: 'preReturn' })).toBe('2027-06-19T00:00');
  });

  it('uses the last stay’s zone before the return of an open jaw', () => {
    const legs = [
      buildOutboundLeg('19:00'),
      buildLeg({
        fromAirport: 'BKK',
        toAirport: 'LHR',
        depLocal: '2027-06-20T12:00',
        arrLocal: '2027-06-20T19:00',
      }),
    ];
    expect(findFireTime({ milestone: 'preReturn' }, { legs })).toBe('2027-06-19T02:00');
  });

  it.each([
    ['19:00', '2027-06-10T08:00'],
    ['10:00', '2027-06-09T08:00'],
    ['00:30', '2027-06-09T08:00'],
  ])('uses the last 09:00 before leaving home for a %s flight', (departureTime, expected) => {
    expect(findFireTime({ milestone: 'd0' }, { legs: [buildOutboundLeg(departureTime)] })).toBe(
      expected,
    );
  });

  it('uses the day before departure while no flight is entered', () => {
    expect(findFireTime({ milestone: 'd0' })).toBe('2027-06-09T08:00');
  });

  it('never fires an after-landing reminder before take-off', () => {
    expect(findFireTime({ milestone: 'arrival' })).toBe('2027-06-11T00:00');
  });

  it('uses the origin’s zone again for a task dated after the trip', () => {
    expect(findFireTime({ dueDate: '2027-06-30' }, {}, '2027-06-25T12:00Z')).toBe(
      '2027-06-30T08:00',
    );
  });

  it.each([
    ['2027-06-03T07:59Z', '2027-06-03T08:00'],
    ['2027-06-03T08:00Z', undefined],
    ['2027-06-04T06:00Z', undefined],
  ])('at %s, a task due on 3 June fires at %s', (now, expected) => {
    expect(findFireTime({ milestone: 'd7' }, {}, now)).toBe(expected);
  });
});

describe('listPlannedReminders', () => {
  it('is empty while no switch is on', () => {
    expect(planReminders([buildTrip()])).toEqual([]);
  });

  it('omits a done task', () => {
    expect(findFireTime({ done: true })).toBeUndefined();
  });

  it('lets a task’s switch override the trip’s', () => {
    const trip = buildTrip({ remindAll: true, tasks: [buildUserTask({ remind: false })] });
    const taskIds = planReminders([trip]).map(({ taskId }) => taskId);
    expect(taskIds).toContain('money:bank');
    expect(taskIds).not.toContain('user-task');
  });

  it('keeps medicine names and notes out of the notification text', () => {
    const trip = buildTrip({
      remindAll: true,
      tasks: [buildUserTask({ reason: 'Door code 4711' })],
      medications: [{ id: 'm', name: 'Adderall', dosesPerDay: 1, bufferDays: 3, restricted: true }],
    });
    const text = planReminders([trip])
      .map(({ title, body }) => `${title} ${body}`)
      .join(' ');
    expect(text).not.toMatch(/adderall|4711/i);
  });

  it('plans at most 60 reminders, all in the future', () => {
    const trips = [0, 10, 20, 30].map((offset) =>
      buildTrip({
        id: `trip-${offset}`,
        remindAll: true,
        departDate: addDays('2027-06-10', offset),
        returnDate: addDays('2027-06-18', offset),
      }),
    );
    const nowArbitrary = fc.date({
      min: new Date('2027-04-01'),
      max: new Date('2027-08-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(nowArbitrary, (now) => {
        const reminders = planReminders(trips, now.toISOString());
        expect(reminders.length).toBeLessThanOrEqual(60);
        expect(reminders.filter(({ fireAt }) => fireAt <= now.getTime())).toEqual([]);
      }),
    );
  });
});
