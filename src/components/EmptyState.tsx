import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  description: string;
  action?: Action;
}

export function EmptyState({
  icon,
  title,
  description,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-3 rounded-tile border border-dashed border-field-edge px-5 py-7">
      <IconDisc icon={icon} size={64} />
      <View className="gap-1">
        <Text variant="heading" role="heading" aria-level={2} className="text-center">
          {title}
        </Text>
        <Text className="text-center">{description}</Text>
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}
