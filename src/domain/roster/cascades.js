import {
  isLive,
  listLiveRows,
  listMeetScores,
  mapTables,
  PARENT_KEYS,
  TABLE_NAMES,
  updateRow,
} from '../rows';

function listChildren(rowsById, foreignKey, parents) {
  const parentIds = new Set(parents.map((parent) => parent.id));
  return listLiveRows(rowsById).filter((row) => parentIds.has(row[foreignKey]));
}

function listGymnastScores(gymnasts, scoreIndex) {
  const gymnastIds = new Set(gymnasts.map((gymnast) => gymnast.id));
  return Object.values(scoreIndex)
    .flatMap((meetScores) => Object.entries(meetScores))
    .filter(([gymnastId]) => gymnastIds.has(gymnastId))
    .flatMap(([, scores]) => scores.filter(isLive));
}

/**
 * Returns the live rows, by table, that are deleted along with `row`. The cascade follows each
 * gymnast's current team and never `Score.teamId`, so deleting a former club keeps her history.
 */
export function listDependents(tableName, row, tables, scoreIndex) {
  switch (tableName) {
    case 'schools': {
      const teams = listChildren(tables.teams, 'schoolId', [row]);
      const gymnasts = listChildren(tables.gymnasts, 'teamId', teams);
      return { teams, gymnasts, scores: listGymnastScores(gymnasts, scoreIndex) };
    }
    case 'teams': {
      const gymnasts = listChildren(tables.gymnasts, 'teamId', [row]);
      return { gymnasts, scores: listGymnastScores(gymnasts, scoreIndex) };
    }
    case 'gymnasts':
      return { scores: listGymnastScores([row], scoreIndex) };
    case 'meets':
      return { scores: listMeetScores(scoreIndex[row.id]).filter(isLive) };
    default:
      return {};
  }
}

export const setDeletedFlags = (changes, deleted, context) =>
  mapTables(changes, (rows) => rows.map((row) => updateRow(row, { deleted }, context)));

/** Counts the live rows of `dataset` whose parent is the row `id` of `parentTableName`. */
export function countReferences(parentTableName, id, dataset) {
  let referenceCount = 0;
  for (const tableName of TABLE_NAMES) {
    for (const [foreignKey, targetTableName] of Object.entries(PARENT_KEYS[tableName])) {
      if (targetTableName !== parentTableName) continue;
      referenceCount += dataset[tableName].filter(
        (row) => isLive(row) && row[foreignKey] === id,
      ).length;
    }
  }
  return referenceCount;
}
