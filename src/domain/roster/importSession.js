import { buildMap, mapValues } from '../collections';
import { listLiveRows, updateRow } from '../rows';
import { TABLES } from '../tables';
import { getLevelKey, standardizeLevelName } from './levelNames';
import { createTableRow, getLastSortOrder } from './rowChanges';

/** Events and gymnasts of one name can differ in gender. */
const getMatchKey = (tableName, row) =>
  `${TABLES[tableName].getUniqueKey(row)}/${TABLES[tableName].areDistinct ? row.gender : ''}`;

/**
 * Collects the rows of an import, matching them by name against `tables` and against the rows
 * that it has already created. `tables` is not modified.
 */
export function createImportSession(tables, context) {
  const workingTables = mapValues(tables, (rowsById) => ({ ...rowsById }));
  const rowsByKey = mapValues(tables, (rowsById, tableName) =>
    buildMap(listLiveRows(rowsById), (row) => getMatchKey(tableName, row)),
  );
  // Reversed, so that a built-in level wins over a custom spelling of it.
  const storedLevelsByKey = buildMap(listLiveRows(tables.levels).reverse(), (level) =>
    getLevelKey(level.name),
  );
  const lastSortOrders = {};

  function putRow(tableName, row) {
    workingTables[tableName][row.id] = row;
    rowsByKey[tableName].set(getMatchKey(tableName, row), row);
    return row;
  }

  const editRow = (tableName, id, fields) =>
    putRow(tableName, updateRow(tableName, workingTables[tableName][id], fields, context));

  const findRow = (tableName, fields) => rowsByKey[tableName].get(getMatchKey(tableName, fields));

  // Only the first new item of a sorted list scans the table for its sort order.
  function takeNextSortOrder(tableName) {
    lastSortOrders[tableName] ??= getLastSortOrder(tables[tableName]);
    lastSortOrders[tableName] += 1;
    return lastSortOrders[tableName];
  }

  const addRow = (tableName, fields) =>
    putRow(tableName, createTableRow(tableName, fields, workingTables, context, takeNextSortOrder));

  const findOrCreateRow = (tableName, fields) =>
    findRow(tableName, fields) ?? addRow(tableName, fields);

  /** A level of exactly that name is preferred to one that has another spelling of it. */
  const findLevel = (name) =>
    findRow('levels', { name }) ?? storedLevelsByKey.get(getLevelKey(name));

  const findOrCreateLevel = (name) =>
    findLevel(name) ?? findOrCreateRow('levels', { name: standardizeLevelName(name) });

  function addGymnast(fields) {
    const team = workingTables.teams[fields.teamId];
    if (team.gender !== fields.gender) editRow('teams', team.id, { gender: 'Mixed' });
    return addRow('gymnasts', fields);
  }

  const findOrCreateGymnast = (fields) => findRow('gymnasts', fields) ?? addGymnast(fields);

  const getChanges = () =>
    mapValues(workingTables, (rowsById, tableName) =>
      Object.values(rowsById).filter((row) => row !== tables[tableName][row.id]),
    );

  return {
    tables: workingTables,
    editRow,
    findRow,
    findLevel,
    findOrCreateRow,
    findOrCreateLevel,
    addGymnast,
    findOrCreateGymnast,
    getChanges,
  };
}
