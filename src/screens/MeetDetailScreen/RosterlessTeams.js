import { useSelector } from 'react-redux';
import { CardGroup, TeamTotalsRow, useTables } from '../../components';
import { getTeamRecord, listRosterlessTeamIds, listTeamGenders } from '../../domain';
import { selectMeetSheet } from '../../redux';

/** Leads to the typed totals of each team that has no gymnasts in the meet. */
export default function RosterlessTeams({ meetId }) {
  const sheet = useSelector((state) => selectMeetSheet(state, meetId));
  const tables = useTables('teams');
  const teamKeys = listRosterlessTeamIds(sheet).flatMap((teamId) =>
    listTeamGenders(tables.teams[teamId]).map((gender) => ({
      meetId,
      teamId,
      gender,
    })),
  );
  if (teamKeys.length === 0) return null;

  return (
    <CardGroup>
      {teamKeys.map((teamKey) => (
        <TeamTotalsRow
          key={`${teamKey.teamId}/${teamKey.gender}`}
          teamKey={teamKey}
          hasTotals={getTeamRecord(sheet, teamKey).teamTotals.length > 0}
        />
      ))}
    </CardGroup>
  );
}
