import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { buildTrip } from '../../../dev/samples/builders';
import { readFixture } from '../../../test/support/confirmations';
import { enterText, pickDateTime } from '../../../test/support/fields';
import { pressControl, renderApp, renderSection } from '../../../test/support/renderApp';
import { pickFile } from '../../services/files';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('../../services/files', () => ({ pickFile: jest.fn(), deleteGeneratedFiles: jest.fn() }));

const CONNECTION = readFixture('labelled-connection.txt').toString();
const HOTEL = readFixture('hotel.txt').toString();

async function openImport() {
  const app = await renderSection('Connections', buildTrip({ departDate: '2027-06-14' }));
  await pressControl('Add from a confirmation');
  return app;
}

async function submitText(text: string) {
  await enterText('Or paste the text here', text);
  await pressControl('Read the text');
}

async function chooseFile(bytes: Uint8Array, byteCount = bytes.length) {
  const file = {
    name: 'file',
    byteCount,
    readBytes: jest.fn(async () => bytes),
    discard: jest.fn(),
  };
  jest.mocked(pickFile).mockResolvedValue(file);
  await pressControl(/^Choose a file/);
  return file;
}

test('stores nothing before the review is confirmed', async () => {
  const { readStoredTrips } = await openImport();

  await submitText(CONNECTION);

  expect(await screen.findByLabelText('Save 2 flights')).toBeOnTheScreen();
  expect(readStoredTrips()[0].legs).toEqual([]);
});

test('stores the kept flights, without the name or passport number', async () => {
  const { readStoredTrips, storage } = await openImport();
  await submitText(CONNECTION);

  await pressControl('Leave out LH716');
  await pressControl('Save 1 flight');

  expect(readStoredTrips()[0].legs).toMatchObject([{ flightNo: 'LH921', confirmation: 'QX7T2M' }]);
  expect([...storage.entries].join()).not.toMatch(/TRAVELLER|X0000000/);
});

test('asks for the times that a boarding pass lacks', async () => {
  const { readStoredTrips } = await openImport();
  await chooseFile(new Uint8Array(readFixture('boarding.pkpass')));
  expect(await screen.findByText(/boarding at 06:00/)).toBeOnTheScreen();

  await pressControl('Fill in what is missing');
  await pickDateTime('Departure time', '06:30');
  await pickDateTime('Arrival time', '09:05');
  await pressControl('Save flight');
  await pressControl('Save 1 flight');

  expect(readStoredTrips()[0].legs).toMatchObject([{ depLocal: '2027-06-14T06:30' }]);
});

test('asks which reading of an ambiguous date is right', async () => {
  const { readStoredTrips } = await openImport();
  await submitText('Flight BA117 LHR-JFK 06/10/2027 08:25 11:05');

  await pressControl(/^Thursday 10 Jun 2027/);
  await pressControl('Save 1 flight');

  expect(readStoredTrips()[0].legs).toMatchObject([{ depLocal: '2027-06-10T08:25' }]);
});

test('refuses a large file without loading it', async () => {
  await openImport();

  const file = await chooseFile(new Uint8Array(), 11_000_000);

  expect(await screen.findByText('This is larger than 10 MB')).toBeOnTheScreen();
  expect(file.readBytes).not.toHaveBeenCalled();
  expect(file.discard).toHaveBeenCalled();
});

test('keeps the text when nothing is found in it', async () => {
  await openImport();

  await submitText('See you soon');

  expect(await screen.findByText('No flight or stay found')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('See you soon')).toBeOnTheScreen();
});

test('starts a new trip from copied flight and hotel confirmations', async () => {
  const { readStoredTrips } = await renderApp({ trips: [buildTrip()] });
  jest.mocked(getStringAsync).mockResolvedValue(readFixture('number-last-german.txt').toString());
  await pressControl('New trip');

  await pressControl(/^Start from a confirmation/);
  await pressControl(/^Use what you copied/);
  await pressControl('Save 2 flights');
  await pressControl('Add another confirmation');
  await submitText(HOTEL);
  await pressControl('Save 1 stay');
  await pressControl('Save trip');

  expect(readStoredTrips().find(({ destAirport }) => destAirport === 'LIS')).toMatchObject({
    type: 'return',
    originAirport: 'MUC',
    departDate: '2027-06-14',
    returnDate: '2027-06-20',
    legs: [{ flightNo: 'LH1778' }, { flightNo: 'LH1779' }],
    bookings: [{ title: 'Example House Lisbon', zone: 'Europe/Lisbon' }],
  });
});
