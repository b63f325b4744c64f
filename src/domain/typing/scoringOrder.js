import { groupBy } from '../collections';
import { getOwnedRows, getValueTime } from '../rows';
import { findEventRow, hasScore, isInLineup, isPending, sortByValue } from '../scoring';
import { findGymnastSection } from './eventSections';

// Where the scoring screens go next. `sections` are the EventSections of one event, and `allSections`
// those of every event, in event order.

const findPendingItem = (items, sheet) =>
  items.find(({ routine, entry }) => isPending(routine, entry, sheet));

const isStarted = (section) => section.items.some(({ routine }) => hasScore(routine));

/** The routine that is up in `section`. In a line-up, one that was skipped comes last. */
function findOpenItem({ items, hasLineup }, sheet) {
  const lastScoredIndex = hasLineup ? items.findLastIndex(({ routine }) => hasScore(routine)) : -1;
  return findPendingItem(items.slice(lastScoredIndex + 1), sheet) ?? findPendingItem(items, sheet);
}

/**
 * The routine to focus on opening an event: in a line-up that is under way, or else in the line-up of
 * `preferredSectionId`, or else in any line-up, or else the first.
 */
export function findFirstItem(sheet, sections, preferredSectionId) {
  const openSections = sections.filter((section) => findOpenItem(section, sheet));
  const lineups = openSections.filter(({ hasLineup }) => hasLineup);
  const section =
    lineups.find(isStarted) ??
    lineups.find(({ id }) => id === preferredSectionId) ??
    lineups[0] ??
    openSections[0];
  return section && findOpenItem(section, sheet);
}

/**
 * The first routine without a score after that of `gymnastId`. A line-up does not run on into the
 * next team's, because that team may be on another event.
 */
export function findNextItem(sheet, sections, gymnastId) {
  const section = findGymnastSection(sections, gymnastId);
  if (!section) return findFirstItem(sheet, sections);
  const items = section.hasLineup ? section.items : sections.flatMap((other) => other.items);
  return findPendingItem(items.slice(items.findIndex(({ id }) => id === gymnastId) + 1), sheet);
}

/** When the latest score of `section` was first entered, or null. A correction does not count. */
function getLatestScoreTime(section, sheet) {
  return section.items
    .filter(({ routine }) => hasScore(routine))
    .map(({ id, routine }) =>
      findEventRow(getOwnedRows(sheet.meetRows, 'scores', id), routine.event.id),
    )
    .map((score) => score.replacedTimes?.[0] ?? getValueTime(score))
    .reduce((latestTime, time) => Math.max(latestTime, time), null);
}

/** False for a finished section, and for an optional event that has no score or line-up. */
function isUnfinished(section, sheet) {
  const routine = findOpenItem(section, sheet)?.routine;
  return Boolean(routine) && (routine.isRequired || isInLineup(routine) || isStarted(section));
}

/** Of one team's sections: the one scored last if it is unfinished, or else the next to start. */
function findCurrentSection(sheet, teamSections, occupiedEventId) {
  const [latestSection] = sortByValue(teamSections.filter(isStarted), (section) =>
    getLatestScoreTime(section, sheet),
  );
  const unfinishedSections = teamSections.filter((section) => isUnfinished(section, sheet));
  if (unfinishedSections.includes(latestSection)) return latestSection;

  const unstartedSections = unfinishedSections.filter((section) => !isStarted(section));
  const unstartedLineups = unstartedSections.filter(({ hasLineup }) => hasLineup);
  const candidates = unstartedLineups.length > 0 ? unstartedLineups : unstartedSections;
  return (
    candidates.find(({ items }) => items[0].routine.event.id !== occupiedEventId) ??
    candidates[0] ??
    unfinishedSections[0]
  );
}

/**
 * Returns `{ section, item, isStarted }` for the open routine of each team that has one. A team that
 * is between events is assumed to go to one of its line-ups, and not to start on `occupiedEventId`,
 * where another team still has routines.
 */
export function listOpenRoutines(sheet, allSections, occupiedEventId) {
  return [...groupBy(allSections, (section) => section.id).values()]
    .map((teamSections) => findCurrentSection(sheet, teamSections, occupiedEventId))
    .filter((section) => section?.teamId)
    .map((section) => ({
      section,
      item: findOpenItem(section, sheet),
      isStarted: isStarted(section),
    }));
}

/**
 * The event to offer at the end of `eventId`: a later one with routines to score, or else an earlier
 * one that has not started. `eventProgress` is the result of listEventProgress.
 */
export function findNextEvent(eventProgress, eventId) {
  const index = eventProgress.findIndex(({ event }) => event.id === eventId);
  const isOpen = ({ scoredCount, expectedCount }) => scoredCount < expectedCount;
  const isUnstarted = (progress) =>
    isOpen(progress) && progress.isContested && progress.scoredCount === 0;
  return (
    eventProgress.slice(index + 1).find(isOpen) ?? eventProgress.slice(0, index).find(isUnstarted)
  )?.event;
}

/** The first routine on a score sheet, after any `eventId`, that is neither scored nor scratched. */
export function findOpenRoutine({ routines, isAbsent }, eventId) {
  if (isAbsent) return undefined;
  return routines
    .slice(routines.findIndex(({ event }) => event.id === eventId) + 1)
    .find((routine) => !hasScore(routine) && !routine.isScratched);
}
