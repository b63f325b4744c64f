import areEqual from 'fast-deep-equal';
import { listUnique } from '../collections';
import {
  getCreationTime,
  getElementKey,
  getFieldTimes,
  getValueTime,
  isWrittenWhole,
  listEditedElements,
  patchRow,
} from '../rows';
import { joinKeyFields, TABLES } from '../tables';
import { compareValues } from '../text';

// A version is `{ row, fieldTimes }`. A register is the state of one field or set element in a
// version: `{ value, time, priority }`.

const PRIORITIES = { default: 0, created: 1, edited: 2 };

function createRegister({ row }, value, defaultValue, editTime) {
  if (editTime !== undefined) return { value, time: editTime, priority: PRIORITIES.edited };
  const priority = value === defaultValue ? PRIORITIES.default : PRIORITIES.created;
  return { value, time: getCreationTime(row), priority };
}

function readElement(version, name, id) {
  const editTime = version.fieldTimes[getElementKey(name, id)] ?? version.fieldTimes[name];
  return createRegister(version, version.row[name].includes(id), false, editTime);
}

const toJson = (value) => JSON.stringify(value) ?? '';

/** The order is total, so every device picks the same value. */
function pickRegister(left, right) {
  const order =
    left.priority - right.priority ||
    left.time - right.time ||
    compareValues(toJson(left.value), toJson(right.value));
  return order >= 0 ? left : right;
}

const listKnownElements = ({ row, fieldTimes }, name) => [
  ...row[name],
  ...listEditedElements(fieldTimes, name),
];

/** Returns the winning value of each field of `versions`, with the matching `fieldTimes`. */
function mergeFields(tableName, versions) {
  const fieldTimes = {};
  function pickValue(key, registers) {
    const { value, time, priority } = registers.reduce(pickRegister);
    if (priority === PRIORITIES.edited) fieldTimes[key] = time;
    return value;
  }

  function mergeSet(name) {
    const ids = listUnique(versions.flatMap((version) => listKnownElements(version, name)));
    return ids.sort().filter((id) => {
      const registers = versions.map((version) => readElement(version, name, id));
      return pickValue(getElementKey(name, id), registers);
    });
  }

  const fields = { fieldTimes };
  for (const [name, { isSet, defaultValue }] of Object.entries(TABLES[tableName].fields)) {
    const value = pickValue(
      name,
      versions.map((version) =>
        createRegister(version, version.row[name], defaultValue, version.fieldTimes[name]),
      ),
    );
    fields[name] = isSet ? mergeSet(name) : value;
  }
  return fields;
}

/** `createdAt` overrides the time after which a row that was written whole counts as edited. */
function mergeRows(tableName, row, other, createdAt) {
  const versions = [row, other].map((source) => ({
    row: source,
    fieldTimes: getFieldTimes(tableName, source, createdAt),
  }));
  const lastCreatedRow = getCreationTime(other) > getCreationTime(row) ? other : row;
  const { fieldTimes, ...fields } = mergeFields(tableName, versions);
  // Even empty `fieldTimes` keep a joined row from counting as written whole in a merge by id.
  const needsFieldTimes = row.id || Object.keys(fieldTimes).length > 0;
  return patchRow(row, {
    ...fields,
    fieldTimes: needsFieldTimes ? fieldTimes : undefined,
    createdAt: lastCreatedRow.createdAt,
    updatedAt: Math.max(row.updatedAt, other.updatedAt),
  });
}

/**
 * Merges the fields of `duplicate`, which was created separately, into `row`. An edited field beats
 * one that was only created, and that beats one left at its default.
 */
export const mergeDuplicate = (tableName, row, duplicate) =>
  areEqual(row, duplicate) ? row : mergeRows(tableName, row, duplicate);

/**
 * Records the losing value as replaced, so that a disagreement is reported only once. That includes
 * an equal value that was typed at another time, which a third device may overrule.
 */
function mergeReplacedTimes(score, versions) {
  const isWinner = (version) =>
    version.value === score.value && getValueTime(version) === getValueTime(score);
  const times = versions.flatMap((version) => [
    ...(version.replacedTimes ?? []),
    ...(isWinner(version) ? [] : [getValueTime(version)]),
  ]);
  const replacedTimes = times.length > 0 ? listUnique(times).sort(compareValues) : undefined;
  return patchRow(score, { replacedTimes });
}

/** Merges two versions of one row. Returns `local` itself if they are equal. */
export function mergeVersions(tableName, local, incoming) {
  if (areEqual(local, incoming)) return local;
  if (!local.id) return mergeRows(tableName, local, incoming);

  // Two versions of a score can differ in their keys. See findMovedScoreScope.
  const order =
    incoming.updatedAt - local.updatedAt ||
    compareValues(joinKeyFields(tableName, incoming), joinKeyFields(tableName, local));
  const [older, newer] = order > 0 ? [local, incoming] : [incoming, local];
  // A placeholder has time 0, and none of its values may outlast the real row.
  if (older.updatedAt === 0 && newer.updatedAt > 0) return newer;
  if ([older, newer].every(isWrittenWhole)) {
    if (older.updatedAt < newer.updatedAt) return newer;
    return patchRow(mergeRows(tableName, newer, older), { fieldTimes: undefined });
  }

  const createdAt = Math.min(getCreationTime(older), getCreationTime(newer));
  const row = mergeRows(tableName, newer, older, createdAt);
  return tableName === 'scores' ? mergeReplacedTimes(row, [older, newer]) : row;
}

/** Replaces the elements of the set `name` by `resolveId(id)`, keeping the time of each. */
export function redirectSet(tableName, row, name, resolveId) {
  const version = { row, fieldTimes: getFieldTimes(tableName, row) };
  const knownIds = listKnownElements(version, name);
  if (knownIds.every((id) => resolveId(id) === id)) return row;

  const fieldTimes = { ...version.fieldTimes };
  const registers = new Map();
  for (const id of knownIds) {
    const register = readElement(version, name, id);
    registers.set(resolveId(id), pickRegister(register, registers.get(resolveId(id)) ?? register));
    delete fieldTimes[getElementKey(name, id)];
  }
  for (const [id, { time, priority }] of registers) {
    if (priority === PRIORITIES.edited) fieldTimes[getElementKey(name, id)] = time;
  }
  const ids = [...registers.keys()].filter((id) => registers.get(id).value);
  return patchRow(row, { [name]: ids.sort(), fieldTimes });
}
