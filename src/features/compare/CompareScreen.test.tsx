import { screen } from '@testing-library/react-native';
import { buildTrip } from '../../../dev/samples/builders';
import { enterText } from '../../../test/support/fields';
import { parseLeg } from '../../../test/support/legs';
import { pressControl, renderSection } from '../../../test/support/renderApp';

const DIRECT = {
  id: 'direct',
  label: 'Nonstop',
  price: '900',
  currency: 'GBP',
  chosen: true,
  legs: [parseLeg('LHR 06-10T10:00 HND 06-11T07:00')],
};
const VIA_HELSINKI = {
  id: 'helsinki',
  label: 'Finnair',
  price: '700',
  currency: 'GBP',
  chosen: false,
  legs: [parseLeg('LHR 06-10T10:20 HEL 06-10T15:15'), parseLeg('HEL 06-10T17:40 HND 06-11T13:50')],
};
const TRIP = buildTrip({ legs: DIRECT.legs, options: [DIRECT, VIA_HELSINKI] });

test('starts the first option from the current flights', async () => {
  const { readStoredTrips } = await renderSection('Compare', { ...TRIP, options: [] });
  await pressControl('Add an option');
  await enterText('Total price', '1.150,32');

  await pressControl('Save option');

  expect(readStoredTrips()[0]?.options).toMatchObject([
    { price: '1150.32', currency: 'GBP', chosen: true, legs: DIRECT.legs },
  ]);
});

test('marks the cheapest option in the table', async () => {
  await renderSection('Compare', TRIP);

  expect(screen.getByLabelText('Price of Finnair: 700 GBP, Cheapest')).toBeOnTheScreen();
});

test('keeps the flights when the replacement is cancelled', async () => {
  const { readStoredTrips } = await renderSection('Compare', TRIP);
  await pressControl('Choose Finnair');

  await pressControl('Cancel');

  expect(readStoredTrips()[0]?.legs).toEqual(DIRECT.legs);
});

test('restores the flights when a choice is undone', async () => {
  const { readStoredTrips } = await renderSection('Compare', TRIP);
  await pressControl('Choose Finnair');
  await pressControl('Use these flights');
  expect(readStoredTrips()[0]?.legs).toEqual(VIA_HELSINKI.legs);

  await pressControl('Undo');

  expect(readStoredTrips()[0]).toMatchObject({ legs: DIRECT.legs, options: TRIP.options });
});

test('edits an option’s legs without changing the trip’s', async () => {
  const { readStoredTrips } = await renderSection('Compare', TRIP);
  await pressControl('1 flight, No stops');
  await pressControl(/^Edit flight LHR to HND/);

  await pressControl('Remove flight');

  expect(readStoredTrips()[0]).toMatchObject({
    legs: DIRECT.legs,
    options: [{ legs: [] }, VIA_HELSINKI],
  });
});

test('restores a removed option on undo', async () => {
  const { readStoredTrips } = await renderSection('Compare', TRIP);
  await pressControl('Edit Finnair');
  await pressControl('Remove option');
  expect(readStoredTrips()[0]?.options).toEqual([DIRECT]);

  await pressControl('Undo');

  expect(readStoredTrips()[0]?.options).toEqual(TRIP.options);
});

test('offers no fifth option', async () => {
  const options = ['A', 'B', 'C', 'D'].map((label) => ({ ...DIRECT, id: label, label }));

  await renderSection('Compare', { ...TRIP, options });

  expect(screen.queryByLabelText('Add an option')).toBeNull();
});
