import { formatDate } from '../dates';
import {
  formatDistinctEventName,
  formatGymnastName,
  formatItemName,
  formatTeamName,
  joinDetails,
} from '../labels';
import { ALL_AROUND } from '../scoring';
import { listReportRows, NAME_COLUMN } from './reportModel';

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

/** "Women · Level 7", or "Women · All levels ranked together". */
export function formatDivisionTitle({ gender, hasMixedLevels, entries }, { tables, t }) {
  const levelText = hasMixedLevels
    ? t('report.mixedLevels')
    : formatItemName(tables.levels[entries[0].levelId], t);
  return joinDetails([t(`genders.${gender}`), levelText]);
}

/** "Northgate Varsity · 10 gymnasts by All Around, highest first". */
export function formatSectionCaption(section, report, display) {
  const { tables, t } = display;
  return joinDetails([
    report.teamId && formatTeamName(tables.teams[report.teamId], tables),
    t('report.caption', {
      count: section.rows.length,
      entryCount: section.entries.length,
      column: formatColumnName(section.sort.columnId, display),
      direction: formatSortDirection(section.sort, t),
    }),
  ]);
}

/** The email subject and page title. It names the gymnast if `reports` has only one. */
export function formatReportsTitle(reports, display) {
  const { t } = display;
  const rows = reports.flatMap(listReportRows);
  const hasOneGymnast = rows.every((row) => row.id === rows[0].id);
  const topic = joinDetails([
    hasOneGymnast && formatGymnastName(rows[0].gymnast),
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
