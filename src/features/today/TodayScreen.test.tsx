import { screen } from '@testing-library/react-native';
import { buildLeg, buildTrip } from '../../../dev/samples/builders';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { buildUserTask } from '../../../test/support/tasks';
import type { Trip } from '../../model/trip';

const lateTask = buildUserTask({ dueDate: '2027-01-05' });

async function renderToday(trips: Trip[], today?: string) {
  await renderApp({ trips, today });
  await pressControl('Today');
}

it('offers to plan a trip when there is none', async () => {
  await renderToday([]);

  expect(screen.getByLabelText('Plan a trip')).toBeVisible();
});

it('names the trip of each late and coming task', async () => {
  await renderToday([
    buildTrip({ tasks: [lateTask] }),
    buildTrip({
      id: 'rome',
      name: 'Rome',
      tasks: [buildUserTask({ title: 'Book the Vatican', dueDate: '2027-01-09' })],
    }),
  ]);

  expect(screen.getByText('Tokyo in June · due 5 Jan')).toBeVisible();
  expect(screen.getByLabelText('Tomorrow, 0/1')).toBeVisible();
  expect(screen.getByRole('checkbox', { name: 'Book the Vatican' })).toHaveTextContent(/Rome$/);
});

it('brings a ticked late task back on undo', async () => {
  await renderToday([buildTrip({ tasks: [lateTask] })]);
  await pressControl(lateTask.title);
  expect(screen.queryByRole('checkbox', { name: lateTask.title })).toBeNull();

  await pressControl('Undo');

  expect(screen.getByRole('checkbox', { name: lateTask.title })).not.toBeChecked();
});

describe('during a trip', () => {
  const homeboundLeg = buildLeg({
    fromAirport: 'HND',
    toAirport: 'LHR',
    depLocal: '2027-06-20T09:50',
    arrLocal: '2027-06-20T16:25',
  });

  beforeEach(() => renderToday([buildTrip({ legs: [homeboundLeg] })], '2027-06-15'));

  it('leads with the next flight', () => {
    expect(
      screen.getByLabelText(/^Next · Flight, Tokyo to London, Sun 20 Jun, 09:50/),
    ).toBeVisible();
  });

  it('opens Emergency in one tap', async () => {
    await pressControl('Emergency, Tokyo in June');

    expect(screen.getByRole('heading', { name: 'Emergency' })).toBeVisible();
  });
});
