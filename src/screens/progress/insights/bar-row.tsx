import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { ProgressBar } from '../../../components/progress-bar';
import { Text } from '../../../components/text';
import type { ColorName } from '../../../theme/colors';

type BarRowProps = {
  label: string;
  tag?: string;
  value: string;
  detail: string;
  fraction: number;
  color: ColorName;
};

/** One bar of a horizontal chart. A tap shows `detail` below it. */
export function BarRow({ label, tag, value, detail, fraction, color }: BarRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Pressable
      role="button"
      aria-label={[label, tag, value, detail].filter(Boolean).join(', ')}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      className="min-h-11 justify-center gap-1 py-1.5 active:opacity-60"
    >
      <View className="flex-row items-end gap-2">
        <Text variant="detail" className="flex-1">
          {label}
          {tag ? <Text variant="captionStrong" color="accent">{`  ${tag}`}</Text> : null}
        </Text>
        <Text variant="detailStrong">{value}</Text>
      </View>
      <ProgressBar fraction={fraction} color={color} />
      {isExpanded && (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      )}
    </Pressable>
  );
}
