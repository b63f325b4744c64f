import { buildMap, buildObject } from '../collections';
import { ENTITY_TABLE_NAMES, getRowKey, TABLE_NAMES } from '../tables';
import { joinGroups, listDuplicateGroups } from './duplicates';
import { applyJoins, linkRows, listLinks } from './joins';
import { markSupersededScores } from './supersededScores';
import { undeleteRows } from './undeletion';
import { mergeVersions } from './versions';

function mergeRowsByKey(tableName, localRows, incomingRows) {
  if (localRows.length === 0) return incomingRows;
  if (incomingRows.length === 0) return localRows;
  const rowsByKey = buildMap(localRows, (row) => getRowKey(tableName, row));
  for (const incomingRow of incomingRows) {
    const key = getRowKey(tableName, incomingRow);
    const localRow = rowsByKey.get(key);
    rowsByKey.set(key, localRow ? mergeVersions(tableName, localRow, incomingRow) : incomingRow);
  }
  return [...rowsByKey.values()];
}

/** The joins of both sides are kept, whichever version of a row is newer. */
function mergeTable(tableName, localRows, incomingRows = []) {
  const rows = mergeRowsByKey(tableName, localRows, incomingRows);
  if (!ENTITY_TABLE_NAMES.includes(tableName)) return rows;
  return linkRows(rows, listLinks([...localRows, ...incomingRows]));
}

/** Parents are joined first, because joining two schools can make their teams duplicates. */
function repairDataset(dataset) {
  const result = undeleteRows(applyJoins(dataset));
  for (const tableName of ENTITY_TABLE_NAMES) {
    const groups = listDuplicateGroups(tableName, result[tableName]);
    if (groups.length > 0) {
      return repairDataset({
        ...result,
        [tableName]: joinGroups(tableName, result[tableName], groups),
      });
    }
  }
  return result;
}

/**
 * Merges `incoming` (a dataset or a change set) into `local`. The result has no duplicates and no
 * live row with a deleted parent. See docs/files-and-sync.md for the rules.
 */
export function mergeDatasets(local, incoming) {
  const dataset = repairDataset(
    buildObject(TABLE_NAMES, (name) => mergeTable(name, local[name], incoming[name])),
  );
  return { ...dataset, scores: markSupersededScores(dataset.scores) };
}
