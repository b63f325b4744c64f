import { isLive, pickNewerRow } from '../rows';
import { ALL_AROUND, computeAllAround, isEventForGender } from './allAround';

/**
 * The team and level that `gymnast` competed for in a meet: those of her live `scores`, or her
 * current ones if there is none. If scores from two devices disagree, the newest decides.
 */
export function getAffiliation(gymnast, scores) {
  const liveScores = scores.filter(isLive);
  const [source = gymnast] = liveScores;
  const isConsistent = liveScores.every(
    (score) => score.teamId === source.teamId && score.levelId === source.levelId,
  );
  const { teamId, levelId } = isConsistent ? source : liveScores.reduce(pickNewerRow);
  return { teamId, levelId };
}

export function getScoreValues(scores) {
  const values = {};
  for (const score of scores) {
    if (isLive(score)) values[score.eventId] = score.value;
  }
  return values;
}

/** An entry is the result of one gymnast in one meet. */
export function buildEntry(gymnast, scores, contestedEvents) {
  const values = getScoreValues(scores);
  const { teamId, levelId } = getAffiliation(gymnast, scores);
  return {
    id: gymnast.id,
    gymnast,
    teamId,
    levelId,
    values,
    hasScores: scores.some(isLive),
    allAround: computeAllAround(values, gymnast.gender, contestedEvents),
  };
}

/** `columnId` is an event id or ALL_AROUND. Returns null if there is no score. */
export const getEntryValue = (entry, columnId) =>
  columnId === ALL_AROUND ? entry.allAround.total : (entry.values[columnId] ?? null);

/** A filter that is null or omitted matches every entry. */
export const filterEntries = (entries, { teamId, levelId, gender }) =>
  entries.filter(
    (entry) =>
      (!teamId || entry.teamId === teamId) &&
      (!levelId || entry.levelId === levelId) &&
      (!gender || entry.gymnast.gender === gender),
  );

/**
 * A division is the set of scored entries that are ranked together: one gender, at `levelId` or
 * at all levels if that is null.
 */
export function buildDivision(sheet, gender, levelId) {
  const entries = filterEntries(sheet.scoredEntries, { gender, levelId });
  return {
    gender,
    entries,
    events: sheet.contestedEvents.filter(
      (event) =>
        (event.inAllAround && isEventForGender(event, gender)) ||
        entries.some((entry) => event.id in entry.values),
    ),
    hasMixedLevels: entries.some((entry) => entry.levelId !== entries[0].levelId),
  };
}
