import { createSelector } from '@reduxjs/toolkit';
import {
  buildMeetResult,
  buildPublishedStandings,
  buildScoreboards,
  getGroupLevelFilter,
  getOwnedRows,
  hasMeetStarted,
  isLive,
  isMeetInProgress,
} from '../../domain';
import { selectFollowedGymnasts } from './historySelectors';
import { selectMeet, selectMeetRows, selectMeetSheet, selectTeamStandings } from './meetSelectors';
import { selectTables } from './tableSelectors';

// `today` is an argument, so that a cached result expires at midnight.

export const selectIsMeetInProgress = (state, meetId, today) =>
  isMeetInProgress(selectMeetSheet(state, meetId), today);

export const selectHasMeetStarted = createSelector([selectMeetSheet], hasMeetStarted);

/** See buildPublishedStandings. */
export const selectPublishedStandings = createSelector(
  [
    selectMeetSheet,
    selectTables,
    (_state, _meetId, today) => today,
    (_state, _meetId, _today, levelFilter) => levelFilter,
  ],
  (sheet, tables, today, levelFilter) =>
    buildPublishedStandings(sheet, tables, { today, levelFilter }),
);

/** The level filter that decides who wins. A hosted meet has team awards at each level. */
export function selectResultLevelFilter(state, meetId) {
  const meet = selectMeet(state, meetId);
  return meet.isHosted ? getGroupLevelFilter(meet) : null;
}

export const selectScoreboards = createSelector(
  [selectMeetSheet, selectTables, selectIsMeetInProgress, selectResultLevelFilter],
  buildScoreboards,
);

const selectResultSoFar = createSelector(
  [
    selectMeetSheet,
    (state, meetId) => selectTeamStandings(state, meetId, selectResultLevelFilter(state, meetId)),
    (state) => selectFollowedGymnasts(state),
    selectTables,
  ],
  buildMeetResult,
);

/** The MeetResult, or null if the meet has none or is still in progress. */
export const selectMeetResult = (state, meetId, today) =>
  selectIsMeetInProgress(state, meetId, today) ? null : selectResultSoFar(state, meetId);

export const selectOfficialTeamRank = (state, { meetId, teamId, gender }) =>
  getOwnedRows(selectMeetRows(state, meetId), 'teamEntries', teamId).find(
    (row) => row.gender === gender && isLive(row),
  )?.officialRank;
