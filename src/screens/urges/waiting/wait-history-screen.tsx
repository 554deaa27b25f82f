import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/empty-state';
import { ScrollContent, StackScreen } from '../../../components/screen';
import { StatCard } from '../../../components/stat-card';
import { SummaryRow } from '../../../components/summary-row';
import type { WaitItem } from '../../../models/waitItem';
import { selectTimeZone } from '../../../store/device/deviceSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectFormatters } from '../../../store/settings/formatSelectors';
import { selectLetGoSummary, selectResolvedWaitItems } from '../../../store/urges/waitItemsSlice';
import { formatCount } from '../../../utils/formatCount';
import { toLocalDateTime } from '../../../utils/zonedTime';
import { usePriceText, WaitItemCard } from './wait-item-card';

function ResolvedItemCard({ item }: { item: WaitItem }): ReactElement {
  const { formatDate } = useAppSelector(selectFormatters);
  const timeZone = useAppSelector(selectTimeZone);
  const { date } = toLocalDateTime(item.resolvedAt ?? item.dueAt, timeZone);
  const isLetGo = item.status === 'letGo';
  const priceText = usePriceText(item);
  return (
    <WaitItemCard item={item}>
      <SummaryRow
        tone={isLetGo ? 'kept' : 'spent'}
        icon={isLetGo ? 'leaf-outline' : undefined}
        title={item.name}
        subtitle={`${isLetGo ? 'Let go' : 'Bought'} · ${formatDate(date, 'short')}`}
        value={priceText}
      />
    </WaitItemCard>
  );
}

export function WaitHistoryScreen(): ReactElement {
  const { formatMoney } = useAppSelector(selectFormatters);
  const items = useAppSelector(selectResolvedWaitItems);
  const { itemCount, totalAmount } = useAppSelector(selectLetGoSummary);
  return (
    <StackScreen title="Past decisions">
      {items.length > 0 ? (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <ResolvedItemCard item={item} />}
          contentContainerStyle={{ paddingHorizontal: 16 }}
          ListHeaderComponent={
            <StatCard
              value={formatMoney(totalAmount)}
              label="Total let go"
              detail={`${itemCount} of ${formatCount(items.length, 'item')} you waited on`}
              className="mb-3"
            />
          }
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="archive-outline"
            title="No past decisions"
            message="Items show here once you let them go or buy them."
          />
        </ScrollContent>
      )}
    </StackScreen>
  );
}
