import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '../../components/notice';
import { hideToast } from '../../components/toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectStorageState } from '../../store/storage/storageSlice';
import { persistState } from '../../store/storage/storageThunks';

/** Takes its own space above every screen until the write succeeds, so it covers no control. */
export function SaveErrorBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const hasSaveError = useAppSelector((state) => selectStorageState(state).hasSaveError);

  // The toast of the failed change would say that it was saved.
  useEffect(() => {
    if (hasSaveError) hideToast();
  }, [hasSaveError]);

  if (!hasSaveError) return null;
  return (
    <View
      className="z-10 bg-background px-4"
      style={{ paddingTop: insets.top + 4, marginBottom: -insets.top }}
    >
      <Notice
        isWarning
        message="Your latest change isn’t saved yet. Is this phone’s storage full?"
        action={{ label: 'Retry', onPress: () => dispatch(persistState()) }}
      />
    </View>
  );
}
