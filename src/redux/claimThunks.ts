import {buildClaim, claimCollection, reviseClaim} from '../claims/claim';
import type {Claim, ClaimChanges, ClaimInput} from '../claims/claim';
import {saveRecords} from '../storage/records';
import {claimsSaved, selectClaim} from './claimsSlice';
import {deleteUnusedPhotos} from './photoThunks';
import type {AppThunk, RootState} from './store';

/**
 * The only write path for claims. `buildRecords` runs under the write lock, so
 * it sees every earlier write. The state changes only after the write succeeds.
 */
export function writeClaims(
  buildRecords: (state: RootState) => Claim[],
): AppThunk<Promise<Claim[]>> {
  return (dispatch, getState, {services, runExclusive}) =>
    runExclusive(async () => {
      const claims = buildRecords(getState());
      if (claims.length > 0) {
        const previousPhotos = claims.flatMap(
          ({id}) => selectClaim(getState(), id)?.source?.photos ?? [],
        );
        await saveRecords(services.keyValueStore, claimCollection, claims);
        dispatch(claimsSaved(claims));
        await dispatch(deleteUnusedPhotos(previousPhotos));
      }
      return claims;
    });
}

export function createClaim(input: ClaimInput): AppThunk<Promise<Claim>> {
  return async dispatch => {
    const [claim] = await dispatch(writeClaims(() => [buildClaim(input)]));
    return claim;
  };
}

export function updateClaim(
  claimId: string,
  changes: ClaimChanges,
): AppThunk<Promise<Claim>> {
  return async dispatch => {
    const [updatedClaim] = await dispatch(
      writeClaims(state => {
        const claim = selectClaim(state, claimId);
        if (!claim) {
          throw new Error(`No claim has claimId "${claimId}"`);
        }
        return [reviseClaim(claim, changes)];
      }),
    );
    return updatedClaim;
  };
}

/** Replaces the claim with a tombstone and deletes its photos. */
export function deleteClaim(claimId: string): AppThunk<Promise<Claim>> {
  return updateClaim(claimId, {
    deleted: true,
    points: [],
    notes: '',
    sourcePhotoId: undefined,
    source: undefined,
  });
}
