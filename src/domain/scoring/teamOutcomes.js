import { formatScore } from './scoreText';

/** The teams of `standings` that have a total, best first. */
export const listTeamsWithTotal = (standings) =>
  standings.teams.filter((team) => team.total !== null);

/** More than one if they tie, and none if no team of `standings` is ranked first. */
export const listWinners = (standings) =>
  standings.teams.filter((team) => team.rank?.position === 1);

/** The first team's lead over the second. Null unless their ranks and their totals both show one. */
export function getWinningMargin(standings) {
  const [first, second] = listTeamsWithTotal(standings);
  const hasMargin =
    first?.rank?.position === 1 && second?.rank?.position === 2 && first.total > second.total;
  return hasMargin ? first.total - second.total : null;
}

/** `standings` with official ranks only, for a meet that is in progress. */
export const removeComputedRanks = (standings) => ({
  ...standings,
  teams: standings.teams.map((team) =>
    team.rank?.isOfficial ? team : { ...team, rank: undefined },
  ),
});

/** The school's name or the team's, whichever tells `team` from the others of `standings`. */
export function formatShortTeamName(team, standings, tables) {
  const { schoolId, name } = tables.teams[team.teamId];
  const schoolTeams = standings.teams.filter(
    (other) => tables.teams[other.teamId].schoolId === schoolId,
  );
  if (schoolTeams.length === 1) return tables.schools[schoolId].name;
  return schoolTeams.length === standings.teams.length ? name : team.name;
}

const ORDINAL_KEYS_BY_LAST_DIGIT = {
  1: 'ordinals.first',
  2: 'ordinals.second',
  3: 'ordinals.third',
};

/** "1st" or "12th". The ordinals of i18next need Intl.PluralRules, which Hermes lacks. */
export function formatOrdinal(position, t) {
  const isTeen = Math.floor(position / 10) % 10 === 1;
  const key = isTeen ? undefined : ORDINAL_KEYS_BY_LAST_DIGIT[position % 10];
  return t(key ?? 'ordinals.nth', { position });
}

/** "Won by 1.150", "Lost by 0.350" or "2nd of 6" for a `team` of `standings`. Blank without a rank. */
export function formatTeamOutcome({ rank }, standings, t) {
  if (!rank) return '';
  const teamCount = listTeamsWithTotal(standings).length;
  const margin = getWinningMargin(standings);
  const ordinal = formatOrdinal(rank.position, t);

  if (rank.isTied) return t('outcomes.tiedFor', { ordinal });
  if (margin && rank.position === 1) return t('outcomes.wonBy', { margin: formatScore(margin) });
  // An official rank may be among teams that the meet does not record.
  if (rank.isOfficial || teamCount === 1) return t('outcomes.rank', { ordinal });
  if (teamCount === 2) return t('outcomes.lostBy', { margin: formatScore(margin) });
  return t('outcomes.rankOf', { ordinal, teamCount });
}
