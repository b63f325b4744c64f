import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  Caption,
  listRosterSelectionIds,
  Panel,
  PreviewFooter,
  RosterChecklist,
  Screen,
  SelectAllBar,
  StatRow,
  useI18n,
} from '../../components';
import {
  filterRosterTree,
  formatNameList,
  joinDetails,
  listRosterGymnasts,
  markExistingRows,
  previewRosterImport,
} from '../../domain';
import { importRoster, selectTables } from '../../redux';
import RosterDifferences from './RosterDifferences';
import SkippedRows from './SkippedRows';

const COUNTED_TABLE_NAMES = ['schools', 'teams', 'gymnasts'];
const MAX_LISTED_LEVELS = 12;

export default function ImportPreview({ roster, onCancel }) {
  const { t } = useI18n();
  const tables = useSelector(selectTables);
  const dispatch = useDispatch();
  // The preview keeps describing the data before the import while its screen closes.
  const [initialTables] = useState(tables);
  const [schools] = useState(() => markExistingRows(roster.schools, tables));
  const allIds = listRosterSelectionIds(schools);
  const [selectedIds, setSelectedIds] = useState(allIds);
  const [updatesLevels, setUpdatesLevels] = useState(false);

  const selectedSchools = filterRosterTree(schools, selectedIds);
  const newRows = previewRosterImport(selectedSchools, initialTables, updatesLevels);
  const hasNewRows = COUNTED_TABLE_NAMES.some((tableName) => newRows[tableName].length > 0);

  function describeTeam({ isNew, gymnasts }) {
    const newCount = gymnasts.filter((gymnast) => gymnast.isNew).length;
    return joinDetails([
      isNew && t('csv.newTeam'),
      t('csv.newGymnastCount', { count: newCount }),
      newCount < gymnasts.length && t('csv.existingCount', { count: gymnasts.length - newCount }),
    ]);
  }

  const header = (
    <>
      <Panel>
        <StatRow
          color="primary"
          stats={COUNTED_TABLE_NAMES.map((tableName) => ({
            label: t(`csv.newRows.${tableName}`),
            text: String(newRows[tableName].length),
          }))}
        />
        {newRows.levels.length > 0 && (
          <Caption variant="bodyLarge">
            {t('csv.newLevels', {
              count: newRows.levels.length,
              names: formatNameList(
                newRows.levels.map((level) => level.name),
                MAX_LISTED_LEVELS,
                t,
              ),
            })}
          </Caption>
        )}
        {!hasNewRows && <Caption variant="bodyLarge">{t('csv.nothingNew')}</Caption>}
      </Panel>
      <RosterDifferences
        gymnasts={listRosterGymnasts(selectedSchools)}
        updatesLevels={updatesLevels}
        onToggleLevels={() => setUpdatesLevels(!updatesLevels)}
      />
      {roster.skippedRows.length > 0 && <SkippedRows rows={roster.skippedRows} />}
      {schools.length > 0 && (
        <SelectAllBar
          title={t('csv.schoolsAndTeams')}
          allIds={allIds}
          selectedIds={selectedIds}
          onChange={setSelectedIds}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('csv.importTitle')}
      footer={
        <PreviewFooter
          confirmLabel={t('common.import')}
          isDisabled={!hasNewRows && !updatesLevels}
          onConfirm={() => dispatch(importRoster(selectedSchools, updatesLevels))}
          onCancel={onCancel}
        />
      }
    >
      <RosterChecklist
        schools={schools}
        describeSchool={(school) => t(school.isNew ? 'csv.newSchool' : 'csv.existingSchool')}
        describeTeam={describeTeam}
        selectedIds={selectedIds}
        header={header}
        onChange={setSelectedIds}
      />
    </Screen>
  );
}
