import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

type ModalLayerProps = {
  role: 'dialog' | 'alertdialog';
  title: string;
  onDismiss(): void;
  children: ReactNode;
};

/** Dims the screen below and keeps the screen reader inside `children`. */
export function ModalLayer({ role, title, onDismiss, children }: ModalLayerProps): ReactElement {
  return (
    <View
      role={role}
      aria-label={title}
      aria-modal
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      className="absolute inset-0 justify-center"
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        className="absolute inset-0 bg-scrim"
      />
      {children}
    </View>
  );
}
