import { createSelector } from '@reduxjs/toolkit';
import {
  buildObject,
  buildRosterTree,
  countReferences,
  countUserRows,
  ENTITY_TABLE_NAMES,
  LIST_TABLE_NAMES,
  listAllScores,
  listDependents,
  listLiveRows,
  mapTables,
  sortRows,
} from '../../domain';

const createEntitiesSelector = (tableName) => (state) => state[tableName].entities;

const createTablesSelector = (tableNames) =>
  createSelector(tableNames.map(createEntitiesSelector), (...args) =>
    Object.fromEntries(tableNames.map((tableName, index) => [tableName, args[index]])),
  );

/** Keeps its identity when only scores change. */
export const selectTables = createTablesSelector(ENTITY_TABLE_NAMES);

/** The tables that labels refer to. Keeps its identity when gymnasts or meets change too. */
export const selectLabelTables = createTablesSelector([...LIST_TABLE_NAMES, 'schools', 'teams']);

export const selectScoreIndex = (state) => state.scores;

export const selectRow = (state, tableName, id) => state[tableName].entities[id];

export const selectNewestRow = (state, tableName) =>
  selectRow(state, tableName, state[tableName].ids.at(-1));

const liveRowSelectors = buildObject(ENTITY_TABLE_NAMES, (tableName) =>
  createSelector([createEntitiesSelector(tableName)], (rowsById) =>
    sortRows(tableName, listLiveRows(rowsById)),
  ),
);

/** The live rows of `tableName` in display order. */
export const selectLiveRows = (state, tableName) => liveRowSelectors[tableName](state);

export const {
  events: selectEvents,
  meetTypes: selectMeetTypes,
  schools: selectSchools,
  teams: selectTeams,
  gymnasts: selectGymnasts,
  meets: selectMeets,
} = liveRowSelectors;

export const selectRosterTree = createSelector(
  [selectSchools, selectTeams, selectGymnasts],
  buildRosterTree,
);

/** Copies every score into one array, so it is for whole-file operations only. */
export const selectDataset = createSelector(
  [selectTables, selectScoreIndex],
  (tables, scoreIndex) => ({
    ...mapTables(tables, (rowsById) => Object.values(rowsById)),
    scores: listAllScores(scoreIndex),
  }),
);

export const selectRowCounts = createSelector([selectDataset], countUserRows);

export const selectHasUserData = (state) =>
  Object.values(selectRowCounts(state)).some((count) => count > 0);

export const selectDependents = createSelector(
  [(_state, tableName) => tableName, selectRow, selectTables, selectScoreIndex],
  listDependents,
);

export const selectReferenceCount = createSelector(
  [(_state, tableName) => tableName, (_state, _tableName, id) => id, selectDataset],
  countReferences,
);
