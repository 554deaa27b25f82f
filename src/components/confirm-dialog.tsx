import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useState,
} from 'react';
import { AccessibilityInfo, Keyboard, Pressable, ScrollView, View } from 'react-native';

import { Button } from './button';
import { Text } from './text';
import { useBackHandler } from './useBackHandler';

type ConfirmOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};
type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;
type ConfirmRequest = ConfirmOptions & { onClose(isConfirmed: boolean): void };

const ConfirmContext = createContext<RequestConfirmation | undefined>(undefined);

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onClose,
}: ConfirmRequest): ReactElement {
  const cancelDialog = (): void => onClose(false);
  useBackHandler(true, cancelDialog);
  return (
    <View
      role="alertdialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={cancelDialog}
      className="absolute inset-0 items-center justify-center px-6 py-16"
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={cancelDialog}
        className="absolute inset-0 bg-scrim"
      />
      <ScrollView
        bounces={false}
        className="w-full max-w-sm grow-0 rounded-sheet bg-card"
        contentContainerClassName="gap-2 p-5"
      >
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="muted" className="mb-3">
          {message}
        </Text>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => onClose(true)}
        />
        <Button variant="secondary" label={cancelLabel} onPress={cancelDialog} />
      </ScrollView>
    </View>
  );
}

/** Draws dialogs as an overlay, because iOS cannot dismiss a Modal and a modal route at once. */
export function ConfirmDialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest>();

  const requestConfirmation = useCallback<RequestConfirmation>((options) => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(options.title);
    return new Promise((resolve) => {
      function closeDialog(isConfirmed: boolean): void {
        setRequest(undefined);
        resolve(isConfirmed);
      }
      setRequest({ ...options, onClose: closeDialog });
    });
  }, []);

  return (
    <ConfirmContext value={requestConfirmation}>
      <View aria-hidden={request !== undefined} collapsable={false} className="flex-1">
        {children}
      </View>
      {request && <ConfirmDialog {...request} />}
    </ConfirmContext>
  );
}

export function useConfirmDialog(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmContext);
  if (!requestConfirmation) throw new Error('useConfirmDialog requires a ConfirmDialogProvider');
  return requestConfirmation;
}
