import {
  createRow,
  getOwnedRows,
  isLive,
  NOT_REMOVED,
  removeRow,
  stampFields,
  updateRow,
} from '../rows';
import { getRowKey } from '../tables';

function findStoredRow(tableName, meetRows, row) {
  const key = getRowKey(tableName, row);
  return getOwnedRows(meetRows, tableName, row.teamId).find(
    (other) => getRowKey(tableName, other) === key,
  );
}

/**
 * Returns the changes that give `fields` to the row of a team table (teamEntries, teamTotals or
 * deductions) that has the key fields `key`, creating it if needed. Null `fields` deletes it.
 */
export function buildTeamRowChanges(tableName, meetRows, key, fields, context) {
  const newRow = createRow(tableName, { ...key, ...fields }, context);
  const storedRow = findStoredRow(tableName, meetRows, newRow);
  if (!fields) {
    return storedRow && isLive(storedRow)
      ? { [tableName]: [removeRow(tableName, storedRow, context)] }
      : {};
  }
  // A new row is stamped as an edit, so that it beats an earlier deletion on another device.
  const row = storedRow
    ? updateRow(tableName, storedRow, fields, context)
    : stampFields(tableName, newRow, { ...fields, ...NOT_REMOVED }, context);
  return row === storedRow ? {} : { [tableName]: [row] };
}

/** `deduction` is `{ meetId, teamId, gender, value, reason? }`. An equal one may already exist. */
export function buildDeductionChanges(meetRows, deduction, context) {
  const key = { ...deduction, occurrence: 1 };
  const isTaken = () =>
    findStoredRow('deductions', meetRows, createRow('deductions', key, context))?.deleted === false;
  while (isTaken()) key.occurrence += 1;
  return buildTeamRowChanges('deductions', meetRows, key, {}, context);
}
