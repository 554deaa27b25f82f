import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '../../../components/button';
import { SwipeToDelete } from '../../../components/swipe-to-delete';
import { Text } from '../../../components/text';
import { showToast } from '../../../components/toast';
import { findWebUrl, type WaitItem } from '../../../models/waitItem';
import { useServices } from '../../../services/servicesContext';
import { useAppSelector } from '../../../store/hooks';
import { selectFormatters } from '../../../store/settings/formatSelectors';
import { useWaitItemActions } from './useWaitItemActions';

export function usePriceText({ price }: WaitItem): string | undefined {
  const { formatMoney } = useAppSelector(selectFormatters);
  return price === undefined ? undefined : formatMoney(price);
}

function ItemNote({ note }: { note: string }): ReactElement {
  const { system } = useServices();
  const url = findWebUrl(note);
  return (
    <View className="-mt-1 flex-row items-center gap-2 pb-4 pl-4 pr-2">
      <Text variant="detail" color="muted" numberOfLines={url ? 1 : 2} className="flex-1">
        {note}
      </Text>
      {url !== undefined && (
        <Button
          variant="text"
          size="small"
          icon="open-outline"
          label="Open link"
          onPress={() =>
            system.openUrl(url).catch(() => showToast('That link couldn’t be opened.'))
          }
          className="-my-3"
        />
      )}
    </View>
  );
}

type WaitItemCardProps = { item: WaitItem; actions?: ReactNode; children: ReactNode };

/** A card that opens the item's form on a tap and offers to delete it on a swipe. */
export function WaitItemCard({ item, actions, children }: WaitItemCardProps): ReactElement {
  const navigation = useNavigation();
  const { deleteItem } = useWaitItemActions();
  return (
    <View className="pb-3">
      <SwipeToDelete onDelete={() => deleteItem(item)}>
        <View className="rounded-card bg-card">
          <Pressable
            role="button"
            accessibilityHint="Edit or delete"
            onPress={() => navigation.navigate('WaitItemEditor', { id: item.id })}
            className="p-4 active:opacity-60"
          >
            {children}
          </Pressable>
          {item.note !== undefined && <ItemNote note={item.note} />}
          {actions}
        </View>
      </SwipeToDelete>
    </View>
  );
}
