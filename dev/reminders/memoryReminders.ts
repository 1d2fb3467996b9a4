import type {
  PlannedReminder,
  ReminderTarget,
} from '../../src/planning/reminders/plannedReminders';
import type { Reminders } from '../../src/services/reminders';

export type PermissionSource = Pick<
  Reminders,
  'getPermission' | 'requestPermission' | 'openSettings'
>;

type RecordedCall = ['schedule', taskId: string] | ['cancel', notificationId: string];

export interface MemoryReminders extends Reminders {
  /** By notification id. */
  scheduled: Map<string, PlannedReminder>;
  calls: RecordedCall[];
  simulateTap: (target: ReminderTarget) => void;
}

const ALWAYS_GRANTED: PermissionSource = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  openSettings: async () => undefined,
};

/** Records reminders and never fires them. */
export function createMemoryReminders(
  permissions: PermissionSource = ALWAYS_GRANTED,
): MemoryReminders {
  const scheduled = new Map<string, PlannedReminder>();
  const calls: RecordedCall[] = [];
  const tapListeners = new Set<(target: ReminderTarget) => void>();
  return {
    ...permissions,
    scheduled,
    calls,
    async schedule(taskId, fireAt, content) {
      calls.push(['schedule', taskId]);
      const notificationId = `notification-${calls.length}`;
      if ((await permissions.getPermission()) !== 'granted') return 'denied';
      scheduled.set(notificationId, { ...content, taskId, fireAt });
      return notificationId;
    },
    async cancel(notificationId) {
      calls.push(['cancel', notificationId]);
      scheduled.delete(notificationId);
    },
    listScheduled: async () =>
      [...scheduled].map(([notificationId, reminder]) => ({ ...reminder, notificationId })),
    subscribeToTaps(onTap) {
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },
    simulateTap: (target) => tapListeners.forEach((onTap) => onTap(target)),
  };
}
