import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { ReminderTarget } from '../planning/reminders/plannedReminders';
import type { ReminderPermission, Reminders } from './reminders';

const CHANNEL_ID = 'reminders';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Trip reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function getPermission(): Promise<ReminderPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

function readTarget({ content }: Notifications.NotificationRequest): ReminderTarget {
  return { tripId: String(content.data?.tripId), taskId: String(content.data?.taskId) };
}

/** Local notifications only. The web sibling returns undefined. */
export function createDeviceReminders(): Reminders | undefined {
  // Without a handler, a notification that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    openSettings,
    cancel: Notifications.cancelScheduledNotificationAsync,

    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await createAndroidChannel();
      const request = { ios: { allowAlert: true, allowSound: true } };
      return toPermission(await Notifications.requestPermissionsAsync(request));
    },

    async schedule(taskId, fireAt, { tripId, title, body }) {
      if ((await getPermission()) !== 'granted') return 'denied';
      await createAndroidChannel();
      return Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true, data: { tripId, taskId } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => ({
        ...readTarget(request),
        notificationId: request.identifier,
      }));
    },

    subscribeToTaps(onTap) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        onTap(readTarget(notification.request));
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
