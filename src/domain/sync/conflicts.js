import { buildMap, buildMapById } from '../collections';
import { getValueTime, isLive, isRemoved } from '../rows';
import { getChangeId } from './diff';
import { redirectRows } from './joins';
import { compareScoreTimes } from './supersededScores';

/** True if the value of `later` replaced that of `earlier`. Both are versions of one score. */
function isSuccessor(later, earlier) {
  // A version without a history comes from a file that does not record one.
  const { replacedTimes = [Infinity] } = later;
  const time = getValueTime(earlier);
  return time <= replacedTimes[0] || replacedTimes.includes(time);
}

const holdsValue = (scoresById, score) => scoresById.get(score.id)?.value === score.value;

/**
 * Returns `{ id, local, incoming, defaultSide }` for each routine on which the two datasets show
 * different values, neither of which was typed over the other or chosen in an earlier merge. `local`
 * and `incoming` are the scores, and `defaultSide` names the one that `merged` shows.
 */
export function listConflicts({ local, incoming, merged }, redirects) {
  if (local.scores.length === 0) return [];
  const [localScores, incomingScores, mergedScores] = [local, incoming, merged].map(({ scores }) =>
    buildMapById(redirectRows('scores', scores, redirects)),
  );
  const getId = (score) => getChangeId('scores', score, redirects);
  const isCleared = (score) => isRemoved(mergedScores.get(score.id));
  const indexLiveScores = (scoresById) => buildMap([...scoresById.values()].filter(isLive), getId);

  function isConflict(localScore, incomingScore) {
    const scores = [localScore, incomingScore];
    if (!localScore || localScore.value === incomingScore.value) return false;
    if (scores.every(isCleared)) return false;
    if (localScore.id !== incomingScore.id) {
      return (
        !holdsValue(localScores, incomingScore) &&
        !holdsValue(incomingScores, localScore) &&
        scores.every((score) => holdsValue(mergedScores, score))
      );
    }
    const [earlier, later] = scores.sort(compareScoreTimes);
    return !isSuccessor(later, earlier);
  }

  function getShownSide(localScore, incomingScore) {
    if (isCleared(incomingScore)) return 'local';
    return isCleared(localScore) || compareScoreTimes(incomingScore, localScore) > 0
      ? 'incoming'
      : 'local';
  }

  const liveLocalScores = indexLiveScores(localScores);
  return [...indexLiveScores(incomingScores)]
    .filter(([id, score]) => isConflict(liveLocalScores.get(id), score))
    .map(([id, score]) => ({
      id,
      local: liveLocalScores.get(id),
      incoming: score,
      defaultSide: getShownSide(liveLocalScores.get(id), score),
    }));
}
