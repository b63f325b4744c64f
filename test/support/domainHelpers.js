import {
  buildMeetIndex,
  buildMeetSheet,
  EMPTY_MEET_ROWS,
  indexTables,
  isLive,
  mapValues,
  sortRows,
  upsertRows,
} from '../../src/domain';
import { i18n } from '../../src/i18n';

export const listSortedRows = (dataset, tableName) =>
  sortRows(tableName, dataset[tableName].filter(isLive));

export function buildSheet(dataset, meet = dataset.meets[0]) {
  const meetRows = buildMeetIndex(dataset)[meet.id] ?? EMPTY_MEET_ROWS;
  const [gymnasts, events] = ['gymnasts', 'events'].map((name) => listSortedRows(dataset, name));
  return buildMeetSheet(meet, gymnasts, events, meetRows);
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
  mapValues(dataset, (rows, tableName) => upsertRows(tableName, rows, changes[tableName] ?? []));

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
