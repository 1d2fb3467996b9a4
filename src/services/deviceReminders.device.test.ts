import { resetSystem, system, tapNotification } from '../../test/support/fakeNotifications';
import { createDeviceReminders } from './deviceReminders';

jest.mock('expo-notifications', () => jest.requireActual('../../test/support/fakeNotifications'));

const FIRE_AT = Date.UTC(2027, 5, 3, 8);
const CONTENT = { tripId: 'trip-1', title: 'Tell your bank', body: 'Tokyo in June' };
const reminders = createDeviceReminders()!;

beforeEach(resetSystem);

it('schedules a local notification for the given instant', async () => {
  const notificationId = await reminders.schedule('money:bank', FIRE_AT, CONTENT);

  expect(system.pending).toMatchObject([
    {
      identifier: notificationId,
      content: { title: 'Tell your bank', body: 'Tokyo in June' },
      trigger: { type: 'date', date: FIRE_AT },
    },
  ]);
});

it.each(['denied', 'undetermined'])(
  'schedules nothing while the permission is %s',
  async (status) => {
    system.status = status;

    expect(await reminders.schedule('money:bank', FIRE_AT, CONTENT)).toBe('denied');
    expect(system.pending).toEqual([]);
  },
);

it.each(['granted', 'denied'])('reports the prompt’s answer "%s"', async (promptAnswer) => {
  Object.assign(system, { status: 'undetermined', promptAnswer });

  expect(await reminders.requestPermission()).toBe(promptAnswer);
});

it('reports a tap while the app is running', async () => {
  const onTap = jest.fn();
  await reminders.schedule('money:bank', FIRE_AT, CONTENT);
  reminders.subscribeToTaps(onTap);

  tapNotification(system.pending[0]!);

  expect(onTap.mock.calls).toEqual([[{ tripId: 'trip-1', taskId: 'money:bank' }]]);
});

it('reports the tap that launched the app only once', async () => {
  const onTap = jest.fn();
  await reminders.schedule('money:bank', FIRE_AT, CONTENT);
  tapNotification(system.pending[0]!);

  const unsubscribe = reminders.subscribeToTaps(onTap);
  unsubscribe();
  reminders.subscribeToTaps(onTap);

  expect(onTap).toHaveBeenCalledTimes(1);
});
