import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '../../components/notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectStorageState } from '../../store/storage/storageSlice';
import { persistState } from '../../store/storage/storageThunks';

/** Takes its own space below every screen until the write succeeds, so it covers no control. */
export function SaveErrorBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const hasSaveError = useAppSelector((state) => selectStorageState(state).hasSaveError);
  if (!hasSaveError) return null;
  return (
    <View
      className="bg-card p-2"
      style={{ marginTop: -insets.bottom, paddingBottom: Math.max(insets.bottom, 8) }}
    >
      <Notice
        isWarning
        message="Your latest change isn’t saved yet. Is this phone’s storage full?"
        action={{ label: 'Retry', onPress: () => dispatch(persistState()) }}
      />
    </View>
  );
}
