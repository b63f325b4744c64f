import { joinDetails } from '../labels';
import {
  formatDeduction,
  formatStandingsTitle,
  formatTeamTotal,
  listTotalNotes,
} from './reportCaptions';
import {
  renderEventHeaderCell,
  renderHeaderCell,
  renderRankAndName,
  renderRankAndNameHeaders,
  renderScoreCell,
  renderTableSection,
} from './tableHtml';

function listTeamCells(team, events, t) {
  const { allAround } = team;
  const renderTotal = (className, column) =>
    renderScoreCell(className, column.total, listTotalNotes(column, t));
  return [
    renderRankAndName(team.rank, team.name, [
      ...team.deductions.map((deduction) => formatDeduction(deduction, t)),
      allAround.total !== null && formatTeamTotal(t('teamResults.teamAllAround'), allAround, t),
    ]),
    ...events.map((event) => renderTotal('score', team.columns[event.id])),
    renderTotal('total ranked', team),
  ];
}

/** One table for a Standings of `report`. `display` also has the report's `eventCodes`. */
export function renderStandings(standings, { meet, isInProgress }, display) {
  const { t } = display;
  const { events, teams } = standings;
  return renderTableSection({
    kind: 'teams',
    title: joinDetails([t('tables.teams'), formatStandingsTitle(standings, display)]),
    caption: joinDetails([
      t('teamResults.shareHeading', { count: meet.topN }),
      isInProgress && t('report.inProgress'),
    ]),
    scoreCount: events.length,
    headerCells: [
      renderRankAndNameHeaders(t('common.team'), t),
      ...events.map((event) => renderEventHeaderCell('score', event, display)),
      renderHeaderCell('total ranked', t('teamResults.teamTotal'), t('report.total')),
    ],
    rows: teams.map((team) => listTeamCells(team, events, t)),
  });
}
