import {buildEmptyDraft} from '../capture/draft';
import type {Draft} from '../capture/draft';
import {
  convertClaimToDraft,
  convertDraftToClaim,
  getLatestRevisionId,
  prepareNextParcel,
} from '../capture/draftConversion';
import type {DraftEdit} from '../capture/draftEdits';
import type {Claim} from '../claims/claim';
import {createEmptyRow} from '../coordinates';
import {selectClaim} from './claimsSlice';
import {createClaim, deleteClaim, updateClaim} from './claimThunks';
import {persistDrafts} from './draftPersistence';
import {
  draftAdded,
  draftChanged,
  draftRemoved,
  selectDraft,
  selectDrafts,
} from './draftsSlice';
import {deleteUnusedPhotos} from './photoThunks';
import type {AppThunk, RootState} from './store';

/** Returns the new draft's id. Adds no draft if `firstEdit` throws. */
export function createDraft(firstEdit: DraftEdit): AppThunk<string> {
  return dispatch => {
    const draft = buildEmptyDraft();
    dispatch(draftAdded({...draft, ...firstEdit(draft), isPristine: false}));
    return draft.id;
  };
}

/** Returns the id of a new, pristine draft with one blank row. */
export function createTypedDraft(): AppThunk<string> {
  return dispatch => {
    const draft = buildEmptyDraft();
    dispatch(
      draftAdded({
        ...draft,
        table: {...draft.table, rows: [createEmptyRow(draft.table)]},
      }),
    );
    return draft.id;
  };
}

/** Does nothing if the draft has been saved or discarded. */
export function editDraft(draftId: string, edit: DraftEdit): AppThunk<void> {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId);
    if (draft) {
      dispatch(draftChanged({draftId, changes: edit(draft)}));
    }
  };
}

export function discardDraft(draftId: string): AppThunk {
  return async (dispatch, getState, {activeReads}) => {
    const pages = selectDraft(getState(), draftId)?.pages ?? [];
    activeReads.get(draftId)?.cancel();
    dispatch(draftRemoved(draftId));
    await dispatch(persistDrafts());
    await dispatch(deleteUnusedPhotos(pages));
  };
}

export function discardDraftIfPristine(draftId: string): AppThunk {
  return async (dispatch, getState) => {
    if (selectDraft(getState(), draftId)?.isPristine) {
      await dispatch(discardDraft(draftId));
    }
  };
}

function selectClaimDraft(
  state: RootState,
  claimId: string,
): Draft | undefined {
  return selectDrafts(state).find(draft => draft.base?.claimId === claimId);
}

/** Returns the id of the draft that edits `claim`, resuming an unfinished one. */
export function openClaimDraft(claim: Claim): AppThunk<string> {
  return (dispatch, getState) => {
    const draft =
      selectClaimDraft(getState(), claim.id) ?? convertClaimToDraft(claim);
    dispatch(draftAdded(draft));
    return draft.id;
  };
}

export function deleteClaimAndDraft(claimId: string): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(deleteClaim(claimId));
    const draft = selectClaimDraft(getState(), claimId);
    if (draft) {
      await dispatch(discardDraft(draft.id));
    }
  };
}

/** True if saving `draft` would replace an edit made since it was opened. */
export function selectIsDraftOutdated(
  state: RootState,
  {base}: Draft,
): boolean {
  const claim = base && selectClaim(state, base.claimId);
  return claim !== undefined && getLatestRevisionId(claim) !== base?.revisionId;
}

/** Stores the claim, and only then discards the draft, unless it has unsaved parcels. */
export function saveDraft(draft: Draft): AppThunk<Promise<Claim>> {
  return async (dispatch, getState) => {
    let claim = draft.base && selectClaim(getState(), draft.base.claimId);
    if (!claim) {
      claim = await dispatch(createClaim(convertDraftToClaim(draft)));
    } else if (!draft.isPristine) {
      claim = await dispatch(updateClaim(claim.id, convertDraftToClaim(draft)));
    }
    const nextParcelChanges = prepareNextParcel(draft);
    if (nextParcelChanges) {
      dispatch(editDraft(draft.id, () => nextParcelChanges));
    } else {
      await dispatch(discardDraft(draft.id));
    }
    return claim;
  };
}
