import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';

type SectionTitleProps = { title: string; detail?: string };

export function SectionTitle({ title, detail }: SectionTitleProps): ReactElement {
  return (
    <View className="flex-row items-end justify-between gap-3 px-1 pb-2 pt-1">
      <Text role="heading" variant="detailStrong" color="muted" className="shrink">
        {title}
      </Text>
      {detail !== undefined && <Text variant="detailStrong">{detail}</Text>}
    </View>
  );
}
