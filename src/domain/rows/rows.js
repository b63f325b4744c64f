import { buildObject } from '../collections';
import { ENTITY_TABLE_NAMES } from './schema';

// `context` is `{ now, createId }`: the clock reading and the id generator of one write.

export const isLive = (row) => !row.deleted;

export const listLiveRows = (rowsById) => Object.values(rowsById).filter(isLive);

function areValuesEqual(left, right) {
  if (!Array.isArray(left) || !Array.isArray(right)) return left === right;
  return left.length === right.length && left.every((value, index) => value === right[index]);
}

/** True if `row` already has every value in `fields`. */
export const matchesFields = (row, fields) =>
  Object.keys(fields).every((field) => areValuesEqual(row[field], fields[field]));

/** Returns `row` itself if `fields` changes nothing. Leaves `updatedAt` to the caller. */
export const patchRow = (row, fields) => (matchesFields(row, fields) ? row : { ...row, ...fields });

export const createRow = (fields, context) => ({
  id: context.createId(),
  ...fields,
  createdAt: context.now,
  updatedAt: context.now,
  deleted: false,
});

/**
 * Returns `row` itself if `fields` changes nothing. Otherwise `updatedAt` always increases, so a
 * correction made on a device with a slow clock still wins a merge.
 */
export function updateRow(row, fields, context) {
  if (matchesFields(row, fields)) return row;
  return { ...row, ...fields, updatedAt: Math.max(context.now, row.updatedAt + 1) };
}

/** Applies `transform(rows, tableName)` to each table of a dataset or change set. */
export const mapTables = (dataset, transform) =>
  Object.fromEntries(
    Object.entries(dataset).map(([tableName, rows]) => [tableName, transform(rows, tableName)]),
  );

/** Counts the live rows per table, excluding built-in rows. */
export const countUserRows = (dataset) =>
  mapTables(dataset, (rows) => rows.filter((row) => isLive(row) && !row.builtIn).length);

export const indexRows = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));

/** Converts a dataset to `tables`. */
export const indexTables = (dataset) =>
  buildObject(ENTITY_TABLE_NAMES, (tableName) => indexRows(dataset[tableName]));
