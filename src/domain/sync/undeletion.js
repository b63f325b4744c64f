import { mapItems } from '../collections';
import { isLive, isRemoved, NOT_REMOVED, repairRow } from '../rows';
import { getEntryKey } from '../scoring';
import { TABLE_NAMES, TABLES } from '../tables';

// A superseded score still needs its parents, because it shows again if the later one is cleared.
const needsParents = (row) => !isRemoved(row) && !row.mergedInto;

/** Undeletes each removed row of `parentTableName` whose key a row of `children` refers to. */
function undeleteReferencedRows(parentTableName, parents, getParentKey, children, getChildKey) {
  if (!parents.some(isRemoved)) return parents;
  const neededKeys = new Set(children.filter(needsParents).map(getChildKey));
  return mapItems(parents, (parent) =>
    isRemoved(parent) && neededKeys.has(getParentKey(parent))
      ? repairRow(parentTableName, parent, NOT_REMOVED)
      : parent,
  );
}

/** Children are processed first, so that an undeleted gymnast in turn undeletes her team. */
function undeleteParents(dataset) {
  const result = { ...dataset };
  for (const children of [dataset.scores, dataset.routines]) {
    result.entries = undeleteReferencedRows(
      'entries',
      result.entries,
      getEntryKey,
      children,
      getEntryKey,
    );
  }
  for (const tableName of [...TABLE_NAMES].reverse()) {
    for (const { name, target, onDelete } of TABLES[tableName].references) {
      if (onDelete === 'keep') continue;
      result[target] = undeleteReferencedRows(
        target,
        result[target],
        (parent) => parent.id,
        result[tableName],
        (child) => child[name],
      );
    }
  }
  return result;
}

/** Parents are processed first, so that an undeleted gymnast in turn undeletes her scores. */
function undeleteChildren(dataset) {
  const result = { ...dataset };
  for (const tableName of TABLE_NAMES) {
    if (!result[tableName].some((row) => row.deletedWithParent)) continue;
    const parents = TABLES[tableName].references
      .filter(({ onDelete }) => onDelete === 'cascade')
      .map(({ name, target }) => ({
        name,
        liveIds: new Set(result[target].filter(isLive).map((row) => row.id)),
      }));
    result[tableName] = mapItems(result[tableName], (row) =>
      row.deletedWithParent &&
      !row.mergedInto &&
      parents.every(({ name, liveIds }) => liveIds.has(row[name]))
        ? repairRow(tableName, row, { deletedWithParent: false })
        : row,
    );
  }
  return result;
}

/** Undeletes the parents of live rows, and whatever was deleted only with those parents. */
export function undeleteRows(dataset) {
  const withParents = undeleteParents(dataset);
  const withChildren = undeleteChildren(withParents);
  const isStable = TABLE_NAMES.every((name) => withChildren[name] === withParents[name]);
  return isStable ? withChildren : undeleteRows(withChildren);
}
