import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '../theme/colors';
import { Icon, type IconName } from './icon';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-50',
        isDisabled && 'opacity-20',
      )}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}
