// SCAFFOLD: not implemented yet.
import type { Reminders } from '../../src/services/reminders';

export function createDevReminders(): Reminders | undefined {
  return undefined;
}
