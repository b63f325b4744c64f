import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  CardList,
  HeaderAction,
  NoRosterYet,
  OverflowMenu,
  Screen,
  useI18n,
  useNewRowListener,
  useTables,
} from '../../components';
import { listUnique, toggleValue } from '../../domain';
import { selectRosterTree } from '../../redux';
import RosterItem from './RosterItem';
import { buildRosterSections } from './rosterSections';

/** A lone school starts expanded, and so does its lone team. */
function listInitiallyExpandedIds(schools) {
  if (schools.length !== 1) return [];
  const [{ id, teams }] = schools;
  return teams.length === 1 ? [id, teams[0].id] : [id];
}

export default function RosterScreen({ navigation }) {
  const { t } = useI18n();
  const tables = useTables('teams');
  const schools = useSelector(selectRosterTree);
  const [expandedIds, setExpandedIds] = useState(() => listInitiallyExpandedIds(schools));

  const toggleRow = (id) => setExpandedIds((ids) => toggleValue(ids, id));
  const expandRows = (newIds) => setExpandedIds((ids) => listUnique([...ids, ...newIds]));
  useNewRowListener('schools', (school) => expandRows([school.id]));
  useNewRowListener('teams', (team) => expandRows([team.schoolId, team.id]));
  useNewRowListener('gymnasts', ({ teamId }) =>
    expandRows([tables.teams[teamId].schoolId, teamId]),
  );

  const menuActions = [
    {
      icon: 'file-import-outline',
      label: t('csv.importTitle'),
      onPress: () => navigation.navigate('ImportCsv'),
    },
    {
      icon: 'file-export-outline',
      label: t('csv.exportTitle'),
      onPress: () => navigation.navigate('ExportCsv'),
    },
    {
      icon: 'calendar-arrow-right',
      label: t('nextSeason.title'),
      onPress: () => navigation.navigate('NextSeason'),
    },
  ];
  const actions = (
    <>
      <HeaderAction
        icon="magnify"
        label={t('search.title')}
        onPress={() => navigation.navigate('Search')}
      />
      <HeaderAction
        icon="plus"
        label={t('add.schools')}
        onPress={() => navigation.navigate('SchoolForm')}
      />
      <OverflowMenu title={t('tabs.roster')} color="onHeader" actions={menuActions} />
    </>
  );

  return (
    <Screen title={t('tabs.roster')} actions={actions}>
      <CardList
        sections={buildRosterSections(schools, expandedIds)}
        empty={<NoRosterYet />}
        renderItem={(item) => <RosterItem item={item} onToggle={toggleRow} />}
      />
    </Screen>
  );
}
