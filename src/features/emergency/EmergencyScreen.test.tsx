import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { buildPassport, buildTrip } from '../../../dev/samples/builders';
import { enterText } from '../../../test/support/fields';
import {
  buildConnectingTrip,
  buildMedication,
  CONTACT,
  HOTLINE_PHONE,
} from '../../../test/support/healthFixtures';
import { pressControl, renderSection } from '../../../test/support/renderApp';
import * as missions from '../../reference/emergency/missions';

it('dials the number of the selected country', async () => {
  await renderSection('Emergency', buildConnectingTrip(['LHR', 'DXB', 'HND']));
  await pressControl('Call 119, Ambulance and fire');
  expect(openURL).toHaveBeenLastCalledWith('tel:119');
  await pressControl('United Arab Emirates');
  await pressControl('Call 998, Ambulance');
  expect(openURL).toHaveBeenLastCalledWith('tel:998');
});

it('adds a contact that can then be dialled', async () => {
  await renderSection('Emergency', buildTrip());
  await pressControl('Add a contact');
  await enterText('Name and relationship', CONTACT.name);
  await enterText('Phone', CONTACT.phone);
  await pressControl('Save number');
  await pressControl(`${CONTACT.name}, ${CONTACT.phone}`);
  expect(openURL).toHaveBeenLastCalledWith('tel:+447700900123');
});

it('refuses a hotline that has no number to dial', async () => {
  await renderSection('Emergency', buildConnectingTrip(['LHR', 'DXB', 'HND']));
  await pressControl('Add a number for Emirates');
  await enterText('Phone', 'see the app');
  await pressControl('Save number');
  expect(screen.getByText('Enter a number to dial.')).toBeTruthy();
});

it('opens the embassy in the platform’s maps app', async () => {
  await renderSection('Emergency', buildTrip());
  await pressControl(/^Map, /);
  const prefix = Platform.OS === 'android' ? 'geo:0,0?q=' : 'https://maps.apple.com/?q=';
  expect(openURL).toHaveBeenLastCalledWith(
    prefix + encodeURIComponent('Embassy of the United Kingdom, Tokyo, Japan'),
  );
});

it('stores confirmed embassy details with their date', async () => {
  const { readStoredTrips } = await renderSection('Emergency', buildTrip());
  await pressControl(/^Save, /);
  await enterText('Phone', HOTLINE_PHONE);
  await pressControl('Save embassy');
  expect(readStoredTrips()[0]?.emergency.savedEmbassies).toMatchObject([
    { hostCountry: 'JP', phone: HOTLINE_PHONE, savedOn: '2027-01-08' },
  ]);
});

it('does not present a missing row as the absence of an embassy', async () => {
  await renderSection(
    'Emergency',
    buildTrip({ destAirport: 'CKY', passports: [buildPassport({ nationality: 'MT' })] }),
  );
  expect(screen.getByText(/there may well be an embassy/)).toBeTruthy();
  expect(screen.getByText('Another EU embassy can help')).toBeTruthy();
});

it('shows allergies and the trip’s medicines on the card and in large type', async () => {
  await renderSection('Emergency', buildTrip({ medications: [buildMedication('Metformin')] }));
  await pressControl('Edit medical details');
  await enterText('Allergies', 'Penicillin');
  await pressControl('Save card');
  await pressControl('Show in large type');
  expect(screen.getAllByText('Penicillin')).toHaveLength(2);
  expect(screen.getAllByText('Metformin, 1 dose a day (14 for this trip)')).toHaveLength(2);
});

it('keeps the call buttons and the medical card when the embassy table fails', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const listMissions = jest.spyOn(missions, 'listMissions').mockImplementation(() => {
    throw new Error('missions.json is unreadable');
  });
  await renderSection('Emergency', buildTrip());
  listMissions.mockRestore();
  consoleError.mockRestore();
  expect(screen.getAllByText('This part could not open')).not.toHaveLength(0);
  expect(screen.getByLabelText('Call 110, Police')).toBeTruthy();
  expect(screen.getByText('Medical card')).toBeTruthy();
});
