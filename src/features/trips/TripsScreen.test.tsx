import { screen } from '@testing-library/react-native';
import { buildTrip } from '../../../dev/samples/builders';
import { pressControl, renderApp } from '../../../test/support/renderApp';

const PAST_TRIP = buildTrip({
  id: 'past',
  name: 'Last summer',
  departDate: '2026-07-01',
  returnDate: '2026-07-09',
});

test('lists a finished trip under Past only', async () => {
  await renderApp({ trips: [buildTrip(), PAST_TRIP] });

  await pressControl('Past · 1');

  expect(screen.getByText('Last summer')).toBeOnTheScreen();
  expect(screen.queryByText('Tokyo in June')).toBeNull();
});

test('shows the days to go on a trip card', async () => {
  await renderApp({ trips: [buildTrip()], today: '2027-06-01' });

  expect(screen.getByText('In 9 days')).toBeOnTheScreen();
});

test.each([
  ['Delete trip', 0],
  ['Cancel', 1],
])('answering "%s" to the delete dialog leaves %i trips', async (answer, expectedCount) => {
  const { readStoredTrips } = await renderApp({ trips: [buildTrip()] });
  await pressControl('Options for Tokyo in June');
  await pressControl('Delete');

  await pressControl(answer);

  expect(readStoredTrips()).toHaveLength(expectedCount);
});

test('a duplicate keeps the user’s own tasks, unticked', async () => {
  const task = {
    id: 't1',
    milestone: 'd7',
    title: 'Water the plants',
    reason: '',
    inputs: '',
    source: 'user',
    done: true,
  };
  const { readStoredTrips } = await renderApp({ trips: [buildTrip({ tasks: [task] })] });
  await pressControl('Options for Tokyo in June');
  await pressControl(/^Duplicate/);

  await pressControl('Save trip');

  expect(readStoredTrips()).toMatchObject([
    { name: 'Tokyo in June', tasks: [{ done: true }] },
    { name: 'Tokyo in June (copy)', tasks: [{ title: 'Water the plants', done: false }] },
  ]);
});
