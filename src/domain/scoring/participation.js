import { listUnique } from '../collections';
import { isLive } from '../rows';
import { findEntryRow } from './entries';

/** Returns `{ meet, gymnasts: [{ id, teamId }] }` for each of `meets` that has a score. */
export const listParticipation = (meets, meetIndex) =>
  meets
    .map((meet) => ({
      meet,
      gymnasts: Object.entries(meetIndex[meet.id]?.scores ?? {})
        .filter(([, scores]) => scores.some(isLive))
        .map(([id]) => ({ id, teamId: findEntryRow(meetIndex[meet.id], id).teamId })),
    }))
    .filter(({ gymnasts }) => gymnasts.length > 0);

/** Keeps the gymnasts that satisfy `predicate`, and the meets that have any. */
const filterParticipation = (participation, predicate) =>
  participation
    .map(({ meet, gymnasts }) => ({ meet, gymnasts: gymnasts.filter(predicate) }))
    .filter(({ gymnasts }) => gymnasts.length > 0);

/** Keeps the given gymnasts and meets and, if there are `teamIds`, only the entries for those teams. */
export function pickParticipation(participation, { gymnastIds, meetIds, teamIds }) {
  const gymnastIdSet = new Set(gymnastIds);
  const meetIdSet = new Set(meetIds);
  return filterParticipation(
    participation.filter(({ meet }) => meetIdSet.has(meet.id)),
    ({ id, teamId }) => gymnastIdSet.has(id) && (!teamIds || teamIds.includes(teamId)),
  );
}

export const listParticipantIds = (participation) =>
  listUnique(participation.flatMap(({ gymnasts }) => gymnasts.map(({ id }) => id)));
