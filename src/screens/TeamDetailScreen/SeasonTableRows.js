import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  AppIcon,
  AppText,
  Caption,
  NameText,
  ScoreText,
  Touchable,
  useI18n,
  useTables,
} from '../../components';
import {
  ALL_AROUND,
  buildEventCodes,
  formatColumnName,
  formatGymnastName,
  formatItemName,
  formatScore,
  formatSortDirection,
  NAME_COLUMN,
} from '../../domain';
import { createStyleHook, SPACING, TOUCH_TARGET } from '../../theme';

// In both components, `season` is the result of useTeamSeason and `layout` that of computeTableLayout.

function SortButton({ season: { sort, updateSelection }, columnId, label, style }) {
  const { t } = useI18n();
  const tables = useTables('events');
  const styles = useStyles();
  const isSorted = sort.columnId === columnId;
  const color = isSorted ? 'onPrimaryContainer' : 'onSurfaceVariant';
  const column = formatColumnName(columnId, { tables, t });
  const hint = isSorted
    ? t('report.sortedBy', { column, direction: formatSortDirection(sort, t) })
    : t('report.sortByColumn', { column });
  const nextSort = {
    columnId,
    isDescending: isSorted ? !sort.isDescending : columnId !== NAME_COLUMN,
  };

  return (
    <Touchable
      role="button"
      aria-label={`${label}, ${hint}`}
      style={[styles.target, style]}
      onPress={() => updateSelection({ sort: nextSort })}
    >
      <View style={styles.sortLabel}>
        <AppText isCompact variant="labelMedium" color={color} numberOfLines={1}>
          {label}
        </AppText>
        {isSorted && (
          <AppIcon name={sort.isDescending ? 'arrow-down' : 'arrow-up'} color={color} size={14} />
        )}
      </View>
    </Touchable>
  );
}

const getCellStyle = (columnId, { sort }, layout, styles) => [
  styles.cell,
  columnId === ALL_AROUND ? layout.allAroundCell : layout.eventCell,
  columnId === sort.columnId && styles.sorted,
];

export function SeasonTableHeader({ season, layout }) {
  const { t } = useI18n();
  const styles = useStyles();
  const { events, columnIds } = season.table;
  const codes = { ...buildEventCodes(events, t), [ALL_AROUND]: t('scores.allAroundCode') };
  return (
    <View style={styles.row}>
      <SortButton
        season={season}
        columnId={NAME_COLUMN}
        label={t('common.gymnast')}
        style={[styles.name, layout.name]}
      />
      {columnIds.map((columnId) => (
        <SortButton
          key={columnId}
          season={season}
          columnId={columnId}
          label={codes[columnId]}
          style={getCellStyle(columnId, season, layout, styles)}
        />
      ))}
    </View>
  );
}

export function SeasonTableRow({ season, layout, row }) {
  const { t } = useI18n();
  const tables = useTables('events', 'levels');
  const navigation = useNavigation();
  const styles = useStyles();
  const { columnIds, hasSeveralLevels } = season.table;
  const name = formatGymnastName(row.gymnast);
  const levelName = formatItemName(tables.levels[row.levelId], t);
  const getValue = (columnId) => row.summaries[columnId][season.statistic];
  const spokenValues = columnIds
    .filter((columnId) => getValue(columnId) !== null)
    .map(
      (columnId) =>
        `${formatColumnName(columnId, { tables, t })} ${formatScore(getValue(columnId))}`,
    );

  return (
    <Touchable
      role="button"
      aria-label={[name, levelName, ...spokenValues].join(', ')}
      style={[styles.row, styles.target]}
      onPress={() => navigation.navigate('GymnastDetail', { id: row.id })}
    >
      <View style={[styles.name, layout.name]}>
        <NameText isCompact variant="titleSmall">
          {name}
        </NameText>
        {hasSeveralLevels && (
          <Caption isCompact variant="bodySmall">
            {levelName}
          </Caption>
        )}
      </View>
      {columnIds.map((columnId) => (
        <View key={columnId} style={getCellStyle(columnId, season, layout, styles)}>
          <ScoreText
            value={getValue(columnId)}
            variant={columnId === ALL_AROUND ? 'scoreSmall' : 'scoreCell'}
            color={columnId === season.sort.columnId ? 'onPrimaryContainer' : 'onSurface'}
          />
        </View>
      ))}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch' },
  target: { minHeight: TOUCH_TARGET },
  name: { justifyContent: 'center', paddingLeft: SPACING.md, paddingVertical: SPACING.xs },
  cell: { alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.xs },
  sorted: { backgroundColor: colors.primaryContainer },
  sortLabel: { flexDirection: 'row', alignItems: 'center' },
}));
