import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readConfirmation } from '../../src/planning/import/readConfirmation';
import { TEST_TODAY } from './planContext';

export function getFixturePath(fileName: string) {
  return path.join(__dirname, '../fixtures/bookings', fileName);
}

export function readFixture(fileName: string) {
  return readFileSync(getFixturePath(fileName));
}

/** Throws unless `source` is read without a question or a failure. */
export async function readReservations(source: string | Uint8Array, today = TEST_TODAY) {
  const result = await readConfirmation(source, today);
  if (result.status !== 'found') throw new Error(`Nothing was read: ${JSON.stringify(result)}`);
  return result.reservations;
}
