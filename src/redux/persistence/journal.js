import { buildObject, listUnique, mapValues, MEET_TABLE_NAMES, sumValues } from '../../domain';
import { decodeMeet, encodeMeet } from './meetCodec';

/*
 * The journal holds what has changed since the meet documents were written, so that the cost of a
 * save does not depend on the size of its meet. Its document has one record per save:
 *
 *   [{ meetId, tables }]   `tables` has every row of the changed owners, encoded like a meet
 *
 * In memory a record is `{ meetId, text }`, so that a save encodes only its own. A change that does
 * not fit is a checkpoint: one commit writes the changed meets and an empty journal.
 */

// A higher limit makes each save write more characters, and a lower one makes more checkpoints.
const MAX_JOURNAL_LENGTH = 64000;
// A change to more owners is not worth encoding twice, as it would be if it did not fit.
export const MAX_RECORD_OWNER_COUNT = 25;

/** The keys that were added, removed or given another object. No two keys may share an object. */
export function listChangedKeys(previous, next) {
  if (previous === next) return [];
  // An immutable update keeps the key order, so most keys are ruled out without a look-up.
  const [previousKeys, nextKeys] = [previous, next].map(Object.keys);
  const [previousValues, nextValues] = [previous, next].map(Object.values);
  const keyCount = Math.max(previousKeys.length, nextKeys.length);
  const candidates = [];
  for (let index = 0; index < keyCount; index += 1) {
    if (previousValues[index] === nextValues[index]) continue;
    candidates.push(previousKeys[index], nextKeys[index]);
  }
  return listUnique(candidates).filter((key) => key !== undefined && previous[key] !== next[key]);
}

/** Returns the record that turns `previousIndex` into `nextIndex`, or null if none can. */
function buildRecord(previousIndex, nextIndex) {
  const [meetId, ...otherMeetIds] = listChangedKeys(previousIndex, nextIndex);
  const previous = previousIndex[meetId];
  const next = nextIndex[meetId];
  if (otherMeetIds.length > 0 || !previous || !next) return null;

  const ownerIds = listUnique(
    MEET_TABLE_NAMES.flatMap((name) => listChangedKeys(previous[name], next[name])),
  );
  const isRemoved = (ownerId) =>
    MEET_TABLE_NAMES.some((name) => ownerId in previous[name] && !(ownerId in next[name]));
  if (ownerIds.length > MAX_RECORD_OWNER_COUNT || ownerIds.some(isRemoved)) return null;

  const changedRows = mapValues(next, (rowsByOwner) =>
    buildObject(
      ownerIds.filter((ownerId) => ownerId in rowsByOwner),
      (ownerId) => rowsByOwner[ownerId],
    ),
  );
  return { meetId, text: JSON.stringify({ meetId, tables: encodeMeet(changedRows) }) };
}

/** Returns the journal with which `storedState` holds `meetIndex`. It is empty for a checkpoint. */
export function extendJournal({ journal = [], meetIndex: storedIndex = {} }, meetIndex) {
  if (meetIndex === storedIndex) return journal;
  const record = buildRecord(storedIndex, meetIndex);
  const records = record ? [...journal, record] : [];
  return sumValues(records.map(({ text }) => text.length)) <= MAX_JOURNAL_LENGTH ? records : [];
}

export const encodeJournal = (journal) => `[${journal.map(({ text }) => text).join()}]`;

/** Converts the parsed text of encodeJournal. Each record also gets its `meetRows`. */
export const decodeJournal = (records) =>
  records.map((record) => ({
    meetId: record.meetId,
    text: JSON.stringify(record),
    meetRows: decodeMeet(record.meetId, record.tables),
  }));

/** Applies a decoded `journal` to `meetIndex` in place. A meet whose document is damaged is absent. */
export function replayJournal(meetIndex, journal) {
  for (const { meetId, meetRows } of journal) {
    meetIndex[meetId] ??= mapValues(meetRows, () => ({}));
    for (const name of MEET_TABLE_NAMES) Object.assign(meetIndex[meetId][name], meetRows[name]);
  }
}
