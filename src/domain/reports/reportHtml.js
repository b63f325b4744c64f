import { buildEventCodes, formatGymnastName, formatTeamAndLevel, joinDetails } from '../labels';
import { ALL_AROUND, formatRank } from '../scoring';
import { escapeHtml, renderArticle, renderHtmlPage } from './htmlPage';
import {
  formatEntryNumber,
  formatMeetDetails,
  formatReportsTitle,
  formatSectionCaption,
  formatSectionTitle,
} from './reportCaptions';
import { formatScoreNote, listKeyItems } from './reportKey';
import { listReportEvents } from './reportModel';
import { renderStandings } from './standingsHtml';
import {
  renderEventHeaderCell,
  renderHeaderCell,
  renderRankAndName,
  renderRankAndNameHeaders,
  renderScoreCell,
  renderTableSection,
} from './tableHtml';

const getColumnClass = (section, columnId) =>
  section.rankColumnId === columnId ? 'ranked' : 'score';

function renderEventCell(row, eventId, section, display) {
  const className = getColumnClass(section, eventId);
  const isFirst = row.ranks[eventId]?.position === 1;
  return renderScoreCell(isFirst ? `${className} first` : className, row.values[eventId], [
    formatScoreNote(row, eventId, display),
  ]);
}

function listRowCells(row, section, display) {
  const { tables, t } = display;
  const { events, rankColumnId } = section;
  return [
    renderRankAndName(row.ranks[rankColumnId], formatGymnastName(row.gymnast), [
      joinDetails([formatEntryNumber(row), formatTeamAndLevel(row, tables, t), row.division]),
    ]),
    ...events.map((event) => renderEventCell(row, event.id, section, display)),
    renderScoreCell(`total ${getColumnClass(section, ALL_AROUND)}`, row.allAround.total, [
      rankColumnId !== ALL_AROUND && formatRank(row.ranks[ALL_AROUND]),
      row.allAround.isPartial && t('scores.partial'),
    ]),
  ];
}

function renderSection(section, report, display) {
  const { t } = display;
  return renderTableSection({
    kind: 'gymnasts',
    title: formatSectionTitle(section, display),
    caption: formatSectionCaption(section, report, display),
    scoreCount: section.events.length,
    headerCells: [
      renderRankAndNameHeaders(t('common.gymnast'), t),
      ...section.events.map((event) =>
        renderEventHeaderCell(getColumnClass(section, event.id), event, display),
      ),
      renderHeaderCell(
        `total ${getColumnClass(section, ALL_AROUND)}`,
        t('scores.allAround'),
        t('scores.allAroundCode'),
      ),
    ],
    rows: section.rows.map((row) => listRowCells(row, section, display)),
  });
}

function renderReport(report, display) {
  const { meet, sections, standingsList } = report;
  const tableDisplay = {
    ...display,
    eventCodes: buildEventCodes(listReportEvents(report), display.t),
  };
  return renderArticle({
    title: meet.name,
    subtitle: formatMeetDetails(meet, display),
    bodyHtml: [
      ...standingsList.map((standings) => renderStandings(standings, report, tableDisplay)),
      ...sections.map((section) => renderSection(section, report, tableDisplay)),
      `<p class="key">${escapeHtml(joinDetails(listKeyItems(report, display)))}</p>`,
    ].join('\n'),
  });
}

export function formatReportsHtml(reports, display) {
  const bodyHtml = reports.map((report) => renderReport(report, display)).join('\n');
  return renderHtmlPage({ title: formatReportsTitle(reports, display), bodyHtml }, display);
}
