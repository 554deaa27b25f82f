import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { DayState } from '../models/dayRecord';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

type HeadlineProps = { title: string; message: string; variant?: 'title' | 'display' };

export function Headline({ title, message, variant = 'title' }: HeadlineProps): ReactElement {
  return (
    <View className="gap-1.5 px-2">
      <Text role="heading" variant={variant} className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}

/** `children` is the next action. */
type EmptyStateProps = HeadlineProps & { icon: IconName; tone?: DayState; children?: ReactNode };

export function EmptyState({
  icon,
  tone = 'kept',
  children,
  ...headlineProps
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow justify-center gap-5 py-4">
      <View className="items-center">
        <IconTile tone={tone} icon={icon} size={72} />
      </View>
      <Headline {...headlineProps} />
      {children}
    </View>
  );
}
