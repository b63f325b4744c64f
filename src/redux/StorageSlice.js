import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { datasetReplaced, rowsChanged } from './actions';

// The outcome of reads and writes; not persisted. `loadStatus` is 'loading', 'ready' or 'failed'.
const initialState = { loadStatus: 'loading', hasWriteFailed: false, unsavedScoreIds: [] };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    writeSucceeded(state) {
      state.hasWriteFailed = false;
      state.unsavedScoreIds = [];
    },
    writeFailed(state) {
      state.hasWriteFailed = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(REHYDRATE, (state, action) => {
        state.loadStatus = action.err ? 'failed' : 'ready';
      })
      .addCase(datasetReplaced, (state) => {
        state.loadStatus = 'ready';
      })
      .addCase(rowsChanged, (state, { payload: { scores = [] } }) => {
        state.unsavedScoreIds = state.unsavedScoreIds.concat(scores.map((score) => score.id));
      }),
});

export const { writeSucceeded, writeFailed } = storageSlice.actions;

export const selectLoadStatus = (state) => state.storage.loadStatus;

export const selectHasWriteFailed = (state) => state.storage.hasWriteFailed;

export const selectUnsavedScoreIds = (state) => state.storage.unsavedScoreIds;
