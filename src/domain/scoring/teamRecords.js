import { weakMapMemoize } from 'reselect';
import { groupBy, listUnique } from '../collections';
import { isLive, listMeetRows } from '../rows';
import { GYMNAST_GENDERS } from '../tables';
import { getRoutineLevelId } from './groups';
import { hasScore } from './routines';

/**
 * What one team did in one meet. A Mixed team has one for each gender.
 *
 * @typedef {object} TeamRecord
 * @property {string} teamId
 * @property {'F' | 'M'} gender
 * @property {{ entry, routine, levelId }[]} performances Its scored routines, exhibitions included.
 * @property {object[]} teamTotals Its live rows of that table.
 * @property {object[]} deductions Its live rows of that table.
 * @property {Rank} [officialRank]
 */

const createTeamRecord = (teamId, gender) => ({
  teamId,
  gender,
  performances: [],
  teamTotals: [],
  deductions: [],
});

/** Returns a TeamRecord for each team with a score or a typed total. */
export const listTeamRecords = weakMapMemoize((sheet) => {
  const records = new Map();
  function getRecord({ teamId, gender }) {
    const key = `${gender}/${teamId}`;
    if (!records.has(key)) records.set(key, createTeamRecord(teamId, gender));
    return records.get(key);
  }

  for (const entry of sheet.scoredEntries) {
    for (const routine of entry.routines.filter(hasScore)) {
      const { performances } = getRecord({ teamId: routine.teamId, gender: entry.gymnast.gender });
      performances.push({ entry, routine, levelId: getRoutineLevelId(routine, entry, sheet) });
    }
  }
  const listRows = (tableName) => listMeetRows(sheet.meetRows, tableName).filter(isLive);
  for (const row of listRows('teamTotals')) getRecord(row).teamTotals.push(row);
  for (const row of listRows('deductions')) getRecord(row).deductions.push(row);
  for (const row of listRows('teamEntries')) getRecord(row).officialRank = row.officialRank;

  return [...records.values()].filter(
    ({ performances, teamTotals }) => performances.length + teamTotals.length > 0,
  );
});

/** The TeamRecord of one team, which is empty if it has no score or typed total. */
export const getTeamRecord = (sheet, { teamId, gender }) =>
  listTeamRecords(sheet).find((record) => record.teamId === teamId && record.gender === gender) ??
  createTeamRecord(teamId, gender);

/** Those of the meet's teams that have a score or a typed total in it. */
export const listScoredTeamIds = (sheet) =>
  listTeamRecords(sheet)
    .map((record) => record.teamId)
    .filter((teamId) => sheet.meet.teamIds.includes(teamId));

/** Those of the meet's teams that list no gymnast. Their result can only be typed totals. */
export function listRosterlessTeamIds(sheet) {
  const enteredTeamIds = new Set(sheet.entries.map((entry) => entry.teamId));
  return sheet.teamIds.filter((teamId) => !enteredTeamIds.has(teamId));
}

/** The genders for which `team` can have a result. */
export const listTeamGenders = (team) =>
  team.gender === 'Mixed' ? GYMNAST_GENDERS : [team.gender];

/** Returns an empty TeamRecord for each team without a result, unless all its gymnasts are absent. */
export function listUnscoredTeamRecords(sheet, teamsById) {
  const scoredRecords = listTeamRecords(sheet);
  const entriesByTeamId = groupBy(sheet.entries, (entry) => entry.teamId);
  return sheet.teamIds.flatMap((teamId) => {
    const presentEntries = entriesByTeamId.get(teamId)?.filter((entry) => !entry.isAbsent);
    const genders = presentEntries
      ? listUnique(presentEntries.map((entry) => entry.gymnast.gender))
      : listTeamGenders(teamsById[teamId]);
    const hasResult = (gender) =>
      scoredRecords.some((record) => record.teamId === teamId && record.gender === gender);
    return genders
      .filter((gender) => !hasResult(gender))
      .map((gender) => createTeamRecord(teamId, gender));
  });
}
