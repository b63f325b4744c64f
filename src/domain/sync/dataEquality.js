import areEqual from 'fast-deep-equal';
import { mapValues } from '../collections';
import { getOwnedRows } from '../rows';
import { MEET_TABLE_NAMES } from '../tables';

/** Like areEqual, with no call for a field that holds the same primitive, as nearly all do. */
export function areRowsEqual(row, other) {
  if (row === other) return true;
  if (row?.updatedAt !== other.updatedAt) return false;
  let fieldCount = 0;
  for (const name in row) {
    if (row[name] !== other[name] && !areEqual(row[name], other[name])) return false;
    fieldCount += 1;
  }
  return fieldCount === Object.keys(other).length;
}

const areMeetsEqual = (meetRows, otherMeetRows) =>
  meetRows === otherMeetRows ||
  MEET_TABLE_NAMES.every((tableName) => {
    const ownerIds = Object.keys(meetRows[tableName]);
    return (
      ownerIds.length === Object.keys(otherMeetRows[tableName]).length &&
      ownerIds.every((ownerId) => {
        const rows = meetRows[tableName][ownerId];
        const otherRows = getOwnedRows(otherMeetRows, tableName, ownerId);
        return (
          rows.length === otherRows.length &&
          rows.every((row, index) => areRowsEqual(row, otherRows[index]))
        );
      })
    );
  });

/** Returns `next` with each value that equals the one in `previous` replaced by that one. */
function reuseEqualValues(previous, next, areValuesEqual) {
  const keys = Object.keys(next);
  let isUnchanged = keys.length === Object.keys(previous).length;
  const result = {};
  for (const key of keys) {
    const isEqual = key in previous && areValuesEqual(previous[key], next[key]);
    result[key] = isEqual ? previous[key] : next[key];
    isUnchanged &&= isEqual;
  }
  return isUnchanged ? previous : result;
}

/** Keeps the identity of every table and meet of `data` that is equal, so it is not written again. */
export const reuseEqualData = (data, nextData) => ({
  tables: mapValues(nextData.tables, (rowsById, name) =>
    reuseEqualValues(data.tables[name], rowsById, areRowsEqual),
  ),
  meetIndex: reuseEqualValues(data.meetIndex, nextData.meetIndex, areMeetsEqual),
});
