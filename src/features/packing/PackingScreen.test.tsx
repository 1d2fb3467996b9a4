import { screen } from '@testing-library/react-native';
import { buildLeg, buildTrip } from '../../../dev/samples/builders';
import { enterText } from '../../../test/support/fields';
import { matchLabelStart } from '../../../test/support/labels';
import { buildParisWeekend, getEntry, listEntries, checkItem } from '../../../test/support/packing';
import { pressControl, renderSection } from '../../../test/support/renderApp';
import { LIMITS } from '../../model/limits';
import { updatePacking, type PackingItem } from '../../model/packing';
import type { Trip } from '../../model/trip';

/** Without layout events the list mounts only its first rows, so the others are removed. */
function keepOnlyItems(trip: Trip, ...names: string[]) {
  const removedEntries = listEntries(trip).filter(({ name }) => !names.includes(name));
  return updatePacking(trip, { removedIds: removedEntries.map(({ id }) => id) });
}

function listShownNames() {
  return screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
}

test('a tick is stored and counted', async () => {
  const { readStoredTrips } = await renderSection('Packing', buildParisWeekend());
  await pressControl('Passport');
  expect(screen.getByText(/^1 of \d+ packed$/)).toBeOnTheScreen();
  expect(readStoredTrips()[0]?.packing.items).toMatchObject([{ name: 'Passport', packed: true }]);
});

test('an item says why it is on the list', async () => {
  await renderSection('Packing', keepOnlyItems(buildParisWeekend(), 'Jumper'));
  await pressControl('Edit Jumper');
  expect(screen.getByText('Cool weather is likely in Paris in May.')).toBeOnTheScreen();
});

test.each([
  ['metric', 'Weight each (g)', ' 1 200 G', 1200],
  ['imperial', 'Weight each (oz)', '2,5', 71],
] as const)('adds an item in %s units', async (units, label, text, unitWeightG) => {
  const { readStoredTrips } = await renderSection('Packing', buildParisWeekend(), {
    profile: { units },
  });
  await pressControl('Add item');
  await enterText('Item name', ' Kite ');
  await enterText(label, text);
  await pressControl('Save');
  expect(readStoredTrips()[0]?.packing.items).toMatchObject([
    { name: 'Kite', source: 'user', unitWeightG },
  ]);
});

test('an invalid new item gets an error beside each field', async () => {
  await renderSection('Packing', buildParisWeekend());
  await pressControl('Add item');
  await enterText('Weight each (g)', '2 kg');
  await pressControl('Save');
  expect(screen.getByText('Enter a name for the item.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a weight from 0 to 50000 g.')).toBeOnTheScreen();
});

test('a full list refuses a new item and keeps the form open', async () => {
  const items = Array.from({ length: LIMITS.packingItemCount }, (_, order): PackingItem => ({
    id: `own-${order}`,
    name: `Item ${order}`,
    category: 'other',
    bag: 'checked',
    qty: 1,
    unitWeightG: 1,
    packed: false,
    source: 'user',
    order,
  }));
  await renderSection('Packing', buildParisWeekend({ packing: { items } }));
  await pressControl('Add item');
  await enterText('Item name', 'Kite');
  await pressControl('Save');
  expect(screen.getByText(/^Runup keeps up to 1000 packing items/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Kite')).toBeOnTheScreen();
});

test('changes a quantity and a bag without rounding the weight', async () => {
  const trip = keepOnlyItems(buildParisWeekend(), 'Jumper');
  const { readStoredTrips } = await renderSection('Packing', trip, {
    profile: { units: 'imperial' },
  });
  await pressControl('Edit Jumper');
  await pressControl('Increase Quantity');
  await pressControl('Checked bag');
  await pressControl('Save');
  await pressControl('Checked bag 0/1');
  expect(screen.getByText('×2 · 1.5 lb')).toBeOnTheScreen();
  expect(getEntry(readStoredTrips()[0]!, 'Jumper').unitWeightG).toBe(350);
});

test('a removal can be undone', async () => {
  await renderSection('Packing', keepOnlyItems(buildParisWeekend(), 'Phone', 'Headphones'));
  await pressControl('Edit Phone');
  await pressControl('Remove from list');
  expect(listShownNames()).toEqual(['Headphones']);
  await pressControl('Undo');
  expect(listShownNames()).toEqual(['Phone', 'Headphones']);
});

test('removed suggestions can be restored later', async () => {
  await renderSection('Packing', keepOnlyItems(buildParisWeekend()));
  await pressControl('List options');
  await pressControl(matchLabelStart('Restore removed suggestions'));
  expect(listShownNames()).toContain('Passport');
});

test('an item can be reordered without dragging', async () => {
  await renderSection('Packing', keepOnlyItems(buildParisWeekend(), 'Phone', 'Headphones'));
  await pressControl('Edit Headphones');
  await pressControl('Move up');
  await pressControl('Close');
  expect(listShownNames()).toEqual(['Headphones', 'Phone']);
});

test('unticks everything for the way home', async () => {
  await renderSection('Packing', checkItem(checkItem(buildParisWeekend(), 'Passport'), 'Socks'));
  await pressControl('List options');
  await pressControl(matchLabelStart('Untick all for the way home'));
  expect(screen.getByText(/^0 of \d+ packed$/)).toBeOnTheScreen();
});

test('the cabin allowance comes from the airline, with its link and date', async () => {
  const legs = [
    buildLeg({
      flightNo: 'AF1081',
      fromAirport: 'LHR',
      toAirport: 'CDG',
      depLocal: '2027-05-16T08:00',
      arrLocal: '2027-05-16T10:15',
    }),
  ];
  await renderSection('Packing', buildParisWeekend({ legs }));
  await pressControl(/^Carry-on weight, about .* of 12 kg, Estimate for Air France/);
  expect(
    screen.getByRole('link', { name: /Air France cabin baggage. Reviewed 26 Nov 2026/ }),
  ).toBeOnTheScreen();
});

test('a lower allowance brings advice that one tap applies', async () => {
  await renderSection('Packing', buildParisWeekend());
  await pressControl(matchLabelStart('Carry-on weight'));
  await enterText('Allowance (kg)', '3,2');
  await pressControl('Save');
  expect(
    screen.getByText('Move the light jacket and jumper to your checked bag.'),
  ).toBeOnTheScreen();
  await pressControl('Make these changes');
  expect(screen.queryByText(/^Carry-on is about .* over$/)).toBeNull();
});

test('a long trip abroad shows the plugs and the laundry dates', async () => {
  await renderSection('Packing', buildTrip());
  for (const text of [
    'Plugs in Japan',
    'Type A',
    'You need an adapter',
    'Lower voltage',
    'Tue 15 Jun',
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a one-way trip says that it assumes seven days', async () => {
  await renderSection('Packing', buildTrip({ type: 'oneWay' }));
  expect(screen.getByText('This list assumes 7 days')).toBeOnTheScreen();
});
