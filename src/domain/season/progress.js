import { sumValues } from '../collections';
import { ALL_AROUND, getEntryValue } from '../scoring';

/** Returns one point per meet with a value in `columnId`. Reverses `history` to oldest first. */
export const buildSeries = (history, columnId) =>
  history
    .map((entry) => ({
      id: entry.id,
      meet: entry.meet,
      levelId: entry.levelId,
      value: getEntryValue(entry, columnId),
      isPartial: columnId === ALL_AROUND && entry.allAround.isPartial,
    }))
    .filter((point) => point.value !== null)
    .reverse();

/** Excludes partial All Arounds, which are not comparable with complete ones. */
export function summarizeSeries(points) {
  const values = points.filter((point) => !point.isPartial).map((point) => point.value);
  if (values.length === 0) {
    return { best: null, average: null, latest: null, change: 0, meetCount: 0 };
  }
  return {
    best: values.reduce((best, value) => Math.max(best, value)),
    average: Math.round(sumValues(values) / values.length),
    latest: values.at(-1),
    change: values.at(-1) - values[0],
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

export const listScoredEvents = (history, events) =>
  events.filter((event) => history.some((entry) => event.id in entry.values));
