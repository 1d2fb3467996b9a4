import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  onPress?: () => void;
  /** Shows what pressing does. */
  actionIcon?: IconName;
  isDestructive?: boolean;
  /** Controls to the right of the row, outside its touch target. */
  trailing?: ReactNode;
}

const CONTENT_CLASSES = 'flex-1 flex-row items-center gap-3 px-4 py-3';

export function ListRow({
  title,
  detail,
  icon,
  onPress,
  actionIcon = 'chevron-forward',
  isDestructive,
  trailing,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconDisc icon={icon} status={isDestructive ? 'fail' : 'info'} />}
      <View className="flex-1">
        <Text variant="row" tone={isDestructive ? 'fail' : 'title'}>
          {title}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Touchable
          label={detail ? `${title}, ${detail}` : title}
          onPress={() => onPress()}
          className={CONTENT_CLASSES}
        >
          {content}
          <Icon name={actionIcon} size={18} />
        </Touchable>
      ) : (
        <View className={CONTENT_CLASSES}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
