import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  AddRow,
  AppIcon,
  DETAIL_ROUTES,
  GymnastMenu,
  GymnastRow,
  ListRow,
  RowMenu,
  TABLE_ICONS,
  useI18n,
  useRow,
} from '../../components';
import { formatItemName, formatSchoolSummary, formatTeamSummary, joinDetails } from '../../domain';
import { SPACING } from '../../theme';

export default function RosterItem({ item: { type, row, isExpanded }, onToggle }) {
  const { t } = useI18n();
  const level = useRow('levels', row.levelId);
  const navigation = useNavigation();

  const openDetail = (tableName) => navigation.navigate(DETAIL_ROUTES[tableName], { id: row.id });
  const addTeamAction = {
    label: t('add.teams'),
    onPress: () => navigation.navigate('TeamForm', { schoolId: row.id }),
  };
  const addGymnastAction = {
    label: t('add.gymnasts'),
    onPress: () => navigation.navigate('GymnastForm', { teamId: row.id }),
  };

  function renderBranch({ tableName, description, addAction, style }) {
    const extraActions = [
      {
        icon: TABLE_ICONS.scores,
        label: t('roster.viewScores'),
        onPress: () => openDetail(tableName),
      },
      { icon: 'plus', ...addAction },
    ];
    return (
      <ListRow
        aria-expanded={isExpanded}
        leading={
          <AppIcon
            name={isExpanded ? 'chevron-down' : 'chevron-right'}
            color={isExpanded ? 'primary' : 'onSurfaceVariant'}
          />
        }
        title={row.name}
        description={description}
        action={<RowMenu tableName={tableName} row={row} extraActions={extraActions} />}
        style={style}
        onPress={() => onToggle(row.id)}
      />
    );
  }

  switch (type) {
    case 'school':
      return renderBranch({
        tableName: 'schools',
        description: formatSchoolSummary(row, t),
        addAction: addTeamAction,
      });
    case 'team':
      return renderBranch({
        tableName: 'teams',
        description: formatTeamSummary(row, t),
        addAction: addGymnastAction,
        style: styles.team,
      });
    case 'addTeam':
      return <AddRow {...addTeamAction} style={styles.team} />;
    case 'addGymnast':
      return <AddRow {...addGymnastAction} style={styles.addGymnast} />;
    default:
      return (
        <GymnastRow
          gymnast={row}
          description={joinDetails([
            formatItemName(level, t),
            row.hasLeft && t('nextSeason.hasLeft'),
          ])}
          action={<GymnastMenu gymnast={row} />}
          style={styles.gymnast}
          onPress={() => openDetail('gymnasts')}
        />
      );
  }
}

const styles = StyleSheet.create({
  team: { paddingLeft: SPACING.xxl },
  gymnast: { paddingLeft: SPACING.xxl + SPACING.xl },
  // Centres the icon under the avatars, and aligns the label with the names.
  addGymnast: { paddingLeft: 2 * SPACING.xxl, gap: SPACING.md + SPACING.sm },
});
