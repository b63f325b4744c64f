import { createSelector } from '@reduxjs/toolkit';
import {
  buildMeetSheet,
  buildTeamStandings,
  computeMeetProgress,
  EMPTY_MEET_ROWS,
  findNearestLevelId,
  getEntry,
  getMeetEvents,
  getToday,
  listMeetTeamIds,
  listNearbyMeets,
} from '../../domain';
import {
  selectEvents,
  selectGymnasts,
  selectMeetIndex,
  selectMeets,
  selectRow,
  selectTables,
} from './tableSelectors';

export const selectMeet = (state, meetId) => selectRow(state, 'meets', meetId);

/** Includes deleted rows. */
export const selectMeetRows = (state, meetId) => selectMeetIndex(state)[meetId] ?? EMPTY_MEET_ROWS;

const selectNearbyMeets = createSelector([selectMeet, selectMeets], (meet, meets) =>
  listNearbyMeets(meet, meets, getToday()),
);

// Other meets matter only to a past meet, so today's is not rebuilt when they change.
const selectNearbyMeetIndex = (state, meetId) =>
  selectNearbyMeets(state, meetId).length > 0 ? selectMeetIndex(state) : null;

/** The Entry of any gymnast, listed in the meet or not. It keeps its identity until it changes. */
export function selectEntry(state, meetId, gymnastId) {
  const meetRows = selectMeetRows(state, meetId);
  const meetEvents = getMeetEvents(selectMeet(state, meetId), selectEvents(state), meetRows);
  return getEntry(selectRow(state, 'gymnasts', gymnastId), meetRows, meetEvents, (gymnast) =>
    findNearestLevelId(gymnast, selectNearbyMeets(state, meetId), selectMeetIndex(state)),
  );
}

export const selectMeetSheet = createSelector(
  [
    selectMeet,
    selectGymnasts,
    selectEvents,
    selectMeetRows,
    selectNearbyMeets,
    selectNearbyMeetIndex,
  ],
  (meet, gymnasts, events, meetRows, nearbyMeets, meetIndex) =>
    buildMeetSheet(meet, gymnasts, events, meetRows, (gymnast) =>
      findNearestLevelId(gymnast, nearbyMeets, meetIndex),
    ),
);

export const selectMeetProgress = createSelector([selectMeetSheet], computeMeetProgress);

/** See buildTeamStandings for `levelFilter`. */
export const selectTeamStandings = createSelector(
  [selectMeetSheet, selectTables, (_state, _meetId, levelFilter = null) => levelFilter],
  buildTeamStandings,
);

export const selectMeetTeamIds = createSelector(
  [selectMeet, selectMeetRows, (state) => selectTables(state).teams],
  listMeetTeamIds,
);
