import { createSelector } from '@reduxjs/toolkit';
import { buildHistory, listParticipation } from '../../domain';
import { selectSettings } from '../SettingsSlice';
import {
  selectEvents,
  selectGymnasts,
  selectMeets,
  selectRow,
  selectScoreIndex,
  selectTables,
} from './tableSelectors';

export const selectGymnast = (state, gymnastId) => selectRow(state, 'gymnasts', gymnastId);

/** The gymnast's entries, newest meet first. */
export const selectGymnastHistory = createSelector(
  [selectGymnast, selectMeets, selectEvents, selectScoreIndex],
  buildHistory,
);

/** The gymnast last shown on the Progress tab, or the first by name if she has been deleted. */
export function selectProgressGymnast(state) {
  const gymnast = selectGymnast(state, selectSettings(state).progressGymnastId);
  return gymnast && !gymnast.deleted ? gymnast : selectGymnasts(state)[0];
}

/** Who has scores in which meet, newest meet first. */
export const selectParticipation = createSelector(
  [selectMeets, (state) => selectTables(state).gymnasts, selectScoreIndex],
  listParticipation,
);
