import type { PlannedReminder, ReminderTarget } from '../../planning/reminders/plannedReminders';
import type { Reminders } from '../../services/reminders';

/** `listPlanned` is called when the run starts, so that a queued run plans from the current time. */
type SyncReminders = (listPlanned: () => PlannedReminder[]) => Promise<void>;

function getTargetKey({ tripId, taskId }: ReminderTarget): string {
  return `${tripId}/${taskId}`;
}

/**
 * Creates the one function that schedules and cancels reminders. Its first run replaces every
 * reminder, because a force-stop on Android clears the alarms but leaves them listed as scheduled.
 */
export function createReminderSynchronizer(reminders: Reminders): SyncReminders {
  const scheduledContents = new Map<string, string>();
  let queueTail = Promise.resolve();

  /** Returns the notification ids that remain, by target key. */
  async function cancelUnplanned(planned: PlannedReminder[]): Promise<Map<string, string>> {
    const plannedKeys = new Set(planned.map(getTargetKey));
    const remainingIds = new Map<string, string>();
    for (const scheduled of await reminders.listScheduled()) {
      const key = getTargetKey(scheduled);
      if (plannedKeys.has(key) && !remainingIds.has(key))
        remainingIds.set(key, scheduled.notificationId);
      else await reminders.cancel(scheduled.notificationId);
    }
    return remainingIds;
  }

  const runSync: SyncReminders = async (listPlanned) => {
    const planned = (await reminders.getPermission()) === 'granted' ? listPlanned() : [];
    // Cancelling comes first, so that the total stays under the system's limit.
    const remainingIds = await cancelUnplanned(planned);
    for (const reminder of planned) {
      const key = getTargetKey(reminder);
      const content = JSON.stringify(reminder);
      const notificationId = remainingIds.get(key);
      if (notificationId && scheduledContents.get(key) === content) continue;
      if (notificationId) await reminders.cancel(notificationId);
      if ((await reminders.schedule(reminder.taskId, reminder.fireAt, reminder)) === 'denied')
        return;
      scheduledContents.set(key, content);
    }
  };

  // Overlapping runs would schedule the same reminder twice.
  return (listPlanned) => {
    const run = queueTail.then(() => runSync(listPlanned));
    queueTail = run.catch(() => undefined);
    return run;
  };
}
