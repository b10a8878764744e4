import {removeRecords, saveRecords} from '../storage/records';
import {buildPack, packCollection} from '../tiles/pack';
import type {PackPlan, TilePack} from '../tiles/pack';
import {selectClaim} from './claimsSlice';
import {
  packsAdded,
  packsRemoved,
  packUpdated,
  selectPack,
  selectPacks,
} from './packsSlice';
import type {AppThunk} from './store';

/**
 * Stores a pending pack for each plan whose claim has not been deleted meanwhile.
 * Rejects, and adds none, if the write fails.
 */
export function addPackRecords(plans: PackPlan[]): AppThunk {
  return (dispatch, getState, {services, runExclusive}) =>
    runExclusive(async () => {
      const lastSequence = selectPacks(getState()).at(-1)?.sequence ?? 0;
      const packs = plans
        .filter(({claimId}) => !claimId || selectClaim(getState(), claimId))
        .map((plan, index) => buildPack(plan, lastSequence + 1 + index));
      await saveRecords(services.keyValueStore, packCollection, packs);
      dispatch(packsAdded(packs));
    });
}

/**
 * Applies `changes` at once, then stores the pack. Never rejects: the user must
 * see a failure on a full disk too, and start-up verifies every stored record.
 */
export function updatePackRecord(
  packId: string,
  changes: Partial<TilePack>,
): AppThunk {
  return (dispatch, getState, {services, runExclusive}) => {
    dispatch(packUpdated({id: packId, changes}));
    return runExclusive(async () => {
      const pack = selectPack(getState(), packId);
      if (pack) {
        await saveRecords(services.keyValueStore, packCollection, [pack]);
      }
    }).catch(() => undefined);
  };
}

export function removePackRecords(packs: TilePack[]): AppThunk {
  return (dispatch, _getState, {services, runExclusive}) =>
    runExclusive(async () => {
      const packIds = packs.map(pack => pack.id);
      await removeRecords(services.keyValueStore, packCollection, packIds);
      dispatch(packsRemoved(packIds));
    });
}
