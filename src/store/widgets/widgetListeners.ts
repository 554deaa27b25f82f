import { appForegrounded } from '../actions';
import { matchChange } from '../matchChange';
import { selectIsStorageReady } from '../storage/storageSlice';
import type { StartListening } from '../types';
import { selectWidgetSnapshot } from './widgetSelectors';
import { syncWidgets } from './widgetThunks';

export function startWidgetListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange(selectIsStorageReady, selectWidgetSnapshot),
    effect: (_action, { dispatch }) => dispatch(syncWidgets()),
  });

  startListening({
    actionCreator: appForegrounded,
    effect: (_action, { dispatch }) => dispatch(syncWidgets()),
  });
}
