import {packCollection} from '../tiles/pack';
import type {TilePack} from '../tiles/pack';
import {claimsSaved} from './claimsSlice';
import {foregroundChanged, networkChanged} from './deviceSlice';
import {addAppListener} from './listeners';
import {processPackQueue} from './packQueue';
import {packsLoaded, selectPacks} from './packsSlice';
import {removeOrphanedPacks} from './packStorage';
import {verifyPacks} from './packVerification';
import {loadCollection} from './storageSlice';
import type {AppThunk} from './store';

/** The system allows about 30 s. The remainder is for stopping and saving. */
export const BACKGROUND_GRACE_PERIOD_MS = 25_000;

const claimListener = addAppListener({
  actionCreator: claimsSaved,
  effect: (_action, {dispatch}) => dispatch(removeOrphanedPacks()),
});

const networkListener = addAppListener({
  actionCreator: networkChanged,
  effect({payload: isOnline}, {dispatch, extra: {tiles}}) {
    if (isOnline) {
      dispatch(processPackQueue());
    } else {
      tiles.downloadController?.abort();
    }
  },
});

const foregroundListener = addAppListener({
  actionCreator: foregroundChanged,
  async effect({payload: isForeground}, {dispatch, condition, extra: {tiles}}) {
    if (isForeground) {
      tiles.isSuspended = false;
      // Restarts the run: requests that the system froze would count as failures.
      tiles.downloadController?.abort();
      dispatch(processPackQueue());
      return;
    }
    const hasReturned =
      tiles.isQueueRunning &&
      (await condition(
        (_action, state) => state.device.isForeground,
        BACKGROUND_GRACE_PERIOD_MS,
      ));
    if (!hasReturned) {
      tiles.isSuspended = true;
      tiles.downloadController?.abort();
    }
  },
});

function resetInterruptedPack(pack: TilePack): TilePack {
  return pack.state === 'downloading' ? {...pack, state: 'pending'} : pack;
}

/** Resolves once the records are loaded. All disk work follows in the background. */
export function startOfflineMaps(): AppThunk {
  return async (dispatch, getState) => {
    const packs = await dispatch(loadCollection(packCollection));
    dispatch(packsLoaded(packs.map(resetInterruptedPack)));
    dispatch(claimListener);
    dispatch(networkListener);
    dispatch(foregroundListener);

    const packIds = selectPacks(getState()).map(pack => pack.id);
    void dispatch(removeOrphanedPacks());
    void dispatch(verifyPacks(packIds.reverse()));
    dispatch(processPackQueue());
  };
}
