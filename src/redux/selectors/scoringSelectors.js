import { createSelector } from '@reduxjs/toolkit';
import areEqual from 'fast-deep-equal';
import {
  buildEventLayout,
  buildEventSections,
  buildReusedLineupEdits,
  findAverageValue,
  findGymnastSection,
  findNextEvent,
  findNextItem,
  hasLineups,
  listEarlierEntries,
  listEventProgress,
  listOpenRoutines,
} from '../../domain';
import { selectGymnastHistory } from './historySelectors';
import { selectEntry, selectMeet, selectMeetRows, selectMeetSheet } from './meetSelectors';
import { selectMeets, selectRow, selectTables } from './tableSelectors';

// A `page` is what Score by event lists: `{ meetId, eventId, teamId, levelId }`. The last two are
// filters, and may be null.

// Varsity and JV of three schools. A larger meet has too many teams to offer each.
const MAX_SWITCHABLE_TEAM_COUNT = 6;

const NO_PROGRESS = { scoredCount: 0, expectedCount: 0, bestValue: null };

const selectPageSheet = (state, page) => selectMeetSheet(state, page.meetId);
const PAGE_FILTERS = [(_state, page) => page.teamId, (_state, page) => page.levelId];

export const selectEventSections = createSelector(
  [selectPageSheet, selectTables, (_state, page) => page.eventId, ...PAGE_FILTERS],
  buildEventSections,
);

/** Keeps its identity when a score is stored, so that Next does not re-render the list. */
export const selectEventLayout = createSelector([selectEventSections], buildEventLayout, {
  memoizeOptions: { resultEqualityCheck: areEqual },
});

const selectPageProgress = createSelector(
  [selectPageSheet, ...PAGE_FILTERS],
  (sheet, teamId, levelId) => listEventProgress(sheet, { teamId, levelId }),
);

/** The events that have a routine within the filters of `page`. Returns a new array on each call. */
export const selectPageEvents = (state, page) =>
  selectPageProgress(state, page).map(({ event }) => event);

export const selectEventProgress = (state, page) =>
  selectPageProgress(state, page).find(({ event }) => event.id === page.eventId) ?? NO_PROGRESS;

/** The numbers of the listed gymnasts. Only a hosted meet has any. */
export const selectPageNumbers = createSelector(
  [selectPageSheet, selectEventSections],
  ({ meet }, sections) =>
    meet.isHosted
      ? sections.flatMap(({ items }) => items.map(({ entry }) => entry.number)).filter(Boolean)
      : [],
  { memoizeOptions: { resultEqualityCheck: areEqual } },
);

/** The gymnast to whom Next leads from `gymnastId`, or undefined at the end. */
export const selectNextGymnastId = (state, page, gymnastId) =>
  findNextItem(selectPageSheet(state, page), selectEventSections(state, page), gymnastId)?.id;

const toTarget = ({ section, item }) => ({
  sectionId: section.id,
  teamId: section.teamId,
  eventId: item.routine.event.id,
  gymnastId: item.id,
});

/** The result of listOpenRoutines, in a meet with line-ups. */
function selectOpenRoutines(state, page, occupiedEventId) {
  const sheet = selectPageSheet(state, page);
  if (sheet.lineupKeys.size === 0 || sheet.meet.teamIds.length > MAX_SWITCHABLE_TEAM_COUNT) {
    return [];
  }

  const allSections = selectPageEvents(state, page).flatMap((event) =>
    selectEventSections(state, { ...page, eventId: event.id }),
  );
  return listOpenRoutines(sheet, allSections, occupiedEventId);
}

export const selectGymnastSection = (state, page, gymnastId) =>
  findGymnastSection(selectEventLayout(state, page), gymnastId);

/**
 * The open routines of the teams other than that of `gymnastId`, the likeliest first: teams that are
 * partway through an event, and those at the same level. Returns a new array on each call.
 */
export function selectOtherOpenRoutines(state, page, gymnastId) {
  if (selectPageSheet(state, page).lineupKeys.size === 0) return [];
  const currentSection = selectGymnastSection(state, page, gymnastId);
  const occupiedEventId = selectNextGymnastId(state, page, gymnastId) && page.eventId;
  const isAtSameLevel = ({ section }) => section.levelId === currentSection?.levelId;
  return selectOpenRoutines(state, page, occupiedEventId)
    .filter(({ section }) => section.id !== currentSection?.id)
    .sort(
      (left, right) =>
        right.isStarted - left.isStarted || isAtSameLevel(right) - isAtSameLevel(left),
    )
    .map(toTarget);
}

/** The `{ eventId, gymnastId? }` to offer after `gymnastId` has ended `page`, if any is left. */
export function selectNextEventTarget(state, page, gymnastId) {
  const section = selectGymnastSection(state, page, gymnastId);
  const openRoutine = selectOpenRoutines(state, page)
    .map(toTarget)
    .find(({ sectionId, eventId }) => sectionId === section?.id && eventId !== page.eventId);
  if (openRoutine && section.hasLineup) return openRoutine;
  const event = findNextEvent(selectPageProgress(state, page), page.eventId);
  return event && { eventId: event.id };
}

/** Her average on `eventId` in earlier meets at the same level, or null. */
export function selectEarlierAverage(state, { meetId, gymnastId, eventId }) {
  const { levelId } = selectEntry(state, meetId, gymnastId);
  const history = selectGymnastHistory(state, gymnastId);
  return findAverageValue(listEarlierEntries(history, selectMeet(state, meetId), levelId), eventId);
}

/** The latest other meet, up to the date of `meetId`, whose line-ups `teamId` can reuse. */
export function selectLineupSourceMeet(state, meetId, teamId) {
  const sheet = selectMeetSheet(state, meetId);
  const team = selectRow(state, 'teams', teamId);
  const hasReusableLineups = (id) =>
    hasLineups(selectMeetRows(state, id)) &&
    Object.keys(buildReusedLineupEdits(sheet, selectMeetSheet(state, id), team)).length > 0;
  return selectMeets(state).find(
    ({ id, date, teamIds }) =>
      id !== meetId &&
      date <= sheet.meet.date &&
      teamIds.includes(teamId) &&
      hasReusableLineups(id),
  );
}
