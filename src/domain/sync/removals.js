import { buildMap, groupBy, listUnique, mapValues } from '../collections';
import { isRemoved, NOT_REMOVED, stampFields } from '../rows';
import { getRowKey, TABLES } from '../tables';
import { getChangeId } from './diff';

/**
 * Returns those of the `removed` Changes that have no removed parent, each with the Changes that
 * went with it as `dependents`. A score can be a dependent of both its meet and its gymnast.
 */
export function groupRemovals(removed, redirects) {
  const rootsById = new Map();
  const removals = [];
  for (const change of removed) {
    const roots = listUnique(
      TABLES[change.tableName].references
        .filter(({ onDelete }) => onDelete === 'cascade')
        .flatMap(
          ({ name, target }) =>
            rootsById.get(getChangeId(target, { id: change.row[name] }, redirects)) ?? [],
        ),
    );
    for (const root of roots) root.dependents.push(change);
    if (roots.length === 0) removals.push({ ...change, dependents: [] });
    rootsById.set(change.id, roots.length > 0 ? roots : removals.slice(-1));
  }
  return removals;
}

/** Converts Changes to a change set of their rows. */
export const groupChangedRows = (changes) =>
  mapValues(Object.fromEntries(groupBy(changes, (change) => change.tableName)), (group) =>
    group.map((change) => change.row),
  );

/** Returns the changes that undelete the removals `keptIds` in the dataset `merged`. */
export function buildKeepChanges({ removals, merged, redirects }, keptIds, context) {
  const listChanges = (isKept) =>
    removals
      .filter((removal) => keptIds.includes(removal.id) === isKept)
      .flatMap((removal) => [removal, ...removal.dependents]);
  const stillRemoved = new Set(listChanges(false));
  const keptChanges = listUnique(listChanges(true)).filter((change) => !stillRemoved.has(change));

  return mapValues(groupChangedRows(keptChanges), (rows, tableName) => {
    const keys = new Set(
      rows.map((row) => redirects[tableName].get(row.id) ?? getRowKey(tableName, row)),
    );
    return merged[tableName]
      .filter((row) => keys.has(getRowKey(tableName, row)))
      .map((row) => stampFields(tableName, row, NOT_REMOVED, context));
  });
}

/**
 * Stamps each row of `dataset` that is removed in `currentDataset` as not removed, so that what a
 * restore brings back outlasts the next sync with the device that deleted it.
 */
export const stampRestoredRows = (dataset, currentDataset, context) =>
  mapValues(dataset, (rows, tableName) => {
    const removedRows = buildMap(currentDataset[tableName].filter(isRemoved), (row) =>
      getRowKey(tableName, row),
    );
    if (removedRows.size === 0) return rows;
    return rows.map((row) => {
      const removedRow = removedRows.get(getRowKey(tableName, row));
      if (!removedRow || isRemoved(row)) return row;
      return stampFields(tableName, row, NOT_REMOVED, {
        now: Math.max(context.now, removedRow.updatedAt + 1),
      });
    });
  });
