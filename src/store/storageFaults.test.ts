import fc from 'fast-check';
import { buildTrip } from '../../dev/samples/builders';
import { createSeededStorage, startStore } from '../../test/support/store';

const TRIP_IDS = ['a', 'b', 'c'];

type Fault = 'none' | 'failBeforeWrite' | 'failAfterWrite' | 'stopBeforeWrite' | 'stopAfterWrite';

/** Applies one fault to each write. After a stop, no write reaches `storage` again. */
function injectFaults(storage, faults: Fault[]) {
  const remainingFaults = [...faults];
  let isStopped = false;

  async function runWrite(write: () => Promise<void>) {
    const fault = remainingFaults.shift() ?? 'none';
    if (!isStopped && !fault.endsWith('BeforeWrite')) await write();
    isStopped ||= fault.startsWith('stop');
    if (isStopped || fault !== 'none') throw new Error(`Injected fault: ${fault}`);
  }

  return {
    ...storage,
    setItem: (key, text) => runWrite(() => storage.setItem(key, text)),
    removeItem: (key) => runWrite(() => storage.removeItem(key)),
    stop: () => void (isStopped = true),
  };
}

const commandArbitrary = fc.record({
  type: fc.constantFrom('edit', 'edit', 'edit', 'delete', 'flush', 'flush', 'yield'),
  tripId: fc.constantFrom(...TRIP_IDS),
  microtaskCount: fc.nat(12),
});

const runArbitrary = fc.record({
  commands: fc.array(commandArbitrary, { minLength: 1, maxLength: 25, size: 'max' }),
  faults: fc.array(
    fc.oneof(
      { weight: 5, arbitrary: fc.constant('none') },
      { weight: 3, arbitrary: fc.constantFrom('failBeforeWrite', 'failAfterWrite') },
      { weight: 1, arbitrary: fc.constantFrom('stopBeforeWrite', 'stopAfterWrite') },
    ),
    { maxLength: 20, size: 'max' },
  ),
});

/**
 * Runs the app until it stops. Returns, for each trip, every name it has had since the last
 * acknowledged flush, with undefined for "deleted". A restart must find one of them.
 */
async function runUntilStop(storage, { commands, faults }) {
  const faultyStorage = injectFaults(storage, faults);
  const store = await startStore(faultyStorage);
  const histories = new Map(
    TRIP_IDS.map((id) => [id, [store.state.getState().tables.trip[id]?.name]]),
  );

  for (const [index, { type, tripId, microtaskCount }] of commands.entries()) {
    const history = histories.get(tripId);
    const currentName = history.at(-1);
    if (type === 'edit' && currentName === undefined) {
      store.putTrip(buildTrip({ id: tripId, name: `new${index}` }));
      history.push(`new${index}`);
    } else if (type === 'edit') {
      // Appending exposes a lost, repeated or reordered edit.
      store.updateTrip(tripId, (trip) => ({ ...trip, name: `${trip.name},${index}` }));
      history.push(`${currentName},${index}`);
    } else if (type === 'delete') {
      store.deleteTrip(tripId);
      history.push(undefined);
    } else if (type === 'yield') {
      for (let count = 0; count < microtaskCount; count += 1) await Promise.resolve();
    } else if (await store.flush()) {
      for (const [id, names] of histories) histories.set(id, names.slice(-1));
    }
  }
  faultyStorage.stop();
  return histories;
}

test('every acknowledged edit survives failing writes, stops and restarts', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(runArbitrary, { minLength: 1, maxLength: 3 }), async (runs) => {
      const storage = createSeededStorage();
      for (const run of runs) {
        const histories = await runUntilStop(storage, run);

        const { tables, unreadableRecords } = (await startStore(storage)).state.getState();

        expect(unreadableRecords).toEqual([]);
        for (const [id, names] of histories) expect(names).toContain(tables.trip[id]?.name);
      }
    }),
  );
}, 600_000);
