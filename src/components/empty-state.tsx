import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { DayState } from '../models/dayRecord';
import { Headline, type HeadlineProps } from './headline';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { useIsShortScreen } from './useIsShortScreen';

/** `children` is the next action. */
type EmptyStateProps = HeadlineProps & { icon: IconName; tone?: DayState; children?: ReactNode };

export function EmptyState({
  icon,
  tone = 'kept',
  children,
  ...headlineProps
}: EmptyStateProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <View className={clsx('grow justify-center', isShortScreen ? 'gap-3 pb-2' : 'gap-5 py-4')}>
      <View className="items-center">
        <IconTile tone={tone} icon={icon} size={isShortScreen ? 48 : 72} />
      </View>
      <Headline {...headlineProps} />
      {children}
    </View>
  );
}
