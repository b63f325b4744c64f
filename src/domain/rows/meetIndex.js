import { buildObject } from '../collections';
import { getRowKey, MEET_TABLE_NAMES, TABLE_NAMES, TABLES } from '../tables';
import { concatRows } from './rows';

/*
 * meetIndex  { [meetId]: meetRows }
 * meetRows   { [tableName]: { [ownerId]: row[] } }, with every meet table present
 *
 * The owner is the row's `ownerField`, usually a gymnast. An update copies only the path to the
 * changed rows, so object identity tells selectors and storage what changed.
 */

const createMeetRows = () => buildObject(MEET_TABLE_NAMES, () => ({}));

export const EMPTY_MEET_ROWS = createMeetRows();

const NO_ROWS = [];

export const getOwnedRows = (meetRows, tableName, ownerId) =>
  meetRows[tableName][ownerId] ?? NO_ROWS;

export const hasMeetRows = (meetRows, tableName) => Object.keys(meetRows[tableName]).length > 0;

export const listMeetRows = (meetRows, tableName) => concatRows(Object.values(meetRows[tableName]));

/** Indexes the meet tables of a dataset or change set. */
export function buildMeetIndex(dataset) {
  const meetIndex = {};
  for (const tableName of MEET_TABLE_NAMES) {
    const { ownerField } = TABLES[tableName];
    const rows = dataset[tableName] ?? NO_ROWS;
    // The rows of an owner are mostly consecutive, so each run of them takes one look-up.
    let endIndex = 0;
    while (endIndex < rows.length) {
      const startIndex = endIndex;
      const { meetId, [ownerField]: ownerId } = rows[startIndex];
      do endIndex += 1;
      while (rows[endIndex]?.[ownerField] === ownerId && rows[endIndex].meetId === meetId);
      const run = rows.slice(startIndex, endIndex);
      const rowsByOwner = (meetIndex[meetId] ??= createMeetRows())[tableName];
      rowsByOwner[ownerId] = rowsByOwner[ownerId]?.concat(run) ?? run;
    }
  }
  return meetIndex;
}

/** Replaces the rows of `rows` that `changedRows` has a version of, and appends the others. */
export function upsertRows(tableName, rows, changedRows) {
  const rowsByKey = new Map();
  for (const row of [...rows, ...changedRows]) rowsByKey.set(getRowKey(tableName, row), row);
  return [...rowsByKey.values()];
}

/** Combines change sets. Of two versions of one row, the later one is kept. */
export const concatChanges = (changeSets) =>
  buildObject(TABLE_NAMES, (tableName) =>
    upsertRows(
      tableName,
      NO_ROWS,
      changeSets.flatMap((changes) => changes[tableName] ?? NO_ROWS),
    ),
  );

function upsertMeetRows(meetRows, changedMeetRows) {
  const result = { ...meetRows };
  for (const tableName of MEET_TABLE_NAMES) {
    const changedOwners = Object.entries(changedMeetRows[tableName]);
    if (changedOwners.length === 0) continue;
    result[tableName] = { ...meetRows[tableName] };
    for (const [ownerId, changedRows] of changedOwners) {
      const rows = getOwnedRows(meetRows, tableName, ownerId);
      result[tableName][ownerId] = upsertRows(tableName, rows, changedRows);
    }
  }
  return result;
}

/** Applies a change set. Returns `meetIndex` itself if it has no row of a meet table. */
export function updateMeetIndex(meetIndex, changes) {
  const changedMeets = Object.entries(buildMeetIndex(changes));
  if (changedMeets.length === 0) return meetIndex;
  const result = { ...meetIndex };
  for (const [meetId, changedMeetRows] of changedMeets) {
    result[meetId] = upsertMeetRows(meetIndex[meetId] ?? EMPTY_MEET_ROWS, changedMeetRows);
  }
  return result;
}
