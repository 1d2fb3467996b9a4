import { screen } from '@testing-library/react-native';
import { buildTrip } from '../../../dev/samples/builders';
import { enterText, pickAirport, pickCountry, pickDateTime } from '../../../test/support/fields';
import { pressControl, renderApp } from '../../../test/support/renderApp';

async function enterRoute(from: string, to: string) {
  await pickAirport('From', from);
  await pickAirport('To', to);
  await pickDateTime('Departure date', '2027-06-10');
  await pickDateTime('Return date', '2027-06-20');
}

async function openEditorForSavedTrip(trip = buildTrip()) {
  const app = await renderApp({ trips: [trip] });
  await pressControl(`Options for ${trip.name}`);
  await pressControl('Edit');
  return app;
}

test('saves a new trip under a suggested name', async () => {
  const { readStoredTrips } = await renderApp();
  await pressControl('Create a trip');
  await enterRoute('LHR', 'HND');
  await pickCountry('Nationality', 'GB');
  await pickDateTime('Date of issue', '2024-03-01');
  await pickDateTime('Date of expiry', '2034-03-01');

  await pressControl('Save trip');

  expect(readStoredTrips()).toMatchObject([
    {
      name: 'Tokyo in June',
      originAirport: 'LHR',
      destCountry: 'JP',
      returnDate: '2027-06-20',
      passports: [{ nationality: 'GB', expiryDate: '2034-03-01' }],
    },
  ]);
});

test('saves a domestic trip without a passport', async () => {
  const { readStoredTrips } = await renderApp();
  await pressControl('Create a trip');
  await enterRoute('JFK', 'SJU');

  await pressControl('Save trip');

  expect(readStoredTrips()).toMatchObject([{ destCountry: 'PR', passports: [] }]);
});

test('requires a passport for an international trip', async () => {
  const { readStoredTrips } = await renderApp();
  await pressControl('Create a trip');
  await enterRoute('LHR', 'HND');

  await pressControl('Save trip');

  expect(screen.getByText('Choose the country that issued the passport.')).toBeOnTheScreen();
  expect(readStoredTrips()).toEqual([]);
});

test('rejects a return before the departure and keeps the entered date', async () => {
  await openEditorForSavedTrip();
  await pickDateTime('Return date', '2027-06-09');

  await pressControl('Save trip');

  expect(screen.getByText('The return cannot be before the departure.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Return date, 9 Jun 2027')).toBeOnTheScreen();
});

test('drops the return date when a trip becomes one-way', async () => {
  const { readStoredTrips } = await openEditorForSavedTrip();
  await pressControl('One-way');

  await pressControl('Save trip');

  expect(readStoredTrips()[0]).not.toHaveProperty('returnDate');
});

test('starts a second trip with the home airport and passport of the first', async () => {
  await renderApp({ trips: [buildTrip()] });

  await pressControl('New trip');

  expect(screen.getByLabelText('From, London (LHR)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Nationality, United Kingdom')).toBeOnTheScreen();
});

test('asks before leaving with unsaved changes', async () => {
  await openEditorForSavedTrip();
  await enterText('Trip name', 'Changed');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
