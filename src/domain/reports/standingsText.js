import { formatEventShortName, formatGymnastName, formatTeamInLevel, joinDetails } from '../labels';
import { formatScore, listRoutineMarks, sortByValue } from '../scoring';
import { coversGroup, listAwardGroups, listAwardWinners } from './awards';
import { formatRoutineText, listReportedRoutines } from './entryText';
import { formatMeetHeading, joinLines, joinParagraphs, prependRank } from './plainText';
import {
  formatDeduction,
  formatGroupName,
  formatStandingsTitle,
  formatTeamTotal,
  listScoreColumns,
} from './reportCaptions';
import { buildPublishedStandings } from './resultsSheet';

const LEADER_COUNT = 3;

const listMarkLines = (team, events, display) =>
  team.entries.flatMap((entry) =>
    listReportedRoutines(entry, events)
      .filter((routine) => routine.teamId === team.teamId)
      .filter((routine) => listRoutineMarks(routine, entry, display).length > 0)
      .map((routine) => {
        const eventName = formatEventShortName(routine.event, display.t);
        const label = `${formatGymnastName(entry.gymnast)}: ${eventName}`;
        return formatRoutineText({ label, routine, entry }, display);
      }),
  );

function formatTeamResult(team, events, display) {
  const { t } = display;
  const formatTotal = (label, column) => formatTeamTotal(label, column, t);
  return joinLines([
    prependRank(team.rank, team.name),
    formatTotal(t('teamResults.teamTotal'), team),
    joinDetails(
      events.map((event) => formatTotal(formatEventShortName(event, t), team.columns[event.id])),
    ),
    ...team.deductions.map((deduction) => formatDeduction(deduction, t)),
    team.allAround.total !== null && formatTotal(t('teamResults.teamAllAround'), team.allAround),
    ...listMarkLines(team, events, display),
  ]);
}

function formatLeader({ entry, teamId, value, rank }, { levelId }, { tables, t }) {
  const teamName = formatTeamInLevel({ teamId, levelId }, tables, t);
  return prependRank(
    rank,
    `${formatGymnastName(entry.gymnast)} (${teamName}) ${formatScore(value)}`,
  );
}

/** One line per event, as newspapers print results. Returns '' if nobody in `group` is ranked. */
function formatGroupLeaders(group, display) {
  const { t } = display;
  const lines = listScoreColumns(group.events, t).flatMap(({ value: columnId, label }) => {
    const leaders = listAwardWinners(group, columnId, LEADER_COUNT);
    if (leaders.length === 0) return [];
    return `${label}: ${leaders.map((leader) => formatLeader(leader, group, display)).join('; ')}`;
  });
  if (lines.length === 0) return '';
  const title = joinDetails([
    t('report.topThree'),
    t(`genders.${group.gender}`),
    formatGroupName(group, display),
  ]);
  return joinLines([title, ...lines]);
}

function formatStandingsText(standingsList, meet, display, isInProgress) {
  const { t } = display;
  return joinParagraphs([
    joinLines([
      formatMeetHeading(meet, display),
      t('teamResults.shareHeading', { count: meet.topN }),
      isInProgress && t('report.inProgress'),
    ]),
    ...standingsList.flatMap((standings) => [
      formatStandingsTitle(standings, display),
      ...standings.teams.map((team) => formatTeamResult(team, standings.events, display)),
    ]),
  ]);
}

/** The team standings, then the top three of each group. See buildTeamStandings for `levelFilter`. */
export function formatMeetSummaryText(sheet, { levelFilter, today }, display) {
  const { standingsList, isInProgress } = buildPublishedStandings(sheet, display.tables, {
    levelFilter,
    today,
  });

  const getStandingsIndex = (group) =>
    standingsList.findIndex((standings) => coversGroup(standings, group));
  const leaderParagraphs = sortByValue(
    listAwardGroups(sheet, display.tables),
    getStandingsIndex,
    false,
  )
    .filter((group) => getStandingsIndex(group) >= 0)
    .map((group) => formatGroupLeaders(group, display))
    .filter(Boolean);
  return joinParagraphs([
    formatStandingsText(standingsList, sheet.meet, display, isInProgress),
    ...leaderParagraphs,
  ]);
}
