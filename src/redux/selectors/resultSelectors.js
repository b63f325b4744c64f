import { createSelector } from '@reduxjs/toolkit';
import {
  buildScoreboards,
  getOwnedRows,
  isLive,
  isMeetInProgress,
  removeComputedRanks,
} from '../../domain';
import { selectMeetRows, selectMeetSheet, selectTeamStandings } from './meetSelectors';
import { selectTables } from './tableSelectors';

// `today` is an argument, so that a cached result expires at midnight.

export const selectIsMeetInProgress = (state, meetId, today) =>
  isMeetInProgress(selectMeetSheet(state, meetId), today);

/** Like selectTeamStandings, without computed ranks while the meet is in progress. */
export const selectPublishedStandings = createSelector(
  [
    (state, meetId, _today, levelFilter) => selectTeamStandings(state, meetId, levelFilter),
    selectIsMeetInProgress,
  ],
  (standingsList, isInProgress) =>
    isInProgress ? standingsList.map(removeComputedRanks) : standingsList,
);

export const selectScoreboards = createSelector(
  [selectMeetSheet, selectTables, selectIsMeetInProgress],
  buildScoreboards,
);

export const selectOfficialTeamRank = (state, { meetId, teamId, gender }) =>
  getOwnedRows(selectMeetRows(state, meetId), 'teamEntries', teamId).find(
    (row) => row.gender === gender && isLive(row),
  )?.officialRank;
