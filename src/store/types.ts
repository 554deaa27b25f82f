import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../services/services';
import type { Repository } from '../services/storage/repository';
import type { EnqueueTask } from '../utils/taskQueue';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;
export type ThunkExtra = Services & { repository: Repository; enqueueStorageTask: EnqueueTask };
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<TResult = void> = ThunkAction<TResult, RootState, ThunkExtra, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;
