import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { Button } from './button';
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

  return (
    <View
      className="min-h-11 w-[70%] flex-row items-center rounded-button border border-border bg-card px-2"
      style={{ boxShadow: '0 4px 16px #00000033' }}
    >
      <Text role="status" variant="detailStrong" className="flex-1 px-2 py-2">
        {text1}
      </Text>
      {onUndo && <Button variant="text" size="small" label="Undo" onPress={undoChange} />}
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

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 3} />;
}
