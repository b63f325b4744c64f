import { buildMap } from '../collections';
import { getUniqueKey, listLiveRows, mapTables, toNameKey, updateRow } from '../rows';
import { createTableRow } from './rowChanges';

const NUMBERED_LEVEL_PATTERN = /^(?:(?:l|lv|lvl|level|nivel)[ .-]*)?0*(\d{1,2})(?:[.,]0+)?$/;

function expandLevelName(name) {
  const match = NUMBERED_LEVEL_PATTERN.exec(toNameKey(name));
  return match ? `Level ${match[1]}` : name;
}

/**
 * Collects the rows of an import, matching them by name against `tables` and against the rows
 * that it has already created. `tables` is not modified.
 */
export function createImportSession(tables, context) {
  const workingTables = mapTables(tables, (rowsById) => ({ ...rowsById }));
  const rowsByKey = mapTables(tables, (rowsById, tableName) =>
    buildMap(listLiveRows(rowsById), (row) => getUniqueKey(tableName, row)),
  );

  function putRow(tableName, row) {
    workingTables[tableName][row.id] = row;
    rowsByKey[tableName].set(getUniqueKey(tableName, row), row);
    return row;
  }

  const editRow = (tableName, row, fields) => putRow(tableName, updateRow(row, fields, context));

  const findRow = (tableName, fields) => rowsByKey[tableName].get(getUniqueKey(tableName, fields));

  const findOrCreateRow = (tableName, fields) =>
    findRow(tableName, fields) ??
    putRow(tableName, createTableRow(tableName, fields, workingTables, context));

  /** "4", "L4" and "level 4" all mean "Level 4", unless a custom level has that exact name. */
  const findLevel = (name) =>
    findRow('levels', { name }) ?? findRow('levels', { name: expandLevelName(name) });

  const findOrCreateLevel = (name) =>
    findLevel(name) ?? findOrCreateRow('levels', { name: expandLevelName(name) });

  function findOrCreateGymnast(teamId, { firstName, lastName, gender, level }) {
    const existingGymnast = findRow('gymnasts', { teamId, firstName, lastName });
    if (existingGymnast) return existingGymnast;

    const team = workingTables.teams[teamId];
    if (team.gender !== gender) editRow('teams', team, { gender: 'Mixed' });
    const levelId = findOrCreateLevel(level).id;
    return findOrCreateRow('gymnasts', { teamId, firstName, lastName, gender, levelId });
  }

  const getChanges = () =>
    mapTables(workingTables, (rowsById, tableName) =>
      Object.values(rowsById).filter((row) => row !== tables[tableName][row.id]),
    );

  return {
    editRow,
    findRow,
    findLevel,
    findOrCreateRow,
    findOrCreateLevel,
    findOrCreateGymnast,
    getChanges,
  };
}
