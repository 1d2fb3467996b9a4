import type { Reminders } from './reminders';

/** A web page cannot schedule a notification for a time when it is closed. */
export function createDeviceReminders(): Reminders | undefined {
  return undefined;
}
