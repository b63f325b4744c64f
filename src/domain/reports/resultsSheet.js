import { listUnique } from '../collections';
import {
  buildTeamStandings,
  EACH_GROUP,
  isMeetInProgress,
  removeComputedRanks,
  sortGroups,
} from '../scoring';
import { buildMeetReport } from './reportModel';

/** The level filter that splits teams as the meet splits its gymnasts. */
export const getGroupLevelFilter = (meet) => (meet.ranksLevelsTogether ? null : EACH_GROUP);

/** Standings that are split by level take the order of the report's tables and of the awards. */
const sortByGroup = (standingsList, tables) =>
  sortGroups(
    standingsList.map((standings) => ({ ...standings, levelId: standings.levelIds[0] })),
    tables.levels,
  );

/** Returns `{ standingsList, isInProgress }`, without computed ranks until the meet is over. */
export function buildPublishedStandings(sheet, tables, { levelFilter, today }) {
  const rankedList = buildTeamStandings(sheet, tables, levelFilter);
  const standingsList = levelFilter === EACH_GROUP ? sortByGroup(rankedList, tables) : rankedList;
  const isInProgress = isMeetInProgress(sheet, today);
  return {
    standingsList: isInProgress ? standingsList.map(removeComputedRanks) : standingsList,
    isInProgress,
  };
}

/**
 * The report as it is sent or printed: the result of buildMeetReport for `options`, plus that of
 * buildPublishedStandings if there are two or more teams.
 */
export function buildResultsSheet(sheet, tables, { today, ...options }) {
  const { levelId, teamId } = options;
  const report = buildMeetReport(sheet, tables, options);
  const levelFilter = levelId === EACH_GROUP ? getGroupLevelFilter(sheet.meet) : levelId;
  const { standingsList, isInProgress } = buildPublishedStandings(sheet, tables, {
    levelFilter,
    today,
  });
  const listTeamIds = ({ teams }) => teams.map((team) => team.teamId);
  if (listUnique(standingsList.flatMap(listTeamIds)).length < 2) return report;
  return {
    ...report,
    isInProgress,
    standingsList: standingsList.filter(
      (standings) => !teamId || listTeamIds(standings).includes(teamId),
    ),
  };
}
