import { groupBy, mapItems } from '../collections';
import { getValueTime, isRemoved, patchRow } from '../rows';
import { compareValues } from '../text';

/** Positive if the value of `left` is the later one. The order is total. */
export const compareScoreTimes = (left, right) =>
  getValueTime(left) - getValueTime(right) ||
  left.value - right.value ||
  compareValues(left.id, right.id);

/** `eventScores` are those of one event in one meet. */
function listSupersededScores(eventScores) {
  const latestScores = new Map();
  const supersededScores = [];
  for (const score of eventScores) {
    if (isRemoved(score)) continue;
    const other = latestScores.get(score.gymnastId);
    const isLatest = !other || compareScoreTimes(score, other) > 0;
    if (isLatest) latestScores.set(score.gymnastId, score);
    if (other) supersededScores.push(isLatest ? other : score);
  }
  return supersededScores;
}

/**
 * Leaves one live score per routine: the one with the latest value. Each merge decides this anew and
 * changes no time, so a superseded score shows again once the later one is cleared elsewhere.
 */
export function markSupersededScores(scores) {
  // Nested groups are quicker than building a key string for each score.
  const supersededScores = new Set(
    [...groupBy(scores, (score) => score.meetId).values()]
      .flatMap((meetScores) => [...groupBy(meetScores, (score) => score.eventId).values()])
      .flatMap(listSupersededScores),
  );
  return mapItems(scores, (score) => {
    const isSuperseded = supersededScores.has(score) || undefined;
    return isSuperseded === score.isSuperseded ? score : patchRow(score, { isSuperseded });
  });
}
