import { buildMap, buildObject, sumValues } from '../collections';
import { getUniqueKey, isLive, matchesFields, TABLE_NAMES } from '../rows';
import { buildRedirects, redirectForeignKeys } from './redirects';

function getVisibleFields({ id, createdAt, updatedAt, ...fields }) {
  return fields.teamIds ? { ...fields, teamIds: [...fields.teamIds].sort() } : fields;
}

const hasVisibleChange = (previousRow, row) =>
  previousRow !== row && !matchesFields(getVisibleFields(previousRow), getVisibleFields(row));

/**
 * A row that was merged into a duplicate counts as that duplicate, and a score is identified by
 * its meet, gymnast and event, so a change of id alone is not reported.
 */
function diffTable(tableName, before, after) {
  const redirects = buildRedirects(after[tableName]);
  const getKey = (row) =>
    tableName === 'scores' ? getUniqueKey(tableName, row) : (redirects.get(row.id) ?? row.id);
  const previousRows = redirectForeignKeys(tableName, before[tableName].filter(isLive), after);
  const previousKeys = new Set(previousRows.map(getKey));
  const rowsByKey = buildMap(after[tableName].filter(isLive), getKey);

  const diff = { added: [], changed: [], removed: [] };
  for (const previousRow of previousRows) {
    const row = rowsByKey.get(getKey(previousRow));
    if (!row) diff.removed.push({ row: previousRow });
    else if (hasVisibleChange(previousRow, row)) diff.changed.push({ row, previousRow });
  }
  rowsByKey.forEach((row, key) => {
    if (!previousKeys.has(key)) diff.added.push({ row });
  });
  return diff;
}

/** Most of a large dataset is old meets that a merge leaves as they are, at the same indexes. */
function dropUnchangedMeetScores(before, after) {
  const meetIds = new Set();
  after.scores.forEach((score, index) => {
    if (score !== before.scores[index]) meetIds.add(score.meetId).add(before.scores[index]?.meetId);
  });
  return [before, after].map((dataset) => ({
    ...dataset,
    scores: dataset.scores.filter((score) => meetIds.has(score.meetId)),
  }));
}

/**
 * Compares `before` with `after`, the result of merging into it. `tables` is
 * `{ [tableName]: { added, changed, removed } }`, and `totals` has the three counts. `isIdentical`
 * is false even if only timestamps or deleted rows differ.
 */
export function diffDatasets(before, after) {
  const [oldRows, newRows] = dropUnchangedMeetScores(before, after);
  const tables = buildObject(TABLE_NAMES, (tableName) => diffTable(tableName, oldRows, newRows));
  return {
    tables,
    totals: buildObject(['added', 'changed', 'removed'], (kind) =>
      sumValues(TABLE_NAMES.map((tableName) => tables[tableName][kind].length)),
    ),
    isIdentical: TABLE_NAMES.every((tableName) =>
      after[tableName].every((row, index) => row === before[tableName][index]),
    ),
  };
}
