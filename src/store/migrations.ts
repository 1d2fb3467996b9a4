import type { RecordKind } from './records';

export type Migration = (kind: RecordKind, data: unknown) => unknown;

/** `MIGRATIONS[n]` converts format version `n + 1` to `n + 2`, in storage and in backup files. */
const MIGRATIONS: readonly Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function migrateRecord(
  kind: RecordKind,
  data: unknown,
  fromVersion: number,
  migrations: readonly Migration[] = MIGRATIONS,
): unknown {
  return migrations
    .slice(fromVersion - 1)
    .reduce((current, migrate) => migrate(kind, current), data);
}
