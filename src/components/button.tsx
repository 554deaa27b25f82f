import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/useColors';
import { Icon, type IconName } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'bg-raised', color: 'text' },
  outline: { className: 'border border-border', color: 'text' },
  danger: { className: 'bg-danger-fill', color: 'onPrimary' },
  text: { className: '', color: 'accent' },
  dangerText: { className: '', color: 'danger' },
} satisfies Record<string, { className: string; color: ColorName }>;

type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  iconColor?: ColorName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  iconColor,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  className,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { className: variantClassName, color } = VARIANTS[variant];
  const isSmall = size === 'small';
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'min-w-11 flex-row items-center justify-center py-1.5',
        isSmall ? 'min-h-11 gap-1.5 rounded-field px-2' : 'min-h-[52px] gap-2 rounded-button px-3',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={iconColor ?? color} />}
      <Text
        variant={isSmall ? 'detailStrong' : 'bodyStrong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </PressableScale>
  );
}
