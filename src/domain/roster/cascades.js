import { mapValues } from '../collections';
import { isLive, isRemoved, listMeetRows, removeRow, stampFields } from '../rows';
import { TABLE_NAMES, TABLES } from '../tables';

// `data` is `{ tables, meetIndex }`.

/** The rows of `tableName` whose field `name` is in the Set `ids`, found by index where possible. */
function listReferringRows({ tables, meetIndex }, tableName, name, ids) {
  const isReferring = (row) => ids.has(row[name]);
  if (tableName in tables) return Object.values(tables[tableName]).filter(isReferring);

  return Object.entries(meetIndex).flatMap(([meetId, meetRows]) => {
    if (name === 'meetId') return ids.has(meetId) ? listMeetRows(meetRows, tableName) : [];
    if (name !== TABLES[tableName].ownerField) {
      return listMeetRows(meetRows, tableName).filter(isReferring);
    }
    return Object.keys(meetRows[tableName])
      .filter((ownerId) => ids.has(ownerId))
      .flatMap((ownerId) => meetRows[tableName][ownerId]);
  });
}

/**
 * Returns the rows, by table, that are deleted along with the row `id`. The cascade follows each
 * gymnast's current team and never an entry's, so deleting a former club keeps her history.
 */
export function listDependents(parentTableName, id, data) {
  const idsByTable = { [parentTableName]: new Set([id]) };
  const dependents = {};
  for (const tableName of TABLE_NAMES) {
    const rows = TABLES[tableName].references
      .filter(({ target, onDelete }) => onDelete === 'cascade' && target in idsByTable)
      .flatMap(({ name, target }) => listReferringRows(data, tableName, name, idsByTable[target]))
      .filter((row) => !isRemoved(row) && !row.mergedInto);
    if (rows.length === 0) continue;
    dependents[tableName] = rows;
    idsByTable[tableName] = new Set(rows.map((row) => row.id));
  }
  return dependents;
}

/** `dependents` is the result of listDependents for `row`. */
export const buildDeletionChanges = (tableName, row, dependents, context) => ({
  [tableName]: [removeRow(tableName, row, context)],
  ...mapValues(dependents, (rows, childTableName) =>
    rows.map((child) => stampFields(childTableName, child, { deletedWithParent: true }, context)),
  ),
});

/** Counts the live rows that keep the custom item `id` of `itemTableName` from being deleted. */
export function countReferences(itemTableName, id, data) {
  return TABLE_NAMES.flatMap((tableName) =>
    TABLES[tableName].references
      .filter(({ target, onDelete }) => target === itemTableName && onDelete === 'restrict')
      .flatMap(({ name }) => listReferringRows(data, tableName, name, new Set([id]))),
  ).filter(isLive).length;
}
