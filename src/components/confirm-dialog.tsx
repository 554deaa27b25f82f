import {
  createContext,
  type Dispatch,
  Fragment,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';
import { Keyboard, Platform, ScrollView, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Button } from './button';
import { ModalLayer } from './modal-layer';
import { Text } from './text';
import { useAnnouncement } from './useAnnouncement';
import { useBackHandler } from './useBackHandler';

type ConfirmOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};
type ConfirmRequest = ConfirmOptions & { ownerId: string; onClose(isConfirmed: boolean): void };

const ConfirmContext = createContext<
  Dispatch<SetStateAction<ConfirmRequest | undefined>> | undefined
>(undefined);

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onClose,
}: ConfirmRequest): ReactElement {
  const cancelDialog = (): void => onClose(false);
  useAnnouncement(title);
  useBackHandler(true, cancelDialog);
  return (
    <ModalLayer role="alertdialog" title={title} onDismiss={cancelDialog}>
      <ScrollView
        bounces={false}
        className="max-h-[85%] w-[88%] max-w-sm grow-0 self-center rounded-sheet bg-card"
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
    </ModalLayer>
  );
}

// On iOS the dialog is attached to the window, above any presented view controller.
const Overlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** Draws dialogs as an overlay, because iOS cannot dismiss a Modal and a modal route at once. */
export function ConfirmDialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest>();
  return (
    <ConfirmContext value={setRequest}>
      <View aria-hidden={request !== undefined} collapsable={false} className="flex-1">
        {children}
      </View>
      {request && (
        <Overlay>
          <ConfirmDialog {...request} />
        </Overlay>
      )}
    </ConfirmContext>
  );
}

/** The dialog closes unanswered if the component that requested it unmounts. */
export function useConfirmDialog(): (options: ConfirmOptions) => Promise<boolean> {
  const setRequest = useContext(ConfirmContext);
  if (!setRequest) throw new Error('useConfirmDialog requires a ConfirmDialogProvider');
  const ownerId = useId();

  useEffect(
    () => () => setRequest((request) => (request?.ownerId === ownerId ? undefined : request)),
    [ownerId, setRequest],
  );

  return (options) =>
    new Promise((resolve) => {
      Keyboard.dismiss();
      setRequest({
        ...options,
        ownerId,
        onClose(isConfirmed) {
          setRequest(undefined);
          resolve(isConfirmed);
        },
      });
    });
}
