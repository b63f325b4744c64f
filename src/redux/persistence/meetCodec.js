import { buildObject, MEET_TABLE_NAMES, TABLES } from '../../domain';

/*
 * The rows of one meet are stored as
 *
 *   { [tableName]: { columns: [name, ...], rows: { [ownerId]: [[value, ..., extras?], ...] } } }
 *
 * `columns` are the fields that every row has. `extras` is an object of a row's other fields.
 */

function createLayout(tableName) {
  const { columns, ownerField } = TABLES[tableName];
  const impliedNames = ['meetId', ownerField, 'deleted'];
  const columnNames = Object.keys(columns).filter(
    (name) => !columns[name].isOptional && !impliedNames.includes(name),
  );
  const defaultedNames = Object.keys(columns).filter(
    (name) => columns[name].defaultValue !== undefined,
  );
  return {
    columnNames,
    packedNames: new Set([...columnNames, ...impliedNames]),
    defaults: buildObject(defaultedNames, (name) => columns[name].defaultValue),
  };
}

const LAYOUTS = buildObject(MEET_TABLE_NAMES, createLayout);

function packRow(row, { columnNames, packedNames }) {
  const values = columnNames.map((name) => row[name]);
  if (!row.deleted && Object.keys(row).length === packedNames.size) return values;
  const extraNames = Object.keys(row).filter(
    (name) => !packedNames.has(name) || (name === 'deleted' && row.deleted),
  );
  return [...values, buildObject(extraNames, (name) => row[name])];
}

// A save changes one owner's array in one table, so the text of all the others is reused.
const textCache = new WeakMap();

function encodeTable(rowsByOwner, layout) {
  let text = textCache.get(rowsByOwner);
  if (text) return text;
  const ownerTexts = Object.keys(rowsByOwner).map((ownerId) => {
    const rows = rowsByOwner[ownerId];
    let ownerText = textCache.get(rows);
    if (!ownerText) {
      ownerText = `${JSON.stringify(ownerId)}:${JSON.stringify(rows.map((row) => packRow(row, layout)))}`;
      textCache.set(rows, ownerText);
    }
    return ownerText;
  });
  text = `{"columns":${JSON.stringify(layout.columnNames)},"rows":{${ownerTexts.join()}}}`;
  textCache.set(rowsByOwner, text);
  return text;
}

export function encodeMeet(meetRows) {
  const tableTexts = MEET_TABLE_NAMES.map(
    (tableName) => `"${tableName}":${encodeTable(meetRows[tableName], LAYOUTS[tableName])}`,
  );
  return `{${tableTexts.join()}}`;
}

/** Unpacks `rows` in place. Indexed loops avoid an iterator per row, which is slow without a JIT. */
function decodeTable(meetId, tableName, { columns, rows: rowsByOwner }) {
  const { ownerField } = TABLES[tableName];
  const columnCount = columns.length;
  // Copying an object that already has every key is quicker than adding them one by one.
  const template = {
    ...LAYOUTS[tableName].defaults,
    ...buildObject(columns, () => null),
    meetId,
    [ownerField]: '',
    deleted: false,
  };

  for (const ownerId in rowsByOwner) {
    const rows = rowsByOwner[ownerId];
    template[ownerField] = ownerId;
    for (let rowIndex = 0; rowIndex < rows.length; rowIndex += 1) {
      const values = rows[rowIndex];
      const row = { ...template };
      for (let index = 0; index < columnCount; index += 1) row[columns[index]] = values[index];
      rows[rowIndex] = values.length > columnCount ? Object.assign(row, values[columnCount]) : row;
    }
  }
  return rowsByOwner;
}

/** `packedTables` is the parsed text of encodeMeet. A table that it lacks is empty. */
export const decodeMeet = (meetId, packedTables) =>
  buildObject(MEET_TABLE_NAMES, (tableName) =>
    tableName in packedTables ? decodeTable(meetId, tableName, packedTables[tableName]) : {},
  );
