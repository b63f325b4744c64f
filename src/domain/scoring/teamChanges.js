import {
  concatChanges,
  createRow,
  getOwnedRows,
  isLive,
  listMeetRows,
  NOT_REMOVED,
  removeRow,
  stampFields,
  updateRow,
} from '../rows';
import { getRowKey } from '../tables';
import { buildExpectedEventRows } from './meetEvents';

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

/** The value and reason of a deduction are its key, so an edit replaces the stored row. */
export function buildDeductionEditChanges(meetRows, deduction, { value, reason }, context) {
  const { meetId, teamId, gender, occurrence } = deduction;
  const fields = { meetId, teamId, gender, value, reason };
  const editedRow = createRow('deductions', { ...fields, occurrence }, context);
  if (getRowKey('deductions', editedRow) === getRowKey('deductions', deduction)) return {};
  return concatChanges([
    buildTeamRowChanges('deductions', meetRows, deduction, null, context),
    buildDeductionChanges(meetRows, fields, context),
  ]);
}

/**
 * `teamKey` is `{ meetId, teamId, gender }`, and `values` has a total or null for each event id.
 * Like a score, the first total fixes the meet's expected events.
 */
export function buildTeamTotalChanges({ meet, meetRows, events }, teamKey, values, context) {
  const changes = concatChanges(
    Object.entries(values).map(([eventId, value]) => {
      const fields = value === null ? null : { value };
      return buildTeamRowChanges('teamTotals', meetRows, { ...teamKey, eventId }, fields, context);
    }),
  );
  const scoredEventIds = Object.keys(values).filter((eventId) => values[eventId] !== null);
  if (scoredEventIds.length === 0) return changes;
  const storedRows = listMeetRows(meetRows, 'expectedEvents');
  return {
    ...changes,
    expectedEvents: buildExpectedEventRows({ meet, events, storedRows, scoredEventIds }),
  };
}
