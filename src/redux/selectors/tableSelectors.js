import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  buildObject,
  buildRosterTree,
  countReferences,
  countUserRows,
  ENTITY_TABLE_NAMES,
  isLive,
  listDependents,
  listLiveRows,
  listMeetRows,
  sortRows,
  sumValues,
  toDataset,
} from '../../domain';

/** Keeps its identity when only the rows of a meet change. */
export const selectTables = (state) => state.tables;

export const selectMeetIndex = (state) => state.meetIndex;

export const selectData = createSelector([selectTables, selectMeetIndex], (tables, meetIndex) => ({
  tables,
  meetIndex,
}));

export const selectRow = (state, tableName, id) => state.tables[tableName][id];

export const selectNewestRow = createSelector(
  [(state, tableName) => state.tables[tableName]],
  (rowsById) => Object.values(rowsById).at(-1),
);

const liveRowSelectors = buildObject(ENTITY_TABLE_NAMES, (tableName) =>
  createSelector([(state) => state.tables[tableName]], (rowsById) =>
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
export const selectDataset = (state) => toDataset(selectData(state));

const countMeetScores = weakMapMemoize(
  (meetRows) => listMeetRows(meetRows, 'scores').filter(isLive).length,
);

export const selectRowCounts = createSelector([selectData], (data) => ({
  ...countUserRows(toDataset(data, [])),
  scores: sumValues(Object.values(data.meetIndex).map((meetRows) => countMeetScores(meetRows))),
}));

export const selectHasUserData = (state) =>
  Object.values(selectRowCounts(state)).some((count) => count > 0);

const ROW_AND_DATA = [(_state, tableName) => tableName, (_state, _tableName, id) => id, selectData];

export const selectDependents = createSelector(ROW_AND_DATA, listDependents);

export const selectReferenceCount = createSelector(ROW_AND_DATA, countReferences);
