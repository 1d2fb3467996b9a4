import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { useServices } from '../../services/services';
import type { ReminderAccess, ReminderBlocker } from './useReminderAccess';

const MESSAGES: Record<ReminderBlocker, { title: string; reason: string; actionLabel: string }> = {
  denied: {
    title: 'Notifications are off for Runup',
    reason: 'No reminder is set. Allow notifications in your device’s settings first.',
    actionLabel: 'Open settings',
  },
  undetermined: {
    title: 'Reminders need your permission',
    reason: 'No reminder is set on this device until you allow notifications.',
    actionLabel: 'Allow notifications',
  },
  disabled: {
    title: 'Reminders are off in Settings',
    reason: 'Your choices here are kept, but no reminder is set.',
    actionLabel: 'Turn reminders on',
  },
};

interface ReminderNoticeProps extends ReminderAccess {
  className: string;
}

export function ReminderNotice({
  blocker,
  enableReminders,
  className,
}: ReminderNoticeProps): ReactElement | null {
  const { reminders } = useServices();
  if (!blocker || !reminders) return null;
  const { title, reason, actionLabel } = MESSAGES[blocker];
  const onPress = blocker === 'denied' ? reminders.openSettings : enableReminders;
  return (
    <View className={className}>
      <Notice
        status="warn"
        icon="notifications-off"
        title={title}
        reason={reason}
        action={{ label: actionLabel, onPress }}
      />
    </View>
  );
}
