import { getOnlyItem, groupBy } from '../collections';
import { formatGymnastName, formatItemName, joinDetails } from '../labels';
import { ALL_AROUND } from './allAround';
import { listPublishedEntries } from './entryRanks';
import { sortByValue } from './ranks';
import { formatScore } from './scoreText';
import {
  formatShortTeamName,
  getWinningMargin,
  listTeamsWithTotal,
  listWinners,
} from './teamOutcomes';

const MAX_BEST_ENTRY_COUNT = 3;

/**
 * The one result by which a list shows a finished meet. It has either `gymnasts` or `teamNames`.
 *
 * @typedef {object} MeetResult
 * @property {number | null} total Null if it is about several gymnasts.
 * @property {boolean} [isPartial]
 * @property {Rank} [rank]
 * @property {object} [level] Set where it tells the result from others of the meet.
 * @property {{ gymnast, total }[]} [gymnasts]
 * @property {string[]} [teamNames] More than one if they tied for first.
 * @property {boolean} [hasWon]
 * @property {number | null} [margin]
 * @property {number} [teamCount]
 */

function buildGymnastResult(entries, sheet, tables) {
  const gymnasts = entries.map(({ gymnast, allAround }) => ({ gymnast, total: allAround.total }));
  if (entries.length > 1) return { gymnasts, total: null };

  const { allAround, ranks, levelId } = listPublishedEntries(sheet).find(
    (entry) => entry.id === entries[0].id,
  );
  return {
    gymnasts,
    total: allAround.total,
    isPartial: allAround.isPartial,
    rank: ranks[ALL_AROUND],
    level: tables.levels[levelId],
  };
}

/** The winner of the highest level that has one, or else a team with a rank or a complete total. */
function buildTeamsResult(standingsList, tables) {
  const [decidedStandings, ...otherDecidedStandings] = standingsList.filter(
    (standings) => listWinners(standings).length > 0,
  );
  const teamCount = decidedStandings ? listTeamsWithTotal(decidedStandings).length : 0;
  if (teamCount < 2) {
    const teams = standingsList.flatMap(listTeamsWithTotal);
    const team = teams.find(({ rank }) => rank) ?? teams.find(({ isIncomplete }) => !isIncomplete);
    return team && { teamNames: [team.name], total: team.total, rank: team.rank };
  }

  const winners = listWinners(decidedStandings);
  const hasOtherLevels = otherDecidedStandings.length > 0;
  return {
    teamNames: winners.map((team) => formatShortTeamName(team, decidedStandings, tables)),
    total: winners[0].total,
    level: hasOtherLevels ? tables.levels[getOnlyItem(decidedStandings.levelIds)] : undefined,
    hasWon: true,
    margin: getWinningMargin(decidedStandings),
    teamCount,
  };
}

/** All Arounds are comparable only within one gender and level. */
function listBestEntries(entries) {
  const sortedEntries = sortByValue(entries, (entry) => entry.allAround.total);
  const groups = groupBy(sortedEntries, (entry) => `${entry.gymnast.gender}/${entry.levelId}`);
  return [...groups.values()].map(([bestEntry]) => bestEntry).slice(0, MAX_BEST_ENTRY_COUNT);
}

/**
 * Returns the MeetResult of the followed gymnasts or the only gymnast, or else of the teams, or else
 * of the best All Arounds. Returns null if the meet has no result.
 */
export function buildMeetResult(sheet, standingsList, followedGymnasts, tables) {
  const entries = sheet.scoredEntries.filter((entry) => entry.allAround.total !== null);
  const featuredEntries =
    entries.length === 1
      ? entries
      : entries.filter((entry) => followedGymnasts.includes(entry.gymnast));
  if (featuredEntries.length > 0) return buildGymnastResult(featuredEntries, sheet, tables);

  const teamsResult = buildTeamsResult(standingsList, tables);
  if (teamsResult) return teamsResult;
  return entries.length > 0 ? buildGymnastResult(listBestEntries(entries), sheet, tables) : null;
}

function formatTeamsResult({ teamNames, hasWon, margin, teamCount }, t) {
  const [name] = teamNames;
  if (!hasWon) return name;
  if (teamNames.length > 1) return t('scoreboard.tied', { names: teamNames.join(', ') });
  return teamCount === 2 && margin
    ? t('meets.wonBy', { name, margin: formatScore(margin) })
    : joinDetails([t('scoreboard.won', { name }), t('counts.teams', { count: teamCount })]);
}

/** "Northgate by 1.150", "Ridgeview won · 6 teams" or "Emma Reyes · Level 4". */
export function formatMeetResult(result, t) {
  const { gymnasts, level } = result;
  const levelName = level && formatItemName(level, t);
  if (!gymnasts) return joinDetails([formatTeamsResult(result, t), levelName]);
  return joinDetails(
    gymnasts.length === 1
      ? [formatGymnastName(gymnasts[0].gymnast), levelName]
      : gymnasts.map(({ gymnast, total }) => `${gymnast.firstName} ${formatScore(total)}`),
  );
}
