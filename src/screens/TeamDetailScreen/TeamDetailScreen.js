import { useSelector } from 'react-redux';
import { GymnastRow, TABLE_ICONS, useI18n, useRow, useTables } from '../../components';
import {
  findMostCommon,
  formatItemName,
  joinDetails,
  listCurrentMembers,
  sortByMembership,
} from '../../domain';
import { selectGymnasts } from '../../redux';
import GroupDetailScreen from '../GroupDetailScreen/GroupDetailScreen';
import SeasonList from './SeasonList';
import SeasonTotals from './SeasonTotals';
import SendSeasonAction from './SendSeasonAction';
import useTeamSeason from './useTeamSeason';

export default function TeamDetailScreen({ navigation, route }) {
  const { t } = useI18n();
  const tables = useTables('schools', 'levels');
  const team = useRow('teams', route.params.id);
  const allGymnasts = useSelector(selectGymnasts);
  const season = useTeamSeason(team.id);
  const gymnasts = allGymnasts.filter((gymnast) => gymnast.teamId === team.id);

  const members = {
    label: t('tables.gymnasts'),
    items: sortByMembership(gymnasts),
    addAction: {
      label: t('add.gymnasts'),
      onPress: () => navigation.navigate('GymnastForm', { teamId: team.id }),
    },
    renderItem: (gymnast) => (
      <GymnastRow
        hasChevron
        gymnast={gymnast}
        description={joinDetails([
          formatItemName(tables.levels[gymnast.levelId], t),
          gymnast.hasLeft && t('nextSeason.hasLeft'),
        ])}
        onPress={() => navigation.navigate('GymnastDetail', { id: gymnast.id })}
      />
    ),
  };

  const menuActions = [
    {
      icon: 'calendar-arrow-right',
      label: t('nextSeason.title'),
      onPress: () => navigation.navigate('NextSeason', { teamId: team.id }),
    },
    {
      icon: TABLE_ICONS.targets,
      label: t('add.targets'),
      onPress: () =>
        navigation.navigate('TargetForm', {
          levelId: findMostCommon(listCurrentMembers(gymnasts).map((gymnast) => gymnast.levelId)),
          gender: season?.gender ?? gymnasts[0]?.gender,
        }),
    },
  ];

  return (
    <GroupDetailScreen
      tableName="teams"
      row={team}
      subtitle={joinDetails([
        season?.name ?? t(`genders.${team.gender}`),
        tables.schools[team.schoolId].name,
      ])}
      teamIds={[team.id]}
      members={members}
      menuActions={menuActions}
      season={
        season && {
          headerAction: <SendSeasonAction season={season} />,
          headerContent: <SeasonTotals points={season.points} />,
          body: <SeasonList season={season} />,
        }
      }
    />
  );
}
