import { buildLeg, buildTrip } from '../../dev/samples/builders';
import { createSeededStorage, startStore } from '../../test/support/store';
import { LIMITS } from '../model/limits';
import { selectProfile, selectTrips } from './selectors';

const TRIP_KEY = 'runup:trip:trip-1';
const PROFILE_KEY = 'runup:profile:main';
const NEWER_RECORD = '{"formatVersion":99,"data":{}}';
const MESSAGE = {
  id: 'm1',
  role: 'user',
  text: 'Visa?',
  sources: [],
  createdAt: '2027-01-08T10:00:00.000Z',
};

function listTripNames(store) {
  return selectTrips(store.state.getState()).map(({ name }) => name);
}

function appendToName(suffix: string) {
  return (trip) => ({ ...trip, name: trip.name + suffix });
}

describe('writing', () => {
  test('applies edits in call order when the first write is slower', async () => {
    const storage = createSeededStorage({ trips: [buildTrip({ name: 'A' })] });
    const store = await startStore(storage);
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
      store.updateTrip('trip-1', appendToName('C'));
      await new Promise((resolve) => setTimeout(resolve, 20));
      storage.entries.set(key, text);
    });

    store.updateTrip('trip-1', appendToName('B'));
    await store.flush();

    expect(listTripNames(await startStore(storage))).toEqual(['ABC']);
  });

  test('reports full storage and keeps the edit in memory', async () => {
    const storage = createSeededStorage({ trips: [buildTrip({ name: 'A' })] });
    const store = await startStore(storage);
    jest
      .spyOn(storage, 'setItem')
      .mockRejectedValue(new Error('database or disk is full (code 13)'));

    store.updateTrip('trip-1', appendToName('B'));
    await store.flush();

    expect(store.state.getState().saveFailure).toBe('storageFull');
    expect(listTripNames(store)).toEqual(['AB']);
  });

  test('a retry stores the edit and clears the failure', async () => {
    const storage = createSeededStorage({ trips: [buildTrip({ name: 'A' })] });
    const store = await startStore(storage);
    const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('I/O error'));
    store.updateTrip('trip-1', appendToName('B'));
    await store.flush();
    setItem.mockRestore();

    await store.flush();

    expect(store.state.getState().saveFailure).toBeUndefined();
    expect(listTripNames(await startStore(storage))).toEqual(['AB']);
  });

  test('two instances on one storage keep each other’s edits', async () => {
    const storage = createSeededStorage({ trips: [buildTrip({ name: 'A' })] });
    const [firstTab, secondTab] = [await startStore(storage), await startStore(storage)];

    firstTab.updateTrip('trip-1', appendToName('B'));
    await firstTab.flush();
    secondTab.updateTrip('trip-1', appendToName('C'));
    await secondTab.flush();

    expect(listTripNames(await startStore(storage))).toEqual(['ABC']);
  });
});

describe('loading', () => {
  test('loads past trips', async () => {
    const pastTrip = buildTrip({
      name: 'Past',
      departDate: '2025-05-01',
      returnDate: '2025-05-09',
    });

    expect(listTripNames(await startStore(createSeededStorage({ trips: [pastTrip] })))).toEqual([
      'Past',
    ]);
  });

  test.each([
    ['truncated JSON', '{"formatVersion":1,"data":{"id":', 'corrupt'],
    ['a record that fails the schema', '{"formatVersion":1,"data":{"id":"trip-1"}}', 'corrupt'],
    ['a newer format version', NEWER_RECORD, 'newerVersion'],
  ])('sets aside %s and opens the other trips', async (_description, text, cause) => {
    const storage = createSeededStorage({ trips: [buildTrip({ id: 'trip-2', name: 'Other' })] });
    storage.entries.set(TRIP_KEY, text);

    const store = await startStore(storage);

    expect(listTripNames(store)).toEqual(['Other']);
    expect(store.state.getState().unreadableRecords).toEqual([
      { key: TRIP_KEY, kind: 'trip', cause },
    ]);
  });

  test('keeps a copy of a corrupt record when its key is written again', async () => {
    const storage = createSeededStorage();
    storage.entries.set(PROFILE_KEY, 'corrupt text');
    const store = await startStore(storage);

    store.updateProfile(appendToName('New'));
    await store.flush();

    const state = (await startStore(storage)).state.getState();
    expect(selectProfile(state).name).toBe('New');
    expect(state.unreadableRecords.map(({ key }) => storage.entries.get(key))).toEqual([
      'corrupt text',
    ]);
  });

  test('never overwrites a record of a newer format version', async () => {
    const storage = createSeededStorage();
    storage.entries.set(PROFILE_KEY, NEWER_RECORD);
    const store = await startStore(storage);

    store.updateProfile(appendToName('New'));
    await store.flush();

    expect(storage.entries.get(PROFILE_KEY)).toBe(NEWER_RECORD);
    expect(store.state.getState().saveFailure).toBe('newerVersion');
  });

  test('removes a chat whose trip is gone', async () => {
    const storage = createSeededStorage({ chats: { 'trip-1': [MESSAGE] } });

    await (await startStore(storage)).flush();

    expect(storage.entries.size).toBe(0);
  });
});

describe('deleting', () => {
  test('deleting a trip removes its chat', async () => {
    const storage = createSeededStorage({ trips: [buildTrip()], chats: { 'trip-1': [MESSAGE] } });
    const store = await startStore(storage);

    store.deleteTrip('trip-1');
    await store.flush();

    expect(storage.entries.size).toBe(0);
  });

  test('deleting all data leaves no key, unreadable ones included', async () => {
    const storage = createSeededStorage({ trips: [buildTrip()], settings: {}, profile: {} });
    storage.entries.set('runup:trip:broken', 'corrupt text');

    await (await startStore(storage)).deleteAllData();

    expect(storage.entries.size).toBe(0);
  });
});

describe('limits', () => {
  const leg = buildLeg({
    fromAirport: 'LHR',
    toAirport: 'HND',
    depLocal: '2027-06-10T10:00',
    arrLocal: '2027-06-11T07:00',
  });

  test.each([
    ['leg count', { legs: Array(LIMITS.legCount + 1).fill(leg) }, 'up to 100 flights in a trip'],
    ['record length', { name: 'x'.repeat(LIMITS.recordLength) }, 'no room for more text'],
  ])('refuses an edit over the %s limit', async (_limit, changes, expectedMessage) => {
    const onEditRefused = jest.fn();
    const store = await startStore(createSeededStorage({ trips: [buildTrip()] }), onEditRefused);

    store.updateTrip('trip-1', (trip) => ({ ...trip, ...changes }));

    expect(onEditRefused).toHaveBeenCalledWith(expect.stringContaining(expectedMessage));
    expect(selectTrips(store.state.getState())).toEqual([buildTrip()]);
  });
});
