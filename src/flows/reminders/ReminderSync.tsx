import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { showToast } from '../../components/feedback/feedbackStore';
import { listPlannedReminders } from '../../planning/reminders/plannedReminders';
import { useServices } from '../../services/services';
import { useIsStoreLoaded, useSettings } from '../../store/hooks';
import { usePlanContext } from '../../store/planContext';
import { createReminderSynchronizer } from './reminderSynchronizer';
import { useReminderPermission } from './useReminderPermission';

/** Lets the edit paint first, and merges a burst of edits into one run. */
const SYNC_DELAY_MS = 400;

function reportSyncFailure(): void {
  showToast({
    status: 'fail',
    message: 'Your reminders could not be updated. Runup will try again when you next open it.',
  });
}

/** Keeps the scheduled notifications in step with the store, and opens the task of a tapped one. */
export function ReminderSync(): null {
  const { reminders, clock } = useServices();
  const navigation = useNavigation();
  const context = usePlanContext();
  const { remindersEnabled } = useSettings();
  const { permission } = useReminderPermission();
  const isStoreLoaded = useIsStoreLoaded();
  const syncReminders = useMemo(
    () => reminders && createReminderSynchronizer(reminders),
    [reminders],
  );

  useEffect(() => {
    // A trip that has not loaded yet would look deleted, and lose its reminders.
    if (!syncReminders || !isStoreLoaded) return undefined;
    const startSync = (): void => {
      syncReminders(() =>
        remindersEnabled ? listPlannedReminders(context, clock.now()) : [],
      ).catch(reportSyncFailure);
    };
    const timeout = setTimeout(startSync, SYNC_DELAY_MS);
    // Tops up on return to the foreground. On leaving, it covers a timeout that may never fire.
    const subscription = AppState.addEventListener('change', startSync);
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [syncReminders, isStoreLoaded, remindersEnabled, permission, context, clock]);

  useEffect(
    () =>
      reminders?.subscribeToTaps(({ tripId, taskId }) =>
        // A push, so that a form open on the current screen keeps its text.
        navigation.dispatch(StackActions.push('Timeline', { tripId, taskId })),
      ),
    [reminders, navigation],
  );

  return null;
}
