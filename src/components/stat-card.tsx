import type { ReactElement } from 'react';

import { Card } from './card';
import { COMPACT_FONT_SCALE, Text } from './text';

/** A long amount takes a smaller size, so that it stays on one line in a half-width card. */
function getValueVariant({ length }: string): 'display' | 'title' | 'detailStrong' {
  if (length <= 7) return 'display';
  return length <= 10 ? 'title' : 'detailStrong';
}

type StatCardProps = { value: string; label: string; detail: string; className?: string };

export function StatCard({ value, label, detail, className }: StatCardProps): ReactElement {
  return (
    <Card accessible className={className}>
      <Text
        variant={getValueVariant(value)}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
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
