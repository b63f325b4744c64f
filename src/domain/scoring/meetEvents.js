import { weakMapMemoize } from 'reselect';
import { buildObject, listUnique } from '../collections';
import { toIsoDate } from '../dates';
import { createRow, isLive, listMeetRows } from '../rows';
import { EVENT_GENDERS, GYMNAST_GENDERS, isEventForGender } from '../tables';

const isExpectedByDefault = (event, meetDate) =>
  isLive(event) && !event.hidden && (event.builtIn || toIsoDate(event.createdAt) <= meetDate);

const listGenderEventPairs = (events) =>
  GYMNAST_GENDERS.flatMap((gender) =>
    events
      .filter((event) => event.inAllAround && isEventForGender(event, gender))
      .map((event) => ({ gender, eventId: event.id })),
  );

/**
 * Returns the `expectedEvents` rows to add to `storedRows` when `scoredEventIds` get a score. The
 * first score fixes the meet's events, so that no later edit of the event list makes it partial.
 */
export function buildExpectedEventRows({ meet, events, storedRows, scoredEventIds }) {
  const expectedEvents = events.filter(
    (event) =>
      scoredEventIds.includes(event.id) ||
      (storedRows.length === 0 && isExpectedByDefault(event, meet.date)),
  );
  const isStored = ({ gender, eventId }) =>
    storedRows.some((row) => row.gender === gender && row.eventId === eventId);
  // The time is constant, so that every device creates identical rows.
  return listGenderEventPairs(expectedEvents)
    .filter((pair) => !isStored(pair))
    .map((pair) => createRow('expectedEvents', { meetId: meet.id, ...pair }, { now: 0 }));
}

const buildMeetEvents = weakMapMemoize((events, rowsByGender, excludedIds, meetDate) => {
  const storedRows = Object.values(rowsByGender).flat();
  const pairs =
    storedRows.length > 0
      ? storedRows
      : listGenderEventPairs(events.filter((event) => isExpectedByDefault(event, meetDate)));

  return buildObject(GYMNAST_GENDERS, (gender) =>
    events.map((event) => {
      const isIncluded = !excludedIds.includes(event.id);
      const isFixed = pairs.some((pair) => pair.gender === gender && pair.eventId === event.id);
      const isRequired = isIncluded && isFixed && event.inAllAround;
      const isListed = isIncluded && !event.hidden && isEventForGender(event, gender);
      return { event, isRequired, isOffered: isRequired || isListed };
    }),
  );
});

/** The ids of the events that anybody has a score on. */
export const listScoredEventIds = weakMapMemoize((meetRows) =>
  listUnique(
    listMeetRows(meetRows, 'scores')
      .filter(isLive)
      .map((score) => score.eventId),
  ),
);

/** A score, from an import or another device, overrides the exclusion of its event. */
const listExcludedIds = weakMapMemoize(({ excludedEventIds }, meetRows) => {
  if (excludedEventIds.length === 0) return excludedEventIds;
  const scoredIds = listScoredEventIds(meetRows);
  const unscoredIds = excludedEventIds.filter((id) => !scoredIds.includes(id));
  return unscoredIds.length === excludedEventIds.length ? excludedEventIds : unscoredIds;
});

/**
 * Returns `{ [gender]: [{ event, isRequired, isOffered }] }` for all `events`. A required event is
 * needed for a full All Around, and an offered one is on every score sheet of that gender.
 */
export const getMeetEvents = (meet, events, meetRows) =>
  buildMeetEvents(events, meetRows.expectedEvents, listExcludedIds(meet, meetRows), meet.date);

/** Women's and men's events have separate sort orders, so a list of both is grouped by gender. */
export function groupEventsByGender(events) {
  const [womensEvents, mensEvents, sharedEvents] = EVENT_GENDERS.map((gender) =>
    events.filter((event) => event.gender === gender),
  );
  if (womensEvents.length === 0 || mensEvents.length === 0) return events;
  return [...womensEvents, ...mensEvents, ...sharedEvents];
}

/** The events on the score sheets of the teams of `meet`, if it excluded none. */
export function listExcludableEvents(meet, events, meetRows, teamsById) {
  const meetEvents = getMeetEvents({ ...meet, excludedEventIds: [] }, events, meetRows);
  const teamGenders = meet.teamIds.map((teamId) => teamsById[teamId].gender);
  const isOnlyGender = (gender) =>
    teamGenders.length > 0 && teamGenders.every((other) => other === gender);
  const genders = GYMNAST_GENDERS.some(isOnlyGender)
    ? GYMNAST_GENDERS.filter(isOnlyGender)
    : GYMNAST_GENDERS;
  return groupEventsByGender(
    events.filter((_event, index) => genders.some((gender) => meetEvents[gender][index].isOffered)),
  );
}
