import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  Caption,
  EmptyState,
  GroupedChecklist,
  Screen,
  TABLE_ICONS,
  useI18n,
  useTables,
} from '../../components';
import { formatGymnastName, formatItemName, joinDetails, sortByMembership } from '../../domain';
import { selectRosterTree } from '../../redux';
import MoveButtons from './MoveButtons';

/** `params.teamId` limits the list to one team. */
export default function NextSeasonScreen({ route: { params = {} } }) {
  const { t } = useI18n();
  const tables = useTables('levels', 'gymnasts');
  const schools = useSelector(selectRosterTree);
  const [selectedIds, setSelectedIds] = useState([]);

  const buildItem = (gymnast) => ({
    id: gymnast.id,
    title: formatGymnastName(gymnast),
    description: joinDetails([
      formatItemName(tables.levels[gymnast.levelId], t),
      gymnast.hasLeft && t('nextSeason.hasLeft'),
    ]),
  });
  const groups = schools.flatMap((school) =>
    school.teams
      .filter((team) => team.gymnasts.length > 0 && (!params.teamId || team.id === params.teamId))
      .map((team) => ({
        id: team.id,
        title: team.name,
        description: school.name,
        items: sortByMembership(team.gymnasts).map(buildItem),
      })),
  );

  return (
    <Screen
      title={t('nextSeason.title')}
      subtitle={
        selectedIds.length > 0
          ? t('counts.gymnasts', { count: selectedIds.length })
          : t('nextSeason.pickGymnasts')
      }
      footer={
        <MoveButtons
          gymnasts={selectedIds.map((id) => tables.gymnasts[id])}
          onMoved={() => setSelectedIds([])}
        />
      }
    >
      <GroupedChecklist
        groups={groups}
        selectedIds={selectedIds}
        header={<Caption variant="bodyLarge">{t('nextSeason.hint')}</Caption>}
        empty={<EmptyState icon={TABLE_ICONS.gymnasts} message={t('nextSeason.empty')} />}
        onChange={setSelectedIds}
      />
    </Screen>
  );
}
