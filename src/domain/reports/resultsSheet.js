import { listUnique } from '../collections';
import { buildTeamStandings, EACH_GROUP, isMeetInProgress, removeComputedRanks } from '../scoring';
import { buildMeetReport } from './reportModel';

/** The level filter that splits teams as the meet splits its gymnasts. */
export const getGroupLevelFilter = (meet) => (meet.ranksLevelsTogether ? null : EACH_GROUP);

/** Returns `{ standingsList, isInProgress }`, without computed ranks until the meet is over. */
export function buildPublishedStandings(sheet, tables, { levelFilter, today }) {
  const standingsList = buildTeamStandings(sheet, tables, levelFilter);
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
