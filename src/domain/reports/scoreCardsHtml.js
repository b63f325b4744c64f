import { groupBy } from '../collections';
import { formatGymnastName, formatItemName, formatTeamAndLevel, joinDetails } from '../labels';
import {
  ALL_AROUND,
  formatRank,
  formatScore,
  getMedal,
  hasScore,
  listRoutineMarks,
  rankEntries,
} from '../scoring';
import { escapeHtml, renderHtmlPage, renderText } from './htmlPage';
import { formatEntryNumber, formatMeetAndDate } from './reportCaptions';
import { renderNotes } from './tableHtml';

// Three pairs of four-event cards fit Letter and A4. A pair is inline, so that no page splits it.
const CARDS_STYLESHEET = `
.pair { display: inline-flex; width: 100%; vertical-align: top; break-inside: avoid; }
.card { width: 50%; min-height: 80mm; padding: 5mm; border: 1px dashed #8386a0; font-size: 13px; }
.card .meet { padding-bottom: 4px; border-bottom: 3px solid #ffc94d; color: #33339c;
  font-size: 12px; font-weight: 700; }
.card h2 { padding: 6px 0 0; font-size: 20px; }
.card h2 + p { padding: 0 0 4px; font-size: 12px; }
.card th, .card td { padding: 2px 0; }
.card tbody tr > * { height: 28px; vertical-align: middle; }
.card .name { font-weight: 400; }
.card .score { width: 64px; }
.card .rank { width: 56px; text-align: right; }
.card td.rank span { min-width: 24px; line-height: 24px; text-align: center; }
.card tbody tr:last-child > * { border: 0; font-size: 15px; font-weight: 700; }
footer { display: none; }`;

const renderLine = ({ label, notes, value, rank }) =>
  `<tr><th scope="row" class="name">${escapeHtml(label)}${renderNotes(notes)}</th>` +
  `<td class="score">${formatScore(value)}</td>` +
  `<td class="rank"><span class="${getMedal(rank) ?? ''}">${formatRank(rank)}</span></td></tr>`;

function listCardLines(entry, display) {
  const { t } = display;
  const routines = entry.routines.filter((routine) => routine.isRequired || hasScore(routine));
  return [
    ...routines.map((routine) => ({
      label: formatItemName(routine.event, t),
      notes: [
        ...listRoutineMarks(routine, entry, display).map((mark) => mark.label),
        !routine.event.inAllAround && t('scores.outsideAllAround'),
      ],
      value: routine.value,
      rank: entry.ranks[routine.event.id],
    })),
    {
      label: t('scores.allAround'),
      notes: [entry.allAround.isPartial && t('scores.partial')],
      value: entry.allAround.total,
      rank: entry.ranks[ALL_AROUND],
    },
  ];
}

function renderCard(entry, meetTitle, display) {
  const { tables, t } = display;
  const details = joinDetails([
    formatEntryNumber(entry),
    formatTeamAndLevel(entry, tables, t),
    entry.division,
  ]);
  return `<div class="card"><p class="meet">${escapeHtml(meetTitle)}</p>
${renderText('h2', formatGymnastName(entry.gymnast))}${renderText('p', details)}
<table><thead><tr><td></td>${renderText('th', t('awards.score'))}${renderText('th', t('report.rank'))}</tr></thead>
<tbody>${listCardLines(entry, display).map(renderLine).join('\n')}</tbody></table></div>`;
}

const renderPairs = (cards) =>
  Array.from(
    { length: Math.ceil(cards.length / 2) },
    (_, index) => `<div class="pair">${cards.slice(2 * index, 2 * index + 2).join('')}</div>`,
  ).join('\n');

/** A card to cut out for each scored gymnast of `groups`, with her scores and ranks. */
export function formatScoreCardsHtml(sheet, groups, display) {
  const meetTitle = formatMeetAndDate(sheet.meet, display);
  const entriesByGroupKey = groupBy(rankEntries(sheet), (entry) => entry.group.key);
  const cards = groups
    .flatMap((group) => entriesByGroupKey.get(group.key) ?? [])
    .map((entry) => renderCard(entry, meetTitle, display));
  return renderHtmlPage(
    {
      title: joinDetails([display.t('awards.documents.scoreCards'), meetTitle]),
      bodyHtml: renderPairs(cards),
      stylesheet: CARDS_STYLESHEET,
    },
    display,
  );
}
