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
