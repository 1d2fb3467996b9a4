import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import type { ReminderPermission } from '../../services/reminders';
import { useServices } from '../../services/services';

const QUERY_KEY = ['reminderPermission'];

interface PermissionControls {
  /** Undefined until first read, and on a platform without reminders. */
  permission: ReminderPermission | undefined;
  /** Resolves to true when the permission is granted. */
  requestPermission: () => Promise<boolean>;
}

export function useReminderPermission(): PermissionControls {
  const { reminders } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: reminders ? () => reminders.getPermission() : skipToken,
  });

  // The user can change the permission in the system settings while the app is in the background.
  useEffect(() => {
    const subscription = reminders && AppState.addEventListener('change', () => void refetch());
    return () => subscription?.remove();
  }, [reminders, refetch]);

  const requestPermission = useCallback(async () => {
    const result = await reminders?.requestPermission();
    queryClient.setQueryData(QUERY_KEY, result);
    return result === 'granted';
  }, [reminders, queryClient]);

  return { permission, requestPermission };
}
