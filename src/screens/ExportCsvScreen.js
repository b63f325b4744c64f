import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  ActionButton,
  listRosterSelectionIds,
  NoRosterYet,
  RosterChecklist,
  Screen,
  SelectAllBar,
  useAsyncAction,
  useI18n,
} from '../components';
import {
  filterRosterTree,
  formatSchoolSummary,
  formatTeamSummary,
  getOnlyItem,
  listRosterGymnasts,
} from '../domain';
import { selectRosterTree, shareRosterCsv } from '../redux';

export default function ExportCsvScreen() {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const schools = useSelector(selectRosterTree);
  const allIds = listRosterSelectionIds(schools);
  const [selectedIds, setSelectedIds] = useState(schools.length === 1 ? allIds : []);
  const selectedSchools = filterRosterTree(schools, selectedIds);
  const gymnasts = listRosterGymnasts(selectedSchools);

  const share = useAsyncAction(() => {
    const name = getOnlyItem(selectedSchools)?.name ?? t('common.appName');
    return dispatch(shareRosterCsv(t('csv.fileTitle', { name }), selectedSchools));
  });

  const hasRoster = schools.length > 0;
  return (
    <Screen
      title={t('csv.exportTitle')}
      subtitle={hasRoster && t('csv.selectedCount', { count: gymnasts.length })}
      footer={
        hasRoster && (
          <ActionButton
            grows
            icon="share-variant"
            label={t('csv.export')}
            disabled={selectedSchools.length === 0}
            loading={share.isRunning}
            onPress={share.run}
          />
        )
      }
    >
      <RosterChecklist
        schools={schools}
        describeSchool={(school) => formatSchoolSummary(school, t)}
        describeTeam={(team) => formatTeamSummary(team, t)}
        selectedIds={selectedIds}
        header={
          hasRoster && (
            <SelectAllBar
              title={t('csv.schoolsAndTeams')}
              allIds={allIds}
              selectedIds={selectedIds}
              onChange={setSelectedIds}
            />
          )
        }
        empty={<NoRosterYet />}
        onChange={setSelectedIds}
      />
    </Screen>
  );
}
