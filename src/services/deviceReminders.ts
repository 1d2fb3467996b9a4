// SCAFFOLD: not implemented yet.
import type { Reminders } from './reminders';

export function createDeviceReminders(): Reminders | undefined {
  return undefined;
}
