import type {Claim} from '../claims/claim';
import type {LatLng} from '../geo/types';
import {computeClaimCentroid} from '../tiles/geometry/claimGeometry';
import {isPackUnfinished, MAX_PACK_TILE_COUNT, NO_FAILURE} from '../tiles/pack';
import type {PackPlan, TilePack} from '../tiles/pack';
import {planClaimPack, planLowerZoom, planRoutePack} from '../tiles/planPacks';
import {findRoute} from '../tiles/routing/findRoute';
import {processPackQueue} from './packQueue';
import {addPackRecords, updatePackRecord} from './packRecords';
import {selectCurrentPacks, selectPack} from './packsSlice';
import type {AppThunk, RootState, ThunkContext} from './store';

interface RouteDownloadRequest {
  claim: Claim;
  origin: LatLng;
  /** False selects the straight line, whatever the settings allow. */
  isRoadPreferred: boolean;
  signal: AbortSignal;
}

function getProviderMaxZoom({services}: ThunkContext): number {
  if (!services.imagery) {
    throw new Error('Cannot plan a pack: services.imagery is null');
  }
  return services.imagery.maxZoom;
}

function selectPacksByIds(state: RootState, packIds: string[]): TilePack[] {
  return packIds.flatMap(packId => selectPack(state, packId) ?? []);
}

/** Resolves once the packs are queued. Rejects if they cannot be stored. */
export function enqueuePacks(plans: PackPlan[]): AppThunk {
  return async dispatch => {
    await dispatch(addPackRecords(plans));
    dispatch(processPackQueue());
  };
}

/** Queues a claim pack, unless the claim has a current one, and then `routePlans`. */
export function startClaimDownload(
  claim: Claim,
  routePlans: PackPlan[] = [],
): AppThunk {
  return (dispatch, getState, context) => {
    const hasClaimPack = selectCurrentPacks(getState(), claim.id).some(
      pack => pack.kind === 'claim',
    );
    const claimPlans = hasClaimPack
      ? []
      : [planClaimPack(claim, getProviderMaxZoom(context))];
    return dispatch(enqueuePacks([...claimPlans, ...routePlans]));
  };
}

/** Contacts the route server only if `settings.isRouteServerAllowed` is true. */
export function startRouteDownload({
  claim,
  origin,
  isRoadPreferred,
  signal,
}: RouteDownloadRequest): AppThunk<Promise<'queued' | 'tooLong' | 'aborted'>> {
  return async (dispatch, getState, context) => {
    const canUseRouter =
      isRoadPreferred && getState().settings.isRouteServerAllowed;
    const router = canUseRouter ? context.services.router : null;
    const to = computeClaimCentroid(claim);
    const route = await findRoute(router, {from: origin, to, signal});
    if (signal.aborted) {
      return 'aborted';
    }
    const plan = planRoutePack(claim.id, route, getProviderMaxZoom(context));
    if (plan.tileCount > MAX_PACK_TILE_COUNT) {
      return 'tooLong';
    }
    await dispatch(startClaimDownload(claim, [plan]));
    return 'queued';
  };
}

/** Queues the failed and stale packs among `packIds` again. */
export function retryPacks(packIds: string[]): AppThunk {
  return async (dispatch, getState) => {
    const writes = selectPacksByIds(getState(), packIds)
      .filter(({state}) => state === 'failed' || state === 'stale')
      .map(({id}) =>
        dispatch(updatePackRecord(id, {...NO_FAILURE, state: 'pending'})),
      );
    await Promise.all(writes);
    dispatch(processPackQueue());
  };
}

/** Stops the unfinished packs among `packIds`. Their tiles stay on disk. */
export function cancelPacks(packIds: string[]): AppThunk {
  return async (dispatch, getState, {tiles}) => {
    const packs = selectPacksByIds(getState(), packIds);
    if (packs.some(({state}) => state === 'downloading')) {
      tiles.downloadController?.abort();
    }
    const writes = packs
      .filter(isPackUnfinished)
      .map(({id}) =>
        dispatch(updatePackRecord(id, {...NO_FAILURE, state: 'cancelled'})),
      );
    await Promise.all(writes);
  };
}

/** Replaces each pack that has an `availableZoom` with one that ends at that zoom. */
export function keepAvailableZoom(packIds: string[]): AppThunk {
  return async (dispatch, getState) => {
    for (const pack of selectPacksByIds(getState(), packIds)) {
      if (pack.availableZoom !== undefined) {
        await dispatch(enqueuePacks([planLowerZoom(pack, pack.availableZoom)]));
        await dispatch(cancelPacks([pack.id]));
      }
    }
  };
}
