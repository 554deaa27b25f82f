import type { ReactElement } from 'react';

import { Card } from './card';
import { Text } from './text';

const MAX_DISPLAY_VALUE_LENGTH = 7;

type StatCardProps = { value: string; label: string; detail: string; className?: string };

export function StatCard({ value, label, detail, className }: StatCardProps): ReactElement {
  return (
    <Card accessible className={className}>
      <Text
        variant={value.length > MAX_DISPLAY_VALUE_LENGTH ? 'title' : 'display'}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="leading-[34px]"
      >
        {value}
      </Text>
      <Text variant="detailStrong">{label}</Text>
      <Text variant="caption" color="muted" className="mt-1">
        {detail}
      </Text>
    </Card>
  );
}
