import areEqual from 'fast-deep-equal';
import { mapValues } from '../collections';
import { normalizeValue, TABLES, TIMESTAMP } from '../tables';
import { getCreationTime, getElementKey, getFieldTimes } from './fieldTimes';
import { isRemoved, patchRow } from './rows';

// `context` is `{ now, createId }`: the clock reading and the id generator of one write.

export const NOT_REMOVED = { deletedByUser: false, deletedWithParent: false };

/** Creates a row from `fields` and the defaults of its table. */
export function createRow(tableName, fields, context) {
  const { columns } = TABLES[tableName];
  const values = {
    id: columns.id && context.createId(),
    createdAt: columns.createdAt.isOptional ? undefined : context.now,
    updatedAt: context.now,
    deleted: false,
    ...fields,
  };
  const row = {};
  for (const name in columns) {
    const value = normalizeValue(columns[name], values[name]);
    if (value !== undefined) row[name] = value;
  }
  return row;
}

const normalizeFields = (tableName, fields) =>
  mapValues(fields, (value, name) => normalizeValue(TABLES[tableName].fields[name], value));

const pickChangedFields = (tableName, row, fields) =>
  Object.fromEntries(
    Object.entries(normalizeFields(tableName, fields)).filter(
      ([name, value]) => !areEqual(row[name], value),
    ),
  );

const listToggledIds = (ids, otherIds) =>
  [...ids, ...otherIds].filter((id) => ids.includes(id) !== otherIds.includes(id));

/** Writes every one of `fields`, changed or not, with the time `getTime(previousTime)`. */
function writeFields(tableName, row, fields, getTime) {
  const values = normalizeFields(tableName, fields);
  const fieldTimes = { ...getFieldTimes(tableName, row) };
  let { updatedAt } = row;
  for (const [name, value] of Object.entries(values)) {
    const keys = TABLES[tableName].fields[name].isSet
      ? listToggledIds(row[name], value).map((id) => getElementKey(name, id))
      : [name];
    for (const key of keys) {
      const previousTime = fieldTimes[key] ?? fieldTimes[name] ?? getCreationTime(row);
      fieldTimes[key] = Math.min(getTime(previousTime), TIMESTAMP.max);
      updatedAt = Math.max(updatedAt, fieldTimes[key]);
    }
  }
  // A removed score is not superseded, as the next merge would also find.
  const isSuperseded = isRemoved(values) ? undefined : row.isSuperseded;
  return patchRow(row, { ...values, isSuperseded, fieldTimes, updatedAt });
}

/**
 * Writes exactly `fields` as an edit made now. The time always exceeds `updatedAt`, so that a
 * correction made on a device with a slow clock still wins a merge.
 */
export const stampFields = (tableName, row, fields, context) =>
  writeFields(tableName, row, fields, () => Math.max(context.now, row.updatedAt + 1));

/**
 * An edit by the user. It stamps the fields that it changes, and stamps the row as not removed.
 * Returns `row` itself if nothing changes.
 */
export function updateRow(tableName, row, fields, context) {
  const changedFields = pickChangedFields(tableName, row, fields);
  if (Object.keys(changedFields).length === 0 && !isRemoved(row)) return row;
  return stampFields(tableName, row, { ...changedFields, ...NOT_REMOVED }, context);
}

export const removeRow = (tableName, row, context) =>
  stampFields(tableName, row, { deletedByUser: true }, context);

/**
 * A change made by a merge. It adds 1 to the time of each changed field instead of reading the
 * clock, so every device makes the same repair.
 */
export function repairRow(tableName, row, fields) {
  const changedFields = pickChangedFields(tableName, row, fields);
  if (Object.keys(changedFields).length === 0) return row;
  return writeFields(tableName, row, changedFields, (previousTime) => previousTime + 1);
}
