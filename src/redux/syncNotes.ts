import {reviseClaim} from '../claims/claim';
import type {Claim} from '../claims/claim';
import {mergeClaims} from '../sync/mergeClaims';
import {selectClaim, selectClaimRecords} from './claimsSlice';
import {writeClaims} from './claimThunks';
import type {AppThunk} from './store';

/**
 * Saves `notes` that the user typed over those of `baseClaim`, and resolves to
 * the base for the next save. If sync has replaced the notes meanwhile, the edit
 * branches from `baseClaim`, so both versions are kept as a conflict.
 */
export function saveClaimNotes(
  baseClaim: Claim,
  notes: string,
): AppThunk<Promise<Claim>> {
  return async dispatch => {
    let savedClaim = baseClaim;
    await dispatch(
      writeClaims(state => {
        const current = selectClaim(state, baseClaim.id);
        const parent = current?.notes === baseClaim.notes ? current : baseClaim;
        savedClaim = reviseClaim(parent, {notes});
        return mergeClaims(selectClaimRecords(state), [savedClaim]);
      }),
    );
    return savedClaim;
  };
}
