import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export type HeadlineProps = { title: string; message: string; variant?: 'title' | 'display' };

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
