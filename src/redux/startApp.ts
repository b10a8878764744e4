import {claimCollection} from '../claims/claim';
import {cameraCollection} from '../map/camera';
import {DEFAULT_SETTINGS, settingsCollection} from '../settings/settings';
import {claimsLoaded} from './claimsSlice';
import {foregroundChanged, networkChanged} from './deviceSlice';
import {loadDrafts, startDraftPersistence} from './draftPersistence';
import {lastCameraChanged} from './mapSlice';
import {startOfflineMaps} from './packThunks';
import {startReadQueue} from './readQueue';
import {settingsChanged} from './settingsSlice';
import {loadCollection} from './storageSlice';
import type {AppThunk} from './store';
import {startSync} from './syncThunks';

/** Loads the stored state, then starts the background work that depends on it. */
function runStartup(): AppThunk {
  return async (dispatch, _getState, {services: {deviceMonitor}}) => {
    const [settings, cameras, claims] = await Promise.all([
      dispatch(loadCollection(settingsCollection)),
      dispatch(loadCollection(cameraCollection)),
      dispatch(loadCollection(claimCollection)),
      dispatch(loadDrafts()),
    ]);
    dispatch(settingsChanged(settings.at(0) ?? DEFAULT_SETTINGS));
    dispatch(lastCameraChanged(cameras.at(0)));
    dispatch(claimsLoaded(claims));

    dispatch(startDraftPersistence());
    dispatch(startReadQueue());
    deviceMonitor.watchNetwork(isOnline => dispatch(networkChanged(isOnline)));
    deviceMonitor.watchForeground(isForeground =>
      dispatch(foregroundChanged(isForeground)),
    );
    await Promise.all([dispatch(startOfflineMaps()), dispatch(startSync())]);
  };
}

/** Starts the store once. Only a call after a failed start runs it again. */
export function startApp(): AppThunk {
  return async (dispatch, _getState, context) => {
    context.startup ??= dispatch(runStartup());
    try {
      await context.startup;
    } catch (error) {
      context.startup = undefined;
      throw error;
    }
  };
}
