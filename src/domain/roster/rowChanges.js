import { createRow, listLiveRows, updateRow } from '../rows';
import { compareLevelOrders, getLevelOrder, TABLES } from '../tables';
import { predictTeamGender } from './rosterTree';

export const getLastSortOrder = (rowsById) =>
  Object.values(rowsById).reduce((max, row) => Math.max(max, row.sortOrder), 0);

function findNextHigherLevel(level, levelsById) {
  if (getLevelOrder(level.name) < 0) return undefined;
  return listLiveRows(levelsById)
    .filter((other) => compareLevelOrders(other, level) > 0)
    .sort(compareLevelOrders)[0];
}

/**
 * Like createRow, and puts an item of a sorted list at its end. A level such as JV instead shares the
 * sort order of the next higher one, and so comes just before it.
 */
export function createTableRow(
  tableName,
  fields,
  tables,
  context,
  getNextSortOrder = () => getLastSortOrder(tables[tableName]) + 1,
) {
  if (!TABLES[tableName].fields.sortOrder) return createRow(tableName, fields, context);
  const higherLevel =
    tableName === 'levels' ? findNextHigherLevel(fields, tables.levels) : undefined;
  const sortOrder = higherLevel?.sortOrder ?? getNextSortOrder(tableName);
  return createRow(tableName, { sortOrder, ...fields }, context);
}

export const parseFormValues = (values) =>
  'birthYear' in values ? { ...values, birthYear: Number(values.birthYear) || null } : values;

/** Returns the changes that save a validated form. Without an `id`, the row is new. */
export function buildFormChanges(tableName, { id, ...values }, tables, context) {
  const fields = parseFormValues(values);
  const row = id
    ? updateRow(tableName, tables[tableName][id], fields, context)
    : createTableRow(tableName, fields, tables, context);
  if (tableName !== 'gymnasts') return { [tableName]: [row] };

  const gender = predictTeamGender(row, tables);
  return {
    gymnasts: [row],
    teams: [updateRow('teams', tables.teams[row.teamId], { gender }, context)],
  };
}
