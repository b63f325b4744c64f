import { isLive, updateRow } from '../rows';
import { getAffiliation } from './entries';

function getUpdatedFields(value, affiliation) {
  if (value === null) return { deleted: true };
  return value === undefined ? { ...affiliation } : { ...affiliation, value };
}

/**
 * Returns the changes that save `values` for one gymnast in one meet, given her stored `scores`.
 * In `values`, null clears an event's score and an omitted event is left as it is. The optional
 * `affiliation` (`{ teamId, levelId }`) corrects every live score.
 */
export function buildScoreChanges({ meet, gymnast, scores, values, affiliation }, context) {
  const liveScores = scores.filter(isLive);
  const { teamId, levelId } = affiliation ?? getAffiliation(gymnast, scores);

  const updatedScores = liveScores
    .map((score) => updateRow(score, getUpdatedFields(values[score.eventId], affiliation), context))
    .filter((score) => !liveScores.includes(score));

  const newScores = Object.entries(values)
    .filter(([, value]) => value !== null)
    .filter(([eventId]) => !liveScores.some((score) => score.eventId === eventId))
    .map(([eventId, value]) =>
      createScore(
        { meetId: meet.id, gymnastId: gymnast.id, eventId, teamId, levelId, value },
        context,
      ),
    );

  const changedScores = [...updatedScores, ...newScores];
  const isTeamMissing = changedScores.some(isLive) && !meet.teamIds.includes(teamId);
  return {
    scores: changedScores,
    meets: isTeamMissing ? [updateRow(meet, { teamIds: [...meet.teamIds, teamId] }, context)] : [],
  };
}

/** Unlike other rows, a score has no `createdAt`. */
const createScore = (fields, context) => ({
  id: context.createId(),
  ...fields,
  updatedAt: context.now,
  deleted: false,
});
