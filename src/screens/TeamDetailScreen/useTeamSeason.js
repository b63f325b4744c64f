import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useToday } from '../../components';
import {
  ALL_AROUND,
  buildSeasonTable,
  buildTeamSeries,
  formatSeason,
  GYMNAST_GENDERS,
  listSeasonYears,
  listTeamTargets,
  NAME_COLUMN,
  sortSeasonRows,
} from '../../domain';
import {
  selectEvents,
  selectMeetsOfTeam,
  selectSeasonStartMonth,
  selectTargets,
  selectTeamMeets,
} from '../../redux';

const DEFAULT_SORT = { columnId: ALL_AROUND, isDescending: true };

const pickOption = (options, value) => (options.includes(value) ? value : options[0]);

/** The selected season of a team, as its page and its files show it. Null if it has no results. */
export default function useTeamSeason(teamId) {
  const today = useToday();
  const events = useSelector(selectEvents);
  const targets = useSelector(selectTargets);
  const startMonth = useSelector(selectSeasonStartMonth);
  const [selection, setSelection] = useState({ statistic: 'average', sort: DEFAULT_SORT });
  const meets = useSelector((state) => selectMeetsOfTeam(state, teamId), shallowEqual);
  const seasonYears = listSeasonYears(meets, startMonth);
  const seasonYear = pickOption(seasonYears, selection.seasonYear);
  const allTeamMeets = useSelector(
    (state) => selectTeamMeets(state, teamId, seasonYear),
    shallowEqual,
  );
  if (allTeamMeets.length === 0) return null;

  const genders = GYMNAST_GENDERS.filter((value) =>
    allTeamMeets.some(({ result }) => result.gender === value),
  );
  const gender = pickOption(genders, selection.gender);
  const teamMeets = allTeamMeets.filter(({ result }) => result.gender === gender);
  const table = buildSeasonTable(teamMeets, events);
  const sort = [NAME_COLUMN, ...table.columnIds].includes(selection.sort.columnId)
    ? selection.sort
    : DEFAULT_SORT;

  return {
    teamId,
    today,
    name: formatSeason(seasonYear, startMonth),
    seasonYears,
    seasonYear,
    genders,
    gender,
    statistic: selection.statistic,
    sort,
    teamMeets,
    points: buildTeamSeries(teamMeets, today),
    table: { ...table, rows: sortSeasonRows(table.rows, selection.statistic, sort) },
    targets: listTeamTargets(targets, table.rows),
    updateSelection: (fields) => setSelection({ ...selection, ...fields }),
  };
}
