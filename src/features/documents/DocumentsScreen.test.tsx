import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { buildPassport, buildTrip } from '../../../dev/samples/builders';
import { buildDocuments, buildPassports, VIA_SCHENGEN_TRIP } from '../../../test/support/documents';
import { pickDateTime } from '../../../test/support/fields';
import { pressControl, renderSection } from '../../../test/support/renderApp';

const VISA_TRIP = buildTrip({
  originAirport: 'DEL',
  destAirport: 'CDG',
  passports: buildPassports('IN'),
});

test('passing passport checks are folded until asked for', async () => {
  await renderSection('Documents', buildTrip());
  expect(screen.queryByText('Your passport lasts long enough for Japan')).toBeNull();

  await pressControl('British passport, Pass');

  expect(screen.getByText('Your passport lasts long enough for Japan')).toBeOnTheScreen();
});

test("a six-month warning is open, beside the destination's own rule", async () => {
  await renderSection(
    'Documents',
    buildTrip({ passports: [buildPassport({ expiryDate: '2027-10-20' })] }),
  );

  expect(screen.getByText('Your passport has less than six months to spare')).toBeOnTheScreen();
  expect(screen.getByText(/must be valid for the whole stay/)).toBeOnTheScreen();
});

test('the portal button opens the official site', async () => {
  await renderSection('Documents', buildTrip({ destAirport: 'JFK' }));

  await pressControl('Open the official ESTA site');

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://esta.cbp.dhs.gov');
});

test('ticking a Verify item updates the verdict', async () => {
  await renderSection('Documents', buildTrip({ destAirport: 'CDG' }));
  expect(screen.getByText('1 to verify')).toBeOnTheScreen();

  await pressControl('Check whether ETIAS has started');

  expect(screen.getByText('Checks pass')).toBeOnTheScreen();
});

test('choosing the other passport changes the answer', async () => {
  await renderSection(
    'Documents',
    buildTrip({ destAirport: 'GRU', passports: buildPassports('GB', 'US') }),
  );

  await pressControl(/^US passport, e-Visa/);

  expect(screen.getByText('You need an e-visa for Brazil.')).toBeOnTheScreen();
});

test('a connection has its own border, which unfolds', async () => {
  await renderSection('Documents', VIA_SCHENGEN_TRIP);

  await pressControl('Germany, Attention');

  expect(screen.getByText(/You enter the Schengen area in Frankfurt/)).toBeOnTheScreen();
});

test('a trip abroad with no passport leads to the editor', async () => {
  await renderSection('Documents', buildTrip({ passports: [] }));

  await pressControl('Add passport');

  expect(await screen.findByLabelText('Save trip')).toBeOnTheScreen();
});

describe('permits', () => {
  test('a saved visa replaces the application', async () => {
    const { readStoredTrips } = await renderSection('Documents', VISA_TRIP);

    await pressControl('Add a visa or permit');
    await pickDateTime('Valid until', '2028-01-31');
    await pressControl('Save');

    expect(await screen.findByText('You hold a visa for France')).toBeOnTheScreen();
    expect(readStoredTrips()[0].documents.permits).toMatchObject([
      { kind: 'visa', countryCode: 'FR', expiryDate: '2028-01-31' },
    ]);
  });

  test('a visa needs an expiry date', async () => {
    await renderSection('Documents', VISA_TRIP);

    await pressControl('Add a visa or permit');
    await pressControl('Save');

    expect(await screen.findByText('Enter the day that the visa runs out.')).toBeOnTheScreen();
  });

  test('a removal can be undone', async () => {
    await renderSection('Documents', {
      ...VISA_TRIP,
      documents: buildDocuments({ kind: 'residence', countryCode: 'FR' }),
    });

    await pressControl(/^Residence permit for France/);
    await pressControl('Remove');
    expect(screen.getByText('You need a Schengen visa for France.')).toBeOnTheScreen();
    await pressControl('Undo');

    expect(screen.getByText('You hold a residence permit for France')).toBeOnTheScreen();
  });
});
