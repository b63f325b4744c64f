import { sumValues } from '../collections';
import { EVENT_GENDERS, isLive } from '../rows';
import { isOnScoreSheet } from './allAround';
import { buildEntry } from './entries';

export const NO_SCORES = [];

/**
 * A meet sheet has an entry for each gymnast who is on one of the meet's teams or has a score in
 * it. Entries keep the order of `gymnasts`, which must be sorted by name. `createEntry` lets the
 * caller supply a memoized buildEntry.
 */
export function buildMeetSheet(
  meet,
  gymnasts,
  contestedEvents,
  meetScores = {},
  createEntry = buildEntry,
) {
  const teamIds = new Set(meet.teamIds);
  const entries = gymnasts
    .filter((gymnast) => teamIds.has(gymnast.teamId) || meetScores[gymnast.id]?.some(isLive))
    .map((gymnast) => createEntry(gymnast, meetScores[gymnast.id] ?? NO_SCORES, contestedEvents));
  return {
    meet,
    contestedEvents,
    entries,
    scoredEntries: entries.filter((entry) => entry.hasScores),
  };
}

const isEnteredIn = (event, entry) => isOnScoreSheet(event, entry.gymnast.gender, entry.values);

export const listEventEntries = (entries, event) =>
  entries.filter((entry) => isEnteredIn(event, entry));

/** Women's and men's events have separate sort orders, so a list of both is grouped by gender. */
function groupEventsByGender(events) {
  const [womensEvents, mensEvents, sharedEvents] = EVENT_GENDERS.map((gender) =>
    events.filter((event) => event.gender === gender),
  );
  if (womensEvents.length === 0 || mensEvents.length === 0) return events;
  return [...womensEvents, ...mensEvents, ...sharedEvents];
}

/** Returns `{ event, scoredCount, expectedCount }` for each event on any entry's score sheet. */
export function listEventProgress(entries, events) {
  const sheetEvents = events.filter((event) => entries.some((entry) => isEnteredIn(event, entry)));
  return groupEventsByGender(sheetEvents).map((event) => ({
    event,
    scoredCount: entries.filter((entry) => event.id in entry.values).length,
    expectedCount: listEventEntries(entries, event).length,
  }));
}

export function computeMeetProgress(sheet) {
  const eventProgress = listEventProgress(sheet.entries, sheet.contestedEvents);
  return {
    scoredCount: sumValues(eventProgress.map((progress) => progress.scoredCount)),
    expectedCount: sumValues(eventProgress.map((progress) => progress.expectedCount)),
  };
}

export const groupEntriesByStatus = (entries) => ({
  unscored: entries.filter((entry) => !entry.hasScores),
  partial: entries.filter(
    ({ hasScores, allAround }) => hasScores && allAround.scoredCount < allAround.expectedCount,
  ),
  all: entries,
});
