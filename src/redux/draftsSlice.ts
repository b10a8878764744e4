import {createSelector, createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Draft, DraftPage} from '../capture/draft';

export interface PageKey {
  draftId: string;
  pageId: string;
}

interface DraftsState {
  /** Changes at once, so that editing never waits for the disk. */
  byId: Record<string, Draft>;
  /** `byId` as of the last successful write. */
  storedById: Record<string, Draft>;
  hasWriteFailed: boolean;
  /** Of the page being read, from 0 to 1. */
  readProgress: number;
}

const initialState: DraftsState = {
  byId: {},
  storedById: {},
  hasWriteFailed: false,
  readProgress: 0,
};

const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftAdded(state, {payload: draft}: PayloadAction<Draft>) {
      state.byId[draft.id] = draft;
    },
    draftChanged(
      state,
      {payload}: PayloadAction<{draftId: string; changes: Partial<Draft>}>,
    ) {
      Object.assign(state.byId[payload.draftId], payload.changes, {
        isPristine: false,
      });
    },
    draftRemoved(state, {payload: draftId}: PayloadAction<string>) {
      delete state.byId[draftId];
    },
    /** Does nothing if the draft was discarded during the read. */
    pageChanged(
      state,
      {payload}: PayloadAction<PageKey & {changes: Partial<DraftPage>}>,
    ) {
      const page = state.byId[payload.draftId]?.pages.find(
        ({id}) => id === payload.pageId,
      );
      if (page) {
        Object.assign(page, payload.changes);
      }
    },
    readProgressChanged(state, {payload: fraction}: PayloadAction<number>) {
      state.readProgress = fraction;
    },
    draftsStored(
      state,
      {payload: storedById}: PayloadAction<Record<string, Draft>>,
    ) {
      state.storedById = storedById;
      state.hasWriteFailed = false;
    },
    draftWriteFailed(state) {
      state.hasWriteFailed = true;
    },
  },
  selectors: {
    selectDraft: (state, draftId: string): Draft | undefined =>
      state.byId[draftId],
    /** The drafts that hold any work, newest first. */
    selectDrafts: createSelector(
      (state: DraftsState) => state.byId,
      byId =>
        Object.values(byId)
          .filter(draft => !draft.isPristine)
          .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
    ),
  },
});

export const draftsReducer = draftsSlice.reducer;
export const {
  draftAdded,
  draftChanged,
  draftRemoved,
  pageChanged,
  readProgressChanged,
  draftsStored,
  draftWriteFailed,
} = draftsSlice.actions;
export const {selectDraft, selectDrafts} = draftsSlice.selectors;
