import { joinDetails } from '../labels';
import { formatRank, formatScore } from '../scoring';
import {
  formatAwardDepth,
  formatAwardGroupName,
  formatAwardGroupSize,
  formatAwardName,
  formatMissingRoutines,
  listAwardLines,
  listCeremonySteps,
} from './awardCaptions';
import { escapeHtml, renderArticle, renderHtmlPage, renderText } from './htmlPage';
import { formatMeetAndDate } from './reportCaptions';

// Each group starts a page, so that the announcer can be handed one group at a time.
const AWARDS_STYLESHEET = `
article { margin-bottom: 0; }
article + article { break-before: page; }
section { break-inside: avoid; }
h2 { padding-top: 10px; font-size: 16px; }
table { table-layout: fixed; font-size: 13px; }
tbody tr > [class] { padding: 1px 6px; overflow-wrap: anywhere; vertical-align: top; }
.rank { width: 44px; font-weight: 700; }
.detail { color: #5a5d78; text-align: left; white-space: normal; }
.total { width: 80px; }
.missing { margin-top: 12px; padding: 6px 10px; background: #fcefc7; color: #7a5200; }
footer { display: none; }`;

const renderLine = ({ rank, name, detail, value }) =>
  `<tr><td class="rank">${formatRank(rank)}</td><th scope="row" class="name">${escapeHtml(name)}</th>` +
  `<td class="detail">${escapeHtml(detail)}</td><td class="total">${formatScore(value)}</td></tr>`;

function renderAward(group, columnId, depth, display) {
  const lines = listAwardLines(group, columnId, depth, display);
  const body =
    lines.length > 0
      ? `<table>${lines.map(renderLine).join('\n')}</table>`
      : renderText('p', display.t('awards.noWinners'));
  return `<section>${renderText('h2', formatAwardName(columnId, display))}${body}</section>`;
}

/** The awards of `groups` (AwardGroups) in the order that they are read out. */
export function formatAwardsHtml({ meet, groups, depth }, display) {
  const { t } = display;
  const title = joinDetails([t('awards.title'), formatMeetAndDate(meet, display)]);

  function renderGroup(group) {
    const warning = formatMissingRoutines(group.missingRoutines, t);
    return renderArticle({
      title: formatAwardGroupName(group, groups, display),
      subtitle: joinDetails([title, formatAwardGroupSize(group, t), formatAwardDepth(depth, t)]),
      bodyHtml: [
        warning && `<p class="missing">${escapeHtml(warning)}</p>`,
        ...listCeremonySteps([group], t).map(({ columnId }) =>
          renderAward(group, columnId, depth, display),
        ),
      ].join('\n'),
    });
  }

  const bodyHtml = groups.map(renderGroup).join('\n');
  return renderHtmlPage({ title, bodyHtml, stylesheet: AWARDS_STYLESHEET }, display);
}
