import { createAction } from '@reduxjs/toolkit';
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

export const writeSucceeded = createAction('storage/writeSucceeded');
export const writeFailed = createAction('storage/writeFailed');

// A plain reducer, because it runs twice in every save, and Immer's drafts would slow that down.
function reduceStorage(state = initialState, { type, payload }) {
  switch (type) {
    case REHYDRATE: {
      const damage = payload.storage?.damage ?? null;
      return { ...state, damage, loadStatus: damage ? 'failed' : 'ready' };
    }
    case dataReplaced.type:
      return { ...state, loadStatus: 'ready' };
    case rowsChanged.type: {
      const scoreIds = (payload.scores ?? []).map((score) => score.id);
      return { ...state, unsavedScoreIds: state.unsavedScoreIds.concat(scoreIds) };
    }
    case writeSucceeded.type:
      // Every keystroke is a write, and an unchanged state spares all selectors a second run.
      if (!state.hasWriteFailed && state.unsavedScoreIds.length === 0) return state;
      return { ...state, hasWriteFailed: false, unsavedScoreIds: [] };
    case writeFailed.type:
      return state.hasWriteFailed ? state : { ...state, hasWriteFailed: true };
    default:
      return state;
  }
}

export const storageSlice = { reducerPath: 'storage', reducer: reduceStorage };

export const selectLoadStatus = (state) => state.storage.loadStatus;

export const selectLoadDamage = (state) => state.storage.damage;

export const selectHasWriteFailed = (state) => state.storage.hasWriteFailed;

export const selectUnsavedScoreIds = (state) => state.storage.unsavedScoreIds;
