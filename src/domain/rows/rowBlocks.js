import { buildObject, listUnique, mapValues, sumValues } from '../collections';
import { TABLES } from '../tables';
import { concatRows } from './rows';

/*
 * A block holds the rows of one table in one meet compactly, in storage and in files:
 *
 *   { columns: { [fieldName]: column }, extras: { [rowIndex]: fields } }
 *
 * `extras` has the optional fields, and each required field has a column in one of four forms:
 *
 *   { values, counts }    the owner field only: counts[n] consecutive rows have values[n]
 *   { values, indexes }   row n has values[indexes[n]]
 *   [value, ...]          row n has element n
 *   value                 every row has this value, which is a primitive
 */

const REQUIRED_NAMES = mapValues(TABLES, ({ columns }) =>
  Object.keys(columns).filter((name) => !columns[name].isOptional),
);

function packColumn(rows, name, field) {
  const cells = rows.map((row) => row[name]);
  // One column always has a cell per row, against which countRows checks the counts.
  if (name !== 'updatedAt' && cells.every((cell) => cell === cells[0])) return cells[0];
  const hasFewValues = field.target || field.values;
  if (!hasFewValues) return cells;
  const values = listUnique(cells);
  const indexesByValue = new Map(values.map((value, index) => [value, index]));
  return { values, indexes: cells.map((cell) => indexesByValue.get(cell)) };
}

const packOwnerColumn = (rowsByOwner) => ({
  values: Object.keys(rowsByOwner),
  counts: Object.values(rowsByOwner).map((rows) => rows.length),
});

function packExtras(rows, columnNames) {
  const extras = {};
  rows.forEach((row, rowIndex) => {
    const names = Object.keys(row);
    if (names.length === columnNames.length) return;
    const extraNames = names.filter((name) => !columnNames.includes(name));
    extras[rowIndex] = buildObject(extraNames, (name) => row[name]);
  });
  return extras;
}

/**
 * Returns the block of `rowsByOwner`, a table of one meet that has at least one row.
 * `convertRows(rows, tableName)` must keep their order.
 */
export function packRows(tableName, rowsByOwner, convertRows = (rows) => rows) {
  const { columns: fields, ownerField } = TABLES[tableName];
  const columnNames = REQUIRED_NAMES[tableName];
  const rows = convertRows(concatRows(Object.values(rowsByOwner)), tableName);
  return {
    columns: buildObject(columnNames, (name) =>
      name === ownerField ? packOwnerColumn(rowsByOwner) : packColumn(rows, name, fields[name]),
    ),
    extras: packExtras(rows, columnNames),
  };
}

const listVaryingNames = (columns, ownerField) =>
  Object.keys(columns).filter((name) => name !== ownerField && typeof columns[name] === 'object');

/** Throws unless all parts of the block agree on the count. */
function countRows(columns, extras, ownerField) {
  const { values, counts } = columns[ownerField];
  const rowCount = sumValues(counts);
  const cellLists = listVaryingNames(columns, ownerField).map(
    (name) => columns[name].indexes ?? columns[name],
  );
  const isConsistent =
    counts.length === values.length &&
    counts.every((count) => Number.isInteger(count) && count > 0) &&
    cellLists.length > 0 &&
    cellLists.every((cells) => Array.isArray(cells) && cells.length === rowCount) &&
    Object.keys(extras).every((key) => /^\d+$/.test(key) && Number(key) < rowCount);
  if (!isConsistent) {
    throw new RangeError(`The columns and extras of a block do not match its ${rowCount} rows.`);
  }
  return rowCount;
}

// The loops below run for every stored row at launch. They are indexed, because an iterator or a
// callback per row is slow without a JIT.

function unpackCells(rows, name, cells) {
  const rowCount = rows.length;
  for (let index = 0; index < rowCount; index += 1) rows[index][name] = cells[index];
}

function unpackIndexedCells(rows, name, { values, indexes }) {
  const rowCount = rows.length;
  for (let index = 0; index < rowCount; index += 1) rows[index][name] = values[indexes[index]];
}

/**
 * The inverse of packRows, as one array. It mutates `block`. It throws if `block` is malformed, but
 * validates no field.
 */
export function unpackRows(tableName, block) {
  const { ownerField, defaults } = TABLES[tableName];
  const { columns, extras = {} } = block;
  const { values: ownerIds, counts } = columns[ownerField];
  const rows = new Array(countRows(columns, extras, ownerField));

  // Copying an object that already has every key is quicker than adding them one by one.
  const template = Object.assign(columns, defaults);
  let rowIndex = 0;
  for (let ownerIndex = 0; ownerIndex < ownerIds.length; ownerIndex += 1) {
    template[ownerField] = ownerIds[ownerIndex];
    const endIndex = rowIndex + counts[ownerIndex];
    for (; rowIndex < endIndex; rowIndex += 1) rows[rowIndex] = { ...template };
  }
  for (const name of listVaryingNames(columns, ownerField)) {
    const unpackColumn = columns[name].indexes ? unpackIndexedCells : unpackCells;
    unpackColumn(rows, name, columns[name]);
  }
  for (const key in extras) rows[Number(key)] = { ...rows[Number(key)], ...extras[key] };
  return rows;
}

/** Like unpackRows, but returns `{ [ownerId]: row[] }`. */
export function unpackRowsByOwner(tableName, block) {
  const { values: ownerIds, counts } = block.columns[TABLES[tableName].ownerField];
  const rows = unpackRows(tableName, block);
  // Without a prototype it is a hash table from the start, instead of changing shape with each id.
  const rowsByOwner = Object.create(null);
  let rowIndex = 0;
  for (let ownerIndex = 0; ownerIndex < ownerIds.length; ownerIndex += 1) {
    const endIndex = rowIndex + counts[ownerIndex];
    rowsByOwner[ownerIds[ownerIndex]] = rows.slice(rowIndex, endIndex);
    rowIndex = endIndex;
  }
  return rowsByOwner;
}
