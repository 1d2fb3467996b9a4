import { readFileSync } from 'node:fs';
import path from 'node:path';

export function getFixturePath(fileName: string) {
  return path.join(__dirname, '../fixtures/bookings', fileName);
}

export function readFixture(fileName: string) {
  return readFileSync(getFixturePath(fileName));
}
