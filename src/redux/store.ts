import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import type {LimitFunction} from 'p-limit';
import type {ReadTask} from '../reading/readTask';
import type {CoreServices} from '../services';
import {createTileRuntime} from '../tiles/runtime';
import type {TileRuntime} from '../tiles/runtime';
import {claimsReducer} from './claimsSlice';
import {deviceReducer} from './deviceSlice';
import {draftsReducer} from './draftsSlice';
import {mapReducer} from './mapSlice';
import {packsReducer} from './packsSlice';
import {settingsReducer} from './settingsSlice';
import {storageReducer} from './storageSlice';
import {syncReducer} from './syncSlice';

/** The `extra` argument of every thunk and listener. */
export interface ThunkContext {
  services: CoreServices;
  /** Serializes read-modify-write cycles on stored records. Not reentrant. */
  runExclusive: LimitFunction;
  /** By draft id. */
  activeReads: Map<string, ReadTask<unknown>>;
  tiles: TileRuntime;
  /** The pending or successful run of `startApp`. */
  startup?: Promise<void>;
}

const rootReducer = combineReducers({
  claims: claimsReducer,
  device: deviceReducer,
  drafts: draftsReducer,
  map: mapReducer,
  packs: packsReducer,
  settings: settingsReducer,
  storage: storageReducer,
  sync: syncReducer,
});

export function createAppStore(services: CoreServices) {
  const extra: ThunkContext = {
    services,
    runExclusive: pLimit(1),
    activeReads: new Map(),
    tiles: createTileRuntime(services),
  };
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: extra},
        // Both checks traverse every point of every claim on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware({extra}).middleware),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
