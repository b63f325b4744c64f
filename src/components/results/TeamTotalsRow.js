import { useNavigation } from '@react-navigation/native';
import { appendGender, formatTeamName } from '../../domain';
import { useTables } from '../hooks';
import { ListRow, useI18n } from '../ui';

/** A team whose event totals can be typed. `teamKey` is `{ meetId, teamId, gender }`. */
export default function TeamTotalsRow({ teamKey, hasTotals = false }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const tables = useTables('teams', 'schools');
  const team = tables.teams[teamKey.teamId];
  const name = formatTeamName(team, tables);

  return (
    <ListRow
      hasChevron
      icon="sigma"
      title={team.gender === 'Mixed' ? appendGender(name, teamKey.gender, t) : name}
      description={t(hasTotals ? 'teamTotals.edit' : 'teamTotals.enter')}
      onPress={() => navigation.navigate('TeamTotals', teamKey)}
    />
  );
}
