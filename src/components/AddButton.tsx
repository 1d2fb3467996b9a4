import type { ReactElement } from 'react';
import { SHADOWS } from '../theme/tokens';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function AddButton({ label, onPress }: Action): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      className="h-tab-bar w-tab-bar items-center justify-center rounded-full bg-add"
      style={SHADOWS.floating}
    >
      <Icon name="add" size={36} color="on-primary" />
    </Touchable>
  );
}
