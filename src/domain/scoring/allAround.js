import { sumValues } from '../collections';
import { toIsoDate } from '../dates';
import { isLive } from '../rows';

// `values` is { [eventId]: value } for the live scores of one gymnast in one meet.

/** Identifies the All Around wherever an event id selects a column or a chart. */
export const ALL_AROUND = ':allAround';

export const isEventForGender = (event, gender) =>
  event.gender === gender || event.gender === 'Both';

/** A score sheet has the visible events of `gender`, plus every event that already has a value. */
export const isOnScoreSheet = (event, gender, values) =>
  event.id in values || (!event.hidden && isEventForGender(event, gender));

const isExpectedByDefault = (event, meet) =>
  event.inAllAround && !event.hidden && (event.builtIn || toIsoDate(event.createdAt) <= meet.date);

const hasLiveScore = (event, meetScores) =>
  Object.values(meetScores).some((scores) =>
    scores.some((score) => score.eventId === event.id && isLive(score)),
  );

/**
 * The events that are part of `meet`. One that is hidden, outside the All Around or created after
 * the meet's day is included only if it has a score, so editing the list never rewrites a result.
 */
export const listContestedEvents = (events, meet, meetScores = {}) =>
  events.filter((event) => isExpectedByDefault(event, meet) || hasLiveScore(event, meetScores));

/** `total` is null until an All Around event has a value. */
export function computeAllAround(values, gender, contestedEvents) {
  const expectedEvents = contestedEvents.filter(
    (event) => event.inAllAround && (event.id in values || isEventForGender(event, gender)),
  );
  const scoredValues = expectedEvents
    .filter((event) => event.id in values)
    .map((event) => values[event.id]);
  const hasScore = scoredValues.length > 0;
  return {
    total: hasScore ? sumValues(scoredValues) : null,
    scoredCount: scoredValues.length,
    expectedCount: expectedEvents.length,
    isPartial: hasScore && scoredValues.length < expectedEvents.length,
  };
}
