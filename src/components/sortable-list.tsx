import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, AccessibilityInfo, Pressable, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';

import { LIST_PADDING_WITH_ADD_BUTTON } from './add-button';
import { Icon } from './icon';
import { SwipeToDelete } from './swipe-to-delete';
import { Text } from './text';

type SortableRowProps = {
  label: string;
  index: number;
  itemCount: number;
  onMove(toIndex: number): void;
  onEdit(): void;
};

function SortableRow({ label, index, itemCount, onMove, onEdit }: SortableRowProps): ReactElement {
  const startDrag = useReorderableDrag();
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
    ...(index < itemCount - 1 ? [{ name: 'moveDown', label: 'Move down' }] : []),
  ];

  function handleMoveAction(event: AccessibilityActionEvent): void {
    const toIndex = event.nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1;
    onMove(toIndex);
    AccessibilityInfo.announceForAccessibility(`Moved to ${toIndex + 1} of ${itemCount}`);
  }

  return (
    <View className="min-h-[60px] flex-row rounded-card bg-card">
      <Pressable
        testID="drag-handle"
        accessible={false}
        tabIndex={-1}
        onPressIn={startDrag}
        className="w-[52px] items-center justify-center"
      >
        <Icon name="reorder-two-outline" size={24} color="muted" />
      </Pressable>
      <Pressable
        role="button"
        aria-label={`Edit ${label}`}
        accessibilityActions={moveActions}
        onAccessibilityAction={handleMoveAction}
        onPress={onEdit}
        onLongPress={startDrag}
        className="flex-1 flex-row items-center gap-3 py-3 pr-4 active:opacity-60"
      >
        <Text className="flex-1">{label}</Text>
        <Icon name="create-outline" size={20} />
      </Pressable>
    </View>
  );
}

type SortableListProps<TItem> = {
  items: TItem[];
  getLabel(item: TItem): string;
  onMove(move: { fromIndex: number; toIndex: number }): void;
  onEdit(item: TItem): void;
  onDelete?(item: TItem): void;
  header?: ReactElement;
  footer?: ReactElement;
};

export function SortableList<TItem extends { id: string }>({
  items,
  getLabel,
  onMove,
  onEdit,
  onDelete,
  header,
  footer,
}: SortableListProps<TItem>): ReactElement {
  // Restricted to vertical movement, so that a horizontal swipe reaches the row or goes back.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-10, 10]));

  function renderItem({ item, index }: { item: TItem; index: number }): ReactElement {
    const row = (
      <SortableRow
        label={getLabel(item)}
        index={index}
        itemCount={items.length}
        onMove={(toIndex) => onMove({ fromIndex: index, toIndex })}
        onEdit={() => onEdit(item)}
      />
    );
    return (
      <View className="pb-3">
        {onDelete ? <SwipeToDelete onDelete={() => onDelete(item)}>{row}</SwipeToDelete> : row}
      </View>
    );
  }

  return (
    <ReorderableList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      onReorder={({ from, to }) => onMove({ fromIndex: from, toIndex: to })}
      panGesture={panGesture}
      contentContainerStyle={LIST_PADDING_WITH_ADD_BUTTON}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
