import { listUnique } from '../collections';
import { findRoutine } from '../scoring';
import { listRoutineItems, splitTeamRoutines } from '../scoring/lineups';

/**
 * Returns `{ [gymnastId]: EntryEdit }` for `assignments` (`[{ gymnastId, eventId, routine }]`). Each
 * gives one gymnast, on one event, the score of `routine`, or clears hers if `routine` has none.
 */
export function buildScoreAssignmentEdits(assignments) {
  const edits = {};
  for (const { gymnastId, eventId, routine } of assignments) {
    edits[gymnastId] ??= { values: {}, scoreFields: {} };
    edits[gymnastId].values[eventId] = routine.value;
    edits[gymnastId].scoreFields[eventId] = {
      calculation: routine.calculation ?? null,
      officialRank: routine.officialRank ?? null,
    };
  }
  return edits;
}

/**
 * The ids of the gymnasts to whom `entry` can give her score on `eventId`, the likeliest first: the
 * line-up of the team that it counts for, then that team's reserves, and then everyone else.
 */
export function listMoveTargetIds(sheet, entry, eventId) {
  const { teamId } = findRoutine(entry, eventId);
  const { lineup, reserves } = splitTeamRoutines(sheet, {
    teamId,
    gender: entry.gymnast.gender,
    eventId,
  });
  const items = [...lineup, ...reserves, ...listRoutineItems(sheet, eventId)];
  return listUnique(items.map(({ id }) => id)).filter((id) => id !== entry.id);
}
