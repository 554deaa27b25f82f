import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '../../../components/chip';
import { calculateCategorySplit } from '../../../models/categorySplit';
import type { DayRecord } from '../../../models/dayRecord';
import { selectCategories } from '../../../store/categories/categoriesSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectAmountFormat, selectFormatters } from '../../../store/settings/formatSelectors';
import { formatCount } from '../../../utils/formatCount';
import { BarRow } from './bar-row';
import { ChartCard } from './chart-card';
import { describeCategorySplit } from './insightText';

const METRIC_LABELS = { dayCount: 'By days', amount: 'By amount' };

export function CategorySplitCard({ records }: { records: DayRecord[] }): ReactElement {
  const { formatMoney } = useAppSelector(selectFormatters);
  const { fractionDigitCount } = useAppSelector(selectAmountFormat);
  const categories = useAppSelector(selectCategories);
  const [metric, setMetric] = useState<keyof typeof METRIC_LABELS>('dayCount');
  const shares = calculateCategorySplit(records, categories, fractionDigitCount).sort(
    (left, right) => right[metric] - left[metric],
  );
  const maxValue = shares[0]?.[metric] ?? 0;

  return (
    <ChartCard title="Category split" summary={describeCategorySplit(shares, metric)}>
      {shares.length > 0 && (
        <View className="-mt-1">
          <ChipGroup name="Split" labels={METRIC_LABELS} value={metric} onChange={setMetric} />
          {shares.map((share) => (
            <BarRow
              key={share.category?.id ?? 'uncategorized'}
              label={share.category?.name ?? 'No category'}
              tag={share.category?.archived ? 'Archived' : undefined}
              value={
                metric === 'amount' ? formatMoney(share.amount) : formatCount(share.dayCount, 'day')
              }
              detail={`${formatMoney(share.amount)} over ${formatCount(share.dayCount, 'essentials day')}`}
              fraction={maxValue > 0 ? share[metric] / maxValue : 0}
              color="essentialsBar"
            />
          ))}
        </View>
      )}
    </ChartCard>
  );
}
