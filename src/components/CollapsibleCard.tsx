import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Status } from '../model/finding';
import { RowCard } from './Card';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { StatusBadge } from './StatusBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeaderContent {
  title: string;
  detail?: string;
  icon?: IconName;
  badge?: { status: Status; label: string };
}

interface CollapsibleHeaderProps extends HeaderContent {
  isExpanded: boolean;
  onToggle: () => void;
}

/** Exported for virtualized lists, which keep the expanded state themselves. */
export function CollapsibleHeader({
  title,
  detail,
  icon,
  badge,
  isExpanded,
  onToggle,
}: CollapsibleHeaderProps): ReactElement {
  return (
    <Touchable
      label={badge ? `${title}, ${badge.label}` : title}
      accessibilityHint={detail}
      aria-expanded={isExpanded}
      onPress={onToggle}
      className="flex-row items-center gap-3 px-4 py-3.5"
    >
      {icon && <IconDisc icon={icon} />}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      {badge && (
        <View>
          <StatusBadge {...badge} />
        </View>
      )}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </Touchable>
  );
}

interface CollapsibleCardProps extends HeaderContent, PropsWithChildren {
  isInitiallyExpanded?: boolean;
}

/** Each child is a full-width row, so free-form content needs its own padding. */
export function CollapsibleCard({
  isInitiallyExpanded = false,
  children,
  ...header
}: CollapsibleCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <RowCard>
      <CollapsibleHeader
        {...header}
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </RowCard>
  );
}
