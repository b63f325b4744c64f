import { buildObject, groupBy, listUnique, sumValues } from '../collections';
import { listResultEvents } from './groups';
import { sortByValue } from './ranks';
import { isCounted } from './routines';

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

/** The events that are required of `records`, which share a gender, or on which one has a result. */
export const listTeamEvents = (records, sheet) =>
  listResultEvents(sheet, records[0].gender, (event) =>
    records.some(
      ({ performances, teamTotals }) =>
        performances.some(({ routine }) => routine.event === event) ||
        teamTotals.some((row) => row.eventId === event.id),
    ),
  );

export const computeTeamTotal = (record, sheet) =>
  buildTeamResult(record, listTeamEvents([record], sheet), sheet.meet.topN).total;

/**
 * The entries to list under a `team` of a Standings, best All Around first: those with a score for
 * it, and its own gymnasts who only scratched or scored for another team.
 */
export function listTeamCompetitors(team, sheet) {
  const members = sheet.entries.filter(
    (entry) =>
      entry.teamId === team.teamId &&
      entry.gymnast.gender === team.gender &&
      team.levelIds.includes(entry.levelId) &&
      (entry.hasScores || entry.routines.some((routine) => routine.isScratched)),
  );
  return sortByValue(listUnique([...team.entries, ...members]), (entry) => entry.allAround.total);
}
