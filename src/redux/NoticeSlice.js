import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { dataExported, dataReplaced, rowsChanged } from './actions';

/*
 * null | { messageKey, params?, undoRows?, undoDrafts? }
 *
 * The snackbar's message; not persisted. `undoRows` is the change set that Undo writes: the earlier
 * rows exactly as they were, times included. `undoDrafts` are the draft records that it restores.
 */

export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null,
  reducers: {
    noticeShown: (_state, { payload }) => payload,
    noticeDismissed: () => null,
  },
  // After any other change, Undo could restore a duplicate or a row whose parent is deleted. Once a
  // file is written, the change can come back from another device and beat the earlier times.
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(rowsChanged, dataReplaced, dataExported), (state) =>
      state?.undoRows ? null : state,
    ),
});

export const { noticeShown, noticeDismissed } = noticeSlice.actions;

export const selectNotice = (state) => state.notice;
