import { buildMapById, groupBy, mapItems, mapValues } from '../collections';
import { patchRow } from '../rows';
import { getRowKey, TABLES } from '../tables';
import { compareValues } from '../text';
import { mergeDuplicate, redirectSet } from './versions';

// A join makes two rows one for good. The row that does not survive is kept with `mergedInto`. A
// link is a pair of ids to join.

/** The survivor comes first: a built-in row, and otherwise the smallest id. */
export const compareSurvivors = (left, right) =>
  compareValues(right.builtIn, left.builtIn) || compareValues(left.id, right.id);

export const listLinks = (rows) =>
  rows.filter((row) => row.mergedInto).map((row) => [row.id, row.mergedInto]);

/** Adds `links` to the joins of `rows`. Every `mergedInto` then points straight at a survivor. */
export function linkRows(rows, links) {
  if (links.length === 0) return rows;
  const rowsById = buildMapById(rows);
  const targetIds = new Map();

  function findSurvivorId(id) {
    let survivorId = id;
    while (targetIds.has(survivorId)) survivorId = targetIds.get(survivorId);
    return survivorId;
  }

  for (const ids of [...listLinks(rows), ...links]) {
    const [survivor, other] = ids
      .map((id) => rowsById.get(findSurvivorId(id)))
      .sort(compareSurvivors);
    if (other !== survivor && !other.builtIn) targetIds.set(other.id, survivor.id);
  }
  return mapItems(rows, (row) =>
    targetIds.has(row.id) ? patchRow(row, { mergedInto: findSurvivorId(row.id) }) : row,
  );
}

/** Returns `{ [tableName]: Map }`, from the id of each joined row to the id of its survivor. */
export const buildRedirects = (dataset) =>
  mapValues(
    dataset,
    (rows, tableName) => new Map(TABLES[tableName].columns.mergedInto ? listLinks(rows) : []),
  );

function redirectField(tableName, rows, { name, isSet }, survivorIds) {
  if (survivorIds.size === 0) return rows;
  const resolveId = (id) => survivorIds.get(id) ?? id;
  return mapItems(rows, (row) => {
    if (isSet) return redirectSet(tableName, row, name, resolveId);
    return survivorIds.has(row[name]) ? { ...row, [name]: resolveId(row[name]) } : row;
  });
}

/**
 * Points the references of `rows` at survivors, without changing any time. Rows that thereby get
 * the same key become one.
 */
export function redirectRows(tableName, rows, redirects) {
  const { references, columns } = TABLES[tableName];
  const redirectedRows = references.reduce(
    (result, reference) => redirectField(tableName, result, reference, redirects[reference.target]),
    rows,
  );
  if (columns.id || redirectedRows === rows) return redirectedRows;
  return [...groupBy(redirectedRows, (row) => getRowKey(tableName, row)).values()].map((group) =>
    group.reduce((row, duplicate) => mergeDuplicate(tableName, row, duplicate)),
  );
}

/** A built-in row keeps its own fields. */
export const absorbRows = (tableName, survivor, joinedRows) =>
  survivor.builtIn
    ? survivor
    : joinedRows.reduce((row, joinedRow) => mergeDuplicate(tableName, row, joinedRow), survivor);

/** Redirects all references, and applies the edits and deletes of joined rows to their survivors. */
export function applyJoins(dataset) {
  const redirects = buildRedirects(dataset);
  return mapValues(dataset, (originalRows, tableName) => {
    const rows = redirectRows(tableName, originalRows, redirects);
    if (redirects[tableName].size === 0) return rows;
    const rowsBySurvivorId = groupBy(rows, (row) => row.mergedInto);
    return mapItems(rows, (row) => absorbRows(tableName, row, rowsBySurvivorId.get(row.id) ?? []));
  });
}
