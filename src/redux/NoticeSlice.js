import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { datasetReplaced, rowsChanged } from './actions';

/*
 * null | { messageKey, params?, deletedRows? }
 *
 * The snackbar's message; not persisted. `deletedRows` is the change set that Undo restores.
 */

export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null,
  reducers: {
    noticeShown: (_state, { payload }) => payload,
    noticeDismissed: () => null,
  },
  // After any other change, Undo could restore a duplicate or a row whose parent is deleted.
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(rowsChanged, datasetReplaced), (state) =>
      state?.deletedRows ? null : state,
    ),
});

export const { noticeShown, noticeDismissed } = noticeSlice.actions;

export const selectNotice = (state) => state.notice;
