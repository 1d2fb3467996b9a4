import type { Instant } from '../model/dates';
import type { PlannedReminder, ReminderTarget } from '../planning/reminders/plannedReminders';

/** "undetermined" means that the system will still show its prompt. */
export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

type ReminderContent = Pick<PlannedReminder, 'tripId' | 'title' | 'body'>;

interface ScheduledReminder extends ReminderTarget {
  notificationId: string;
}

export interface Reminders {
  /** Resolves to the notification id, or to "denied" without permission. Never prompts. */
  schedule: (taskId: string, fireAt: Instant, content: ReminderContent) => Promise<string>;
  cancel: (notificationId: string) => Promise<void>;
  listScheduled: () => Promise<ScheduledReminder[]>;
  getPermission: () => Promise<ReminderPermission>;
  /** Shows the system prompt while the permission is undetermined. */
  requestPermission: () => Promise<ReminderPermission>;
  openSettings: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (onTap: (target: ReminderTarget) => void) => () => void;
}
