import { migrateRecord } from './migrations';

const MIGRATIONS = [(_kind, data) => `${data} to 2`, (_kind, data) => `${data} to 3`];

test.each([
  [1, 'data to 2 to 3'],
  [2, 'data to 3'],
  [3, 'data'],
])('applies the migrations after version %i in order', (fromVersion, expected) => {
  expect(migrateRecord('trip', 'data', fromVersion, MIGRATIONS)).toBe(expected);
});
