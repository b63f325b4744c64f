import { weakMapMemoize } from 'reselect';
import { appendToGroup } from '../collections';
import { ALL_AROUND } from './allAround';
import { getGroup, getRoutineGroup } from './groups';
import { rankContenders } from './ranks';
import { isCounted, isForOtherTeam } from './routines';

/** Returns each Group with `columns`, a Map from each column id to its contenders. */
function collectContenders(rankedEntries, sheet) {
  const { meet } = sheet;
  const groups = new Map();

  function getColumns(group) {
    if (!groups.has(group.key)) groups.set(group.key, { ...group, columns: new Map() });
    return groups.get(group.key).columns;
  }

  for (const entry of rankedEntries) {
    const ownColumns = getColumns(entry.group);
    for (const routine of entry.routines) {
      if (!isCounted(routine)) continue;
      const columns = isForOtherTeam(routine, entry)
        ? getColumns(getRoutineGroup(routine, entry, sheet))
        : ownColumns;
      appendToGroup(columns, routine.event.id, {
        entry,
        teamId: routine.teamId,
        value: routine.value,
        officialRank: routine.officialRank,
      });
    }
    const { total, isPartial } = entry.allAround;
    if (total === null) continue;
    const value = isPartial && !meet.isHosted ? null : total;
    appendToGroup(ownColumns, ALL_AROUND, {
      entry,
      teamId: entry.teamId,
      value,
      officialRank: entry.officialRank,
    });
  }
  return [...groups.values()].filter(({ columns }) => columns.size > 0);
}

function hasSeveralGymnasts(columns) {
  const contenderLists = [...columns.values()];
  const firstEntry = contenderLists[0][0].entry;
  return contenderLists.some((contenders) => contenders.some(({ entry }) => entry !== firstEntry));
}

const rankMeet = weakMapMemoize((sheet) => {
  const rankedEntries = sheet.scoredEntries.map((entry) => ({
    ...entry,
    group: getGroup(sheet.meet, entry),
    ranks: {},
  }));
  const groups = collectContenders(rankedEntries, sheet);
  for (const { columns } of groups) {
    // A parent records only one gymnast, who must not appear to have won every meet.
    const isComputed = sheet.meet.isHosted || hasSeveralGymnasts(columns);
    columns.forEach((contenders, columnId) =>
      rankContenders(contenders, isComputed).forEach((rank, index) => {
        contenders[index].rank = rank;
        contenders[index].entry.ranks[columnId] = rank;
      }),
    );
  }
  return { rankedEntries, groups };
});

/**
 * The individual results of a meet, which every screen and file shows. Returns the scored entries
 * of `sheet`, each with its `group` and its `ranks`: `{ [columnId]: Rank | undefined }`.
 */
export const rankEntries = (sheet) => rankMeet(sheet).rankedEntries;

/**
 * The same results by Group. Each has `columns`, a Map from a column id to its contenders:
 * `{ entry, teamId, value, rank }`, in name order.
 */
export const listRankedGroups = (sheet) => rankMeet(sheet).groups;

/** The `ranks` of `entry` that were typed or imported. */
export function getOfficialRanks(entry) {
  const ranks = {};
  const addRank = (columnId, rank) => {
    if (rank) ranks[columnId] = { ...rank, isOfficial: true };
  };
  for (const routine of entry.routines.filter(isCounted)) {
    addRank(routine.event.id, routine.officialRank);
  }
  if (entry.allAround.total !== null) addRank(ALL_AROUND, entry.officialRank);
  return ranks;
}

/**
 * Like rankEntries, with only the ranks that hold outside the meet's report. An ordinary meet may
 * record just a few of its gymnasts, so its computed ranks are left out.
 */
export const listPublishedEntries = (sheet) =>
  sheet.meet.isHosted
    ? rankEntries(sheet)
    : sheet.scoredEntries.map((entry) => ({
        ...entry,
        group: getGroup(sheet.meet, entry),
        ranks: getOfficialRanks(entry),
      }));
