import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import {
  buildEntry,
  buildMeetSheet,
  computeMeetProgress,
  isLive,
  listContestedEvents,
  listMeetScores,
  listUnique,
  NO_SCORES,
} from '../../domain';
import { selectEvents, selectGymnasts, selectRow } from './tableSelectors';

// A save then rebuilds one entry instead of the whole meet.
const buildCachedEntry = weakMapMemoize(buildEntry);

export const selectMeet = (state, meetId) => selectRow(state, 'meets', meetId);

const selectMeetScores = (state, meetId) => state.scores[meetId];

/** Includes deleted scores. */
export const selectGymnastScores = (state, meetId, gymnastId) =>
  selectMeetScores(state, meetId)?.[gymnastId] ?? NO_SCORES;

export const selectContestedEvents = createSelector(
  [selectEvents, selectMeet, selectMeetScores],
  listContestedEvents,
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectMeetSheet = createSelector(
  [selectMeet, selectGymnasts, selectContestedEvents, selectMeetScores],
  (...args) => buildMeetSheet(...args, buildCachedEntry),
);

export const selectMeetProgress = createSelector([selectMeetSheet], computeMeetProgress);

export const selectScoredTeamIds = createSelector([selectMeetScores], (meetScores) =>
  listUnique(
    listMeetScores(meetScores)
      .filter(isLive)
      .map((score) => score.teamId),
  ),
);
