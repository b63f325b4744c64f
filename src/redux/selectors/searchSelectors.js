import { createSelector } from '@reduxjs/toolkit';
import { buildSearchIndex } from '../../domain';
import {
  selectGymnasts,
  selectMeets,
  selectSchools,
  selectTables,
  selectTeams,
} from './tableSelectors';

export const selectSearchIndex = createSelector(
  [selectGymnasts, selectTeams, selectMeets, selectSchools, selectTables],
  (gymnasts, teams, meets, schools, tables) =>
    buildSearchIndex({ gymnasts, teams, meets, schools }, tables),
);
