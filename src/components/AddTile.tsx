import type { ReactElement } from 'react';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function AddTile({
  label,
  onPress,
  icon = 'add-circle-outline',
}: Action & { icon?: IconName }): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      className="flex-row items-center justify-center gap-2 rounded-card border border-dashed border-field-edge p-4"
    >
      <Icon name={icon} size={22} color="primary" />
      <Text variant="label" tone="primary" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
