import { screen } from '@testing-library/react-native';
import { buildTrip } from '../../../dev/samples/builders';
import { buildBookedTrip, FLIGHT_OUT } from '../../../test/support/bookedTrip';
import { enterText } from '../../../test/support/fields';
import { pressControl, renderSection } from '../../../test/support/renderApp';

test('steps a lead time', async () => {
  await renderSection('DepartureDay', buildBookedTrip());

  await pressControl('Decrease Home to airport');

  expect(screen.getByLabelText(/^Leave home, 06:35/)).toBeTruthy();
});

test('stores a typed lead time for the way home only', async () => {
  const { readStoredTrips } = await renderSection('DepartureDay', buildBookedTrip());
  await pressControl('Way home');

  await enterText('Time to the airport, min', '37');

  expect(readStoredTrips()[0]?.leadTimes).toMatchObject({
    outbound: { homeToAirportMin: 60 },
    homebound: { homeToAirportMin: 37 },
  });
});

test.each(['999', '9.5', ''])('keeps the earlier lead time when %j is typed', async (text) => {
  await renderSection('DepartureDay', buildBookedTrip());

  await enterText('Home to airport, min', '9');
  await enterText('Home to airport, min', text);

  expect(screen.getByText('Enter a whole number from 0 to 720.')).toBeTruthy();
  expect(screen.getByLabelText(/^Leave home, 06:30/)).toBeTruthy();
});

test('warns about arriving after bag drop', async () => {
  await renderSection('DepartureDay', buildBookedTrip());

  await enterText('Arrive before, min', '45');

  expect(screen.getByText('You would arrive after bag drop closes')).toBeTruthy();
});

test('says when leaving home falls on the day before', async () => {
  const legs = [{ ...FLIGHT_OUT, depLocal: '2027-06-10T00:30' }];

  await renderSection('DepartureDay', buildTrip({ legs }));

  expect(screen.getByText('Wed 9 Jun, the day before you fly')).toBeTruthy();
});

test('opens on the way home during the trip', async () => {
  await renderSection('DepartureDay', buildBookedTrip(), { today: '2027-06-15' });

  expect(screen.getByLabelText(/^Leave for the airport, 09:30/)).toBeTruthy();
});

test('offers no way home on a one-way trip', async () => {
  await renderSection('DepartureDay', buildTrip({ type: 'oneWay' }));

  expect(screen.getByText('When is your flight?')).toBeTruthy();
  expect(screen.queryByLabelText('Way home')).toBeNull();
});
