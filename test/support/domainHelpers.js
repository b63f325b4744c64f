import {
  buildMeetSheet,
  buildScoreIndex,
  indexTables,
  isLive,
  listContestedEvents,
  sortRows,
} from '../../src/domain';
import { i18n } from '../../src/i18n';

export const listSortedRows = (dataset, tableName) =>
  sortRows(tableName, dataset[tableName].filter(isLive));

export function buildSheet(dataset, meet = dataset.meets[0]) {
  const meetScores = buildScoreIndex(dataset.scores)[meet.id];
  const contestedEvents = listContestedEvents(listSortedRows(dataset, 'events'), meet, meetScores);
  return buildMeetSheet(meet, listSortedRows(dataset, 'gymnasts'), contestedEvents, meetScores);
}

export const buildDisplay = (dataset, locale = 'en-US') => ({
  tables: indexTables(dataset),
  t: i18n.getFixedT(locale),
  locale,
});

export function createContext(now = 5000) {
  let idCount = 0;
  return { now, createId: () => `new-${++idCount}` };
}

/** Upserts a change set without any repair, as the store does. */
export const applyChanges = (dataset, changes) =>
  Object.fromEntries(
    Object.entries(dataset).map(([tableName, rows]) => {
      const allRows = [...rows, ...(changes[tableName] ?? [])];
      return [tableName, [...new Map(allRows.map((row) => [row.id, row])).values()]];
    }),
  );

/** Returns the English text of the UserFacingError that `action` throws. */
export function captureErrorMessage(action) {
  try {
    action();
  } catch (error) {
    if (!error.messageKey) throw error;
    return i18n.t(error.messageKey, error.params);
  }
  throw new Error('Expected the action to throw a UserFacingError.');
}
