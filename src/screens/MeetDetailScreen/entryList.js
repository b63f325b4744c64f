import {
  filterByQuery,
  filterEntries,
  findEntryWithNumber,
  formatGymnastName,
  groupEntriesByStatus,
  isAwaitingFirstScore,
} from '../../domain';

export const NO_FILTERS = { status: 'all', teamId: null, levelId: null, query: '' };

/** A whole number finds its gymnast alone, so that 12 does not also list 120. */
function searchEntries(entries, query) {
  const numberedEntry = findEntryWithNumber(entries, query);
  if (numberedEntry) return [numberedEntry];
  return filterByQuery(
    entries,
    query,
    (entry) => `${formatGymnastName(entry.gymnast)} ${entry.number ?? ''}`,
  );
}

const getDefaultStatus = (sheet, query) =>
  query === '' && sheet.entries.some((entry) => isAwaitingFirstScore(entry, sheet))
    ? 'unscored'
    : 'all';

/**
 * `chosenFilters` has the shape of NO_FILTERS. Its `status` is null until the user chooses one. A
 * meet's only gymnast is never filtered out.
 */
export function filterSheet(sheet, chosenFilters) {
  const filters = sheet.entries.length > 1 ? chosenFilters : NO_FILTERS;
  const status = filters.status ?? getDefaultStatus(sheet, filters.query);
  const filteredEntries = filterEntries(sheet.entries, filters);
  const entriesByStatus = groupEntriesByStatus(
    sheet,
    searchEntries(filteredEntries, filters.query),
  );
  return { status, entriesByStatus, listedEntries: entriesByStatus[status] };
}
