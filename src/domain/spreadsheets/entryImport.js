import { createRow, getOwnedRows, getValueTime, isRemoved } from '../rows';
import { ALL_AROUND, buildEntryChanges, findEventRow } from '../scoring';
import { toNameKey } from '../text';

/**
 * A score that differs from the stored one becomes a second, slightly older score. The merge then
 * lists the two as a conflict, with the stored value chosen. A value that was set aside in an earlier
 * import is not offered again.
 */
function buildConflictingScores(fields, storedScores, context) {
  const { eventId, value } = fields;
  const isKnown = storedScores.some(
    (score) => score.eventId === eventId && score.value === value && !isRemoved(score),
  );
  if (isKnown) return [];
  const storedScore = findEventRow(storedScores, eventId);
  const { meetId, gymnastId } = storedScore;
  const now = Math.max(getValueTime(storedScore) - 1, 0);
  return [createRow('scores', { meetId, gymnastId, ...fields }, { ...context, now })];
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
  const { entry, meetRows } = target;
  const fields = buildEntryFields(source, entry, session);
  if (source.row.rank && isOfficial(ALL_AROUND)) fields.officialRank = source.row.rank;
  const edit = { fields, values: {}, scoreFields: {}, routineFields: {} };
  const conflictingFields = [];

  for (const routine of source.routines) {
    const { eventId, value, rank } = routine;
    const storedValue = entry.values[eventId];
    const officialRank = rank && isOfficial(eventId) ? rank : undefined;
    const routineFields = buildRoutineFields(routine, storedValue !== undefined);
    if (routineFields) edit.routineFields[eventId] = routineFields;

    if (value !== undefined && storedValue !== undefined && value !== storedValue) {
      conflictingFields.push({ eventId, value, officialRank });
      continue;
    }
    if (value !== undefined) edit.values[eventId] = value;
    if (officialRank) edit.scoreFields[eventId] = { officialRank };
  }

  const changes = buildEntryChanges(target, edit, context);
  const conflictingScores = conflictingFields.flatMap((scoreFields) =>
    buildConflictingScores(scoreFields, getOwnedRows(meetRows, 'scores', entry.id), context),
  );
  return { ...changes, scores: [...changes.scores, ...conflictingScores] };
}
