import { getOnlyItem, listUnique } from '../collections';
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
export function formatDivisionTitle({ gender, hasMixedLevels, entries, events }, { tables, t }) {
  const levelText = hasMixedLevels
    ? t('report.mixedLevels')
    : formatItemName(tables.levels[entries[0].levelId], t);
  const uncountedNames = events.filter((event) => !event.inAllAround).map((event) => event.name);
  return joinDetails([
    t(`genders.${gender}`),
    levelText,
    uncountedNames.length > 0 && t('report.uncountedEvents', { names: uncountedNames.join(', ') }),
  ]);
}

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
    rowCount < entryCount && t('report.fieldSize', { entryCount }),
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
