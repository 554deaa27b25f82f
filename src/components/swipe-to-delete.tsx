import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './icon';

function renderDeleteAction(): ReactElement {
  return (
    <View className="w-20 items-center justify-center">
      <Icon name="trash-outline" size={24} color="danger" />
    </View>
  );
}

/** `onDelete` asks for confirmation, so the row closes again at once. */
type SwipeToDeleteProps = { onDelete(): void; children: ReactNode };

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleOpen(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={64}
      renderRightActions={renderDeleteAction}
      onSwipeableWillOpen={handleOpen}
    >
      {children}
    </Swipeable>
  );
}
