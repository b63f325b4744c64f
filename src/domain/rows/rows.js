import areEqual from 'fast-deep-equal';
import { buildObject } from '../collections';
import { ENTITY_TABLE_NAMES } from '../tables';

export const isLive = (row) => !row.deleted;

export const listLiveRows = (rowsById) => Object.values(rowsById).filter(isLive);

/** True if `row` was deleted, as opposed to joined into a duplicate or superseded. */
export const isRemoved = (row) => Boolean(row.deletedByUser || row.deletedWithParent);

export const deriveDeleted = (row) => isRemoved(row) || Boolean(row.mergedInto || row.isSuperseded);

/** True if `row` already has every value in `fields`. An undefined value matches an absent field. */
export const matchesFields = (row, fields) =>
  Object.keys(fields).every((name) => areEqual(row[name], fields[name]));

/**
 * Sets `fields` without changing any timestamp. An undefined value removes its field. Returns `row`
 * itself if nothing changes.
 */
export function patchRow(row, fields) {
  if (matchesFields(row, fields)) return row;
  const values = { ...row, ...fields };
  const result = {};
  for (const name in values) {
    if (values[name] !== undefined) result[name] = values[name];
  }
  result.deleted = deriveDeleted(result);
  return result;
}

/** The tables whose row counts mean something to a user. */
export const COUNTED_TABLE_NAMES = [...ENTITY_TABLE_NAMES, 'scores'];

/** Counts the live rows of a dataset or change set per table, excluding built-in rows. */
export const countUserRows = (dataset) =>
  buildObject(
    COUNTED_TABLE_NAMES,
    (tableName) => dataset[tableName]?.filter((row) => isLive(row) && !row.builtIn).length ?? 0,
  );

/** Like `rowLists.flat()`, which takes twice as long. */
export function concatRows(rowLists) {
  const result = [];
  const appendRow = (row) => result.push(row);
  for (const rows of rowLists) rows.forEach(appendRow);
  return result;
}

export function indexRows(rows) {
  const rowsById = {};
  for (const row of rows) rowsById[row.id] = row;
  return rowsById;
}

/** Converts a dataset to `tables`. */
export const indexTables = (dataset) =>
  buildObject(ENTITY_TABLE_NAMES, (tableName) => indexRows(dataset[tableName]));
