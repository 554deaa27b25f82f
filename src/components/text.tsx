import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/useColors';

const VARIANT_CLASS_NAMES = {
  display: 'font-medium text-display',
  title: 'font-medium text-title',
  body: 'font-regular text-body',
  bodyStrong: 'font-medium text-body',
  detail: 'font-regular text-detail',
  detailStrong: 'font-medium text-detail',
  caption: 'font-regular text-caption',
  captionStrong: 'font-medium text-caption',
};

/** The scale limit for labels in fixed columns, such as a tab or a calendar cell. */
export const COMPACT_FONT_SCALE = 1.3;
export const MAX_FONT_SCALE = 2;

type TextProps = NativeTextProps & {
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  color?: ColorName;
};

export function Text({
  variant = 'body',
  color = 'text',
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(VARIANT_CLASS_NAMES[variant], className)}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
