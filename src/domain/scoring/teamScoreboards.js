import { formatItemName, joinDetails } from '../labels';
import { compareText, preventLineBreaks } from '../text';
import { formatScore } from './scoreText';
import {
  formatShortTeamName,
  getWinningMargin,
  listTeamsWithTotal,
  listWinners,
} from './teamOutcomes';
import { listTeamRecords, listUnscoredTeamRecords } from './teamRecords';
import { rankTeamRecords } from './teamStandings';

const MIN_TEAM_COUNT = 2;
const MAX_TEAM_COUNT = 4;
const MAX_SCOREBOARD_COUNT = 3;
const MAX_INLINE_NAME_LENGTH = 16;

/**
 * The running or final totals of two to four teams that are ranked together.
 *
 * @typedef {object} Scoreboard
 * @property {string} id
 * @property {'F' | 'M'} gender
 * @property {object[]} levels
 * @property {{ teamId, name, total, countedScoreCount, isLeading }[]} teams
 * @property {boolean} isFinal
 * @property {boolean} isComparable False while the teams have different numbers of counted scores.
 * @property {number | null} margin The lead of the only leading team, if it is known.
 */

function findLead(standings) {
  const [first, second] = standings.teams;
  const leaders = standings.teams.filter((team) => team.total === first.total);
  return { leaders, margin: leaders.length === 1 ? first.total - second.total : null };
}

function buildScoreboard(standings, tables, isFinal) {
  const { id, gender, levelIds, teams } = standings;
  const isComparable =
    isFinal || teams.every((team) => team.countedScoreCount === teams[0].countedScoreCount);
  let lead = { leaders: [], margin: null };
  if (isFinal) lead = { leaders: listWinners(standings), margin: getWinningMargin(standings) };
  else if (isComparable) lead = findLead(standings);

  const rows = teams.map((team) => ({
    teamId: team.teamId,
    name: formatShortTeamName(team, standings, tables),
    total: team.total,
    countedScoreCount: team.countedScoreCount,
    isLeading: lead.leaders.includes(team),
  }));
  // Sorted by total, the teams of a running meet would swap rows after almost every score.
  if (!isFinal) rows.sort((left, right) => compareText(left.name, right.name));

  const levels = levelIds.map((levelId) => tables.levels[levelId]);
  return { id, gender, levels, teams: rows, isFinal, isComparable, margin: lead.margin };
}

/** Returns a list of Scoreboards, highest level first. A meet of many teams has none. */
export function buildScoreboards(sheet, tables, isInProgress, levelFilter) {
  if (sheet.teamIds.length > MAX_SCOREBOARD_COUNT * MAX_TEAM_COUNT) return [];
  const records = isInProgress
    ? [...listTeamRecords(sheet), ...listUnscoredTeamRecords(sheet, tables.teams)]
    : listTeamRecords(sheet);
  return rankTeamRecords(records, sheet, tables, levelFilter)
    .filter(({ teams }) => teams.length >= MIN_TEAM_COUNT && teams.length <= MAX_TEAM_COUNT)
    .filter((standings) => listTeamsWithTotal(standings).length > 0)
    .slice(0, MAX_SCOREBOARD_COUNT)
    .map((standings) => buildScoreboard(standings, tables, !isInProgress));
}

/** The scoreboard that has the team `teamId`, or else the first. */
export const findScoreboard = (scoreboards, teamId) =>
  scoreboards.find(({ teams }) => teams.some((team) => team.teamId === teamId)) ?? scoreboards[0];

/** What tells `scoreboard` from the others of `scoreboards`, such as "JV". Blank if there are none. */
export function formatScoreboardTitle(scoreboard, scoreboards, t) {
  const others = scoreboards.filter((other) => other !== scoreboard);
  const { gender, levels } = scoreboard;
  return joinDetails([
    others.some((other) => other.gender !== gender) && t(`genders.${gender}`),
    others.some((other) => other.gender === gender) &&
      levels.map((level) => formatItemName(level, t)).join(', '),
  ]);
}

/** "Northgate leads by 0.750" or "Northgate won by 0.350". Blank if no team is leading. */
export function formatScoreboardStatus({ teams, isFinal, margin }, t) {
  const names = teams.filter((team) => team.isLeading).map((team) => team.name);
  if (names.length === 0) return '';
  if (names.length > 1) return t('scoreboard.tied', { names: names.join(', ') });
  if (margin === null) return t('scoreboard.won', { name: names[0] });
  return t(isFinal ? 'scoreboard.wonBy' : 'scoreboard.leadsBy', {
    name: names[0],
    margin: formatScore(margin),
  });
}

/** A long name without the words that every other team has too, such as "High School". */
function formatInlineName({ name }, teams) {
  if (name.length <= MAX_INLINE_NAME_LENGTH) return name;
  const isShared = (word) => teams.every((team) => team.name.split(' ').includes(word));
  return (
    name
      .split(' ')
      .filter((word) => !isShared(word))
      .join(' ') || name
  );
}

/** "Northgate 68.150 · Westfield 67.400". Unequal numbers of counted scores follow in brackets. */
export const formatScoreboardText = ({ teams, isComparable }) =>
  joinDetails(
    teams.map((team) => {
      const { total, countedScoreCount } = team;
      const text = `${preventLineBreaks(formatInlineName(team, teams))}\u00A0${formatScore(total)}`;
      return isComparable || total === null ? text : `${text}\u00A0(${countedScoreCount})`;
    }),
  );
