import { createRow, getOwnedRows, getValueTime, isRemoved } from '../rows';
import { ALL_AROUND, buildEntryChanges, findEventRow } from '../scoring';
import { toNameKey } from '../text';

/**
 * A score that differs from the stored one becomes a second, slightly older score. The merge then
 * lists the two as a conflict, with the stored value chosen. A value that was set aside in an earlier
 * import is not offered again.
 */
function createConflictingScore(fields, storedScores, context) {
  const { eventId, value } = fields;
  const isKnown = storedScores.some(
    (score) => score.eventId === eventId && score.value === value && !isRemoved(score),
  );
  if (isKnown) return undefined;
  const now = Math.max(getValueTime(findEventRow(storedScores, eventId)) - 1, 0);
  return createRow('scores', fields, { ...context, now });
}

function buildEntryFields({ row, teamId }, entry, session) {
  const isNewDivision = row.division && toNameKey(row.division) !== toNameKey(entry.division ?? '');
  return {
    ...(row.team && { teamId }),
    ...(row.level && { levelId: session.findOrCreateLevel(row.level).id }),
    ...(isNewDivision && { division: row.division }),
    ...(row.number && { number: row.number }),
  };
}

function buildRoutineFields({ order, isExhibition, isScratched, teamId }, hasStoredScore) {
  const fields = {
    ...(order && { order }),
    ...(isExhibition && { isExhibition }),
    ...(isScratched && !hasStoredScore && { isScratched }),
    ...(teamId && { teamId }),
  };
  return Object.keys(fields).length > 0 ? fields : undefined;
}

/**
 * Returns the changes that record `source` (`{ row, teamId, routines }`, each routine with its
 * `eventId`) in `target.entry`. A rank is stored only if `isOfficial(columnId)`.
 */
export function importEntry(source, target, { session, context, isOfficial }) {
  const { meet, meetRows, entry } = target;
  const fields = buildEntryFields(source, entry, session);
  if (source.row.rank && isOfficial(ALL_AROUND)) fields.officialRank = source.row.rank;
  const edit = { fields, values: {}, scoreFields: {}, routineFields: {} };
  const storedScores = getOwnedRows(meetRows, 'scores', entry.id);
  const newScores = [];

  for (const routine of source.routines) {
    const { eventId, value, rank } = routine;
    const storedValue = entry.values[eventId];
    const officialRank = rank && isOfficial(eventId) ? rank : undefined;
    const routineFields = buildRoutineFields(routine, storedValue !== undefined);
    if (routineFields) edit.routineFields[eventId] = routineFields;

    const scoreFields = { meetId: meet.id, gymnastId: entry.id, eventId, value, officialRank };
    if (value !== undefined && !entry.isStored) {
      // A new entry has no scratch or absence for buildEntryChanges to clear, and this is quicker.
      newScores.push(createRow('scores', scoreFields, context));
    } else if (value !== undefined && storedValue !== undefined && value !== storedValue) {
      newScores.push(createConflictingScore(scoreFields, storedScores, context));
    } else {
      if (value !== undefined) edit.values[eventId] = value;
      if (officialRank) edit.scoreFields[eventId] = { officialRank };
    }
  }

  const changes = buildEntryChanges(target, edit, context);
  return { ...changes, scores: [...changes.scores, ...newScores.filter(Boolean)] };
}
