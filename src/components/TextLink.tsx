import type { ReactElement } from 'react';
import type { Link } from '../model/finding';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { openLink } from './openLink';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps extends Action {
  icon: IconName;
  role?: 'button' | 'link';
  /** Tells apart links that show the same label. Must contain `label`. */
  accessibilityLabel?: string;
}

export function TextLink({
  label,
  onPress,
  icon,
  role,
  accessibilityLabel = label,
}: TextLinkProps): ReactElement {
  return (
    <Touchable
      role={role}
      label={accessibilityLabel}
      onPress={onPress}
      className="max-w-full flex-row items-center gap-1 self-start"
    >
      <Text variant="caption" tone="primary" className="shrink">
        {label}
      </Text>
      <Icon name={icon} size={14} color="primary" />
    </Touchable>
  );
}

export function CreditLink({ label, url }: Link): ReactElement {
  return <TextLink role="link" icon="open-outline" label={label} onPress={() => openLink(url)} />;
}
