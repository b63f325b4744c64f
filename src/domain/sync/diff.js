import areEqual from 'fast-deep-equal';
import { buildMap } from '../collections';
import { isLive } from '../rows';
import { getEntryKey } from '../scoring';
import { joinKeyFields, MEET_TABLE_NAMES, TABLE_NAMES, TABLES } from '../tables';
import { redirectRows } from './joins';

/**
 * One row that a merge adds, changes or removes.
 *
 * @typedef {object} Change
 * @property {string} id Unique among the changes of one merge.
 * @property {string} tableName
 * @property {object} row The new version, or the last live version of a removed row.
 * @property {object} [previousRow] The old version of a changed row.
 * @property {string[]} [fieldNames] The fields in which the two differ.
 */

// Expected events follow from scores.
const REPORTED_TABLE_NAMES = TABLE_NAMES.filter((tableName) => tableName !== 'expectedEvents');

/**
 * A joined row counts as its survivor, and a score is identified by its routine, so a change of id
 * alone is not reported.
 */
export function getChangeId(tableName, row, redirects) {
  const key = MEET_TABLE_NAMES.includes(tableName)
    ? joinKeyFields(tableName, row)
    : (redirects[tableName].get(row.id) ?? row.id);
  return `${tableName}/${key}`;
}

function diffTable(tableName, local, merged, redirects) {
  const getId = (row) => getChangeId(tableName, row, redirects);
  const previousRows = buildMap(
    redirectRows(tableName, local[tableName].filter(isLive), redirects),
    getId,
  );
  const diff = { added: [], changed: [] };
  for (const row of merged[tableName].filter(isLive)) {
    const id = getId(row);
    const previousRow = previousRows.get(id);
    previousRows.delete(id);
    if (!previousRow) diff.added.push({ id, tableName, row });
    else if (previousRow !== row) {
      const fieldNames = TABLES[tableName].visibleNames.filter(
        (name) => !areEqual(previousRow[name], row[name]),
      );
      if (fieldNames.length > 0) diff.changed.push({ id, tableName, row, previousRow, fieldNames });
    }
  }
  return { ...diff, removed: [...previousRows].map(([id, row]) => ({ id, tableName, row })) };
}

/** An entry that comes with its first scores is not a change of its own. */
function dropScoredEntries(added) {
  const scoredKeys = new Set(
    added.filter(({ tableName }) => tableName === 'scores').map(({ row }) => getEntryKey(row)),
  );
  return added.filter(
    ({ tableName, row }) => tableName !== 'entries' || !scoredKeys.has(getEntryKey(row)),
  );
}

/** Returns `{ added, changed, removed }`: the Changes from `local` to `merged`, parents first. */
export function diffDatasets(local, merged, redirects) {
  const diffs = REPORTED_TABLE_NAMES.map((tableName) =>
    diffTable(tableName, local, merged, redirects),
  );
  return {
    added: dropScoredEntries(diffs.flatMap((diff) => diff.added)),
    changed: diffs.flatMap((diff) => diff.changed),
    removed: diffs.flatMap((diff) => diff.removed),
  };
}
