import { groupBy, mapItems } from '../collections';
import { getValueTime, isRemoved, patchRow } from '../rows';
import { compareValues } from '../text';

/** Positive if the value of `left` is the later one. The order is total. */
export const compareScoreTimes = (left, right) =>
  getValueTime(left) - getValueTime(right) ||
  left.value - right.value ||
  compareValues(left.id, right.id);

function listSupersededScores(meetScores) {
  const latestScores = new Map();
  const supersededScores = [];
  for (const score of meetScores) {
    if (isRemoved(score)) continue;
    const key = `${score.gymnastId}/${score.eventId}`;
    const other = latestScores.get(key);
    const isLatest = !other || compareScoreTimes(score, other) > 0;
    if (isLatest) latestScores.set(key, score);
    if (other) supersededScores.push(isLatest ? other : score);
  }
  return supersededScores;
}

/**
 * Leaves one live score per routine: the one with the latest value. Each merge decides this anew and
 * changes no time, so a superseded score shows again once the later one is cleared elsewhere.
 */
export function markSupersededScores(scores) {
  // Meet by meet, so that the keys of all scores are never in memory at once.
  const scoresByMeet = groupBy(scores, (score) => score.meetId);
  const supersededScores = new Set([...scoresByMeet.values()].flatMap(listSupersededScores));
  return mapItems(scores, (score) => {
    const isSuperseded = supersededScores.has(score) || undefined;
    return isSuperseded === score.isSuperseded ? score : patchRow(score, { isSuperseded });
  });
}
