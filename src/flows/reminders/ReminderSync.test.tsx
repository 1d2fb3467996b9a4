import { act, render, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { createMemoryStorage } from '../../../dev/memoryStorage';
import { buildTrip } from '../../../dev/samples/builders';
import { createStorageEntries } from '../../../dev/samples/storageEntries';
import { resetSystem, system, tapNotification } from '../../../test/support/fakeNotifications';
import { setSwitch } from '../../../test/support/fields';
import { pressControl, renderApp, renderSection } from '../../../test/support/renderApp';
import { buildUserTask } from '../../../test/support/tasks';
import { App } from '../../App';
import { createDeviceReminders } from '../../services/deviceReminders';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/support/fakeNotifications'),
);

// Due before every generated task, so that the virtualized list renders it first.
const task = buildUserTask({ dueDate: '2027-01-10' });
const trip = buildTrip({ tasks: [task] });
const bellLabel = `Remind me: ${task.title}`;
const services = { reminders: createDeviceReminders() };
const bankNotification = {
  identifier: 'fired',
  content: { data: { tripId: trip.id, taskId: 'money:bank' } },
  trigger: null,
};

async function waitForPendingCount(expectedCount: number) {
  await waitFor(() => expect(system.pending).toHaveLength(expectedCount), { timeout: 10_000 });
}

async function renderWithOneReminder() {
  await renderApp({
    services,
    trips: [buildTrip({ tasks: [{ ...task, remind: true }] })],
    settings: { remindersEnabled: true },
  });
  await waitForPendingCount(1);
}

beforeEach(resetSystem);

describe('permission', () => {
  it('is not requested until a reminder is switched on', async () => {
    system.status = 'undetermined';

    await renderSection('Timeline', trip, { services });

    expect(system.status).toBe('undetermined');
  });

  it('is requested by the first reminder, which then gets scheduled', async () => {
    system.status = 'undetermined';
    await renderSection('Timeline', trip, { services });

    await pressControl(bellLabel);

    await waitForPendingCount(1);
    expect(screen.getByText('Reminder Sun 10 Jan, 09:00')).toBeVisible();
  });

  it('when denied, leaves the switch off and offers the system settings', async () => {
    system.status = 'denied';
    await renderSection('Timeline', trip, { services });

    await pressControl(bellLabel);
    await pressControl('Open settings');

    expect(screen.getByLabelText(bellLabel)).not.toBeChecked();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a reminder is cancelled', () => {
  beforeEach(renderWithOneReminder);

  it('when its task is ticked', async () => {
    await pressControl('Today');
    await pressControl(task.title);

    await waitForPendingCount(0);
  });

  it('when its trip is deleted', async () => {
    await pressControl(`Options for ${trip.name}`);
    await pressControl(/^Delete/);
    await pressControl(/^Delete/);

    await waitForPendingCount(0);
  });

  it('when the main switch is turned off', async () => {
    await pressControl('Settings');
    await setSwitch('Reminders', false);

    await waitForPendingCount(0);
  });

  it('when all data is deleted', async () => {
    await pressControl('Settings');
    await pressControl(/^Delete all/);
    await pressControl(/^Delete/);

    await waitForPendingCount(0);
  });
});

describe('a tapped reminder opens its task', () => {
  it('while the app is running', async () => {
    await renderApp({ services, trips: [trip] });

    await act(async () => tapNotification(bankNotification));

    expect(screen.getByRole('checkbox', { name: /^Tell your bank/ })).toBeOnTheScreen();
  });

  it('when the tap launched the app', async () => {
    const storage = createMemoryStorage(createStorageEntries({ trips: [trip] }));
    const clock = { now: () => Date.parse('2027-06-03T08:00Z') };
    tapNotification(bankNotification);

    render(<App services={{ ...services, storage, clock }} />);

    expect(
      await screen.findByRole('checkbox', { name: /^Tell your bank/ }, { timeout: 30_000 }),
    ).toBeOnTheScreen();
  });
});
