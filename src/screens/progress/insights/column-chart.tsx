import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { FlatList, Pressable, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { COMPACT_FONT_SCALE, Text } from '../../../components/text';
import { type Bucket, getBucketRate } from '../../../models/trends';
import { useColors } from '../../../theme/useColors';
import { formatCount } from '../../../utils/formatCount';
import { formatRate } from './insightText';

const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 3;
const MAX_FIXED_COLUMN_COUNT = 7;
export const SCROLL_COLUMN_COUNT = 6;
const ESTIMATED_CHART_WIDTH = 334;

const METRICS = {
  noSpend: { noun: 'no-spend', color: 'progressMuted', selectedColor: 'progress' },
  spent: { noun: 'spent', color: 'spentBarMuted', selectedColor: 'spentBar' },
} as const;

type ColumnChartProps<TKey> = {
  buckets: readonly Bucket<TKey>[];
  metric: keyof typeof METRICS;
  defaultKey: TKey | undefined;
  formatLabel(key: TKey): string;
  formatName(key: TKey): string;
};

/** A tap on a column shows its counts. A long series scrolls and starts at its latest column. */
export function ColumnChart<TKey extends string | number>(
  props: ColumnChartProps<TKey>,
): ReactElement {
  const { buckets, metric, defaultKey, formatLabel, formatName } = props;
  const colors = useColors();
  const [tappedKey, setTappedKey] = useState<TKey>();
  const [chartWidth, setChartWidth] = useState(ESTIMATED_CHART_WIDTH);
  const { noun, color, selectedColor } = METRICS[metric];
  const selectedBucket = buckets.find(({ key }) => key === (tappedKey ?? defaultKey));
  const maxRate = Math.max(...buckets.map(getBucketRate));
  const isScrollable = buckets.length > MAX_FIXED_COLUMN_COUNT;

  function describeBucket({ key, matchCount, answeredCount }: Bucket<TKey>): string {
    if (answeredCount === 0) return `${formatName(key)}: no answered days`;
    return `${formatName(key)}: ${noun} on ${matchCount} of ${formatCount(answeredCount, 'answered day')}`;
  }

  function renderColumn(bucket: Bucket<TKey>): ReactElement {
    const isSelected = bucket === selectedBucket;
    const rate = getBucketRate(bucket);
    const height =
      rate > 0 ? Math.max(MIN_BAR_HEIGHT, (rate / maxRate) * MAX_BAR_HEIGHT) : MIN_BAR_HEIGHT;
    const textProps = {
      variant: isSelected ? 'captionStrong' : 'caption',
      color: isSelected ? 'text' : 'muted',
      maxFontSizeMultiplier: COMPACT_FONT_SCALE,
    } as const;
    return (
      <Pressable
        key={bucket.key}
        role="radio"
        aria-label={describeBucket(bucket)}
        aria-checked={isSelected}
        onPress={() => setTappedKey(bucket.key)}
        className={clsx('items-center gap-1 active:opacity-60', !isScrollable && 'max-w-20 flex-1')}
        style={{
          width: isScrollable ? chartWidth / SCROLL_COLUMN_COUNT : undefined,
          paddingTop: maxRate > 0 ? MAX_BAR_HEIGHT - height : 0,
        }}
      >
        <Text {...textProps}>{formatRate(bucket.answeredCount > 0 ? rate : null)}</Text>
        <Svg width="82%" height={height}>
          <Rect
            width="100%"
            height={height}
            rx={Math.min(7, height / 2)}
            fill={colors[isSelected ? selectedColor : color]}
          />
        </Svg>
        <Text {...textProps} className="text-center">
          {formatLabel(bucket.key)}
        </Text>
      </Pressable>
    );
  }

  return (
    <View className="gap-2">
      <View
        role="radiogroup"
        onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
        className="-mx-1 flex-row justify-center"
      >
        {isScrollable ? (
          <FlatList
            horizontal
            inverted
            data={[...buckets].reverse()}
            keyExtractor={({ key }) => String(key)}
            renderItem={({ item }) => renderColumn(item)}
            initialNumToRender={SCROLL_COLUMN_COUNT}
            windowSize={3}
            showsHorizontalScrollIndicator={false}
          />
        ) : (
          buckets.map(renderColumn)
        )}
      </View>
      <Text variant="caption" color="muted" className="text-center">
        {selectedBucket ? describeBucket(selectedBucket) : 'Tap a bar for its counts'}
        {isScrollable && '\nSwipe the chart to go further back'}
      </Text>
    </View>
  );
}
