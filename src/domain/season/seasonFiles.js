import { formatDate } from '../dates';
import { createTextFile, formatCsv } from '../files';
import {
  formatEventShortName,
  formatGymnastName,
  formatItemName,
  formatTeamName,
  joinDetails,
} from '../labels';
import {
  escapeHtml,
  formatColumnName,
  listScoreColumns,
  renderArticle,
  renderHtmlPage,
  renderText,
} from '../reports';
import { formatScore } from '../scoring';
import { formatAchievers, SEASON_STATISTICS } from './seasonTable';
import { formatTarget } from './targets';
import { formatTeamMeetOutcome } from './teamSeason';

// `season` is `{ teamId, name, gender, today, table, targets, teamMeets }`, with the table's rows in
// the screen's order.

const SEASON_STYLESHEET = `
th:first-child { padding-left: 24px; }
td:last-child, th:last-child { padding-right: 24px; }
td.name { white-space: normal; }
section { break-inside: avoid; }
@media screen and (max-width: 640px) {
  th:first-child { padding-left: 12px; }
  td:last-child, th:last-child { padding-right: 12px; }
  .statistics tr { display: flex; flex-wrap: wrap; padding: 6px 12px; border-bottom: 1px solid #e2e3ef; }
  .statistics tr > [class] { flex: 1 0 0; padding: 2px 0; border: 0; text-align: left; }
  .statistics tr > .name { flex-basis: 100%; max-width: none; }
}`;

const formatSubject = ({ teamId, name }, { tables, t }) =>
  t('season.subject', { team: formatTeamName(tables.teams[teamId], tables), season: name });

function formatTargetTitle(target, { tables, t }) {
  const event = tables.events[target.eventId];
  return formatTarget(target, event && formatEventShortName(event, t), t);
}

const listRowScores = (row, { columnIds }, statistic, placeholder) =>
  columnIds.map((columnId) => formatScore(row.summaries[columnId][statistic], placeholder));

/** Each of `rows` is `{ name, detail?, cells }` in plain text. The first `textColumnCount` columns are left-aligned. */
function renderSection({ title, note, className = '', headers, rows, textColumnCount }) {
  if (rows.length === 0) return '';
  const getClass = (index) => (index < textColumnCount ? 'name' : 'score');
  const renderHeader = (text, index) =>
    `<th scope="col" class="${getClass(index)}">${escapeHtml(text)}</th>`;
  const renderCell = (text, index) => `<td class="${getClass(index + 1)}">${escapeHtml(text)}</td>`;
  const renderRow = ({ name, detail, cells }) =>
    `<tr><th scope="row" class="name">${escapeHtml(name)}${renderText('small', detail)}</th>` +
    `${cells.map(renderCell).join('')}</tr>`;
  return `<section>
${renderText('h2', title)}${renderText('p', note)}
<div class="scroll"><table class="${className}">
<thead><tr>${headers.map(renderHeader).join('')}</tr></thead>
<tbody>
${rows.map(renderRow).join('\n')}
</tbody>
</table></div>
</section>`;
}

function formatSeasonHtml(season, display) {
  const { tables, t, locale } = display;
  const { table } = season;
  const formatLevel = ({ levelId }) => formatItemName(tables.levels[levelId], t);
  const sections = [
    ...SEASON_STATISTICS.map((statistic, index) => ({
      title: t(`season.statistics.${statistic}`),
      className: 'statistics',
      note: index === 0 && t('season.tableNote'),
      headers: [
        t('common.gymnast'),
        ...listScoreColumns(table.events, t).map(({ label }) => label),
      ],
      rows: table.rows.map((row) => ({
        name: formatGymnastName(row.gymnast),
        detail: formatLevel(row),
        cells: listRowScores(row, table, statistic),
      })),
      textColumnCount: 1,
    })),
    {
      title: t('tables.targets'),
      headers: [t('common.name'), t('targets.reachedBy')],
      rows: season.targets.map(({ target, achievers }) => ({
        name: formatTargetTitle(target, display),
        detail: formatLevel(target),
        cells: [formatAchievers(achievers, t)],
      })),
      textColumnCount: 2,
    },
    {
      title: t('tables.meets'),
      headers: [t('common.meet'), t('season.outcome'), t('teamResults.teamTotal')],
      rows: season.teamMeets.map((teamMeet) => ({
        name: teamMeet.meet.name,
        detail: formatDate(teamMeet.meet.date, locale),
        cells: [
          formatTeamMeetOutcome(teamMeet, season.today, t),
          formatScore(teamMeet.result.total),
        ],
      })),
      textColumnCount: 2,
    },
  ];
  const bodyHtml = renderArticle({
    title: formatTeamName(tables.teams[season.teamId], tables),
    subtitle: joinDetails([season.name, t(`genders.${season.gender}`)]),
    bodyHtml: sections.map(renderSection).join('\n'),
  });
  return renderHtmlPage(
    { title: formatSubject(season, display), bodyHtml, stylesheet: SEASON_STYLESHEET },
    display,
  );
}

/** One line per gymnast, with a column for each statistic of each event. */
function formatSeasonCsv({ table, targets }, display) {
  const { tables, t } = display;
  const headers = [
    t('common.firstName'),
    t('common.lastName'),
    t('common.level'),
    ...SEASON_STATISTICS.flatMap((statistic) =>
      table.columnIds.map(
        (columnId) =>
          `${formatColumnName(columnId, display)} (${t(`season.statistics.${statistic}`)})`,
      ),
    ),
    ...targets.map(({ target }) =>
      joinDetails([
        formatItemName(tables.levels[target.levelId], t),
        formatTargetTitle(target, display),
      ]),
    ),
  ];
  const lines = table.rows.map((row) => [
    row.gymnast.firstName,
    row.gymnast.lastName,
    formatItemName(tables.levels[row.levelId], t),
    ...SEASON_STATISTICS.flatMap((statistic) => listRowScores(row, table, statistic, '')),
    ...targets.map(({ achievers }) =>
      achievers.includes(row.gymnast) ? t('targets.reached') : '',
    ),
  ]);
  return formatCsv([headers, ...lines]);
}

const FORMATTERS_BY_EXTENSION = { html: formatSeasonHtml, csv: formatSeasonCsv };

/** Returns `{ subject, body, files }`, with one file for each of `formats` ('html', 'csv'). */
export const buildSeasonMessage = (season, formats, display) => ({
  subject: formatSubject(season, display),
  body: display.t('season.attached'),
  files: formats.map((extension) =>
    createTextFile({
      title: `${formatTeamName(display.tables.teams[season.teamId], display.tables)} ${display.t('season.title')}`,
      date: season.teamMeets[0].meet.date,
      extension,
      text: FORMATTERS_BY_EXTENSION[extension](season, display),
    }),
  ),
});
