import { createSelector } from '@reduxjs/toolkit';
import {
  buildMeetSheet,
  computeMeetProgress,
  isLive,
  listContestedEvents,
  listMeetScores,
  listUnique,
} from '../../domain';
import { selectEvents, selectGymnasts, selectRow } from './tableSelectors';

const NO_SCORES = [];

export const selectMeet = (state, meetId) => selectRow(state, 'meets', meetId);

const selectMeetScores = (state, meetId) => state.scores[meetId];

/** Includes deleted scores. */
export const selectGymnastScores = (state, meetId, gymnastId) =>
  selectMeetScores(state, meetId)?.[gymnastId] ?? NO_SCORES;

export const selectContestedEvents = createSelector(
  [selectEvents, selectMeet, selectMeetScores],
  listContestedEvents,
);

export const selectMeetSheet = createSelector(
  [selectMeet, selectGymnasts, selectContestedEvents, selectMeetScores],
  buildMeetSheet,
);

export const selectMeetProgress = createSelector([selectMeetSheet], computeMeetProgress);

export const selectScoredTeamIds = createSelector([selectMeetScores], (meetScores) =>
  listUnique(
    listMeetScores(meetScores)
      .filter(isLive)
      .map((score) => score.teamId),
  ),
);
