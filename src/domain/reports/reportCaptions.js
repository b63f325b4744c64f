import { getOnlyItem, listUnique } from '../collections';
import { formatDate, formatLongDate } from '../dates';
import {
  formatDistinctEventName,
  formatGymnastName,
  formatItemName,
  formatTeamName,
  joinDetails,
} from '../labels';
import { ALL_AROUND, formatScore } from '../scoring';
import { appendNotes } from './plainText';
import { hasMixedLevels, listReportRows, NAME_COLUMN } from './reportModel';

// `display` is `{ tables, t, locale }`: everything needed to turn ids and dates into text.

export function formatColumnName(columnId, { tables, t }) {
  if (columnId === NAME_COLUMN) return t('common.name');
  if (columnId === ALL_AROUND) return t('scores.allAround');
  return formatItemName(tables.events[columnId], t);
}

export function formatSortDirection({ columnId, isDescending }, t) {
  if (columnId === NAME_COLUMN) return t(isDescending ? 'report.zToA' : 'report.aToZ');
  return t(isDescending ? 'report.highestFirst' : 'report.lowestFirst');
}

export const formatMeetAndDate = (meet, { locale }) =>
  joinDetails([meet.name, formatDate(meet.date, locale)]);

export const formatMeetDetails = (meet, { tables, t, locale }) =>
  joinDetails([
    formatLongDate(meet.date, locale),
    meet.location,
    formatItemName(tables.meetTypes[meet.meetTypeId], t),
  ]);

export const formatEntryNumber = ({ number }) => number && `#${number}`;

/** "Deduction −0.300 (out of order)". */
export const formatDeduction = ({ value, reason }, t) =>
  appendNotes(t('report.deduction', { value: formatScore(value) }), [reason]);

/** `column` is a team result, one of its `columns` or its `allAround`. */
export const listTotalNotes = ({ isIncomplete, hasPartial, isTyped }, t) => [
  isIncomplete && t('teamResults.incomplete'),
  hasPartial && t('scores.partial'),
  isTyped && t('report.totalOnly'),
];

export const formatTeamTotal = (label, column, t) =>
  appendNotes(`${label} ${formatScore(column.total)}`, listTotalNotes(column, t));

/** "Level 4 · Junior A". Blank for a group that is a whole gender. */
export const formatGroupName = ({ levelId, division }, { tables, t }) =>
  joinDetails([levelId && formatItemName(tables.levels[levelId], t), division]);

function formatUncountedEvents(events, t) {
  const names = events.filter((event) => !event.inAllAround).map((event) => event.name);
  return names.length > 0 && t('report.uncountedEvents', { names: names.join(', ') });
}

/** Says who is ranked against whom in a table of `groups`. */
function formatRankingScope({ groups, entries }, display) {
  const { t } = display;
  const ranksLevelsTogether = !groups[0].levelId && hasMixedLevels(entries);
  if (groups.length === 1) {
    return ranksLevelsTogether
      ? joinDetails([t('report.mixedLevels'), groups[0].division])
      : formatGroupName(entries[0], display);
  }
  if (ranksLevelsTogether) return t('report.rankedByDivision');
  if (!hasMixedLevels(entries)) {
    return joinDetails([
      formatGroupName({ levelId: entries[0].levelId }, display),
      t('report.rankedByDivision'),
    ]);
  }
  return t(
    groups.some((group) => group.division) ? 'report.rankedByGroup' : 'report.rankedByLevel',
  );
}

/** "Women · Level 7", or "Women · Placed by level". */
export const formatSectionTitle = (section, display) =>
  joinDetails([
    display.t(`genders.${section.gender}`),
    formatRankingScope(section, display),
    formatUncountedEvents(section.events, display.t),
  ]);

/** "Women · Level 6, Level 7". */
export const formatStandingsTitle = ({ gender, levelIds, events }, { tables, t }) =>
  joinDetails([
    t(`genders.${gender}`),
    levelIds.map((id) => formatItemName(tables.levels[id], t)).join(', '),
    formatUncountedEvents(events, t),
  ]);

const hasComputedRank = (row) => Object.values(row.ranks).some((rank) => rank && !rank.isOfficial);

/** "Northgate Varsity · 10 gymnasts by All Around, highest first". */
export function formatSectionCaption(section, report, display) {
  const { tables, t } = display;
  const rowCount = section.rows.length;
  const entryCount = section.entries.length;
  return joinDetails([
    report.teamId && formatTeamName(tables.teams[report.teamId], tables),
    rowCount > 1 &&
      t('report.caption', {
        rowCount,
        column: formatColumnName(section.sort.columnId, display),
        direction: formatSortDirection(section.sort, t),
      }),
    rowCount < entryCount &&
      section.groups.length === 1 &&
      section.rows.some(hasComputedRank) &&
      t('report.fieldSize', { entryCount }),
  ]);
}

/** Returns undefined unless every row of `reports` is the same gymnast. */
export function findOnlyGymnastName(reports) {
  const gymnast = getOnlyItem(
    listUnique(reports.flatMap(listReportRows).map((row) => row.gymnast)),
  );
  return gymnast && formatGymnastName(gymnast);
}

/** The email subject and page title. It names the gymnast if `reports` has only one. */
export function formatReportsTitle(reports, display) {
  const { t } = display;
  const topic = joinDetails([
    findOnlyGymnastName(reports),
    reports.length === 1
      ? formatMeetAndDate(reports[0].meet, display)
      : t('counts.meets', { count: reports.length }),
  ]);
  return t('email.subject', { topic });
}

/** Returns `{ value: columnId, label }` for each of `events`, and then for the All Around. */
export const listScoreColumns = (events, t) => [
  ...events.map((event) => ({ value: event.id, label: formatDistinctEventName(event, events, t) })),
  { value: ALL_AROUND, label: t('scores.allAround') },
];
