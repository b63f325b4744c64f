import { groupBy, listUnique } from '../collections';
import { DEFAULT_TOP_N, getUniqueKey, isLive, patchRow, pickNewerRow, toNameKey } from '../rows';

/** Among duplicates, a built-in row survives, and otherwise the smallest id. */
export function hasSurvivorPriority(row, otherRow) {
  if (row.builtIn !== otherRow.builtIn) return row.builtIn;
  return row.id < otherRow.id;
}

const groupByUniqueKey = (tableName, rows) => [
  ...groupBy(rows, (row) => getUniqueKey(tableName, row)).values(),
];

/** An event for both genders duplicates every custom event of the same name. */
function groupEvents(events) {
  return [...groupBy(events, (event) => toNameKey(event.name)).values()].flatMap((namesakes) => {
    const isOneEvent =
      namesakes.some((event) => event.gender === 'Both') &&
      !namesakes.some((event) => event.builtIn);
    return isOneEvent ? [namesakes] : groupByUniqueKey('events', namesakes);
  });
}

const hasSeveralRows = (group) => group.length > 1;

/** Meet by meet, so that the keys of all scores are never in memory at once. */
const groupDuplicateScores = (scores) =>
  [...groupBy(scores, (score) => score.meetId).values()].flatMap((meetScores) =>
    groupByUniqueKey('scores', meetScores).filter(hasSeveralRows),
  );

function listDuplicateGroups(tableName, rows) {
  const liveRows = rows.filter(isLive);
  if (tableName === 'scores') return groupDuplicateScores(liveRows);
  const groups =
    tableName === 'events' ? groupEvents(liveRows) : groupByUniqueKey(tableName, liveRows);
  return groups.filter(hasSeveralRows);
}

const combineGenders = (rows, combinedGender) => ({
  gender: rows.every((row) => row.gender === rows[0].gender) ? rows[0].gender : combinedGender,
});

/** A newer duplicate that left `field` at its default must not erase a value that someone set. */
function keepChosenValue(rows, field, defaultValue) {
  const rowsWithValue = rows.filter((row) => row[field] !== defaultValue);
  return rowsWithValue.length > 0 ? { [field]: rowsWithValue.reduce(pickNewerRow)[field] } : {};
}

const FIELD_COMBINERS = {
  events: (events) => combineGenders(events, 'Both'),
  teams: (teams) => combineGenders(teams, 'Mixed'),
  meets: (meets) => ({
    teamIds: listUnique(meets.flatMap((meet) => meet.teamIds)).sort(),
    ...keepChosenValue(meets, 'location', ''),
    ...keepChosenValue(meets, 'topN', DEFAULT_TOP_N),
  }),
  gymnasts: (gymnasts) => keepChosenValue(gymnasts, 'birthYear', null),
};

function mergeNamedRows(tableName, duplicates) {
  const survivor = duplicates.reduce((best, row) => (hasSurvivorPriority(row, best) ? row : best));
  const survivorFields = {
    ...duplicates.reduce(pickNewerRow),
    ...FIELD_COMBINERS[tableName]?.(duplicates),
    id: survivor.id,
  };
  return duplicates.map((row) => {
    if (row !== survivor) return { ...row, deleted: true, mergedInto: survivor.id };
    return row.builtIn ? row : patchRow(row, survivorFields);
  });
}

function keepNewestScore(duplicates) {
  const newestScore = duplicates.reduce(pickNewerRow);
  return duplicates.map((score) => patchRow(score, { deleted: score !== newestScore }));
}

/** Leaves one live row per unique key. The result has the same length and order as `rows`. */
export function resolveDuplicates(tableName, rows) {
  const replacements = new Map();
  for (const duplicates of listDuplicateGroups(tableName, rows)) {
    const resolvedRows =
      tableName === 'scores' ? keepNewestScore(duplicates) : mergeNamedRows(tableName, duplicates);
    for (const row of resolvedRows) replacements.set(row.id, row);
  }
  return rows.map((row) => replacements.get(row.id) ?? row);
}
