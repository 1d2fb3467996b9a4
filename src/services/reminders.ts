import type { Instant } from '../model/dates';

export interface Reminders {
  /** Resolves to the notification id, or to "denied" when permission is refused. */
  schedule: (taskId: string, fireAt: Instant) => Promise<string>;
  cancel: (notificationId: string) => Promise<void>;
}
