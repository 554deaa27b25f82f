import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/button';
import { ProgressBar } from '../../../components/progress-bar';
import { SummaryRow, TitleLine } from '../../../components/summary-row';
import { Text } from '../../../components/text';
import { WAIT_DURATION_MS, type WaitItem } from '../../../models/waitItem';
import { selectNow } from '../../../store/device/deviceSlice';
import { useAppSelector } from '../../../store/hooks';
import { formatDuration } from '../../../utils/duration';
import { useCountdown } from '../useCountdown';
import { useWaitItemActions } from './useWaitItemActions';
import { usePriceText, WaitItemCard } from './wait-item-card';

export function ReadyItemCard({ item }: { item: WaitItem }): ReactElement {
  const now = useAppSelector(selectNow);
  const { decideItem } = useWaitItemActions();
  const actions = (
    <View className="flex-row flex-wrap gap-2 px-4 pb-4">
      <Button
        size="small"
        label="Let go"
        onPress={() => decideItem(item, 'letGo')}
        className="grow-[2]"
      />
      <Button
        variant="secondary"
        size="small"
        label="Still want it"
        onPress={() => decideItem(item, 'bought')}
        className="grow"
      />
      <Button
        variant="secondary"
        size="small"
        label="Wait again"
        onPress={() => decideItem(item, 'waitAgain')}
        className="grow"
      />
    </View>
  );
  const priceText = usePriceText(item);
  return (
    <WaitItemCard item={item} actions={actions}>
      <SummaryRow
        tone="kept"
        icon="hourglass"
        title={item.name}
        subtitle={`Waited ${formatDuration(now - item.createdAt)}`}
        value={priceText}
      />
    </WaitItemCard>
  );
}

function WaitCountdown({ dueAt }: Pick<WaitItem, 'dueAt'>): ReactElement {
  const remainingMs = useCountdown(dueAt);
  return (
    <View className="gap-2.5">
      <Text variant="detail" color="muted">
        {formatDuration(remainingMs)} left
      </Text>
      <ProgressBar fraction={1 - remainingMs / WAIT_DURATION_MS} />
    </View>
  );
}

export function WaitingItemCard({ item }: { item: WaitItem }): ReactElement {
  const priceText = usePriceText(item);
  return (
    <WaitItemCard item={item}>
      <TitleLine title={item.name} value={priceText} />
      <WaitCountdown dueAt={item.dueAt} />
    </WaitItemCard>
  );
}
