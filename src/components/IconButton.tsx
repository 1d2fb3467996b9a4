import type { ReactElement } from 'react';
import type { ColorName } from '../theme/tokens';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  icon,
  color = 'body',
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      className={`items-center justify-center rounded-full ${isDisabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}
