import { groupBy } from '../../domain';

/*
 * The scores of one meet are stored as JSON arrays, with the shared ids written once:
 *
 *   [[gymnastId, teamId, levelId, [[id, eventId, value, updatedAt, deleted (0 or 1)], ...]], ...]
 */

// A save changes one gymnast's array, so the text of all others in the meet is reused.
const encodedTextCache = new WeakMap();

function encodeGroup(scores) {
  const { gymnastId, teamId, levelId } = scores[0];
  const rows = scores.map((score) => [
    score.id,
    score.eventId,
    score.value,
    score.updatedAt,
    Number(score.deleted),
  ]);
  return JSON.stringify([gymnastId, teamId, levelId, rows]);
}

function encodeGymnastScores(scores) {
  let text = encodedTextCache.get(scores);
  if (!text) {
    const groups = groupBy(scores, (score) => `${score.teamId}/${score.levelId}`);
    text = [...groups.values()].map(encodeGroup).join(',');
    encodedTextCache.set(scores, text);
  }
  return text;
}

export const encodeMeetScores = (meetScores) =>
  `[${Object.values(meetScores).map(encodeGymnastScores).join(',')}]`;

export function decodeMeetScores(meetId, text) {
  const meetScores = {};
  for (const [gymnastId, teamId, levelId, rows] of JSON.parse(text)) {
    const scores = (meetScores[gymnastId] ??= []);
    // Destructuring would create an iterator per score, which is slow without a JIT.
    for (const row of rows) {
      scores.push({
        id: row[0],
        meetId,
        gymnastId,
        eventId: row[1],
        teamId,
        levelId,
        value: row[2],
        updatedAt: row[3],
        deleted: row[4] === 1,
      });
    }
  }
  return meetScores;
}
