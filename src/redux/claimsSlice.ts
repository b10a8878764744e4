import {
  createEntityAdapter,
  createSelector,
  createSlice,
} from '@reduxjs/toolkit';
import type {Claim} from '../claims/claim';
import type {RootState} from './store';

const claimsAdapter = createEntityAdapter<Claim>();

const claimsSlice = createSlice({
  name: 'claims',
  initialState: claimsAdapter.getInitialState(),
  reducers: {
    claimsLoaded: claimsAdapter.setAll,
    claimsSaved: claimsAdapter.setMany,
  },
});

export const claimsReducer = claimsSlice.reducer;
export const {claimsLoaded, claimsSaved} = claimsSlice.actions;

/** Includes tombstones. */
export const {selectAll: selectClaimRecords} = claimsAdapter.getSelectors(
  (state: RootState) => state.claims,
);

/** The claims that are not deleted, newest first. */
export const selectClaims = createSelector(selectClaimRecords, records =>
  records
    .filter(claim => !claim.deleted)
    .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
);

export function selectClaim(
  state: RootState,
  claimId: string,
): Claim | undefined {
  const claim: Claim | undefined = state.claims.entities[claimId];
  return claim?.deleted ? undefined : claim;
}
