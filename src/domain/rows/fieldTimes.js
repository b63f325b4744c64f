import { mapValues } from '../collections';
import { TABLES } from '../tables';

/*
 * `row.fieldTimes` holds the time of the last edit of each field. A field that is not listed has
 * not been edited since `createdAt`. Each element of a set has a key of its own, "teamIds/<id>".
 */

export const getElementKey = (fieldName, id) => `${fieldName}/${id}`;

/** The ids of the elements that were ever added to or removed from the set `fieldName`. */
export function listEditedElements(fieldTimes, fieldName) {
  const prefix = getElementKey(fieldName, '');
  return Object.keys(fieldTimes)
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}

/** A score has no `createdAt`, so all its fields count as edited. */
export const getCreationTime = (row) => row.createdAt ?? 0;

/** True unless `fieldTimes` accounts for `updatedAt`, as it does not after an edit by another app. */
export const isWrittenWhole = (row) =>
  !row.fieldTimes ||
  (getCreationTime(row) < row.updatedAt &&
    Object.values(row.fieldTimes).every((time) => time < row.updatedAt));

/** The edit times of `row`. If it was written whole after `createdAt`, every field is listed. */
export function getFieldTimes(tableName, row, createdAt = getCreationTime(row)) {
  if (!isWrittenWhole(row)) return row.fieldTimes;
  return row.updatedAt > createdAt ? mapValues(TABLES[tableName].fields, () => row.updatedAt) : {};
}

/** When the value of `score` was entered. */
export const getValueTime = (score) =>
  isWrittenWhole(score) ? score.updatedAt : (score.fieldTimes.value ?? getCreationTime(score));
