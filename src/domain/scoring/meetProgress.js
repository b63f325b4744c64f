import { weakMapMemoize } from 'reselect';
import { buildObject, groupBy, sumValues } from '../collections';
import { getOwnedRows, isLive, listMeetRows } from '../rows';
import { getGroup, getRoutineLevelId } from './groups';
import { groupEventsByGender } from './meetEvents';
import { hasScore, isCounted, isInLineup, isPending } from './routines';
import { listRosterlessTeamIds, listTeamRecords } from './teamRecords';

const isContested = (routine) => routine.isRequired || hasScore(routine) || isInLineup(routine);

/** True if `routine` is still to be scored. A typed team total stands for all routines on its event. */
const isAwaited = (routine, entry, sheet) =>
  isPending(routine, entry, sheet) &&
  !getOwnedRows(sheet.meetRows, 'teamTotals', routine.teamId).some(
    (row) => isLive(row) && row.eventId === routine.event.id && row.gender === entry.gymnast.gender,
  );

/** A borrowed routine matches the team that it counts for. A null filter matches every routine. */
export const matchesRoutineFilters = (routine, entry, sheet, { teamId, levelId }) =>
  (!teamId || routine.teamId === teamId) &&
  (!levelId || getRoutineLevelId(routine, entry, sheet) === levelId);

/**
 * Returns `{ event, scoredCount, expectedCount, bestValue, isContested }` for each event with a routine
 * that matches `filters`. An optional event is not contested until it has a score or a line-up.
 */
export function listEventProgress(sheet, filters = {}) {
  const progressByEvent = new Map();
  for (const entry of sheet.entries) {
    for (const routine of entry.routines) {
      if (!matchesRoutineFilters(routine, entry, sheet, filters)) continue;
      const { event } = routine;
      if (!progressByEvent.has(event)) {
        progressByEvent.set(event, {
          event,
          scoredCount: 0,
          expectedCount: 0,
          bestValue: null,
          isContested: false,
        });
      }
      const progress = progressByEvent.get(event);
      if (hasScore(routine)) progress.scoredCount += 1;
      if (hasScore(routine) || isAwaited(routine, entry, sheet)) progress.expectedCount += 1;
      if (isCounted(routine)) progress.bestValue = Math.max(progress.bestValue ?? 0, routine.value);
      progress.isContested ||= isContested(routine);
    }
  }
  return groupEventsByGender(sheet.events.filter((event) => progressByEvent.has(event))).map(
    (event) => progressByEvent.get(event),
  );
}

export function computeMeetProgress(sheet) {
  const eventProgress = listEventProgress(sheet).filter((progress) => progress.isContested);
  return {
    scoredCount: sumValues(eventProgress.map((progress) => progress.scoredCount)),
    expectedCount: sumValues(eventProgress.map((progress) => progress.expectedCount)),
  };
}

/** Optional events count only in a line-up. */
const isOutstanding = (routine, entry, sheet) =>
  isAwaited(routine, entry, sheet) && isContested(routine);

export const listPendingRoutines = (entry, sheet) =>
  entry.routines.filter((routine) => isOutstanding(routine, entry, sheet));

const hasPendingRoutine = (entry, sheet) =>
  entry.routines.some((routine) => isOutstanding(routine, entry, sheet));

/**
 * Returns a predicate for the entries that are presumed not to compete: they have no score and are
 * in no line-up, although their group has started and their team has its top N without them. In a
 * hosted meet absences are recorded, so none is presumed.
 */
function createNoShowPredicate({ meet, scoredEntries }) {
  if (meet.isHosted) return () => false;
  const getTeamKey = (entry) => `${entry.teamId}/${entry.gymnast.gender}`;
  const scoredEntriesByTeam = groupBy(scoredEntries, getTeamKey);
  const startedGroupKeys = new Set(scoredEntries.map((entry) => getGroup(meet, entry).key));
  return (entry) =>
    !entry.hasScores &&
    !entry.routines.some(isInLineup) &&
    startedGroupKeys.has(getGroup(meet, entry).key) &&
    (scoredEntriesByTeam.get(getTeamKey(entry)) ?? []).length >= meet.topN;
}

/** The teams with neither gymnasts nor typed totals. A hosted meet awaits only its entries. */
export function listAwaitedTeamIds(sheet) {
  if (sheet.meet.isHosted) return [];
  return listRosterlessTeamIds(sheet).filter(
    (teamId) => !listTeamRecords(sheet).some((record) => record.teamId === teamId),
  );
}

/** True if a team without gymnasts has typed totals, but not on every required event. */
function hasPartialTotals(teamId, sheet) {
  const lacksTotal = ({ gender, teamTotals }) =>
    sheet.meetEvents[gender].some(
      ({ event, isRequired }) => isRequired && !teamTotals.some((row) => row.eventId === event.id),
    );
  return listTeamRecords(sheet).some((record) => record.teamId === teamId && lacksTotal(record));
}

const isAwaitingResults = weakMapMemoize((sheet) => {
  const isNoShow = createNoShowPredicate(sheet);
  return (
    sheet.entries.some((entry) => hasPendingRoutine(entry, sheet) && !isNoShow(entry)) ||
    listAwaitedTeamIds(sheet).length > 0 ||
    listRosterlessTeamIds(sheet).some((teamId) => hasPartialTotals(teamId, sheet))
  );
});

/** True once the meet has a score or a typed total. */
export const hasMeetStarted = (sheet) =>
  sheet.scoredEntries.length > 0 || listMeetRows(sheet.meetRows, 'teamTotals').some(isLive);

/** A meet is over once its day has passed, or no score or typed total is still to come. */
export const isMeetInProgress = (sheet, today) =>
  sheet.meet.date >= today && isAwaitingResults(sheet);

export const countPendingRoutines = weakMapMemoize((sheet) =>
  sumValues(sheet.entries.map((entry) => listPendingRoutines(entry, sheet).length)),
);

/**
 * Returns the EntryEdits, by gymnast id, after which no routine is pending: a gymnast without a score
 * is absent, and any other scratches what she has left.
 */
export function buildFinishingEdits(sheet) {
  const edits = {};
  for (const entry of sheet.entries) {
    const eventIds = listPendingRoutines(entry, sheet).map((routine) => routine.event.id);
    if (eventIds.length === 0) continue;
    edits[entry.id] = entry.hasScores
      ? { routineFields: buildObject(eventIds, () => ({ isScratched: true })) }
      : { fields: { isAbsent: true } };
  }
  return edits;
}

export const isAwaitingFirstScore = (entry, sheet) =>
  !entry.hasScores && hasPendingRoutine(entry, sheet);

export const groupEntriesByStatus = (sheet, entries) => ({
  unscored: entries.filter((entry) => isAwaitingFirstScore(entry, sheet)),
  partial: entries.filter((entry) => entry.hasScores && hasPendingRoutine(entry, sheet)),
  all: entries,
});
