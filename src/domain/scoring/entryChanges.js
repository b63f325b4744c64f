import areEqual from 'fast-deep-equal';
import { buildObject } from '../collections';
import {
  createRow,
  getOwnedRows,
  getValueTime,
  isLive,
  isRemoved,
  listMeetRows,
  NOT_REMOVED,
  patchRow,
  removeRow,
  stampFields,
  updateRow,
} from '../rows';
import { getRowKey, TABLES } from '../tables';
import { findEventRow } from './entries';
import { buildExpectedEventRows } from './meetEvents';

/**
 * A change to what a meet records about one gymnast. Whatever it omits is left as it is.
 *
 * @typedef {object} EntryEdit
 * @property {object} [fields] Fields of her entry row. An empty object only stores that row.
 * @property {Record<string, number | null>} [values] Scores by event id. Null clears one.
 * @property {Record<string, object>} [scoreFields] `calculation` and `officialRank` by event id. A
 *   new value drops the stored calculation unless it comes with one.
 * @property {Record<string, object>} [routineFields] Fields of her routine rows by event id.
 */

/** Stamps the value and its calculation together, and records the value that they replace. */
export function replaceScoreValue(score, { value, calculation }, context) {
  return patchRow(stampFields('scores', score, { value, calculation, ...NOT_REMOVED }, context), {
    replacedTimes: [...(score.replacedTimes ?? []), getValueTime(score)],
  });
}

function buildScoreRows(key, storedScores, value, fields, context) {
  // Superseded scores are cleared too, or the next merge would show one of them.
  if (value === null) {
    return storedScores
      .filter((score) => score.eventId === key.eventId && !isRemoved(score))
      .map((score) => removeRow('scores', score, context));
  }
  const score = findEventRow(storedScores, key.eventId);
  if (!score) {
    return value === undefined ? [] : [createRow('scores', { ...key, value, ...fields }, context)];
  }
  const nextFields = { value: value ?? score.value, calculation: score.calculation, ...fields };
  const keepsValue =
    nextFields.value === score.value &&
    areEqual(nextFields.calculation ?? null, score.calculation ?? null);
  const revaluedScore = keepsValue
    ? score
    : replaceScoreValue(score, { value: nextFields.value, ...fields }, context);
  const updatedScore = updateRow('scores', revaluedScore, fields, context);
  return updatedScore === score ? [] : [updatedScore];
}

/**
 * Returns the row to write, if any, to give `fields` to a row that may be missing or deleted. It is
 * created first and then edited, so that only `fields` beat another device's edits in a merge.
 */
function buildKeyedRows(tableName, storedRow, initialFields, fields, context) {
  const row = storedRow ?? createRow(tableName, initialFields, context);
  const updatedRow = updateRow(tableName, row, fields, context);
  return updatedRow === row ? [] : [updatedRow];
}

function buildEntryRows(key, storedRow, affiliation, fields, context) {
  if (!storedRow) {
    return [
      updateRow(
        'entries',
        createRow('entries', { ...key, ...affiliation }, context),
        fields,
        context,
      ),
    ];
  }
  const allFields = isLive(storedRow) ? fields : { ...affiliation, ...fields };
  return buildKeyedRows('entries', storedRow, key, allFields, context);
}

/** Returns the changes that apply an EntryEdit to `entry`, an Entry of `meet`. */
export function buildEntryChanges({ meet, meetRows, events, entry }, edit, context) {
  const { fields, values = {}, scoreFields = {}, routineFields = {} } = edit;
  const key = { meetId: meet.id, gymnastId: entry.id };
  const getStoredRows = (tableName) => getOwnedRows(meetRows, tableName, entry.id);

  const scores = Object.keys({ ...values, ...scoreFields }).flatMap((eventId) =>
    buildScoreRows(
      { ...key, eventId },
      getStoredRows('scores'),
      values[eventId],
      scoreFields[eventId] ?? {},
      context,
    ),
  );
  const scoredEventIds = scores
    .filter((score) => isLive(score) && !(score.eventId in entry.values))
    .map((score) => score.eventId);
  const hasNewScore = scoredEventIds.length > 0;

  const routines = [...new Set([...Object.keys(routineFields), ...scoredEventIds])].flatMap(
    (eventId) =>
      buildKeyedRows(
        'routines',
        getStoredRows('routines').find((row) => row.eventId === eventId),
        { ...key, eventId },
        {
          ...routineFields[eventId],
          ...(scoredEventIds.includes(eventId) && { isScratched: false }),
        },
        context,
      ),
  );

  const needsEntry = fields || routines.length > 0 || scores.some(isLive);
  if (!needsEntry) return { scores };

  const entries = buildEntryRows(
    key,
    getStoredRows('entries')[0],
    { teamId: entry.teamId, levelId: entry.levelId },
    { ...fields, ...(hasNewScore && { isAbsent: false }) },
    context,
  );
  const storedRows = listMeetRows(meetRows, 'expectedEvents');
  const expectedEvents = hasNewScore
    ? buildExpectedEventRows({ meet, events, storedRows, scoredEventIds })
    : [];
  return { scores, routines, entries, expectedEvents };
}

/** A later edit undeletes the same entry or routine row, which must not bring its old values back. */
function removeOwnedRow(tableName, row, context) {
  const { fields, visibleNames } = TABLES[tableName];
  const blankFields = buildObject(
    visibleNames.filter((name) => fields[name].isOptional),
    () => null,
  );
  return removeRow(tableName, updateRow(tableName, row, blankFields, context), context);
}

/** The change set that reverts `changes`: each row as in `previousMeetRows`, or removed if it is new. */
export const buildEntryUndoRows = (previousMeetRows, changes, context) =>
  buildObject(['scores', 'routines', 'entries'], (tableName) =>
    changes[tableName].map(
      (row) =>
        getOwnedRows(previousMeetRows, tableName, row.gymnastId).find(
          (previousRow) => getRowKey(tableName, previousRow) === getRowKey(tableName, row),
        ) ?? removeOwnedRow(tableName, row, context),
    ),
  );

/** Takes gymnasts who have no score out of a meet, with their routines. */
export function buildEntryRemovalChanges(meetRows, gymnastIds, context) {
  return buildObject(['entries', 'routines'], (tableName) =>
    gymnastIds
      .flatMap((id) => getOwnedRows(meetRows, tableName, id))
      .filter(isLive)
      .map((row) => removeOwnedRow(tableName, row, context)),
  );
}
