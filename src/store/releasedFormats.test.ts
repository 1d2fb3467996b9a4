import backupV1 from '../../test/fixtures/formats/v1/backup.json';
import storageV1 from '../../test/fixtures/formats/v1/storage.json';
import { buildContext } from '../../test/support/planContext';
import { createPickedFile, createSeededStorage, startStore } from '../../test/support/store';
import { summarizePlan } from '../planning/overview/sectionSummaries';
import { readBackup } from './backup/readBackup';
import { parseStorageKey } from './records';

// The fixtures are what released versions wrote. Never edit them: add a migration instead.

async function openStorageV1() {
  const storage = createSeededStorage();
  for (const [key, record] of Object.entries(storageV1))
    storage.entries.set(key, JSON.stringify(record));
  return (await startStore(storage)).state.getState().tables;
}

test.each(Object.entries(storageV1))('the version 1 record %s opens whole', async (key, record) => {
  const { kind, id } = parseStorageKey(key);

  const tables = await openStorageV1();

  expect(tables[kind][id]).toMatchObject(record.data);
});

test('a version 1 backup opens whole', async () => {
  const { settings, profile, trips } = backupV1;

  const backup = await readBackup(createPickedFile(JSON.stringify(backupV1)));

  expect(backup).toMatchObject({ settings, profile, trips });
});

test('a version 1 trip can be planned', async () => {
  const tables = await openStorageV1();

  const summaries = summarizePlan(tables.trip['return-trip'], buildContext());

  expect(summaries.DepartureDay.figure).toBe('06:50');
});
