import areEqual from 'fast-deep-equal';
import { mapValues } from '../collections';
import {
  buildMeetIndex,
  EMPTY_MEET_ROWS,
  flattenMeets,
  getOwnedRows,
  indexDataset,
  toDataset,
} from '../rows';
import { ENTITY_TABLE_NAMES, MEET_TABLE_NAMES } from '../tables';
import { mergeDatasets } from './merge';

const containsAllRows = (meetRows, otherMeetRows) =>
  MEET_TABLE_NAMES.every((tableName) =>
    Object.keys(otherMeetRows[tableName]).every((ownerId) => {
      const rows = getOwnedRows(meetRows, tableName, ownerId);
      return otherMeetRows[tableName][ownerId].every((otherRow) =>
        rows.some((row) => row.id === otherRow.id && areEqual(row, otherRow)),
      );
    }),
  );

/** True if a merge of the meets `meetIds` alone deleted, undeleted or joined a row that others use. */
function affectsOtherMeets(data, mergedData, meetIds) {
  const hasLifecycleChange = (row, mergedRow) =>
    row.deleted !== mergedRow.deleted || row.mergedInto !== mergedRow.mergedInto;
  return (
    Object.keys(mergedData.meetIndex).some((id) => id in data.meetIndex && !meetIds.includes(id)) ||
    ENTITY_TABLE_NAMES.some((tableName) =>
      Object.values(data.tables[tableName]).some((row) =>
        hasLifecycleChange(row, mergedData.tables[tableName][row.id]),
      ),
    )
  );
}

/** Returns `next` with each value that equals the one in `previous` replaced by that one. */
function reuseEqualValues(previous, next) {
  const keys = Object.keys(next);
  let isUnchanged = keys.length === Object.keys(previous).length;
  const result = {};
  for (const key of keys) {
    const isEqual = areEqual(previous[key], next[key]);
    result[key] = isEqual ? previous[key] : next[key];
    isUnchanged &&= isEqual;
  }
  return isUnchanged ? previous : result;
}

/** Keeps the identity of every table and meet of `data` that is equal, so it is not written again. */
export const reuseEqualData = (data, nextData) => ({
  tables: mapValues(nextData.tables, (rowsById, name) =>
    reuseEqualValues(data.tables[name], rowsById),
  ),
  meetIndex: reuseEqualValues(data.meetIndex, nextData.meetIndex),
});

/**
 * Gives the result of mergeDatasets, but reads only the meets that `incoming` changes where it can,
 * so that the cost does not grow with the seasons stored. Returns the merged `data`, and the three
 * datasets of the merge for those meets: `local`, `incoming` and `merged`.
 */
export function mergeIntoData(data, incoming) {
  const incomingIndex = buildMeetIndex(incoming);
  const changedMeetIds = Object.keys(incomingIndex).filter(
    (id) => !containsAllRows(data.meetIndex[id] ?? EMPTY_MEET_ROWS, incomingIndex[id]),
  );
  const changes = { ...incoming, ...flattenMeets(incomingIndex, changedMeetIds) };

  function mergeMeets(meetIds) {
    const local = toDataset(data, meetIds);
    const merged = mergeDatasets(local, changes);
    return { meetIds, local, merged, mergedData: indexDataset(merged) };
  }

  const attempt = mergeMeets(changedMeetIds);
  const { meetIds, local, merged, mergedData } = affectsOtherMeets(
    data,
    attempt.mergedData,
    changedMeetIds,
  )
    ? mergeMeets(Object.keys(data.meetIndex))
    : attempt;

  const otherMeets = { ...data.meetIndex };
  for (const id of meetIds) delete otherMeets[id];
  const meetIndex = { ...otherMeets, ...mergedData.meetIndex };
  return {
    data: reuseEqualData(data, { ...mergedData, meetIndex }),
    local,
    incoming: changes,
    merged,
  };
}
