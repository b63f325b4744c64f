import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import {
  buildGymnastResults,
  buildHistory,
  listFollowedGymnasts,
  listParticipation,
} from '../../domain';
import { selectSettings } from '../SettingsSlice';
import {
  selectEvents,
  selectGymnasts,
  selectMeetIndex,
  selectMeets,
  selectRow,
  selectTables,
} from './tableSelectors';

export const selectGymnast = (state, gymnastId) => selectRow(state, 'gymnasts', gymnastId);

/** The gymnast's entries, newest meet first. */
export const selectGymnastHistory = createSelector(
  [selectGymnast, selectMeets, selectEvents, selectMeetIndex],
  buildHistory,
  // Saving another gymnast's score then changes nothing for her screens.
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Her history with the `ranks` that hold outside each meet's report. Compare it with shallowEqual. */
export const selectGymnastResults = (state, gymnastId, today) =>
  buildGymnastResults(
    selectGymnastHistory(state, gymnastId),
    selectGymnasts(state),
    selectEvents(state),
    selectMeetIndex(state),
    today,
  );

/** The live gymnast last chosen in Progress, or else the first followed one, or else the first. */
export function selectProgressGymnast(state) {
  const gymnast = selectGymnast(state, selectSettings(state).progressGymnastId);
  if (gymnast && !gymnast.deleted) return gymnast;
  return selectFollowedGymnasts(state)[0] ?? selectGymnasts(state)[0];
}

/** Who has scores in which meet, newest meet first. */
export const selectParticipation = createSelector(
  [selectMeets, selectMeetIndex],
  listParticipation,
);

/** The live gymnast rows that this device follows, sorted by name. */
export const selectFollowedGymnasts = createSelector(
  [
    selectGymnasts,
    (state) => selectTables(state).gymnasts,
    (state) => selectSettings(state).followChoices,
  ],
  listFollowedGymnasts,
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectIsFollowed = (state, gymnastId) =>
  selectFollowedGymnasts(state).some(({ id }) => id === gymnastId);
