import { groupBy } from '../collections';
import {
  buildTeamStandings,
  getRoutineGroup,
  listPendingRoutines,
  listRankedGroups,
  listResultEvents,
  rankEntries,
  removeComputedRanks,
  sortByValue,
  sortGroups,
} from '../scoring';
import { getGroupLevelFilter } from './resultsSheet';

/**
 * A Group with its results.
 *
 * @typedef {object} AwardGroup
 * @property {object[]} events
 * @property {Map<string, object[]>} columns See listRankedGroups.
 * @property {number} size The number of gymnasts who have a score that counts.
 * @property {{ entry, routine }[]} missingRoutines
 */

// An award depth is one of these, or a number of ranks.
export const TOP_HALF = 'topHalf';
export const EVERYONE = 'everyone';

/** The only column of a group of teams. */
export const TEAM_TOTAL = ':teamTotal';

const listMissingRoutines = (sheet) =>
  sheet.entries.flatMap((entry) =>
    listPendingRoutines(entry, sheet).map((routine) => ({
      entry,
      routine,
      group: getRoutineGroup(routine, entry, sheet),
    })),
  );

const countGymnasts = (columns) =>
  new Set([...columns.values()].flat().map(({ entry }) => entry.id)).size;

/** Every AwardGroup that has a score or is still to get one, in display order. */
export function listAwardGroups(sheet, tables) {
  const missingByGroupKey = groupBy(listMissingRoutines(sheet), ({ group }) => group.key);
  const groupsByKey = new Map();
  const addGroup = (group) => groupsByKey.set(group.key, { columns: new Map(), ...group });
  missingByGroupKey.forEach(([{ group }]) => addGroup(group));
  rankEntries(sheet).forEach(({ group }) => addGroup(group));
  listRankedGroups(sheet).forEach(addGroup);

  return sortGroups(groupsByKey.values(), tables.levels).map((group) => ({
    ...group,
    events: listResultEvents(sheet, group.gender, (event) => group.columns.has(event.id)),
    size: countGymnasts(group.columns),
    missingRoutines: missingByGroupKey.get(group.key) ?? [],
  }));
}

/** True if the gymnasts of a Group compete in `standings`. */
export const coversGroup = (standings, { gender, levelId }) =>
  standings.gender === gender && (!levelId || standings.levelIds.includes(levelId));

/** The teams of one level in the form of an AwardGroup, with `isTeamGroup`. */
function buildTeamGroup(standings, levelGroups, isPastMeet) {
  const [{ gender, levelId }] = levelGroups;
  const missingRoutines = levelGroups.flatMap((group) => group.missingRoutines);
  // Each level is final on its own, since an early session gets its awards before the next starts.
  const { teams } =
    isPastMeet || missingRoutines.length === 0 ? standings : removeComputedRanks(standings);
  const contenders = teams.map((team) => ({ team, value: team.total, rank: team.rank }));
  return {
    key: `teams/${standings.id}`,
    isTeamGroup: true,
    gender,
    levelId,
    events: [],
    columns: new Map([[TEAM_TOTAL, contenders]]),
    size: contenders.filter(({ value }) => value !== null).length,
    missingRoutines,
  };
}

/** The AwardGroups in the order of the ceremony: the divisions of a level, then its teams. */
export function listCeremonyGroups(sheet, tables, today) {
  const standingsList = buildTeamStandings(sheet, tables, getGroupLevelFilter(sheet.meet));
  const groupsByLevel = groupBy(
    listAwardGroups(sheet, tables),
    ({ gender, levelId }) => `${gender}/${levelId}`,
  );
  return [...groupsByLevel.values()].flatMap((levelGroups) => {
    const standings = standingsList.find((other) => coversGroup(other, levelGroups[0]));
    return standings
      ? [...levelGroups, buildTeamGroup(standings, levelGroups, sheet.meet.date < today)]
      : levelGroups;
  });
}

function getLastPosition(depth, groupSize) {
  if (depth === EVERYONE) return Infinity;
  return depth === TOP_HALF ? Math.ceil(groupSize / 2) : depth;
}

/** The contenders within `depth`, best first. All who tie at the cut are included. */
export function listAwardWinners(group, columnId, depth) {
  const lastPosition = getLastPosition(depth, group.size);
  const winners = (group.columns.get(columnId) ?? []).filter(
    ({ rank }) => rank && rank.position <= lastPosition,
  );
  return sortByValue(winners, ({ rank }) => rank.position, false);
}
