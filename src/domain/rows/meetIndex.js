import { buildObject } from '../collections';
import { getRowKey, MEET_TABLE_NAMES, TABLE_NAMES, TABLES } from '../tables';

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

export const listMeetRows = (meetRows, tableName) => Object.values(meetRows[tableName]).flat();

/** Indexes the meet tables of a dataset or change set. */
export function buildMeetIndex(dataset) {
  const meetIndex = {};
  for (const tableName of MEET_TABLE_NAMES) {
    const { ownerField } = TABLES[tableName];
    let ownerRows = NO_ROWS;
    for (const row of dataset[tableName] ?? NO_ROWS) {
      // Consecutive rows mostly share their owner, and comparing is quicker than a look-up.
      if (ownerRows[0]?.[ownerField] !== row[ownerField] || ownerRows[0].meetId !== row.meetId) {
        ownerRows = (meetIndex[row.meetId] ??= createMeetRows())[tableName][row[ownerField]] ??= [];
      }
      ownerRows.push(row);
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
