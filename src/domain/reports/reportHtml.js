import { formatLongDate } from '../dates';
import {
  formatEventCode,
  formatGymnastName,
  formatItemName,
  formatTeamAndLevel,
  joinDetails,
} from '../labels';
import { ALL_AROUND, formatRank, formatScore, getMedal } from '../scoring';
import { escapeHtml, renderArticle, renderHtmlPage } from './htmlPage';
import { formatReportsTitle, formatSectionCaption, formatSectionTitle } from './reportCaptions';

const MAX_NARROW_EVENT_COUNT = 4;

const getColumnClass = (section, columnId) =>
  section.rankColumnId === columnId ? 'ranked' : 'score';

/** Narrow screens show `code` instead of `name`. */
const renderHeaderCell = (className, name, code) =>
  `<th scope="col" class="${className}"><span class="full">${escapeHtml(name)}</span>` +
  `<span class="code">${escapeHtml(code)}</span></th>`;

function renderHeaderRow(section, { t }) {
  const cells = [
    renderHeaderCell('rank', t('report.rank'), '#'),
    `<th scope="col" class="name">${escapeHtml(t('common.gymnast'))}</th>`,
    ...section.events.map((event) =>
      renderHeaderCell(
        getColumnClass(section, event.id),
        formatItemName(event, t),
        formatEventCode(event, t),
      ),
    ),
    renderHeaderCell(
      `total ${getColumnClass(section, ALL_AROUND)}`,
      t('scores.allAround'),
      t('scores.allAroundCode'),
    ),
  ];
  return `<tr>${cells.join('')}</tr>`;
}

const renderSmallRank = (rank) =>
  rank ? `<small${rank.position === 1 ? ' class="first"' : ''}>${formatRank(rank)}</small>` : '';

function renderRow(row, section, { tables, t }) {
  const name = escapeHtml(formatGymnastName(row.gymnast));
  const teamAndLevel = escapeHtml(joinDetails([formatTeamAndLevel(row, tables, t), row.division]));
  const rank = row.ranks[section.rankColumnId];
  const total =
    formatScore(row.allAround.total) +
    (section.rankColumnId === ALL_AROUND ? '' : renderSmallRank(row.ranks[ALL_AROUND]));
  const partialNote = row.allAround.isPartial
    ? `<small>${escapeHtml(t('scores.partial'))}</small>`
    : '';
  const cells = [
    `<td class="rank"><span class="${getMedal(rank) ?? ''}">${formatRank(rank)}</span></td>`,
    `<th scope="row" class="name">${name}<small>${teamAndLevel}</small></th>`,
    ...section.events.map(
      ({ id }) =>
        `<td class="${getColumnClass(section, id)}">${formatScore(row.values[id])}${renderSmallRank(row.ranks[id])}</td>`,
    ),
    `<td class="total ${getColumnClass(section, ALL_AROUND)}">${total}${partialNote}</td>`,
  ];
  return `<tr>${cells.join('')}</tr>`;
}

const renderSection = (section, report, display) => `<section>
<h2>${escapeHtml(formatSectionTitle(section, display))}</h2>
<p>${escapeHtml(formatSectionCaption(section, report, display))}</p>
<div class="scroll"><table${section.events.length > MAX_NARROW_EVENT_COUNT ? ' class="wide"' : ''}>
<thead>${renderHeaderRow(section, display)}</thead>
<tbody>
${section.rows.map((row) => renderRow(row, section, display)).join('\n')}
</tbody>
</table></div>
</section>`;

function renderReport(report, display) {
  const { meet } = report;
  const details = joinDetails([
    formatLongDate(meet.date, display.locale),
    meet.location,
    formatItemName(display.tables.meetTypes[meet.meetTypeId], display.t),
  ]);
  return renderArticle({
    title: meet.name,
    subtitle: details,
    bodyHtml: report.sections.map((section) => renderSection(section, report, display)).join('\n'),
  });
}

export const formatReportsHtml = (reports, display) =>
  renderHtmlPage(
    {
      title: formatReportsTitle(reports, display),
      bodyHtml: reports.map((report) => renderReport(report, display)).join('\n'),
    },
    display,
  );
