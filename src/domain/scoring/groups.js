import { findMostCommon } from '../collections';
import { GYMNAST_GENDERS, TABLES } from '../tables';
import { compareText, toNameKey } from '../text';
import { isForOtherTeam } from './routines';

/**
 * The gymnasts who are ranked against one another.
 *
 * @typedef {object} Group
 * @property {string} key
 * @property {'F' | 'M'} gender
 * @property {string} [levelId] Absent if the meet ranks all levels together.
 * @property {string} [division]
 */

/** The value of a level filter that shows every group, or every level of a team, on its own. */
export const EACH_GROUP = ':eachGroup';

export function getGroup(meet, entry, levelId = entry.levelId) {
  const { gender } = entry.gymnast;
  const groupLevelId = meet.ranksLevelsTogether ? undefined : levelId;
  return {
    key: `${gender}/${groupLevelId ?? ''}/${toNameKey(entry.division ?? '')}`,
    gender,
    levelId: groupLevelId,
    division: entry.division,
  };
}

/** Women first, then by level, then by division. */
export const sortGroups = (groups, levelsById) =>
  [...groups].sort(
    (left, right) =>
      GYMNAST_GENDERS.indexOf(left.gender) - GYMNAST_GENDERS.indexOf(right.gender) ||
      (left.levelId &&
        TABLES.levels.compareRows(levelsById[left.levelId], levelsById[right.levelId])) ||
      compareText(left.division ?? '', right.division ?? ''),
  );

/** The most common level of a team's scored entries or, before any score, of its listed members. */
export function findTeamLevelId(sheet, teamId, gender) {
  const findLevelId = (entries) =>
    findMostCommon(
      entries
        .filter((entry) => entry.teamId === teamId && entry.gymnast.gender === gender)
        .map((entry) => entry.levelId),
    );
  return findLevelId(sheet.scoredEntries) ?? findLevelId(sheet.entries);
}

/** A routine that counts for another team competes at that team's level. */
export function getRoutineLevelId(routine, entry, sheet) {
  if (!isForOtherTeam(routine, entry)) return entry.levelId;
  return findTeamLevelId(sheet, routine.teamId, entry.gymnast.gender) ?? entry.levelId;
}

export const getRoutineGroup = (routine, entry, sheet) =>
  getGroup(sheet.meet, entry, getRoutineLevelId(routine, entry, sheet));

/** The columns of a table of `gender`: the required events, and those that satisfy `hasResult`. */
export const listResultEvents = (sheet, gender, hasResult) =>
  sheet.meetEvents[gender]
    .filter(({ event, isRequired }) => isRequired || hasResult(event))
    .map(({ event }) => event);
