import './theme/tailwind.css';

import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ConfirmDialogProvider } from './components/confirm-dialog';
import { ToastHost } from './components/toast';
import { RootNavigator } from './navigation/root-navigator';
import { SaveErrorBanner } from './screens/recovery/save-error-banner';
import type { Services } from './services/services';
import { ServicesContext } from './services/servicesContext';
import type { AppStore } from './store/createStore';
import { watchDevice } from './store/device/watchDevice';
import { useAppDispatch, useAppSelector } from './store/hooks';
import { selectStorageState } from './store/storage/storageSlice';
import { loadAppData } from './store/storage/storageThunks';
import { useAppFonts } from './theme/useAppFonts';
import { useColors } from './theme/useColors';

/** `onReady` is called once the first screen has mounted. */
type AppProps = { store: AppStore; services: Services; onReady?(): void };

function AppContent({ onReady }: Pick<AppProps, 'onReady'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const storageStatus = useAppSelector((state) => selectStorageState(state).status);
  const areFontsReady = useAppFonts();
  const { background } = useColors();

  // The native root view shows behind screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  useEffect(() => {
    void dispatch(loadAppData());
  }, [dispatch]);

  useEffect(
    () => (storageStatus === 'ready' ? dispatch(watchDevice()) : undefined),
    [dispatch, storageStatus],
  );

  if (!areFontsReady || storageStatus === 'loading') return null;
  return (
    <ConfirmDialogProvider>
      <SaveErrorBanner />
      <RootNavigator onReady={onReady} />
      <ToastHost />
    </ConfirmDialogProvider>
  );
}

export function App({ store, services, onReady }: AppProps): ReactElement {
  return (
    <Provider store={store}>
      <ServicesContext value={services}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar style="auto" />
            <AppContent onReady={onReady} />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ServicesContext>
    </Provider>
  );
}
