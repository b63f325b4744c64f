import { listUnique } from '../collections';
import { GYMNAST_GENDERS, sortRows } from '../rows';
import {
  ALL_AROUND,
  assignRanks,
  buildDivision,
  filterEntries,
  getEntryValue,
  sortByValue,
} from '../scoring';

/*
 * A report is `{ meet, teamId, sections }`. Each section is a division plus its `sort`, its
 * `rankColumnId` and its `rows` (ranked entries in display order). The screen and all three export
 * formats only iterate over this model, so their order cannot differ.
 */

export const NAME_COLUMN = ':name';

/** Names start A to Z, and scores highest first. */
export const createSort = (columnId) => ({ columnId, isDescending: columnId !== NAME_COLUMN });

export const DEFAULT_SORT = createSort(ALL_AROUND);

/** The sort after tapping the header of `columnId`. */
export const toggleSort = (sort, columnId) =>
  sort.columnId === columnId
    ? { columnId, isDescending: !sort.isDescending }
    : createSort(columnId);

function buildSection(division, { columnId, isDescending }, filterRows) {
  // An event of the other gender has no column here, so this section falls back to All Around.
  const rankColumnId = division.events.some((event) => event.id === columnId)
    ? columnId
    : ALL_AROUND;
  const getValue = (entry) => getEntryValue(entry, rankColumnId);
  // Filtering follows ranking, so hiding rows changes no rank. Entries are already in name order.
  const rows = filterRows(assignRanks(division.entries, getValue));

  if (columnId === NAME_COLUMN) {
    const sort = { columnId, isDescending };
    return { ...division, sort, rankColumnId, rows: isDescending ? rows.reverse() : rows };
  }
  const sort = { columnId: rankColumnId, isDescending };
  return { ...division, sort, rankColumnId, rows: sortByValue(rows, getValue, isDescending) };
}

const buildSections = (sheet, levelIds, sort, filterRows) =>
  GYMNAST_GENDERS.flatMap((gender) =>
    levelIds.map((levelId) =>
      buildSection(buildDivision(sheet, gender, levelId), sort, filterRows),
    ),
  ).filter((section) => section.rows.length > 0);

export function buildMeetReport(
  sheet,
  { sort = DEFAULT_SORT, levelId = null, teamId = null } = {},
) {
  const sections = buildSections(sheet, [levelId], sort, (rows) => filterEntries(rows, { teamId }));
  return { meet: sheet.meet, teamId, sections };
}

/** The rows of `tableName` that `entries` reference through `foreignKey`, in display order. */
const listReferencedRows = (entries, foreignKey, tableName, tables) =>
  sortRows(tableName, listUnique(entries.map((entry) => tables[tableName][entry[foreignKey]])));

export const listEntryLevels = (entries, tables) =>
  listReferencedRows(entries, 'levelId', 'levels', tables);

export const listEntryTeams = (entries, tables) =>
  listReferencedRows(entries, 'teamId', 'teams', tables);

/** A parent records only one gymnast, who must not appear to have won every meet. */
const removeUncontestedRank = (section) =>
  section.entries.length > 1 ? section : { ...section, rows: [{ ...section.rows[0], rank: null }] };

/** A report of the gymnasts in the Set `gymnastIds`, each ranked within her own level. */
export function buildGymnastReport(sheet, gymnastIds, tables) {
  const filterRows = (rows) => rows.filter((row) => gymnastIds.has(row.id));
  const levelIds = listEntryLevels(filterRows(sheet.scoredEntries), tables).map(({ id }) => id);
  const sections = buildSections(sheet, levelIds, DEFAULT_SORT, filterRows).map(
    removeUncontestedRank,
  );
  return { meet: sheet.meet, teamId: null, sections };
}

export const listReportRows = (report) => report.sections.flatMap((section) => section.rows);
