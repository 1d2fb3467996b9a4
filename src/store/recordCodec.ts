import { FORMAT_VERSION, migrateRecord } from './migrations';
import { RECORD_SCHEMAS, type RecordKind, type RecordValue, type RecordValues } from './records';

export type UnreadableCause = 'corrupt' | 'newerVersion';

export type DecodeResult<Value> =
  { value: Value; cause?: undefined } | { value?: undefined; cause: UnreadableCause };

export interface Envelope {
  formatVersion?: unknown;
  data?: unknown;
}

export function encodeRecord(value: RecordValue): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data: value });
}

/** Invalid JSON gives an empty envelope, which `decodeEnvelope` reports as corrupt. */
export function parseEnvelope(text: string): Envelope {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

/** The one path by which stored and restored data enters the app: migrate, then validate. */
export function decodeEnvelope<Kind extends RecordKind>(
  kind: Kind,
  { formatVersion, data }: Envelope,
): DecodeResult<RecordValues[Kind]> {
  if (typeof formatVersion !== 'number' || formatVersion < 1) return { cause: 'corrupt' };
  if (formatVersion > FORMAT_VERSION) return { cause: 'newerVersion' };
  try {
    return {
      value: RECORD_SCHEMAS[kind].validateSync(migrateRecord(kind, data, formatVersion), {
        strict: true,
      }),
    };
  } catch {
    return { cause: 'corrupt' };
  }
}
