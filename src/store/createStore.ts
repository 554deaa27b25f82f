import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import type { Services } from '../services/services';
import { Repository } from '../services/storage/repository';
import { createTaskQueue } from '../utils/taskQueue';
import { readDeviceState } from './device/deviceSlice';
import { startNotificationListeners } from './notifications/notificationListeners';
import { rootReducer } from './rootReducer';
import { startStorageListeners } from './storage/storageListeners';
import type { AppDispatch, RootState, ThunkExtra } from './types';
import { startDeadlineListeners } from './urges/deadlineListeners';
import { startWidgetListeners } from './widgets/widgetListeners';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  const extra: ThunkExtra = {
    ...services,
    repository: new Repository(services.storage),
    enqueueStorageTask: createTaskQueue(),
  };

  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({ extra });
  startStorageListeners(listeners.startListening);
  startNotificationListeners(listeners.startListening);
  startDeadlineListeners(listeners.startListening);
  startWidgetListeners(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      device: { ...readDeviceState(services), notificationPermission: 'undetermined' },
    },
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both development checks traverse the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}
