import { array, mixed, number, object, string, type InferType } from 'yup';
import { removeDuplicates } from '../../model/collections';
import { LIMITS } from '../../model/limits';
import type { Trip } from '../../model/trip';
import { isKnownZone } from '../../reference/places/timeZones';
import type { PickedFile } from '../../services/files/types';
import { FORMAT_VERSION } from '../migrations';
import { decodeEnvelope } from '../recordCodec';
import type { RecordKind, RecordValues } from '../records';
import {
  BACKUP_APP_ID,
  BackupError,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  type Backup,
  type BackupTrip,
} from './backupFile';

const FOREIGN_FILE_MESSAGE =
  'This file is not a Runup backup. Choose one made with “Save a backup”.';

const fileSchema = object({
  formatVersion: number().required(),
  createdAt: string().required().datetime(),
  settings: mixed(),
  profile: mixed(),
  trips: array(object({ trip: mixed(), chat: mixed() }).required()).required(),
});

function createDamagedError(part: string): BackupError {
  return new BackupError(`This backup is damaged: ${part} cannot be read. Try another copy.`);
}

function parseJson(text: string): { app?: unknown; formatVersion?: unknown } | null {
  try {
    return JSON.parse(text);
  } catch {
    const isTruncated = new RegExp(`^\\s*\\{\\s*"app":\\s*"${BACKUP_APP_ID}"`).test(text);
    throw new BackupError(
      isTruncated
        ? 'This backup is cut off or damaged. Copy or download it again.'
        : FOREIGN_FILE_MESSAGE,
    );
  }
}

function parseFile(text: string): InferType<typeof fileSchema> {
  if (text.trim() === '') throw new BackupError('This file is empty. Copy or download it again.');
  const content = parseJson(text);
  if (content?.app !== BACKUP_APP_ID) throw new BackupError(FOREIGN_FILE_MESSAGE);
  if (Number(content.formatVersion) > FORMAT_VERSION) {
    throw new BackupError(
      'This backup was made by a newer version of Runup. Update the app, then restore it.',
    );
  }
  if (!fileSchema.isValidSync(content, { strict: true }))
    throw createDamagedError('its list of contents');
  return content;
}

/** Checks what the editor guarantees and the stored schema does not. */
function isConsistentTrip({ id, type, departDate, returnDate, bookings }: Trip): boolean {
  const hasValidDates =
    type === 'oneWay'
      ? returnDate === undefined
      : returnDate !== undefined && returnDate >= departDate;
  return (
    /^[a-z\d-]+$/i.test(id) && hasValidDates && bookings.every(({ zone }) => isKnownZone(zone))
  );
}

/** Migrates and validates the whole file. Rejects with a `BackupError` that names the cause. */
export async function readBackup({
  byteCount,
  readBytes,
}: Pick<PickedFile, 'byteCount' | 'readBytes'>): Promise<Backup> {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError(
      `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, the most that a Runup backup can be.`,
    );
  }
  const { formatVersion, createdAt, ...content } = parseFile(
    new TextDecoder().decode(await readBytes()),
  );
  if (content.trips.length > LIMITS.tripCount) {
    throw new BackupError(
      `This backup holds more than the ${LIMITS.tripCount} trips that Runup keeps.`,
    );
  }

  function decodePart<Kind extends RecordKind>(
    kind: Kind,
    data: unknown,
    part: string,
  ): RecordValues[Kind] {
    const { value } = decodeEnvelope(kind, { formatVersion, data });
    if (value === undefined) throw createDamagedError(part);
    return value;
  }

  const trips: BackupTrip[] = [];
  for (const [index, entry] of content.trips.entries()) {
    const part = `trip ${index + 1}`;
    const trip = decodePart('trip', entry.trip, part);
    if (!isConsistentTrip(trip)) throw createDamagedError(part);
    trips.push({ trip, chat: decodePart('chat', entry.chat, `the chat of ${part}`) });
    // Yields, so that the interface keeps responding while a large file is validated.
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  if (removeDuplicates(trips.map(({ trip }) => trip.id)).length < trips.length)
    throw createDamagedError('its list of trips');

  return {
    createdAt,
    settings: decodePart('settings', content.settings, 'its settings'),
    profile: decodePart('profile', content.profile, 'its personal details'),
    trips,
  };
}
