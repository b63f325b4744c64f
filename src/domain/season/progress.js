import { sumValues } from '../collections';
import { ALL_AROUND, getEntryValue, hasScore, isCountedInAllAround } from '../scoring';

/**
 * One meet in a series.
 *
 * @typedef {object} SeriesPoint
 * @property {string} id The meet's id.
 * @property {object} meet
 * @property {number} value In thousandths.
 * @property {string | number} segmentKey Values are compared only within one key: a gymnast's level
 *   id, or a team's top N.
 * @property {boolean} isComparable False if statistics leave it out.
 */

const RECENT_VALUE_COUNT = 3;

function isComparableValue(entry, columnId) {
  if (columnId !== ALL_AROUND) return entry.values[columnId] > 0;
  const hasZero = entry.routines.some(
    (routine) => isCountedInAllAround(routine) && routine.value === 0,
  );
  return !hasZero && !entry.allAround.isPartial;
}

/** Returns a SeriesPoint with its `entry` per meet that has a value in `columnId`, oldest first. */
export const buildSeries = (history, columnId) =>
  history
    .map((entry) => ({
      id: entry.id,
      meet: entry.meet,
      entry,
      value: getEntryValue(entry, columnId),
      segmentKey: entry.levelId,
      isComparable: isComparableValue(entry, columnId),
    }))
    .filter((point) => point.value !== null)
    .reverse();

/** Returns `{ key, startIndex, endIndex }` for each run of `points` with one `segmentKey`. */
export function listSegments(points) {
  const segments = [];
  points.forEach(({ segmentKey }, index) => {
    if (segments.at(-1)?.key === segmentKey) segments.at(-1).endIndex = index;
    else segments.push({ key: segmentKey, startIndex: index, endIndex: index });
  });
  return segments;
}

const computeAverage = (values) =>
  values.length > 0 ? Math.round(sumValues(values) / values.length) : null;

/** The statistics of the comparable `points` that have the `segmentKey` of the latest point. */
export function summarizeSeries(points) {
  const segmentKey = points.at(-1)?.segmentKey;
  const values = points
    .filter((point) => point.isComparable && point.segmentKey === segmentKey)
    .map((point) => point.value);
  const hasValues = values.length > 0;
  return {
    segmentKey,
    best: hasValues ? values.reduce((best, value) => Math.max(best, value)) : null,
    average: computeAverage(values),
    recentAverage: computeAverage(values.slice(-RECENT_VALUE_COUNT)),
    latest: values.at(-1) ?? null,
    change: hasValues ? values.at(-1) - values[0] : 0,
    meetCount: values.length,
  };
}

export const findBestValue = (history, columnId) =>
  summarizeSeries(buildSeries(history, columnId)).best;

export const findAverageValue = (history, columnId) =>
  summarizeSeries(buildSeries(history, columnId)).average;

const isEarlierMeet = (meet, referenceMeet) =>
  meet.date === referenceMeet.date
    ? meet.createdAt < referenceMeet.createdAt
    : meet.date < referenceMeet.date;

/** The part of `history` that was at `levelId` and before `meet`. */
export const listEarlierEntries = (history, meet, levelId) =>
  history.filter((entry) => entry.levelId === levelId && isEarlierMeet(entry.meet, meet));

/** True if the All Around of `entry` beats an earlier best of `history` at the same level. */
export function isNewBestAllAround(entry, history) {
  const earlierBest = findBestValue(
    listEarlierEntries(history, entry.meet, entry.levelId),
    ALL_AROUND,
  );
  return earlierBest !== null && findBestValue([entry], ALL_AROUND) > earlierBest;
}

/** Those of `events` that any of `entries` has a score on, or needs for a full All Around. */
export const listColumnEvents = (entries, events) =>
  events.filter((event) =>
    entries.some(({ routines }) =>
      routines.some(
        (routine) => routine.event.id === event.id && (routine.isRequired || hasScore(routine)),
      ),
    ),
  );
