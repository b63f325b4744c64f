import { useSelector } from 'react-redux';
import { ListRow, TABLE_ICONS, useI18n, useTables } from '../components';
import { formatSchoolSummary, formatTeamSummary } from '../domain';
import { selectRosterTree } from '../redux';
import GroupDetailScreen from './GroupDetailScreen/GroupDetailScreen';

export default function SchoolDetailScreen({ navigation, route }) {
  const { t } = useI18n();
  const tables = useTables('teams', 'schools');
  const schoolId = route.params.id;
  // Undefined while the screen closes after the school is deleted.
  const schoolNode = useSelector(selectRosterTree).find(({ id }) => id === schoolId);
  // Deleted teams are included, because gymnasts who have left them keep their scores.
  const teams = Object.values(tables.teams).filter((team) => team.schoolId === schoolId);

  const members = {
    label: t('tables.teams'),
    items: schoolNode?.teams ?? [],
    addAction: {
      label: t('add.teams'),
      onPress: () => navigation.navigate('TeamForm', { schoolId }),
    },
    renderItem: (team) => (
      <ListRow
        hasChevron
        icon={TABLE_ICONS.teams}
        title={team.name}
        description={formatTeamSummary(team, t)}
        onPress={() => navigation.navigate('TeamDetail', { id: team.id })}
      />
    ),
  };

  return (
    <GroupDetailScreen
      tableName="schools"
      row={tables.schools[schoolId]}
      subtitle={schoolNode && formatSchoolSummary(schoolNode, t)}
      teamIds={teams.map((team) => team.id)}
      members={members}
    />
  );
}
