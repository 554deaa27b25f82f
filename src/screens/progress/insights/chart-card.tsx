import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/card';
import { Text } from '../../../components/text';

type ChartCardProps = { title: string; summary: string; children?: ReactNode };

export function ChartCard({ title, summary, children }: ChartCardProps): ReactElement {
  return (
    <Card className="gap-3">
      <View>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text variant="detail" color="muted">
          {summary}
        </Text>
      </View>
      {children}
    </Card>
  );
}
