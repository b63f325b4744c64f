import { buildMap } from '../collections';
import { listLiveRows } from '../rows';
import { TABLES } from '../tables';

/** The `meetId` setting for a meet that the user names in `newMeet`. */
export const NEW_MEET = ':newMeet';

/**
 * Returns `getMeet(row)`, which gives `{ name, date, stored? }`, or undefined for a row that only
 * belongs to the roster. Rows of one meet get the same object.
 */
export function createMeetMatcher({ meetId, newMeet }, tables) {
  const { getUniqueKey } = TABLES.meets;
  const storedMeets = buildMap(listLiveRows(tables.meets), getUniqueKey);
  const meetsByKey = new Map();

  return function getMeet(row) {
    if (!row.meet && !meetId) return undefined;
    const { name, date } =
      row.meet || meetId === NEW_MEET
        ? { name: row.meet ?? newMeet.name, date: row.date ?? newMeet.date }
        : tables.meets[meetId];
    const key = getUniqueKey({ name, date });
    if (!meetsByKey.has(key)) {
      meetsByKey.set(key, { key, name, date, stored: storedMeets.get(key) });
    }
    return meetsByKey.get(key);
  };
}
