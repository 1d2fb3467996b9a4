import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import type { Status } from '../model/finding';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { STATUS_STYLES } from './statusStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  status: Status;
  title: string;
  reason?: string;
  icon?: IconName;
  action?: Action;
}

export function Notice({ status, title, reason, icon, action }: NoticeProps): ReactElement {
  const style = STATUS_STYLES[status];

  // `role="status"` creates a live region only in a browser.
  useEffect(() => {
    if (status === 'fail') AccessibilityInfo.announceForAccessibility(title);
  }, [status, title]);

  return (
    <View role="status" className={`flex-row gap-3 rounded-notice p-3 ${style.fillClass}`}>
      <Icon name={icon ?? style.icon} color={style.tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" tone={style.tone}>
          {title}
        </Text>
        {reason ? <Text>{reason}</Text> : null}
        {action && (
          <Touchable
            label={action.label}
            onPress={() => action.onPress()}
            className="-mb-3 flex-row items-center gap-1 self-start"
          >
            <Text variant="label" tone={style.tone} className="shrink">
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={16} color={style.tone} />
          </Touchable>
        )}
      </View>
    </View>
  );
}
