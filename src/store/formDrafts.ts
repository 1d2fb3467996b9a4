import type { KeyValueStorage } from '../services/keyValueStorage';
import { KEY_PREFIX } from './records';

const DRAFT_PREFIX = `${KEY_PREFIX}draft:`;

interface FormDraft<Values> {
  initialValues: Values;
  values: Values;
}

/** The field names identify the kind of form, so each kind has at most one draft. */
function getDraftKey(initialValues: object): string {
  return DRAFT_PREFIX + Object.keys(initialValues).join();
}

export function writeDraft<Values extends object>(
  storage: KeyValueStorage,
  draft: FormDraft<Values>,
): Promise<void> {
  return storage.setItem(getDraftKey(draft.initialValues), JSON.stringify(draft));
}

/** Ignores a draft that started from other values, because it belongs to another item. */
export async function readDraft<Values extends object>(
  storage: KeyValueStorage,
  initialValues: Values,
): Promise<Values | undefined> {
  const text = await storage.getItem(getDraftKey(initialValues));
  if (text === null) return undefined;
  const draft: FormDraft<Values> = JSON.parse(text);
  return JSON.stringify(draft.initialValues) === JSON.stringify(initialValues)
    ? draft.values
    : undefined;
}

export function removeDraft(storage: KeyValueStorage, initialValues: object): Promise<void> {
  return storage.removeItem(getDraftKey(initialValues));
}

export async function removeAllDrafts(storage: KeyValueStorage): Promise<void> {
  const draftKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(DRAFT_PREFIX));
  for (const key of draftKeys) await storage.removeItem(key);
}
