import type { ReactElement } from 'react';
import { View } from 'react-native';

import { countStates } from '../../../models/dayRecord';
import type { PeriodSummary } from '../../../models/insights';
import { useAppSelector } from '../../../store/hooks';
import { selectFormatters } from '../../../store/settings/formatSelectors';
import { formatCount } from '../../../utils/formatCount';
import { BarRow } from './bar-row';
import { ChartCard } from './chart-card';

export function SavingsCard({ summary }: { summary: PeriodSummary }): ReactElement {
  const { formatMoney } = useAppSelector(selectFormatters);
  const { savings, spentAmount, letGoItemCount, records } = summary;
  const savedDayCount = records.filter((record) => record.savedAmount).length;
  const maxAmount = Math.max(savings.savedAmount, savings.letGoAmount, spentAmount);
  const bars = [
    {
      label: 'Savings you noted',
      amount: savings.savedAmount,
      detail: `Noted on ${formatCount(savedDayCount, 'day')}`,
      color: 'progress',
    },
    {
      label: 'Let go after waiting',
      amount: savings.letGoAmount,
      detail: formatCount(letGoItemCount, 'item'),
      color: 'progress',
    },
    {
      label: 'Unnecessary spending',
      amount: spentAmount,
      detail: formatCount(countStates(records).spent, 'spent day'),
      color: 'spentBar',
    },
  ] as const;
  return (
    <ChartCard
      title="Savings estimate"
      summary={
        savings.totalAmount > 0
          ? 'What you didn’t spend, beside what you did.'
          : 'It grows when you note what you saved on a day, or let go of a waiting item with a price.'
      }
    >
      <View>
        {bars.map(({ amount, ...bar }) => (
          <BarRow
            key={bar.label}
            {...bar}
            value={formatMoney(amount)}
            fraction={maxAmount > 0 ? amount / maxAmount : 0}
          />
        ))}
      </View>
    </ChartCard>
  );
}
