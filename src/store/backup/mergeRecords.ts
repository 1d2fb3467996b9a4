import type { ChatMessage } from '../../model/chat';
import { LIMITS } from '../../model/limits';
import type { Profile } from '../../model/profile';
import type { Settings } from '../../model/settings';
import { compareStrings } from '../../model/text';

function listMissingItems<Item extends { id: string }>(
  local: readonly Item[],
  restored: readonly Item[],
): Item[] {
  return restored.filter((item) => !local.some(({ id }) => id === item.id));
}

function fillEmptyFields<Fields extends object>(local: Fields, restored: Fields): Fields {
  const filledEntries = Object.entries(local).filter(
    ([, value]) => value !== '' && value !== undefined,
  );
  return { ...local, ...restored, ...Object.fromEntries(filledEntries) };
}

/** What is filled in on this device wins. The backup fills the gaps and adds its contacts. */
export function mergeProfile(local: Profile, restored: Profile): Profile {
  return {
    ...fillEmptyFields(local, restored),
    medicalCard: fillEmptyFields(local.medicalCard, restored.medicalCard),
    emergencyContacts: [
      ...local.emergencyContacts,
      ...listMissingItems(local.emergencyContacts, restored.emergencyContacts),
    ],
    cardHotlines: [
      ...local.cardHotlines,
      ...listMissingItems(local.cardHotlines, restored.cardHotlines),
    ],
  };
}

/** A restore never turns on a setting that sends data off the device. */
export function mergeSettings(local: Settings, restored: Settings): Settings {
  return {
    ...local,
    remindersEnabled: local.remindersEnabled || restored.remindersEnabled,
    fetchWeather: local.fetchWeather && restored.fetchWeather,
  };
}

/** Keeps every local message, and adds the newest restored ones that fit the limit. */
export function mergeChat(
  local: readonly ChatMessage[],
  restored: readonly ChatMessage[],
): ChatMessage[] {
  const missingMessages = listMissingItems(local, restored);
  const excessCount = Math.max(0, local.length + missingMessages.length - LIMITS.chatMessageCount);
  return [...local, ...missingMessages.slice(excessCount)].sort((left, right) =>
    compareStrings(left.createdAt, right.createdAt),
  );
}
