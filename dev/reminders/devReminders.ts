import { showToast } from '../../src/components/feedback/feedbackStore';
import type { ReminderPermission, Reminders } from '../../src/services/reminders';
import {
  createMemoryReminders,
  type MemoryReminders,
  type PermissionSource,
} from './memoryReminders';

declare global {
  /** Lets the browser console and browser tests inspect reminders and simulate a tap. */
  var devReminders: MemoryReminders;
}

function toPermission(permission: NotificationPermission): ReminderPermission {
  return permission === 'default' ? 'undetermined' : permission;
}

const BROWSER_PERMISSIONS: PermissionSource = {
  getPermission: async () => toPermission(Notification.permission),
  requestPermission: async () => toPermission(await Notification.requestPermission()),
  // A page cannot open the browser's settings.
  openSettings: async () =>
    showToast({
      status: 'info',
      message: 'Allow notifications in the browser’s settings for this site.',
    }),
};

export function createDevReminders(): Reminders {
  const hasBrowserPermission = typeof Notification !== 'undefined';
  globalThis.devReminders = createMemoryReminders(
    hasBrowserPermission ? BROWSER_PERMISSIONS : undefined,
  );
  return globalThis.devReminders;
}
