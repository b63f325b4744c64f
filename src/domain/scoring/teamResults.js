import { buildObject, groupBy, listUnique, sumValues } from '../collections';
import { isLive, listMeetRows } from '../rows';
import { getRoutineLevelId } from './groups';
import { sortByValue } from './ranks';
import { hasScore, isCounted } from './routines';

/**
 * What one team did in one meet. A Mixed team has one for each gender.
 *
 * @typedef {object} TeamRecord
 * @property {string} teamId
 * @property {'F' | 'M'} gender
 * @property {{ entry, routine, levelId }[]} performances Its scored routines, exhibitions included.
 * @property {object[]} teamTotals Its live rows of that table.
 * @property {object[]} deductions Its live rows of that table.
 * @property {Rank} [officialRank]
 */

/** Returns a TeamRecord for each team with a score or a typed total. */
export function listTeamRecords(sheet) {
  const records = new Map();
  function getRecord({ teamId, gender }) {
    const key = `${gender}/${teamId}`;
    if (!records.has(key)) {
      records.set(key, { teamId, gender, performances: [], teamTotals: [], deductions: [] });
    }
    return records.get(key);
  }

  for (const entry of sheet.scoredEntries) {
    for (const routine of entry.routines.filter(hasScore)) {
      const { performances } = getRecord({ teamId: routine.teamId, gender: entry.gymnast.gender });
      performances.push({ entry, routine, levelId: getRoutineLevelId(routine, entry, sheet) });
    }
  }
  const listRows = (tableName) => listMeetRows(sheet.meetRows, tableName).filter(isLive);
  for (const row of listRows('teamTotals')) getRecord(row).teamTotals.push(row);
  for (const row of listRows('deductions')) getRecord(row).deductions.push(row);
  for (const row of listRows('teamEntries')) getRecord(row).officialRank = row.officialRank;

  return [...records.values()].filter(
    ({ performances, teamTotals }) => performances.length + teamTotals.length > 0,
  );
}

/** Sums the `topN` highest values. Exactly `topN` count even if the last one is tied. */
export function sumTopScores(items, getValue, topN) {
  const countedItems = sortByValue(items, getValue)
    .slice(0, topN)
    .filter((item) => getValue(item) !== null);
  return {
    total: countedItems.length > 0 ? sumValues(countedItems.map(getValue)) : null,
    countedIds: countedItems.map((item) => item.id),
    isIncomplete: countedItems.length < topN,
  };
}

function buildEventColumns(record, events, topN) {
  const scoresByEventId = groupBy(
    record.performances
      .filter(({ routine }) => isCounted(routine))
      .map(({ entry, routine }) => ({
        id: entry.id,
        eventId: routine.event.id,
        value: routine.value,
      })),
    (score) => score.eventId,
  );
  return buildObject(
    events.map((event) => event.id),
    (eventId) => {
      const typedTotal = record.teamTotals.find((row) => row.eventId === eventId);
      return typedTotal
        ? { total: typedTotal.value, countedIds: [], isIncomplete: false, isTyped: true }
        : sumTopScores(scoresByEventId.get(eventId) ?? [], (score) => score.value, topN);
    },
  );
}

/** The sum of the best individual All Arounds of the team's own gymnasts. */
function buildTeamAllAround(teamId, entries, topN) {
  const members = entries.filter((entry) => entry.teamId === teamId);
  const column = sumTopScores(members, (entry) => entry.allAround.total, topN);
  const hasPartial = members.some(
    (entry) => entry.allAround.isPartial && column.countedIds.includes(entry.id),
  );
  return { ...column, hasPartial };
}

/**
 * Adds to `record`: `entries`, `columns` by event id, `allAround`, `total` (event totals minus
 * deductions), `countedScoreCount` (a typed total stands for `topN` scores) and `isIncomplete`.
 */
export function buildTeamResult(record, events, topN) {
  const entries = listUnique(record.performances.map(({ entry }) => entry));
  const columns = buildEventColumns(record, events, topN);
  const summedColumns = events.filter((event) => event.inAllAround).map(({ id }) => columns[id]);
  const eventTotals = summedColumns.map(({ total }) => total).filter((total) => total !== null);
  const deductionTotal = sumValues(record.deductions.map((deduction) => deduction.value));
  return {
    ...record,
    entries,
    columns,
    allAround: buildTeamAllAround(record.teamId, entries, topN),
    total: eventTotals.length > 0 ? sumValues(eventTotals) - deductionTotal : null,
    countedScoreCount: sumValues(
      summedColumns.map((column) => (column.isTyped ? topN : column.countedIds.length)),
    ),
    isIncomplete: summedColumns.some((column) => column.isIncomplete),
  };
}

/** Those of the meet's teams that have a score or a typed total in it. */
export const listScoredTeamIds = (sheet) =>
  listTeamRecords(sheet)
    .map((record) => record.teamId)
    .filter((teamId) => sheet.meet.teamIds.includes(teamId));
