import { weakMapMemoize } from 'reselect';
import { listUnique } from '../collections';
import { getOwnedRows, isLive } from '../rows';
import { sortRows } from '../tables';
import { ALL_AROUND, computeAllAround } from './allAround';
import { buildRoutine, hasScore } from './routines';

/**
 * One gymnast in one meet: her stored entry row, or her roster values until there is one.
 *
 * @typedef {object} Entry
 * @property {string} id The gymnast's id.
 * @property {object} gymnast
 * @property {string} teamId
 * @property {string} levelId
 * @property {string} [division]
 * @property {string} [number]
 * @property {boolean} isStored
 * @property {boolean} isAbsent Never true once she has a score.
 * @property {Rank} [officialRank] Her All Around rank.
 * @property {Routine[]} routines Her score sheet, in event order.
 * @property {Record<string, number>} values The value of each scored routine, by event id.
 * @property {boolean} hasScores
 * @property {{ total, scoredCount, expectedCount, isPartial }} allAround
 */

/** Identifies the entry that an entry, routine or score row belongs to. */
export const getEntryKey = (row) => `${row.meetId}/${row.gymnastId}`;

export const findEntryRow = (meetRows, gymnastId) => meetRows.entries[gymnastId]?.find(isLive);

export const findEventRow = (rows, eventId) =>
  rows.find((row) => row.eventId === eventId && isLive(row));

function summarizeRoutines(routines) {
  const values = {};
  for (const routine of routines) {
    if (hasScore(routine)) values[routine.event.id] = routine.value;
  }
  return {
    routines,
    values,
    hasScores: routines.some(hasScore),
    allAround: computeAllAround(routines),
  };
}

// Memoized, so that a save rebuilds one entry instead of the whole meet.
const buildEntry = weakMapMemoize(
  (genderEvents, routineRows, entryRow, scores, gymnast, levelId) => {
    const { teamId } = entryRow ?? gymnast;
    const routines = [];
    for (const { event, isRequired, isOffered } of genderEvents) {
      const score = findEventRow(scores, event.id);
      if (!score && !isOffered) continue;
      const row = findEventRow(routineRows, event.id);
      routines.push(buildRoutine({ event, isRequired, entryTeamId: teamId, row, score }));
    }
    const summary = summarizeRoutines(routines);
    return {
      id: gymnast.id,
      gymnast,
      teamId,
      levelId,
      division: entryRow?.division,
      number: entryRow?.number,
      isStored: Boolean(entryRow),
      isAbsent: Boolean(entryRow?.isAbsent) && !summary.hasScores,
      officialRank: entryRow?.officialRank,
      ...summary,
    };
  },
);

/** `getDefaultLevelId(gymnast)` is her level until an entry row is stored. */
export function getEntry(
  gymnast,
  meetRows,
  meetEvents,
  getDefaultLevelId = ({ levelId }) => levelId,
) {
  const entryRow = findEntryRow(meetRows, gymnast.id);
  return buildEntry(
    meetEvents[gymnast.gender],
    getOwnedRows(meetRows, 'routines', gymnast.id),
    entryRow,
    getOwnedRows(meetRows, 'scores', gymnast.id),
    gymnast,
    entryRow?.levelId ?? getDefaultLevelId(gymnast),
  );
}

/** `entry` as it would be with `values` (`{ [eventId]: value }`) as its only scores. */
export function replaceEntryValues(entry, values) {
  if (values === entry.values) return entry;
  const routines = entry.routines.map((routine) => ({
    ...routine,
    value: values[routine.event.id] ?? null,
    isScratched: routine.isScratched && !(routine.event.id in values),
  }));
  return { ...entry, ...summarizeRoutines(routines) };
}

/** `columnId` is an event id or ALL_AROUND. Returns null if there is no score. */
export const getEntryValue = (entry, columnId) =>
  columnId === ALL_AROUND ? entry.allAround.total : (entry.values[columnId] ?? null);

/** A filter that is null or omitted matches every entry. */
export const filterEntries = (entries, { teamId, levelId, gender }) =>
  entries.filter(
    (entry) =>
      (!teamId || entry.teamId === teamId) &&
      (!levelId || entry.levelId === levelId) &&
      (!gender || entry.gymnast.gender === gender),
  );

/** The rows of `tableName` that `entries` reference through `foreignKey`, in display order. */
const listReferencedRows = (entries, foreignKey, tableName, tables) =>
  sortRows(tableName, listUnique(entries.map((entry) => tables[tableName][entry[foreignKey]])));

export const listEntryLevels = (entries, tables) =>
  listReferencedRows(entries, 'levelId', 'levels', tables);

export const listEntryTeams = (entries, tables) =>
  listReferencedRows(entries, 'teamId', 'teams', tables);
