import { formatItemName } from '../labels';
import { formatRank, formatScore, getMedal } from '../scoring';
import { escapeHtml, renderText } from './htmlPage';

const MAX_NARROW_SCORE_COUNT = 4;
// A longer table may break across printed pages.
const MAX_UNBROKEN_ROW_COUNT = 10;

/** Narrow screens show `code` instead of `name`. */
export const renderHeaderCell = (className, name, code) =>
  `<th scope="col" class="${className}"><span class="full">${escapeHtml(name)}</span>` +
  `<span class="code">${escapeHtml(code)}</span></th>`;

export const renderEventHeaderCell = (className, event, { eventCodes, t }) =>
  renderHeaderCell(className, formatItemName(event, t), eventCodes[event.id]);

/** The headers of the two columns that renderRankAndName fills. */
export const renderRankAndNameHeaders = (nameHeader, t) =>
  renderHeaderCell('rank', t('report.rank'), '#') +
  `<th scope="col" class="name">${escapeHtml(nameHeader)}</th>`;

export const renderRankAndName = (rank, name, notes) =>
  `<td class="rank"><span class="${getMedal(rank) ?? ''}">${formatRank(rank)}</span></td>` +
  `<th scope="row" class="name">${escapeHtml(name)}${renderNotes(notes)}</th>`;

export const renderNotes = (notes) => notes.map((note) => renderText('small', note)).join('');

export const renderScoreCell = (className, value, notes) =>
  `<td class="${className}">${formatScore(value)}${renderNotes(notes)}</td>`;

const renderRow = (cells) => `<tr>${cells.join('')}</tr>`;

/**
 * `kind` is 'gymnasts' or 'teams'. `headerCells` and each of `rows` are lists of cells.
 * `scoreCount` excludes the total's column.
 */
export const renderTableSection = ({
  kind,
  title,
  caption,
  scoreCount,
  headerCells,
  rows,
}) => `<section${rows.length <= MAX_UNBROKEN_ROW_COUNT ? ' class="short"' : ''}>
${renderText('h2', title)}
${renderText('p', caption)}
<div class="scroll"><table class="${kind}${scoreCount > MAX_NARROW_SCORE_COUNT ? ' wide' : ''}">
<thead>${renderRow(headerCells)}</thead>
<tbody>
${rows.map(renderRow).join('\n')}
</tbody>
</table></div>
</section>`;
