import { listUnique } from '../collections';
import { formatCsv } from '../files';
import { appendGender, formatItemName, joinDetails } from '../labels';
import { ALL_AROUND, formatRank, formatScore } from '../scoring';
import { GYMNAST_GENDERS, sortRows } from '../tables';
import { formatMarksCell } from './marksCell';
import { hasMixedLevels } from './reportModel';

// A column is `{ header, getText(row, meet) }`.

function listEventColumns(sections, hasBothGenders, t) {
  const events = GYMNAST_GENDERS.flatMap((gender) => {
    const genderSections = sections.filter((section) => section.gender === gender);
    return sortRows('events', listUnique(genderSections.flatMap((section) => section.events)));
  });
  return listUnique(events).map((event) => {
    const name = joinDetails([
      formatItemName(event, t),
      !event.inAllAround && t('scores.outsideAllAround'),
    ]);
    return {
      eventId: event.id,
      header:
        hasBothGenders && event.gender !== 'Both' ? appendGender(name, event.gender, t) : name,
      getText: (row) => formatScore(row.values[event.id], ''),
    };
  });
}

function listColumns(reports, { tables, t }) {
  const sections = reports.flatMap((report) => report.sections);
  const hasSeveralMeets = reports.length > 1;
  const hasBothGenders = sections.some((section) => section.gender !== sections[0].gender);
  const ranksAcrossLevels = reports.some(
    (report) =>
      report.meet.ranksLevelsTogether &&
      report.sections.some(({ entries }) => hasMixedLevels(entries)),
  );
  const eventColumns = listEventColumns(sections, hasBothGenders, t);
  const createColumn = (headerKey, getText) => ({ header: t(headerKey), getText });
  const createOptionalColumn = (headerKey, getText) =>
    sections.some(({ rows }) => rows.some(getText)) && createColumn(headerKey, getText);
  const headersByEventId = new Map(eventColumns.map(({ eventId, header }) => [eventId, header]));
  const getTeam = (row) => tables.teams[row.teamId];

  return [
    hasSeveralMeets && createColumn('common.meet', (_row, meet) => meet.name),
    hasSeveralMeets && createColumn('common.date', (_row, meet) => meet.date),
    createColumn(ranksAcrossLevels ? 'report.rankAcrossLevels' : 'report.rank', (row) =>
      formatRank(row.ranks[ALL_AROUND]),
    ),
    createColumn('common.firstName', (row) => row.gymnast.firstName),
    createColumn('common.lastName', (row) => row.gymnast.lastName),
    hasBothGenders && createColumn('common.gender', (row) => t(`genders.${row.gymnast.gender}`)),
    createColumn('common.school', (row) => tables.schools[getTeam(row).schoolId].name),
    createColumn('common.team', (row) => getTeam(row).name),
    createColumn('common.level', (row) => formatItemName(tables.levels[row.levelId], t)),
    ...eventColumns,
    createColumn('scores.allAround', (row) => formatScore(row.allAround.total, '')),
    createColumn('report.partialColumn', (row) =>
      row.allAround.isPartial ? t('scores.partial') : '',
    ),
    ...eventColumns.map(({ header, eventId }) => ({
      header: t('report.eventRank', { event: header }),
      getText: (row) => formatRank(row.ranks[eventId]),
    })),
    createOptionalColumn('report.division', (row) => row.division ?? ''),
    createOptionalColumn('report.number', (row) => row.number ?? ''),
    createOptionalColumn('report.marks', (row) => formatMarksCell(row, headersByEventId, tables)),
  ].filter(Boolean);
}

export function formatReportsCsv(reports, display) {
  const columns = listColumns(reports, display);
  const rows = reports.flatMap(({ meet, sections }) =>
    sections.flatMap((section) =>
      section.rows.map((row) => columns.map((column) => column.getText(row, meet))),
    ),
  );
  return formatCsv([columns.map((column) => column.header), ...rows]);
}
