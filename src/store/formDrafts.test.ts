import { buildTrip } from '../../dev/samples/builders';
import { createSeededStorage, startStore } from '../../test/support/store';
import { readDraft, writeDraft } from './formDrafts';

const DRAFT = { initialValues: { title: 'Hotel' }, values: { title: 'Hotel in Asakusa' } };

test('a draft is read back for the same initial values', async () => {
  const storage = createSeededStorage();
  await writeDraft(storage, DRAFT);

  expect(await readDraft(storage, { title: 'Hotel' })).toEqual(DRAFT.values);
});

test('a draft is not offered for another item', async () => {
  const storage = createSeededStorage();
  await writeDraft(storage, DRAFT);

  expect(await readDraft(storage, { title: 'Ferry' })).toBeUndefined();
});

test('deleting a trip removes drafts', async () => {
  const storage = createSeededStorage({ trips: [buildTrip()] });
  await writeDraft(storage, DRAFT);
  const store = await startStore(storage);

  store.deleteTrip('trip-1');
  await store.flush();

  expect(storage.entries.size).toBe(0);
});
