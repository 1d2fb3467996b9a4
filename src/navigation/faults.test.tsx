import { screen } from '@testing-library/react-native';
import { buildTrip } from '../../dev/samples/builders';
import { pressControl, renderApp } from '../../test/support/renderApp';
import { createSeededStorage } from '../../test/support/store';

jest.mock('../features/overview/OverviewScreen', () => ({
  OverviewScreen() {
    throw new Error('Injected render failure');
  },
}));

test('Emergency stays reachable when the overview crashes', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ trips: [buildTrip()] });
  await pressControl(/^Tokyo in June/);

  await pressControl('Emergency, Tokyo in June');

  expect(screen.getByRole('heading', { name: 'Emergency' })).toBeOnTheScreen();
});

test('a failed write shows a banner until a retry succeeds', async () => {
  const { storage } = await renderApp();
  const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('QuotaExceededError'));
  await pressControl('Settings');
  await pressControl('Imperial');
  expect(screen.getByText(/^Storage is full/)).toBeOnTheScreen();

  setItem.mockRestore();
  await pressControl('Try saving again');

  expect(screen.queryByText(/^Storage is full/)).toBeNull();
});

test('an unreadable trip is announced on the trips list', async () => {
  const storage = createSeededStorage({ trips: [buildTrip()] });
  storage.entries.set('runup:trip:broken', '{');

  await renderApp({ storage });

  expect(screen.getByText('Some saved data could not be opened')).toBeOnTheScreen();
});
