import { createSelector, weakMapMemoize } from 'reselect';
import {
  buildTeamLabels,
  filterByQuery,
  filterEntries,
  findEntryWithNumber,
  formatGymnastName,
  groupEntriesByStatus,
  hasMixedLevels,
  isAwaitingFirstScore,
  isMeetInProgress,
} from '../../domain';
import { selectMeetSheet, selectTables } from '../../redux';

export const NO_FILTERS = { status: 'all', teamId: null, levelId: null, query: '' };

/** A finished meet is opened to read its results. A null `status` is chosen by getDefaultStatus. */
export const getInitialFilters = (sheet, today) => ({
  ...NO_FILTERS,
  status: sheet.scoredEntries.length > 0 && !isMeetInProgress(sheet, today) ? 'all' : null,
});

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

const filterSheet = weakMapMemoize((sheet, chosenFilters) => {
  // A meet's only gymnast is never filtered out.
  const filters = sheet.entries.length > 1 ? chosenFilters : NO_FILTERS;
  const status = filters.status ?? getDefaultStatus(sheet, filters.query);
  const filteredEntries = filterEntries(sheet.entries, filters);
  const entriesByStatus = groupEntriesByStatus(
    sheet,
    searchEntries(filteredEntries, filters.query),
  );
  return { status, entriesByStatus };
});

/** Returns `{ status, entriesByStatus }`. `filters` has the shape of NO_FILTERS. */
export const selectFilteredEntries = (state, meetId, filters) =>
  filterSheet(selectMeetSheet(state, meetId), filters);

/** Returns a new array on each call. */
export function selectListedGymnasts(state, meetId, filters) {
  const { status, entriesByStatus } = selectFilteredEntries(state, meetId, filters);
  return entriesByStatus[status].map((entry) => entry.gymnast);
}

/** The result of buildTeamLabels, or null if the rows must also name their level. */
export const selectTeamLabels = createSelector(
  [selectMeetSheet, selectTables],
  ({ entries }, tables) => (hasMixedLevels(entries) ? null : buildTeamLabels(entries, tables)),
);
