import { createSelector } from '@reduxjs/toolkit';
import {
  buildMeetResult,
  buildScoreboards,
  getGroupLevelFilter,
  getOwnedRows,
  hasMeetStarted,
  isLive,
  isMeetInProgress,
  removeComputedRanks,
} from '../../domain';
import { selectFollowedGymnasts } from './historySelectors';
import { selectMeet, selectMeetRows, selectMeetSheet, selectTeamStandings } from './meetSelectors';
import { selectTables } from './tableSelectors';

// `today` is an argument, so that a cached result expires at midnight.

export const selectIsMeetInProgress = (state, meetId, today) =>
  isMeetInProgress(selectMeetSheet(state, meetId), today);

export const selectHasMeetStarted = createSelector([selectMeetSheet], hasMeetStarted);

/** Like selectTeamStandings, without computed ranks while the meet is in progress. */
export const selectPublishedStandings = createSelector(
  [
    (state, meetId, _today, levelFilter) => selectTeamStandings(state, meetId, levelFilter),
    selectIsMeetInProgress,
  ],
  (standingsList, isInProgress) =>
    isInProgress ? standingsList.map(removeComputedRanks) : standingsList,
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
