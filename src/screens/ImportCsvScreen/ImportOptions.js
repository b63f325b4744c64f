import { AppIcon, CardGroup, CheckRow, ListRow, useI18n } from '../../components';
import { formatGymnastName, formatNameList, listUnusedHeaders } from '../../domain';
import { buildResultLevelRow } from './questionRows';
import SelectRow from './SelectRow';

const MAX_LISTED_NAMES = 8;

/** How the file was read, and the choices that change it. `onChange` receives the changed settings. */
export default function ImportOptions({ spreadsheet, settings, plan, onChange, onEditColumns }) {
  const { t } = useI18n();
  const { assumedLevels, levelChanges, namesakes, filledCount, zeroCount, reportRanks } = plan;
  const { tables } = plan.mergePlan.data;
  const formatNames = (names) => formatNameList(names, MAX_LISTED_NAMES, t);
  const unusedNames = formatNames(listUnusedHeaders({ spreadsheet, settings }));

  const getToggleProps = (name, isChecked) => ({
    wraps: true,
    isChecked,
    onPress: () => onChange({ [name]: !isChecked }),
  });

  return (
    <CardGroup>
      <ListRow
        wraps
        hasChevron
        icon="table-large"
        title={t('csv.columnsTitle')}
        description={
          unusedNames ? t('csv.unusedColumns', { names: unusedNames }) : t('csv.allUsed')
        }
        onPress={onEditColumns}
      />
      {assumedLevels.length > 0 && (
        <SelectRow {...buildResultLevelRow(assumedLevels, { settings, onChange, tables, t })} />
      )}
      {filledCount > 0 && (
        <ListRow
          wraps
          icon="table-merge-cells"
          title={t('csv.filledTitle')}
          description={t('csv.filledCount', { count: filledCount })}
        />
      )}
      {zeroCount > 0 && (
        <CheckRow
          title={t('csv.keepZeros', { count: zeroCount })}
          description={t('csv.keepZerosHint')}
          {...getToggleProps('keepsZeros', settings.keepsZeros)}
        />
      )}
      {reportRanks?.count > 0 && (
        <CheckRow
          title={t('csv.keepRanks', { count: reportRanks.count })}
          description={t('csv.keepRanksHint')}
          {...getToggleProps('keepsRanks', settings.keepsRanks ?? reportRanks.isKept)}
        />
      )}
      {levelChanges.length > 0 && (
        <CheckRow
          title={t('csv.updateLevels', { count: levelChanges.length })}
          description={formatNames(levelChanges)}
          {...getToggleProps('updatesLevels', settings.updatesLevels)}
        />
      )}
      {namesakes.length > 0 && (
        <ListRow
          wraps
          leading={<AppIcon name="alert-outline" color="warning" />}
          title={t('csv.namesakesTitle')}
          description={t('csv.namesakesMessage', {
            names: formatNames(namesakes.map(formatGymnastName)),
          })}
        />
      )}
    </CardGroup>
  );
}
