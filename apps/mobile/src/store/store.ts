import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from '../api/api';
import { galleryFilterSlice } from '../features/gallery/filter/galleryFilterSlice';
import { listWindowSlice } from '../offline/listWindowSlice';
import { mutationQueueSlice } from '../offline/queue/mutationQueueSlice';
import { connectionSlice } from './connectionSlice';
import type { StoreDependencies } from './dependencies';
import { sessionSlice } from './sessionSlice';

/** By default a check warns after 32 ms, which a busy machine exceeds however small the state is. */
const DEVELOPMENT_CHECK_OPTIONS = { warnAfter: 1000 };

const rootReducer = combineSlices(
  api,
  sessionSlice,
  connectionSlice,
  mutationQueueSlice,
  listWindowSlice,
  galleryFilterSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;

export function createStore(
  dependencies: StoreDependencies,
  listenerRegistrations: ((startListening: StartListening) => void)[],
): AppStore {
  const listenerMiddleware = createListenerMiddleware({ extra: dependencies });
  listenerRegistrations.forEach((register) => register(listenerMiddleware.startListening as StartListening));
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: DEVELOPMENT_CHECK_OPTIONS,
        serializableCheck: DEVELOPMENT_CHECK_OPTIONS,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
  });
}
