import { createRow, updateRow } from '../rows';
import { TABLES } from '../tables';
import { predictTeamGender } from './rosterTree';

const getNextSortOrder = (rowsById) =>
  Object.values(rowsById).reduce((max, row) => Math.max(max, row.sortOrder), 0) + 1;

/** Like createRow, and puts an item of a sorted list at its end. */
export function createTableRow(tableName, fields, tables, context) {
  const sortOrder = TABLES[tableName].fields.sortOrder && getNextSortOrder(tables[tableName]);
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
