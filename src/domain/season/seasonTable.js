import { buildObject, groupBy, listUnique } from '../collections';
import { formatGymnastName } from '../labels';
import { NAME_COLUMN } from '../reports';
import { ALL_AROUND, filterEntries, sortByValue } from '../scoring';
import { TABLES } from '../tables';
import { buildSeries, listColumnEvents, summarizeSeries } from './progress';
import { computeTargetProgress } from './targets';

/** The fields of summarizeSeries that the season table can show. */
export const SEASON_STATISTICS = ['average', 'best', 'recentAverage'];

function buildRow(history, columnIds) {
  const { gymnast, levelId } = history[0];
  const levelHistory = filterEntries(history, { levelId });
  return {
    id: gymnast.id,
    gymnast,
    levelId,
    history,
    summaries: buildObject(columnIds, (columnId) =>
      summarizeSeries(buildSeries(levelHistory, columnId)),
    ),
  };
}

/**
 * Returns `{ events, columnIds, rows, hasSeveralLevels }` for `teamMeets`, which have one gender and
 * are newest first. A row summarizes one gymnast at her latest level. Rows are sorted by name.
 */
export function buildSeasonTable(teamMeets, allEvents) {
  const entries = teamMeets.flatMap(({ id, meet, sheet, result }) =>
    filterEntries(sheet.scoredEntries, { teamId: result.teamId, gender: result.gender }).map(
      (entry) => ({ ...entry, id, meet }),
    ),
  );
  const events = listColumnEvents(entries, allEvents);
  const columnIds = [...events.map((event) => event.id), ALL_AROUND];
  const rows = [...groupBy(entries, (entry) => entry.gymnast.id).values()]
    .map((history) => buildRow(history, columnIds))
    .sort((left, right) => TABLES.gymnasts.compareRows(left.gymnast, right.gymnast));
  const hasSeveralLevels = listUnique(entries.map((entry) => entry.levelId)).length > 1;
  return { events, columnIds, rows, hasSeveralLevels };
}

/** Rows without a value come last in both directions. */
export function sortSeasonRows(rows, statistic, { columnId, isDescending }) {
  if (columnId === NAME_COLUMN) return isDescending ? [...rows].reverse() : rows;
  return sortByValue(rows, (row) => row.summaries[columnId][statistic], isDescending);
}

/**
 * Returns `{ id, target, candidateCount, achievers }` for each of `targets` that applies to any of
 * the season table's `rows`. `achievers` are the gymnasts who have reached it.
 */
export const listTeamTargets = (targets, rows) =>
  targets
    .map((target) => ({
      id: target.id,
      target,
      candidateCount: rows.filter(({ history }) => filterEntries(history, target).length > 0)
        .length,
      achievers: rows
        .filter(({ history }) => computeTargetProgress(target, history).isReached)
        .map((row) => row.gymnast),
    }))
    .filter(({ candidateCount }) => candidateCount > 0);

export const formatAchievers = (achievers, t) =>
  achievers.length > 0 ? achievers.map(formatGymnastName).join(', ') : t('targets.nobody');
