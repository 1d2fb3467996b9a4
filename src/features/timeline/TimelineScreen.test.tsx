import { screen } from '@testing-library/react-native';
import { buildTrip } from '../../../dev/samples/builders';
import { enterText, pickDateTime } from '../../../test/support/fields';
import { pressControl, renderSection } from '../../../test/support/renderApp';
import { buildUserTask } from '../../../test/support/tasks';

// Due before every generated task, so that the virtualized list renders it first.
const task = buildUserTask({ dueDate: '2027-01-09' });
const trip = buildTrip({ tasks: [task] });

it('stores a tick', async () => {
  const app = await renderSection('Timeline', trip);

  await pressControl(task.title);

  expect(screen.getByRole('checkbox', { name: task.title })).toBeChecked();
  expect(app.readStoredTrips()[0]?.tasks).toEqual([{ ...task, done: true }]);
});

it('marks an overdue task as late', async () => {
  await renderSection('Timeline', trip, { today: '2027-01-10' });

  expect(screen.getByText('Late')).toBeVisible();
});

it('adds a task at the next milestone', async () => {
  const app = await renderSection('Timeline', buildTrip(), { today: '2027-06-01' });

  await pressControl('Add a task');
  await enterText('Task', ' Water the ferns ');
  await pressControl('Save task');

  expect(app.readStoredTrips()[0]?.tasks).toMatchObject([
    { title: 'Water the ferns', milestone: 'd7', source: 'user' },
  ]);
});

it('refuses a task without a title', async () => {
  await renderSection('Timeline', buildTrip());

  await pressControl('Add a task');
  await pressControl('Save task');

  expect(screen.getByText('Say what needs doing.')).toBeOnTheScreen();
});

it('changes the date of a user task', async () => {
  const app = await renderSection('Timeline', trip);

  await pressControl(`Edit: ${task.title}`);
  await pickDateTime('Date', '2027-06-15');
  await pressControl('Save task');

  expect(app.readStoredTrips()[0]?.tasks).toMatchObject([
    { dueDate: '2027-06-15', milestone: 'arrival' },
  ]);
});

it('restores a deleted task on undo', async () => {
  const app = await renderSection('Timeline', trip);
  await pressControl(`Edit: ${task.title}`);
  await pressControl('Delete task');
  expect(app.readStoredTrips()[0]?.tasks).toEqual([]);

  await pressControl('Undo');

  expect(app.readStoredTrips()[0]?.tasks).toEqual([task]);
});

it('says that reminders need the phone app where none can be scheduled', async () => {
  await renderSection('Timeline', trip);

  expect(screen.getByText('Reminders need the phone app')).toBeVisible();
  expect(screen.queryByLabelText(/^Remind me/)).toBeNull();
});
