import { screen } from '@testing-library/react-native';
import { buildTrip } from '../../../dev/samples/builders';
import { setSwitch } from '../../../test/support/fields';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { createPickedFile, createSeededStorage } from '../../../test/support/store';
import { deleteGeneratedFiles, pickFile, shareTextFile } from '../../services/files';

jest.mock('../../services/files');

async function renderSettings(options = {}) {
  const app = await renderApp({ trips: [buildTrip()], ...options });
  await pressControl('Settings');
  return app;
}

async function deleteAllData() {
  await pressControl('Delete all data');
  await pressControl('Delete everything');
}

function getSharedText() {
  return jest.mocked(shareTextFile).mock.lastCall[0].content;
}

test('a saved backup restores a deleted trip', async () => {
  const { readStoredTrips } = await renderSettings();
  await pressControl(/^Save a backup/);
  await pressControl('Save backup file');
  jest.mocked(pickFile).mockResolvedValue(createPickedFile(getSharedText()));
  await deleteAllData();

  await pressControl(/^Restore from a backup/);
  await pressControl('Restore');

  expect(readStoredTrips()).toEqual([buildTrip()]);
});

test('restoring a foreign file shows the cause', async () => {
  await renderSettings();
  jest.mocked(pickFile).mockResolvedValue(createPickedFile('Dear customer'));

  await pressControl(/^Restore from a backup/);

  expect(await screen.findByText(/not a Runup backup/)).toBeOnTheScreen();
});

test('deleting all data removes every key and generated file', async () => {
  const { storage } = await renderSettings({ settings: { fetchRates: true } });

  await deleteAllData();

  expect(storage.entries.size).toBe(0);
  expect(deleteGeneratedFiles).toHaveBeenCalled();
});

test('exports an unreadable trip exactly as stored', async () => {
  const storage = createSeededStorage();
  storage.entries.set('runup:trip:broken', '{"name":"Half a tr');
  await renderSettings({ storage });

  await pressControl('Export unreadable trip');

  expect(getSharedText()).toBe('{"name":"Half a tr');
});

test.each([
  ['Turn on', true],
  ['Cancel', false],
])('answering "%s" to the Ask consent sets askEnabled to %s', async (answer, expectedValue) => {
  const { storage } = await renderSettings({ settings: {}, services: { remote: {} } });
  await setSwitch('Ask', true);

  await pressControl(answer);

  const storedSettings = JSON.parse(storage.entries.get('runup:settings:main')).data;
  expect(storedSettings.askEnabled).toBe(expectedValue);
});

test('a build without an API says that online features are unavailable', async () => {
  await renderSettings();

  expect(screen.getByText('Online features are unavailable')).toBeOnTheScreen();
});

test('the Sources page credits the airport data', async () => {
  await renderSettings();

  await pressControl(/^Sources/);

  expect(await screen.findByText('OurAirports')).toBeOnTheScreen();
});
