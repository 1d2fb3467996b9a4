import type { Schema } from 'yup';
import { chatMessageSchema, type ChatMessage } from '../model/chat';
import { profileSchema, type Profile } from '../model/profile';
import { createListField } from '../model/schemaFields';
import { settingsSchema, type Settings } from '../model/settings';
import { tripSchema, type Trip } from '../model/trip';

/** The value that each kind of record holds. Every record has a storage key of its own. */
export interface RecordValues {
  trip: Trip;
  chat: ChatMessage[];
  settings: Settings;
  profile: Profile;
}
export type RecordKind = keyof RecordValues;
export type RecordValue = RecordValues[RecordKind];

export interface RecordAddress<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  /** The trip id, or `SINGLETON_ID` for settings and profile. */
  id: string;
}

export const SINGLETON_ID = 'main';
export const KEY_PREFIX = 'runup:';

export const RECORD_SCHEMAS: Record<RecordKind, Schema> = {
  trip: tripSchema.defined(),
  chat: createListField(chatMessageSchema),
  settings: settingsSchema.defined(),
  profile: profileSchema.defined(),
};

export function getStorageKey({ kind, id }: RecordAddress): string {
  return `${KEY_PREFIX}${kind}:${id}`;
}

export function parseStorageKey(key: string): RecordAddress | undefined {
  const [, kind, id] = /^runup:(trip|chat|settings|profile):(.+)$/.exec(key) ?? [];
  return id === undefined ? undefined : { kind: kind as RecordKind, id };
}
