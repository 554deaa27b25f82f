import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { Text } from './text';

const TOAST_DURATION_MS = 3500;
const UNDO_DURATION_MS = 6000;

type ToastProps = { onUndo?(): void };

function renderToast({
  text1,
  props: { onUndo },
  isVisible,
}: ToastConfigParams<ToastProps>): ReactElement | null {
  // The library leaves a hidden toast mounted off screen, where a screen reader could reach Undo.
  if (!isVisible) return null;

  function undoChange(): void {
    onUndo?.();
    showToast('Undone');
  }

  // The width leaves the header's buttons uncovered.
  return (
    <View className="min-h-11 w-[70%] flex-row items-center justify-center rounded-button bg-text">
      <Text
        role="status"
        variant="detailStrong"
        color="background"
        className={onUndo ? 'flex-1 py-2 pl-4' : 'shrink px-4 py-2 text-center'}
      >
        {text1}
      </Text>
      {onUndo && (
        // Without `cancelable={false}`, the library's swipe handler takes a tap that moves 2 pt.
        <Pressable
          role="button"
          cancelable={false}
          onPress={undoChange}
          className="min-h-11 justify-center px-4 active:opacity-60"
        >
          <Text variant="detailStrong" color="inverseAccent">
            Undo
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const TOAST_CONFIG = { success: renderToast };

export function showToast(message: string, onUndo?: () => void): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    text1: message,
    props: { onUndo },
    visibilityTime: onUndo ? UNDO_DURATION_MS : TOAST_DURATION_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 3} />;
}
