import { useCallback, useState } from 'react';
import { useAppStore, useSettings } from '../../store/hooks';
import { useReminderPermission } from './useReminderPermission';

/** Why reminders that the user asked for are not scheduled. */
export type ReminderBlocker = 'denied' | 'undetermined' | 'disabled';

export interface ReminderAccess {
  blocker: ReminderBlocker | undefined;
  /** Requests permission and turns on the main switch. Resolves to false when refused. */
  enableReminders: () => Promise<boolean>;
}

/** `isInUse` is true when the calling screen shows a reminder switch that is on. */
export function useReminderAccess(isInUse: boolean): ReminderAccess {
  const { permission, requestPermission } = useReminderPermission();
  const { remindersEnabled } = useSettings();
  const { updateSettings } = useAppStore();
  const [wasRefused, setWasRefused] = useState(false);

  const enableReminders = useCallback(async () => {
    const isGranted = await requestPermission();
    setWasRefused(!isGranted);
    if (isGranted && !remindersEnabled) updateSettings({ remindersEnabled: true });
    return isGranted;
  }, [requestPermission, remindersEnabled, updateSettings]);

  function findBlocker(): ReminderBlocker | undefined {
    if (permission === undefined) return undefined;
    if (permission === 'granted') return isInUse && !remindersEnabled ? 'disabled' : undefined;
    if (wasRefused) return 'denied';
    return isInUse ? permission : undefined;
  }

  return { blocker: findBlocker(), enableReminders };
}
