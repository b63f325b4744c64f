import { sumValues } from '../collections';
import { groupEventsByGender } from './meetEvents';
import { findRoutine, hasScore, isExpected, isInLineup, isPending } from './routines';

export const listEventEntries = (entries, event) =>
  entries.filter((entry) => findRoutine(entry, event.id));

const isContested = (routine) => routine.isRequired || hasScore(routine) || isInLineup(routine);

/**
 * Returns `{ event, scoredCount, expectedCount, isContested }` for each event on the score sheet of
 * any of `entries`. An optional event is not contested until it has a score or a line-up.
 */
export function listEventProgress(sheet, entries = sheet.entries) {
  const progressByEvent = new Map();
  for (const entry of entries) {
    for (const routine of entry.routines) {
      const { event } = routine;
      if (!progressByEvent.has(event)) {
        progressByEvent.set(event, { event, scoredCount: 0, expectedCount: 0, isContested: false });
      }
      const progress = progressByEvent.get(event);
      if (hasScore(routine)) progress.scoredCount += 1;
      if (isExpected(routine, entry, sheet)) progress.expectedCount += 1;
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

/** A meet is over once its day has passed or every expected routine has a score. */
export function isMeetInProgress(sheet, today) {
  if (sheet.meet.date < today) return false;
  const { scoredCount, expectedCount } = computeMeetProgress(sheet);
  return scoredCount < expectedCount;
}

/** The routines that `entry` still has to perform. Optional events count only in a line-up. */
export const listPendingRoutines = (entry, sheet) =>
  entry.routines.filter((routine) => isPending(routine, entry, sheet) && isContested(routine));

export function groupEntriesByStatus(sheet, entries) {
  const pendingEntries = entries.filter((entry) => listPendingRoutines(entry, sheet).length > 0);
  return {
    unscored: pendingEntries.filter((entry) => !entry.hasScores),
    partial: pendingEntries.filter((entry) => entry.hasScores),
    all: entries,
  };
}
