import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDialog } from './confirm-dialog';

type DiscardGuard = { closeRoute(): void; isClosing(): boolean };

/** Asks before the route closes with unsaved edits, unless `closeRoute` closes it. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmDialog();
  const isClosingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldClose =
      isClosingRef.current ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldClose) navigation.dispatch(data.action);
  });

  return {
    closeRoute() {
      isClosingRef.current = true;
      navigation.goBack();
    },
    isClosing: () => isClosingRef.current,
  };
}
