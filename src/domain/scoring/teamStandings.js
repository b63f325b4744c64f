import { weakMapMemoize } from 'reselect';
import { groupBy, listUnique } from '../collections';
import { formatTeamName } from '../labels';
import { GYMNAST_GENDERS, sortRows } from '../tables';
import { sortByText, toNameKey } from '../text';
import { EACH_GROUP, findTeamLevelId } from './groups';
import { rankContenders, sortByValue } from './ranks';
import { isCounted } from './routines';
import { listTeamRecords } from './teamRecords';
import { buildTeamResult, listTeamEvents } from './teamResults';

/**
 * The teams that are ranked against one another.
 *
 * @typedef {object} Standings
 * @property {string} id
 * @property {'F' | 'M'} gender
 * @property {string[]} levelIds In display order. Empty if every team has typed totals only.
 * @property {object[]} events
 * @property {object[]} teams Results of buildTeamResult with `id`, `name` and `rank`, best first.
 */

/**
 * The levels at which a team competes. One without gymnasts takes the level of a team of the same
 * name, such as "JV", or else the highest in the meet.
 */
function listTeamLevelIds({ teamId, gender, performances }, sheet, tables) {
  const countedPerformances = performances.filter(({ routine }) => isCounted(routine));
  if (countedPerformances.length > 0) {
    return listUnique(countedPerformances.map(({ levelId }) => levelId));
  }

  const getNameKey = (id) => toNameKey(tables.teams[id].name);
  const entries = sheet.entries.filter((entry) => entry.gymnast.gender === gender);
  const namesake = entries.find((entry) => getNameKey(entry.teamId) === getNameKey(teamId));
  const findHighestLevelId = (candidates) =>
    sortLevelIds(
      candidates.map((entry) => entry.levelId),
      tables,
    ).at(-1);
  const levelId =
    findTeamLevelId(sheet, teamId, gender) ??
    findTeamLevelId(sheet, namesake?.teamId, gender) ??
    findHighestLevelId(entries.filter((entry) => entry.hasScores)) ??
    findHighestLevelId(entries);
  return levelId ? [levelId] : [];
}

const sortLevelIds = (levelIds, tables) =>
  sortRows(
    'levels',
    listUnique(levelIds).map((id) => tables.levels[id]),
  ).map(({ id }) => id);

/** One record per level. What belongs to the whole team goes with its most common level. */
function splitByLevel(record, sheet) {
  if (record.levelIds.length < 2) return [record];
  const mainLevelId = findTeamLevelId(sheet, record.teamId, record.gender);
  return record.levelIds.map((levelId) => ({
    ...record,
    ...(levelId !== mainLevelId && { teamTotals: [], deductions: [] }),
    officialRank: undefined,
    levelIds: [levelId],
    performances: record.performances.filter((performance) => performance.levelId === levelId),
  }));
}

/** Groups the records that share a level, directly or through another record. */
function groupBySharedLevels(records) {
  let levelSets = [];
  for (const { levelIds } of records) {
    const isLinked = (levelSet) => levelIds.some((levelId) => levelSet.includes(levelId));
    levelSets = [
      ...levelSets.filter((levelSet) => !isLinked(levelSet)),
      listUnique([...levelSets.filter(isLinked).flat(), ...levelIds]),
    ];
  }
  const findLevelSet = ({ levelIds }) =>
    levelSets.find((levelSet) => levelSet.includes(levelIds[0]));
  return [...groupBy(records, findLevelSet).values()];
}

function buildStandings(records, sheet, tables) {
  const { gender } = records[0];
  const levelIds = sortLevelIds(
    records.flatMap((record) => record.levelIds),
    tables,
  );
  const id = [gender, ...levelIds].join('/');
  const events = listTeamEvents(records, sheet);
  const results = records.map((record) => ({
    ...buildTeamResult(record, events, sheet.meet.topN),
    id: `${id}/${record.teamId}`,
    name: formatTeamName(tables.teams[record.teamId], tables),
  }));
  const sortedResults = sortByValue(
    sortByText(results, (result) => result.name),
    (result) => result.total,
  );
  const ranks = rankContenders(
    sortedResults.map(({ total, officialRank }) => ({ value: total, officialRank })),
    sheet.meet.isHosted || results.filter((result) => result.total !== null).length > 1,
  );
  const teams = sortedResults.map((result, index) => ({ ...result, rank: ranks[index] }));
  return { id, gender, levelIds, events, teams };
}

/** Groups `teamRecords` into a list of Standings. See buildTeamStandings for `levelFilter`. */
export function rankTeamRecords(teamRecords, sheet, tables, levelFilter = null) {
  const wholeRecords = teamRecords.map((record) => ({
    ...record,
    levelIds: listTeamLevelIds(record, sheet, tables),
  }));
  const records = levelFilter
    ? wholeRecords
        .flatMap((record) => splitByLevel(record, sheet))
        .filter(({ levelIds }) => levelFilter === EACH_GROUP || levelIds[0] === levelFilter)
    : wholeRecords;
  const ranksAllTogether = sheet.meet.ranksLevelsTogether && !levelFilter;

  // Varsity comes before JV.
  const sortedLevels = sortRows(
    'levels',
    listUnique(records.flatMap(({ levelIds }) => levelIds)).map((id) => tables.levels[id]),
  );
  const getTopLevelOrder = ({ levelIds }) => sortedLevels.indexOf(tables.levels[levelIds.at(-1)]);

  return GYMNAST_GENDERS.flatMap((gender) => {
    const genderRecords = records.filter((record) => record.gender === gender);
    if (genderRecords.length === 0) return [];
    const recordGroups = ranksAllTogether ? [genderRecords] : groupBySharedLevels(genderRecords);
    return sortByValue(
      recordGroups.map((group) => buildStandings(group, sheet, tables)),
      getTopLevelOrder,
    );
  });
}

/**
 * The team results of a meet, which every screen and file shows. Returns a list of Standings.
 * `levelFilter` is null to sum each team whole, EACH_GROUP to split teams by level, or a level id.
 */
export const buildTeamStandings = weakMapMemoize((sheet, tables, levelFilter = null) =>
  rankTeamRecords(listTeamRecords(sheet), sheet, tables, levelFilter),
);
