import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { dataReplaced, rowsChanged } from './actions';

// The outcome of reads and writes; not persisted. `loadStatus` is 'loading', 'ready' or 'failed'.
// After a failed load, `damage.names` are the documents that could not be read.
const initialState = {
  loadStatus: 'loading',
  damage: null,
  hasWriteFailed: false,
  unsavedScoreIds: [],
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    writeSucceeded(state) {
      state.hasWriteFailed = false;
      // Every keystroke is a write, and an unchanged state spares all selectors a second run.
      if (state.unsavedScoreIds.length > 0) state.unsavedScoreIds = [];
    },
    writeFailed(state) {
      state.hasWriteFailed = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(REHYDRATE, (state, { payload }) => {
        state.damage = payload.storage?.damage ?? null;
        state.loadStatus = state.damage ? 'failed' : 'ready';
      })
      .addCase(dataReplaced, (state) => {
        state.loadStatus = 'ready';
      })
      .addCase(rowsChanged, (state, { payload: { scores = [] } }) => {
        state.unsavedScoreIds = state.unsavedScoreIds.concat(scores.map((score) => score.id));
      }),
});

export const { writeSucceeded, writeFailed } = storageSlice.actions;

export const selectLoadStatus = (state) => state.storage.loadStatus;

export const selectLoadDamage = (state) => state.storage.damage;

export const selectHasWriteFailed = (state) => state.storage.hasWriteFailed;

export const selectUnsavedScoreIds = (state) => state.storage.unsavedScoreIds;
