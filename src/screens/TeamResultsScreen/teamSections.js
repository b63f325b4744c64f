import {
  formatStandingsTitle,
  getRowKey,
  listTeamCompetitors,
  listUnscoredTeamRecords,
} from '../../domain';

function listTeamItems(team, entries) {
  return [
    { id: ':summary', type: 'summary' },
    ...(entries.length > 0 ? [{ id: ':header', type: 'header' }] : []),
    ...entries.map((entry) => ({ id: entry.id, type: 'entry', entry })),
    ...team.deductions.map((deduction) => ({
      id: getRowKey('deductions', deduction),
      type: 'deduction',
      deduction,
    })),
    { id: ':footer', type: 'footer' },
  ];
}

/** One CardList section per team. The first of each Standings carries its title. */
export const buildTeamSections = (standingsList, sheet, expandedIds, display) =>
  standingsList.flatMap((standings) =>
    standings.teams.map((team, index) => ({
      id: team.id,
      title: index === 0 && formatStandingsTitle(standings, display),
      team,
      standings,
      items: listTeamItems(
        team,
        expandedIds.includes(team.id) ? listTeamCompetitors(team, sheet) : [],
      ),
    })),
  );

/** The CardList section of the teams that have neither a score nor a typed total. */
export const buildUnscoredSection = (sheet, { tables, t }) => ({
  id: ':unscored',
  title: t('teamResults.unscoredTeams'),
  items: listUnscoredTeamRecords(sheet, tables.teams).map(({ teamId, gender }) => ({
    id: `${teamId}/${gender}`,
    type: 'unscoredTeam',
    teamKey: { meetId: sheet.meet.id, teamId, gender },
  })),
});
