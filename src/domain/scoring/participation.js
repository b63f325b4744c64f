import { listUnique } from '../collections';
import { isLive } from '../rows';
import { getAffiliation } from './entries';

/** Returns `{ meet, gymnasts: [{ id, teamId, levelId }] }` for each of `meets` that has a score. */
export const listParticipation = (meets, gymnastsById, scoreIndex) =>
  meets
    .map((meet) => ({
      meet,
      gymnasts: Object.entries(scoreIndex[meet.id] ?? {})
        .filter(([, scores]) => scores.some(isLive))
        .map(([id, scores]) => ({ id, ...getAffiliation(gymnastsById[id], scores) })),
    }))
    .filter(({ gymnasts }) => gymnasts.length > 0);

/** Keeps the gymnasts that satisfy `predicate`, and the meets that have any. */
export const filterParticipation = (participation, predicate) =>
  participation
    .map(({ meet, gymnasts }) => ({ meet, gymnasts: gymnasts.filter(predicate) }))
    .filter(({ gymnasts }) => gymnasts.length > 0);

export const listParticipantIds = (participation) =>
  listUnique(participation.flatMap(({ gymnasts }) => gymnasts.map(({ id }) => id)));
