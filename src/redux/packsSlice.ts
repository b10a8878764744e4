import {
  createEntityAdapter,
  createSelector,
  createSlice,
} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {findCurrentPacks, getOfflineStatus} from '../tiles/offlineStatus';
import {isPackUnfinished} from '../tiles/pack';
import type {TilePack} from '../tiles/pack';
import {selectClaim} from './claimsSlice';
import type {RootState} from './store';

const packsAdapter = createEntityAdapter<TilePack>({
  sortComparer: (a, b) => a.sequence - b.sequence,
});

const packsSlice = createSlice({
  name: 'packs',
  initialState: packsAdapter.getInitialState({
    tileRevision: 0,
    /** The packs loaded at start-up that are not yet compared with the disk. */
    unverifiedIds: [] as string[],
  }),
  reducers: {
    packsLoaded(state, {payload: packs}: PayloadAction<TilePack[]>) {
      packsAdapter.setAll(state, packs);
      state.unverifiedIds = packs.map(pack => pack.id);
    },
    packVerified(state, {payload: packId}: PayloadAction<string>) {
      state.unverifiedIds = state.unverifiedIds.filter(id => id !== packId);
    },
    packsAdded: packsAdapter.addMany,
    packUpdated: packsAdapter.updateOne,
    packsRemoved: packsAdapter.removeMany,
    tilesChanged(state) {
      state.tileRevision++;
    },
  },
  selectors: {
    /** Increases when the map must reload the tiles on disk. */
    selectTileRevision: state => state.tileRevision,
    selectPack: (state, packId: string): TilePack | undefined =>
      state.entities[packId],
  },
});

export const packsReducer = packsSlice.reducer;
export const {
  packsLoaded,
  packVerified,
  packsAdded,
  packUpdated,
  packsRemoved,
  tilesChanged,
} = packsSlice.actions;
export const {selectTileRevision, selectPack} = packsSlice.selectors;

/** `selectPacks` returns the oldest first. */
export const {selectAll: selectPacks, selectTotal: selectPackCount} =
  packsAdapter.getSelectors((state: RootState) => state.packs);

export const selectUnfinishedAreaPacks = createSelector(selectPacks, packs =>
  packs.filter(pack => pack.kind === 'area' && isPackUnfinished(pack)),
);

/** The claim pack and the route pack that decide the claim's offline status. */
export const selectCurrentPacks = createSelector(
  [selectClaim, selectPacks],
  (claim, packs) =>
    claim
      ? findCurrentPacks(
          claim,
          packs.filter(pack => pack.claimId === claim.id),
        )
      : [],
);

/**
 * The status is 'checking' until the disk confirms the stored records. A backup
 * restores the records without the tiles.
 */
export function selectOfflineStatus(state: RootState, claimId: string) {
  const packs = selectCurrentPacks(state, claimId);
  const isUnverified = packs.some(({id}) =>
    state.packs.unverifiedIds.includes(id),
  );
  return isUnverified ? 'checking' : getOfflineStatus(packs);
}
