import areEqual from 'fast-deep-equal';
import { buildObject, mapValues } from '../collections';
import { EMPTY_MEET_ROWS, getOwnedRows, hasMeetRows } from '../rows';
import { ENTITY_TABLE_NAMES, MEET_TABLE_NAMES, TABLES } from '../tables';
import { areRowsEqual } from './dataEquality';

// The rows of one gymnast or team in one meet can be merged without any other's. A scope lists such
// owners: it is a Map from each meet id to a Set of owner ids.

function collectScope(meetIndex, isIncluded, tableNames = MEET_TABLE_NAMES) {
  const scope = new Map();
  for (const meetId in meetIndex) {
    const ownerIds = new Set();
    for (const tableName of tableNames) {
      for (const ownerId in meetIndex[meetId][tableName]) {
        if (isIncluded(meetId, tableName, ownerId)) ownerIds.add(ownerId);
      }
    }
    if (ownerIds.size > 0) scope.set(meetId, ownerIds);
  }
  return scope;
}

/** The owners for whom `incomingIndex` has a row that `meetIndex` lacks or has in another version. */
export const findChangedScope = (meetIndex, incomingIndex) =>
  collectScope(incomingIndex, (meetId, tableName, ownerId) => {
    const rows = getOwnedRows(meetIndex[meetId] ?? EMPTY_MEET_ROWS, tableName, ownerId);
    return !incomingIndex[meetId][tableName][ownerId].every(
      (incomingRow, index) =>
        areRowsEqual(rows[index], incomingRow) ||
        rows.some((row) => areRowsEqual(row, incomingRow)),
    );
  });

/**
 * The owners in `meetIndex` of those `incomingScores` whose ids `localScores` lacks. Version 1 could
 * revert a join, which left one score with different gymnasts or meets on two devices.
 */
export function findMovedScoreScope(meetIndex, localScores, incomingScores) {
  const unmatchedIds = new Set(incomingScores.map((score) => score.id));
  for (const score of localScores) unmatchedIds.delete(score.id);
  if (unmatchedIds.size === 0) return new Map();
  const isUnmatched = (score) => unmatchedIds.has(score.id);
  return collectScope(
    meetIndex,
    (meetId, tableName, ownerId) => meetIndex[meetId][tableName][ownerId].some(isUnmatched),
    ['scores'],
  );
}

export function combineScopes(scope, otherScope) {
  const result = new Map(scope);
  otherScope.forEach((ownerIds, meetId) =>
    result.set(meetId, new Set([...(scope.get(meetId) ?? []), ...ownerIds])),
  );
  return result;
}

export const flattenScope = (meetIndex, scope) =>
  buildObject(MEET_TABLE_NAMES, (tableName) =>
    [...scope]
      .filter(([meetId]) => meetId in meetIndex && hasMeetRows(meetIndex[meetId], tableName))
      .flatMap(([meetId, ownerIds]) =>
        [...ownerIds].flatMap((ownerId) => getOwnedRows(meetIndex[meetId], tableName, ownerId)),
      ),
  );

/** The local rows that a merge joined, deleted or undeleted. */
const listLifecycleChanges = (tables, mergedTables) =>
  ENTITY_TABLE_NAMES.flatMap((tableName) =>
    Object.values(tables[tableName])
      .filter(({ id, deleted, mergedInto }) => {
        const mergedRow = mergedTables[tableName][id];
        return deleted !== mergedRow.deleted || mergedInto !== mergedRow.mergedInto;
      })
      .map(({ id }) => ({ tableName, id })),
  );

/**
 * The owners outside `scope` that its merge depends on: those that rows were redirected to, and those
 * with a row that refers to a joined, deleted or undeleted one.
 */
export function findDependentScope({ tables, meetIndex }, mergedData, scope) {
  const changes = listLifecycleChanges(tables, mergedData.tables);
  const changedIds = new Set(changes.map(({ id }) => id));
  // A gymnast is referred to only as an owner, so no row needs to be read for her.
  const readsRows = changes.some(({ tableName }) => tableName !== 'gymnasts');
  const refersToChange = (tableName, row) =>
    TABLES[tableName].references.some(({ name }) => changedIds.has(row[name]));
  const meetIds = Object.keys(changes.length > 0 ? meetIndex : mergedData.meetIndex);

  return collectScope(
    buildObject(meetIds, (id) => meetIndex[id] ?? EMPTY_MEET_ROWS),
    (meetId, tableName, ownerId) =>
      !scope.get(meetId)?.has(ownerId) &&
      (changedIds.has(ownerId) ||
        hasOwner(mergedData.meetIndex[meetId], ownerId) ||
        (readsRows &&
          meetIndex[meetId][tableName][ownerId].some((row) => refersToChange(tableName, row)))),
  );
}

const hasOwner = (meetRows, ownerId) =>
  meetRows && MEET_TABLE_NAMES.some((name) => ownerId in meetRows[name]);

/** Replaces the rows of the owners in `scope` by those of `mergedIndex`. */
export function replaceScope(meetIndex, scope, mergedIndex) {
  const result = { ...meetIndex };
  for (const meetId of new Set([...scope.keys(), ...Object.keys(mergedIndex)])) {
    result[meetId] = mapValues(meetIndex[meetId] ?? EMPTY_MEET_ROWS, (rowsByOwner, tableName) => {
      const mergedOwners = (mergedIndex[meetId] ?? EMPTY_MEET_ROWS)[tableName];
      const nextOwners = { ...rowsByOwner, ...mergedOwners };
      for (const ownerId of scope.get(meetId) ?? []) {
        if (!(ownerId in mergedOwners)) delete nextOwners[ownerId];
      }
      return nextOwners;
    });
    if (areEqual(result[meetId], EMPTY_MEET_ROWS)) delete result[meetId];
  }
  return result;
}
