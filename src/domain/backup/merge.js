import { buildMapById, buildObject, groupBy, listUnique } from '../collections';
import { isLive, mapTables, PARENT_KEYS, patchRow, pickNewerRow, TABLE_NAMES } from '../rows';
import { resolveDuplicates } from './duplicates';
import { redirectForeignKeys } from './redirects';

// Each repair step keeps the length and order of every table, and the identity of unchanged rows.

function mergeRowsById(localRows, incomingRows = []) {
  const rowsById = buildMapById(localRows);
  for (const incomingRow of incomingRows) {
    const localRow = rowsById.get(incomingRow.id);
    rowsById.set(incomingRow.id, localRow ? pickNewerRow(localRow, incomingRow) : incomingRow);
  }
  return [...rowsById.values()];
}

const redirectMergedRows = (dataset) =>
  mapTables(dataset, (rows, tableName) => redirectForeignKeys(tableName, rows, dataset));

/** Children are processed first, so that a restored gymnast in turn restores her team. */
function restoreDeletedParents(dataset) {
  const result = { ...dataset };
  for (const tableName of [...TABLE_NAMES].reverse()) {
    const liveRows = result[tableName].filter(isLive);
    for (const [foreignKey, parentTableName] of Object.entries(PARENT_KEYS[tableName])) {
      const parentIds = new Set(liveRows.map((row) => row[foreignKey]));
      result[parentTableName] = result[parentTableName].map((parent) =>
        parent.deleted && parentIds.has(parent.id) ? { ...parent, deleted: false } : parent,
      );
    }
  }
  return result;
}

/** Parents are processed first, because merging two schools can make their teams duplicates. */
function mergeDuplicateRows(dataset) {
  const result = { ...dataset };
  for (const tableName of TABLE_NAMES) {
    const rows = redirectForeignKeys(tableName, result[tableName], result);
    result[tableName] = resolveDuplicates(tableName, rows);
  }
  return result;
}

function addScoredTeamsToMeets(dataset) {
  const scoresByMeet = groupBy(dataset.scores.filter(isLive), (score) => score.meetId);
  const meets = dataset.meets.map((meet) => {
    const scoredTeamIds = (scoresByMeet.get(meet.id) ?? []).map((score) => score.teamId);
    return patchRow(meet, {
      teamIds: listUnique([...meet.teamIds, ...listUnique(scoredTeamIds).sort()]),
    });
  });
  return { ...dataset, meets };
}

/**
 * A repair adds 1 to `updatedAt` instead of reading the clock, so all devices make the same one.
 */
const incrementRepairedTimestamps = (repaired, original) =>
  mapTables(repaired, (rows, tableName) =>
    rows.map((row, index) =>
      row === original[tableName][index] ? row : { ...row, updatedAt: row.updatedAt + 1 },
    ),
  );

/**
 * Merges `incoming` (a dataset or a change set) into `local`. The result has no duplicates and no
 * live row with a deleted parent. See docs/files-and-sync.md for the rules.
 */
export function mergeDatasets(local, incoming) {
  const merged = buildObject(TABLE_NAMES, (name) => mergeRowsById(local[name], incoming[name]));
  const connected = restoreDeletedParents(redirectMergedRows(merged));
  const repaired = addScoredTeamsToMeets(mergeDuplicateRows(connected));
  return incrementRepairedTimestamps(repaired, merged);
}
