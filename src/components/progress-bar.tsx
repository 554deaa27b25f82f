import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/useColors';

const BAR_HEIGHT = 8;
const MIN_VISIBLE_PERCENT = 3;

type ProgressBarProps = { fraction: number; color?: ColorName };

/** A decorative bar. The text beside it carries the value. */
export function ProgressBar({ fraction, color = 'progress' }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = Math.min(100, Math.max(MIN_VISIBLE_PERCENT, fraction * 100));
  return (
    <View aria-hidden>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.raised} />
        {fraction > 0 && (
          <Rect
            width={`${percent}%`}
            height={BAR_HEIGHT}
            rx={BAR_HEIGHT / 2}
            fill={colors[color]}
          />
        )}
      </Svg>
    </View>
  );
}

type StepBarProps = { stepCount: number; completedCount: number };

export function StepBar({ stepCount, completedCount }: StepBarProps): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'h-2 flex-1 rounded-full',
            index < completedCount ? 'bg-progress' : 'bg-border',
          )}
        />
      ))}
    </View>
  );
}
