// A score index is { [meetId]: meetScores }, and meetScores is { [gymnastId]: Score[] }.

export function buildScoreIndex(scores) {
  const scoreIndex = {};
  for (const score of scores) {
    const meetScores = (scoreIndex[score.meetId] ??= {});
    (meetScores[score.gymnastId] ??= []).push(score);
  }
  return scoreIndex;
}

export const listMeetScores = (meetScores = {}) => Object.values(meetScores).flat();

export const listAllScores = (scoreIndex) =>
  Object.values(scoreIndex).flatMap((meetScores) => listMeetScores(meetScores));

/** Copies only the meets and gymnasts that `scores` belong to. */
export function upsertScores(scoreIndex, scores) {
  const nextIndex = { ...scoreIndex };
  for (const [meetId, changedScores] of Object.entries(buildScoreIndex(scores))) {
    const meetScores = { ...scoreIndex[meetId] };
    for (const [gymnastId, changedRows] of Object.entries(changedScores)) {
      const unchangedRows = (meetScores[gymnastId] ?? []).filter(
        (row) => !changedRows.some((changedRow) => changedRow.id === row.id),
      );
      meetScores[gymnastId] = [...unchangedRows, ...changedRows];
    }
    nextIndex[meetId] = meetScores;
  }
  return nextIndex;
}

/** Indexes `scores`, reusing each unchanged meet of `previousIndex` so that it is not rewritten. */
export function rebuildScoreIndex(previousIndex, scores) {
  const nextIndex = buildScoreIndex(scores);
  for (const [meetId, meetScores] of Object.entries(nextIndex)) {
    const previousRows = new Set(listMeetScores(previousIndex[meetId]));
    const nextRows = listMeetScores(meetScores);
    if (nextRows.length === previousRows.size && nextRows.every((row) => previousRows.has(row))) {
      nextIndex[meetId] = previousIndex[meetId];
    }
  }
  return nextIndex;
}
