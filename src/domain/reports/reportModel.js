import { groupBy, listUnique } from '../collections';
import {
  ALL_AROUND,
  EACH_GROUP,
  filterEntries,
  getEntryValue,
  listPublishedEntries,
  listResultEvents,
  rankEntries,
  sortByValue,
  sortGroups,
} from '../scoring';
import { GYMNAST_GENDERS } from '../tables';

/*
 * A report is `{ meet, teamId, sections, standingsList }`, where only buildResultsSheet fills the
 * last. A section is one table:
 *   { id, gender, groups, entries, events, sort, rankColumnId, rows }
 * `entries` are ranked entries, and `rows` are those shown, in display order. The screen and all
 * export formats only iterate over this model, so their order cannot differ.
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

/** Returns each Group of `entries` with its `entries`, in display order. */
export const listEntryGroups = (entries, tables) =>
  sortGroups(
    [...groupBy(entries, (entry) => entry.group.key).values()].map((groupEntries) => ({
      ...groupEntries[0].group,
      entries: groupEntries,
    })),
    tables.levels,
  );

function buildSection(entries, { sheet, tables, sort: { columnId, isDescending }, filterRows }) {
  const groups = listEntryGroups(entries, tables);
  const [{ key, gender }] = groups;
  const events = listResultEvents(sheet, gender, (event) =>
    entries.some((entry) => event.id in entry.values),
  );
  // An event of the other gender has no column here, so this section falls back to All Around.
  const rankColumnId = events.some((event) => event.id === columnId) ? columnId : ALL_AROUND;
  const section = { id: key, gender, groups, entries, events, rankColumnId };

  // Entries are already in name order.
  const rows = filterRows(entries);
  if (columnId === NAME_COLUMN) {
    return {
      ...section,
      sort: { columnId, isDescending },
      rows: isDescending ? rows.reverse() : rows,
    };
  }
  return {
    ...section,
    sort: { columnId: rankColumnId, isDescending },
    rows: sortByValue(rows, (row) => getEntryValue(row, rankColumnId), isDescending),
  };
}

/** One list of entries per table. `levelId` is null, EACH_GROUP or the only level to show. */
const splitEntries = (entries, levelId, tables) =>
  levelId === EACH_GROUP
    ? listEntryGroups(entries, tables).map((group) => group.entries)
    : GYMNAST_GENDERS.map((gender) => filterEntries(entries, { gender, levelId }));

const buildSections = (entryLists, options) =>
  entryLists
    .filter((entries) => options.filterRows(entries).length > 0)
    .map((entries) => buildSection(entries, options));

/** Ranks are computed before any filter, so hiding rows changes none. */
export function buildMeetReport(
  sheet,
  tables,
  { sort = DEFAULT_SORT, levelId = null, teamId = null } = {},
) {
  const filterRows = (rows) => filterEntries(rows, { teamId });
  const entryLists = splitEntries(rankEntries(sheet), levelId, tables);
  return {
    meet: sheet.meet,
    teamId,
    standingsList: [],
    sections: buildSections(entryLists, { sheet, tables, sort, filterRows }),
  };
}

/** A report of the gymnasts in the Set `gymnastIds`, with their official and hosted ranks only. */
export function buildGymnastReport(sheet, tables, gymnastIds) {
  const filterRows = (rows) => rows.filter((row) => gymnastIds.has(row.id));
  const entryLists = splitEntries(listPublishedEntries(sheet), EACH_GROUP, tables);
  const sections = buildSections(entryLists, { sheet, tables, sort: DEFAULT_SORT, filterRows });
  return { meet: sheet.meet, teamId: null, standingsList: [], sections };
}

export const listReportRows = (report) => report.sections.flatMap((section) => section.rows);

export const listReportEvents = ({ sections, standingsList }) =>
  listUnique([...sections, ...standingsList].flatMap(({ events }) => events));

export const hasMixedLevels = (entries) =>
  entries.some((entry) => entry.levelId !== entries[0].levelId);
