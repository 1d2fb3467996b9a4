import { readConfirmation } from '../../src/planning/import/readConfirmation';
import { TEST_TODAY } from './planContext';

/** Throws unless `source` is read without a question or a failure. */
export async function readReservations(source: string | Uint8Array) {
  const result = await readConfirmation(source, TEST_TODAY);
  if (result.status !== 'found') throw new Error(`Nothing was read: ${JSON.stringify(result)}`);
  return result.reservations;
}

/** Expects one reservation. `expected` may hold undefined, for a field that must stay empty. */
export async function expectFields(source: string | Uint8Array, expected: object) {
  const reservations = await readReservations(source);
  const fields = reservations.map((reservation) =>
    Object.fromEntries(Object.keys(expected).map((name) => [name, reservation[name]])),
  );
  expect(fields).toEqual([expected]);
}
