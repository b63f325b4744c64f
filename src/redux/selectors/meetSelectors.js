import { createSelector } from '@reduxjs/toolkit';
import {
  buildMeetSheet,
  buildTeamStandings,
  computeMeetProgress,
  EMPTY_MEET_ROWS,
  findNearestLevelId,
  getEntry,
  getMeetEvents,
  getOnlyItem,
  getResultSheet,
  getToday,
  listLiveTeamIds,
  listMeetTeamIds,
  listNearbyMeets,
  listUnstoredGymnasts,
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

const selectUnstoredGymnasts = createSelector(
  [selectMeet, selectGymnasts, selectMeetRows],
  listUnstoredGymnasts,
);

// JSON compares by value, so a save in one meet does not rebuild the sheets of the meets near it.
const selectNearestLevelsJson = createSelector(
  [selectUnstoredGymnasts, selectNearbyMeets, selectMeetIndex],
  (gymnasts, nearbyMeets, meetIndex) =>
    JSON.stringify(
      gymnasts.map((gymnast) => [gymnast.id, findNearestLevelId(gymnast, nearbyMeets, meetIndex)]),
    ),
);

/** The `[gymnastId, levelId]` pairs that replace roster levels. Only a past meet has any. */
const selectDefaultLevelsJson = (state, meetId) =>
  selectNearbyMeets(state, meetId).length > 0 ? selectNearestLevelsJson(state, meetId) : '[]';

const selectLiveTeamIds = createSelector(
  [selectMeet, (state) => selectTables(state).teams],
  listLiveTeamIds,
);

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
    selectDefaultLevelsJson,
    selectLiveTeamIds,
  ],
  (meet, gymnasts, events, meetRows, defaultLevelsJson, teamIds) => {
    const levelIds = new Map(JSON.parse(defaultLevelsJson));
    // The season screens then reuse what has been ranked for this sheet.
    if (levelIds.size === 0 && teamIds === meet.teamIds) {
      return getResultSheet(meet, gymnasts, events, meetRows);
    }
    const getDefaultLevelId = (gymnast) => levelIds.get(gymnast.id) ?? gymnast.levelId;
    return buildMeetSheet(meet, gymnasts, events, meetRows, getDefaultLevelId, teamIds);
  },
);

/** Undefined unless the meet lists exactly one gymnast. */
export const selectOnlyEntry = (state, meetId) =>
  getOnlyItem(selectMeetSheet(state, meetId).entries);

export const selectMeetProgress = createSelector([selectMeetSheet], computeMeetProgress);

/** See buildTeamStandings for `levelFilter`. */
export const selectTeamStandings = (state, meetId, levelFilter = null) =>
  buildTeamStandings(selectMeetSheet(state, meetId), selectTables(state), levelFilter);

export const selectMeetTeamIds = createSelector(
  [selectMeet, selectMeetRows, (state) => selectTables(state).teams],
  listMeetTeamIds,
);
