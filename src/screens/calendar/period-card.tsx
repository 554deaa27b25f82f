import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '../../components/icon-button';
import { COMPACT_FONT_SCALE, Text } from '../../components/text';
import { useAnnouncement } from '../../components/useAnnouncement';

const SWIPE_SLOP = 16;
const MIN_SWIPE_DISTANCE = 40;

type PeriodCardProps = {
  title: string;
  unit: 'month' | 'year';
  hasNext: boolean;
  onStep(direction: -1 | 1): void;
  children: ReactNode;
};

/** A card that steps to the previous or next period, by its arrows or by a horizontal swipe. */
export function PeriodCard({
  title,
  unit,
  hasNext,
  onStep,
  children,
}: PeriodCardProps): ReactElement {
  useAnnouncement(title);
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
    .onEnd(({ translationX }) => {
      if (translationX > MIN_SWIPE_DISTANCE) onStep(-1);
      if (translationX < -MIN_SWIPE_DISTANCE && hasNext) onStep(1);
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} className="rounded-card bg-card px-2.5 pb-2.5 pt-1.5">
        <View className="flex-row items-center justify-between">
          <IconButton icon="chevron-back" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
          <Text role="heading" variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {title}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={`Next ${unit}`}
            isDisabled={!hasNext}
            onPress={() => onStep(1)}
          />
        </View>
        {children}
      </View>
    </GestureDetector>
  );
}
