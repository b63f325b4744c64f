import {
  buildObject,
  hasMeetRows,
  mapValues,
  MEET_TABLE_NAMES,
  packRows,
  TABLES,
  unpackRowsByOwner,
} from '../../domain';

/** Returns `{ [tableName]: block }` for the tables that have rows. See rows/rowBlocks.js. */
export const encodeMeet = (meetRows) =>
  buildObject(
    MEET_TABLE_NAMES.filter((tableName) => hasMeetRows(meetRows, tableName)),
    (tableName) => packRows(tableName, meetRows[tableName]),
  );

/** Version 2's other layout: `{ columns: [name], rows: { [ownerId]: [[value, ..., extras?]] } }`. */
const decodeRowArrays = (meetId, tableName, { columns, rows }) =>
  mapValues(rows, (ownerRows, ownerId) =>
    ownerRows.map((values) => ({
      meetId,
      [TABLES[tableName].ownerField]: ownerId,
      deleted: false,
      ...Object.fromEntries(columns.map((name, index) => [name, values[index]])),
      ...values[columns.length],
    })),
  );

/** The inverse of encodeMeet. A table that `encodedTables` lacks is empty. */
export const decodeMeet = (meetId, encodedTables) =>
  buildObject(MEET_TABLE_NAMES, (tableName) => {
    if (!(tableName in encodedTables)) return {};
    const table = encodedTables[tableName];
    return table.rows
      ? decodeRowArrays(meetId, tableName, table)
      : unpackRowsByOwner(tableName, table);
  });
