import { buildMap, mapValues } from '../collections';
import { listLiveRows, updateRow } from '../rows';
import { TABLES } from '../tables';
import { toNameKey } from '../text';
import { createTableRow } from './rowChanges';

const NUMBERED_LEVEL_PATTERN = /^(?:(?:l|lv|lvl|level|nivel)[ .-]*)?0*(\d{1,2})(?:[.,]0+)?$/;

/** Events and gymnasts of one name can differ in gender. */
const getMatchKey = (tableName, row) =>
  `${TABLES[tableName].getUniqueKey(row)}/${TABLES[tableName].areDistinct ? row.gender : ''}`;

function expandLevelName(name) {
  const match = NUMBERED_LEVEL_PATTERN.exec(toNameKey(name));
  return match ? `Level ${match[1]}` : name;
}

/**
 * Collects the rows of an import, matching them by name against `tables` and against the rows
 * that it has already created. `tables` is not modified.
 */
export function createImportSession(tables, context) {
  const workingTables = mapValues(tables, (rowsById) => ({ ...rowsById }));
  const rowsByKey = mapValues(tables, (rowsById, tableName) =>
    buildMap(listLiveRows(rowsById), (row) => getMatchKey(tableName, row)),
  );

  function putRow(tableName, row) {
    workingTables[tableName][row.id] = row;
    rowsByKey[tableName].set(getMatchKey(tableName, row), row);
    return row;
  }

  const editRow = (tableName, id, fields) =>
    putRow(tableName, updateRow(tableName, workingTables[tableName][id], fields, context));

  const findRow = (tableName, fields) => rowsByKey[tableName].get(getMatchKey(tableName, fields));

  const findOrCreateRow = (tableName, fields) =>
    findRow(tableName, fields) ??
    putRow(tableName, createTableRow(tableName, fields, workingTables, context));

  /** "4", "L4" and "level 4" all mean "Level 4", unless a custom level has that exact name. */
  const findLevel = (name) =>
    findRow('levels', { name }) ?? findRow('levels', { name: expandLevelName(name) });

  const findOrCreateLevel = (name) =>
    findLevel(name) ?? findOrCreateRow('levels', { name: expandLevelName(name) });

  function findOrCreateGymnast(fields) {
    const existingGymnast = findRow('gymnasts', fields);
    if (existingGymnast) return existingGymnast;
    const team = workingTables.teams[fields.teamId];
    if (team.gender !== fields.gender) editRow('teams', team.id, { gender: 'Mixed' });
    return findOrCreateRow('gymnasts', fields);
  }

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
    findOrCreateGymnast,
    getChanges,
  };
}
