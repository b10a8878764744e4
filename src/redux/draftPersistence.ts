import {draftCollection} from '../capture/draft';
import type {Draft} from '../capture/draft';
import {recoverInterruptedPage} from '../capture/readPolicy';
import {removeRecords, saveRecords} from '../storage/records';
import {foregroundChanged} from './deviceSlice';
import {
  draftAdded,
  draftsStored,
  draftWriteFailed,
  selectDrafts,
} from './draftsSlice';
import {addAppListener} from './listeners';
import {loadCollection} from './storageSlice';
import type {AppThunk} from './store';

const WRITE_DELAY_MS = 100;

function indexDraftsById(drafts: Draft[]): Record<string, Draft> {
  return Object.fromEntries(drafts.map(draft => [draft.id, draft]));
}

/** Writes the drafts that changed. Never rejects: a failure sets `hasWriteFailed`. */
export function persistDrafts(): AppThunk {
  return (dispatch, getState, {services: {keyValueStore}, runExclusive}) =>
    runExclusive(async () => {
      const {byId, storedById} = getState().drafts;
      const drafts = selectDrafts(getState());
      const changedDrafts = drafts.filter(
        draft => draft !== storedById[draft.id],
      );
      const removedIds = Object.keys(storedById).filter(id => !(id in byId));
      try {
        if (removedIds.length > 0) {
          await removeRecords(keyValueStore, draftCollection, removedIds);
        }
        if (changedDrafts.length > 0) {
          await saveRecords(keyValueStore, draftCollection, changedDrafts);
        }
        dispatch(draftsStored(indexDraftsById(drafts)));
      } catch {
        dispatch(draftWriteFailed());
      }
    });
}

export function loadDrafts(): AppThunk {
  return async dispatch => {
    const drafts = await dispatch(loadCollection(draftCollection));
    dispatch(draftsStored(indexDraftsById(drafts)));
    for (const draft of drafts) {
      dispatch(
        draftAdded({...draft, pages: draft.pages.map(recoverInterruptedPage)}),
      );
    }
  };
}

export function startDraftPersistence(): AppThunk<void> {
  return dispatch => {
    dispatch(
      addAppListener({
        predicate: (_action, state, previousState) =>
          state.drafts.byId !== previousState.drafts.byId,
        async effect(_action, {cancelActiveListeners, delay}) {
          cancelActiveListeners();
          await delay(WRITE_DELAY_MS);
          await dispatch(persistDrafts());
        },
      }),
    );
    // Timers stop in the background, where the system may kill the app.
    dispatch(
      addAppListener({
        actionCreator: foregroundChanged,
        effect: () => dispatch(persistDrafts()),
      }),
    );
  };
}
