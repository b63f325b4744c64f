import { createSlice } from '@reduxjs/toolkit';

/*
 * { [gymnastId]: { [eventId]: { text, isFinal, previousValue } } }
 *
 * The text typed on the open scoring screen; not persisted. It lives in the store so that each row
 * subscribes to its own draft and a keystroke re-renders no list.
 */

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftEdited(state, { payload: { gymnastId, eventId, text, previousValue } }) {
      state[gymnastId] ??= {};
      // Only the first edit sets previousValue.
      state[gymnastId][eventId] = {
        previousValue,
        ...state[gymnastId][eventId],
        text,
        isFinal: false,
      };
    },
    draftFinalized(state, { payload: { gymnastId, eventId } }) {
      const draft = state[gymnastId]?.[eventId];
      if (draft) draft.isFinal = true;
    },
    draftsDiscarded: () => ({}),
  },
});

export const { draftEdited, draftFinalized, draftsDiscarded } = draftsSlice.actions;

export const selectDrafts = (state) => state.drafts;

export const selectGymnastDrafts = (state, gymnastId) => state.drafts[gymnastId];

export const selectDraft = (state, gymnastId, eventId) => state.drafts[gymnastId]?.[eventId];
