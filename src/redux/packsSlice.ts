import {createSlice} from '@reduxjs/toolkit';

const packsSlice = createSlice({
  name: 'packs',
  initialState: {tileRevision: 0},
  reducers: {},
  selectors: {
    /** Increases when the map must reload the tiles on disk. */
    selectTileRevision: state => state.tileRevision,
  },
});

export const packsReducer = packsSlice.reducer;
export const {selectTileRevision} = packsSlice.selectors;
