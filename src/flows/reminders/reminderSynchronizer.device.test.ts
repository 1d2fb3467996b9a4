import { buildTrip } from '../../../dev/samples/builders';
import { resetSystem, system } from '../../../test/support/fakeNotifications';
import { buildContext } from '../../../test/support/planContext';
import { buildUserTask } from '../../../test/support/tasks';
import { addDays } from '../../model/dates';
import type { Task } from '../../model/task';
import { listPlannedReminders } from '../../planning/reminders/plannedReminders';
import { createDeviceReminders } from '../../services/deviceReminders';
import { createReminderSynchronizer } from './reminderSynchronizer';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/support/fakeNotifications'),
);

const DUE_DATES = Array.from({ length: 100 }, (_, index) => addDays('2027-02-01', index));
const DAILY_TASKS = DUE_DATES.map((dueDate) =>
  buildUserTask({ id: dueDate, dueDate, remind: true }),
);
const FIRST_TASKS = DAILY_TASKS.slice(0, 3);

/** Each call is one start of the app. The returned function syncs a trip that has `tasks`. */
function startSynchronizer(reminders = createDeviceReminders()!) {
  const syncReminders = createReminderSynchronizer(reminders);
  return (tasks: Task[], today = '2027-01-08') => {
    const context = buildContext({ today, savedTrips: [buildTrip({ tasks })] });
    return syncReminders(() => listPlannedReminders(context, Date.parse(today)));
  };
}

function listPendingTaskIds() {
  return system.pending.map(({ content }) => content.data?.taskId).sort();
}

beforeEach(resetSystem);

describe('with more reminders than the system keeps', () => {
  it('schedules the soonest 60', async () => {
    await startSynchronizer()([...DAILY_TASKS].reverse());

    expect(listPendingTaskIds()).toEqual(DUE_DATES.slice(0, 60));
  });

  it('tops up after earlier reminders have fired', async () => {
    const syncTasks = startSynchronizer();
    await syncTasks(DAILY_TASKS);
    system.pending = system.pending.slice(10);

    await syncTasks(DAILY_TASKS, DUE_DATES[10]);

    expect(listPendingTaskIds()).toEqual(DUE_DATES.slice(10, 70));
  });

  it('makes room for sooner reminders', async () => {
    const syncTasks = startSynchronizer();
    await syncTasks(DAILY_TASKS.slice(30));

    await syncTasks(DAILY_TASKS);

    expect(listPendingTaskIds()).toEqual(DUE_DATES.slice(0, 60));
  });
});

it('leaves unchanged reminders in place', async () => {
  const syncTasks = startSynchronizer();
  await syncTasks(FIRST_TASKS);

  await syncTasks(FIRST_TASKS);

  expect(system.requestCount).toBe(3);
});

it('replaces a reminder whose date changed', async () => {
  const syncTasks = startSynchronizer();
  await syncTasks([buildUserTask({ remind: true, dueDate: '2027-02-01' })]);

  await syncTasks([buildUserTask({ remind: true, dueDate: '2027-02-05' })]);

  expect(system.pending).toMatchObject([{ trigger: { date: Date.UTC(2027, 1, 5, 9) } }]);
});

it('schedules each reminder once when runs overlap', async () => {
  const syncTasks = startSynchronizer();

  await Promise.all([syncTasks(FIRST_TASKS), syncTasks(FIRST_TASKS)]);

  expect(system.pending).toHaveLength(3);
});

it('replaces every reminder at the next start', async () => {
  await startSynchronizer()(FIRST_TASKS);

  await startSynchronizer()(FIRST_TASKS);

  expect(system.pending.map(({ identifier }) => identifier)).toEqual([
    'request-4',
    'request-5',
    'request-6',
  ]);
});

it('cancels everything once the permission is revoked', async () => {
  const syncTasks = startSynchronizer();
  await syncTasks(FIRST_TASKS);
  system.status = 'denied';

  await syncTasks(FIRST_TASKS);

  expect(system.pending).toEqual([]);
});

it('recovers on the run after a failure', async () => {
  const reminders = createDeviceReminders()!;
  jest.spyOn(reminders, 'schedule').mockRejectedValueOnce(new Error('Scheduler unavailable'));
  const syncTasks = startSynchronizer(reminders);
  await expect(syncTasks(FIRST_TASKS)).rejects.toThrow('Scheduler unavailable');

  await syncTasks(FIRST_TASKS);

  expect(system.pending).toHaveLength(3);
});
