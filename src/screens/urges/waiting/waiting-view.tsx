import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AddButton, LIST_PADDING_WITH_ADD_BUTTON } from '../../../components/add-button';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/empty-state';
import { ListGroup, ListRow } from '../../../components/list-group';
import { ScrollContent } from '../../../components/screen';
import { SectionTitle } from '../../../components/section-title';
import { FREE_WAIT_ITEM_LIMIT } from '../../../models/limits';
import type { WaitItem } from '../../../models/waitItem';
import { selectIsPro } from '../../../store/billing/entitlementSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectFormatters } from '../../../store/settings/formatSelectors';
import {
  selectLetGoSummary,
  selectOpenWaitItems,
  selectReadyItemCount,
  selectResolvedWaitItems,
} from '../../../store/urges/waitItemsSlice';
import { formatCount } from '../../../utils/formatCount';
import { PermissionHint } from '../../settings/permission-hint';
import { ReadyItemCard, WaitingItemCard } from './open-item-cards';
import { useOpenNewWaitItem } from './useOpenNewWaitItem';

function WaitHistoryLink(): ReactElement | null {
  const navigation = useNavigation();
  const { formatMoney } = useAppSelector(selectFormatters);
  const { itemCount, totalAmount } = useAppSelector(selectLetGoSummary);
  const resolvedItems = useAppSelector(selectResolvedWaitItems);
  if (resolvedItems.length === 0) return null;

  const letGoText = `${itemCount} let go${totalAmount > 0 ? ` · ${formatMoney(totalAmount)}` : ''}`;
  return (
    <ListGroup>
      <ListRow
        icon="archive-outline"
        label="Past decisions"
        value={itemCount > 0 ? letGoText : `${resolvedItems.length} bought`}
        onPress={() => navigation.navigate('WaitHistory')}
      />
    </ListGroup>
  );
}

export function WaitingView(): ReactElement {
  const items = useAppSelector(selectOpenWaitItems);
  const readyCount = useAppSelector(selectReadyItemCount);
  const isPro = useAppSelector(selectIsPro);
  const openNewWaitItem = useOpenNewWaitItem();
  const slotText =
    isPro || items.length > FREE_WAIT_ITEM_LIMIT
      ? formatCount(items.length, 'item')
      : `${items.length} of ${FREE_WAIT_ITEM_LIMIT} slots`;

  if (items.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="hourglass-outline"
          title="Nothing is waiting"
          message="Park something you want for 24 hours, then see if you still do."
        >
          <Button
            icon="add"
            label="Add an item"
            onPress={openNewWaitItem}
            className="self-center px-6"
          />
        </EmptyState>
        <WaitHistoryLink />
      </ScrollContent>
    );
  }

  function renderItem({ item, index }: ListRenderItemInfo<WaitItem>): ReactElement {
    const isReady = index < readyCount;
    return (
      <>
        {(index === 0 || index === readyCount) && (
          <SectionTitle
            title={isReady ? 'Ready to decide' : 'Waiting'}
            detail={index === 0 ? slotText : undefined}
          />
        )}
        {isReady ? <ReadyItemCard item={item} /> : <WaitingItemCard item={item} />}
      </>
    );
  }

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(_item, index) => (index < readyCount ? 'ready' : 'waiting')}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_PADDING_WITH_ADD_BUTTON}
        ListFooterComponent={
          <View className="gap-3">
            <PermissionHint message="Notifications are off, so no alert will come when an item is ready." />
            <WaitHistoryLink />
          </View>
        }
      />
      <AddButton label="Add an item" onPress={openNewWaitItem} />
    </>
  );
}
