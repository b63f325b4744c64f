import { useSelector } from 'react-redux';
import { GymnastRow, useI18n, useRow, useTables } from '../components';
import { formatItemName, joinDetails } from '../domain';
import { selectGymnasts } from '../redux';
import GroupDetailScreen from './GroupDetailScreen/GroupDetailScreen';

export default function TeamDetailScreen({ navigation, route }) {
  const { t } = useI18n();
  const tables = useTables('schools', 'levels');
  const team = useRow('teams', route.params.id);

  const members = {
    label: t('tables.gymnasts'),
    items: useSelector(selectGymnasts).filter((gymnast) => gymnast.teamId === team.id),
    addAction: {
      label: t('add.gymnasts'),
      onPress: () => navigation.navigate('GymnastForm', { teamId: team.id }),
    },
    renderItem: (gymnast) => (
      <GymnastRow
        hasChevron
        gymnast={gymnast}
        description={formatItemName(tables.levels[gymnast.levelId], t)}
        onPress={() => navigation.navigate('GymnastDetail', { id: gymnast.id })}
      />
    ),
  };

  return (
    <GroupDetailScreen
      tableName="teams"
      row={team}
      subtitle={joinDetails([tables.schools[team.schoolId].name, t(`genders.${team.gender}`)])}
      teamIds={[team.id]}
      members={members}
    />
  );
}
