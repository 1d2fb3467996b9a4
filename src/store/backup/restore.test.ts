import { buildTrip } from '../../../dev/samples/builders';
import type { SeedData } from '../../../dev/samples/storageEntries';
import {
  createPickedFile,
  createSeededStorage,
  startStore,
  TEST_NOW,
} from '../../../test/support/store';
import { EMPTY_MEDICAL_CARD } from '../../model/emergency';
import { selectProfile, selectSettings, selectTrips } from '../selectors';
import { applyRestore } from './applyRestore';
import { MAX_BACKUP_BYTES, serializeBackup } from './backupFile';
import { readBackup } from './readBackup';
import { planRestore } from './restorePlan';

const MESSAGE = {
  id: 'm1',
  role: 'user',
  text: 'Visa?',
  sources: [],
  createdAt: '2027-01-08T10:00:00.000Z',
};
const TWO_TRIPS = [buildTrip(), buildTrip({ id: 'trip-2', name: 'Second' })];

async function createBackupText(seedData: SeedData) {
  const store = await startStore(createSeededStorage(seedData));
  return serializeBackup(store.state.getState(), TEST_NOW);
}

/** Restores `text`, then returns the state that the next start of the app finds. */
async function restoreInto(storage, text: string, choices = {}) {
  const store = await startStore(storage);
  const backup = await readBackup(createPickedFile(text));
  await applyRestore(store, storage, planRestore(store.state.getState(), backup, choices));
  return (await startStore(storage)).state.getState();
}

function listTripNames(state) {
  return selectTrips(state).map(({ name }) => name);
}

describe('restoring', () => {
  test('gives back trips, chats and personal details on an empty device', async () => {
    const seedData = {
      trips: TWO_TRIPS,
      chats: { 'trip-1': [MESSAGE] },
      profile: { name: 'Traveller' },
      settings: { remindersEnabled: true },
    };
    const original = (await startStore(createSeededStorage(seedData))).state.getState();

    const restored = await restoreInto(createSeededStorage(), await createBackupText(seedData));

    expect(restored.tables).toEqual(original.tables);
  });

  test('keeps trips that are not in the backup', async () => {
    const storage = createSeededStorage({ trips: [buildTrip({ id: 'local', name: 'Local' })] });

    const state = await restoreInto(storage, await createBackupText({ trips: [buildTrip()] }));

    expect(listTripNames(state)).toEqual(['Local', 'Tokyo in June']);
  });

  test.each([
    [undefined, ['Mine']],
    ['keepLocal', ['Mine']],
    ['useBackup', ['Tokyo in June']],
    ['keepBoth', ['Mine', 'Tokyo in June (from backup)']],
  ])(
    'resolves a differing trip with the choice %s, also when run twice',
    async (choice, expectedNames) => {
      const storage = createSeededStorage({ trips: [buildTrip({ name: 'Mine' })] });
      const text = await createBackupText({ trips: [buildTrip()] });

      await restoreInto(storage, text, { 'trip-1': choice });
      const state = await restoreInto(storage, text, { 'trip-1': choice });

      expect(listTripNames(state)).toEqual(expectedNames);
    },
  );

  test('completes when run again after an interruption', async () => {
    const storage = createSeededStorage();
    const text = await createBackupText({ trips: TWO_TRIPS, chats: { 'trip-1': [MESSAGE] } });
    const setItem = jest
      .fn()
      .mockImplementationOnce(storage.setItem)
      .mockRejectedValue(new Error('Stopped'));
    await restoreInto({ ...storage, setItem }, text);

    const state = await restoreInto(storage, text);

    expect(listTripNames(state)).toEqual(['Tokyo in June', 'Second']);
    expect(state.tables.chat).toEqual({ 'trip-1': [MESSAGE] });
  });

  test('never turns on a setting that sends data', async () => {
    const text = await createBackupText({
      settings: { askEnabled: true, fetchRates: true, fetchWeather: true },
    });

    const state = await restoreInto(
      createSeededStorage({ settings: { fetchWeather: false } }),
      text,
    );

    expect(selectSettings(state)).toMatchObject({
      askEnabled: false,
      fetchRates: false,
      fetchWeather: false,
    });
  });

  test('fills empty personal details and replaces none', async () => {
    const storage = createSeededStorage({
      profile: { medicalCard: { ...EMPTY_MEDICAL_CARD, allergies: 'Nuts' } },
    });
    const text = await createBackupText({
      profile: { medicalCard: { ...EMPTY_MEDICAL_CARD, allergies: 'None', conditions: 'Asthma' } },
    });

    const state = await restoreInto(storage, text);

    expect(selectProfile(state).medicalCard).toMatchObject({
      allergies: 'Nuts',
      conditions: 'Asthma',
    });
  });

  test('writes nothing when only part of the backup would fit', async () => {
    const storage = {
      ...createSeededStorage(),
      getFreeLength: () => JSON.stringify(TWO_TRIPS).length * 0.75,
    };

    await expect(
      restoreInto(storage, await createBackupText({ trips: TWO_TRIPS })),
    ).rejects.toThrow('not enough room');
    expect(storage.entries.size).toBe(0);
  });
});

describe('reading a file', () => {
  test('accepts a backup that an editor reformatted', async () => {
    const text = await createBackupText({ trips: TWO_TRIPS });
    const reformattedText = `\uFEFF${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}`;

    expect(await readBackup(createPickedFile(reformattedText))).toEqual(
      await readBackup(createPickedFile(text)),
    );
  });

  test.each([
    ['an empty file', () => '', 'is empty'],
    ['a truncated file', (text) => text.slice(0, -40), 'cut off'],
    ['plain text', () => 'Dear customer', 'not a Runup backup'],
    ['foreign JSON', () => '{"trips":[]}', 'not a Runup backup'],
    [
      'a newer version',
      (text) => text.replace('"formatVersion":1', '"formatVersion":99'),
      'newer version',
    ],
    [
      'an invalid second trip',
      (text) => text.replace('"name":"Second"', '"name":2'),
      'trip 2 cannot be read',
    ],
    [
      'a return before the departure',
      (text) => text.replace('2027-06-20', '2027-06-01'),
      'trip 1 cannot be read',
    ],
    ['a repeated trip id', (text) => text.replace('trip-2', 'trip-1'), 'its list of trips'],
  ])('names the cause for %s', async (_description, corrupt, expectedMessage) => {
    const text = corrupt(await createBackupText({ trips: TWO_TRIPS }));

    await expect(readBackup(createPickedFile(text))).rejects.toThrow(expectedMessage);
  });

  test('refuses an oversized file without reading it', async () => {
    const readBytes = jest.fn();

    await expect(readBackup({ byteCount: MAX_BACKUP_BYTES + 1, readBytes })).rejects.toThrow(
      'larger than 20 MB',
    );
    expect(readBytes).not.toHaveBeenCalled();
  });
});
