import { Animated, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppIcon, AppText, Caption, useI18n, useTables } from '../../components';
import {
  ALL_AROUND,
  formatColumnName,
  formatEventCode,
  formatSectionTitle,
  formatSortDirection,
  NAME_COLUMN,
  toggleSort,
} from '../../domain';
import { createStyleHook, SPACING, TOUCH_TARGET } from '../../theme';
import { RANK_WIDTH } from './tableLayout';
import TableLine from './TableLine';

function ColumnButton({
  columnId,
  label,
  section: { sort, rankColumnId },
  cellStyle,
  style,
  onSortChange,
}) {
  const { t } = useI18n();
  const tables = useTables('events');
  const styles = useStyles();
  const isSorted = sort.columnId === columnId;
  const color = isSorted || columnId === rankColumnId ? 'onPrimaryContainer' : 'onSurfaceVariant';
  const column = formatColumnName(columnId, { tables, t });
  const hint = isSorted
    ? t('report.sortedBy', { column, direction: formatSortDirection(sort, t) })
    : t('report.sortByColumn', { column });

  return (
    <TouchableRipple
      role="button"
      style={cellStyle}
      aria-label={`${label}, ${hint}`}
      onPress={() => onSortChange(toggleSort(sort, columnId))}
    >
      <View style={[styles.button, style]}>
        <AppText
          isCompact
          variant="labelMedium"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {isSorted && (
          <AppIcon name={sort.isDescending ? 'arrow-down' : 'arrow-up'} color={color} size={13} />
        )}
      </View>
    </TouchableRipple>
  );
}

export default function TableHeader({ table, onSortChange }) {
  const { t } = useI18n();
  const tables = useTables('levels');
  const styles = useStyles();
  const { section, layout, pinnedStyle } = table;
  const buttonProps = { section, onSortChange };

  const getCellStyle = (columnId, width) => [
    { width },
    columnId === section.rankColumnId && styles.ranked,
  ];

  return (
    <View style={[styles.header, { height: layout.headerHeight }]}>
      <Animated.View style={[styles.titleLine, { width: layout.tableWidth }, pinnedStyle]}>
        <Caption
          isCompact
          role="heading"
          variant="titleSmall"
          numberOfLines={2}
          style={styles.title}
        >
          {formatSectionTitle(section, { tables, t })}
        </Caption>
        {layout.hiddenEventCount > 0 && (
          <AppText isCompact variant="labelSmall" color="primary">
            {t('report.scrollHint', { hiddenCount: layout.hiddenEventCount })}
          </AppText>
        )}
      </Animated.View>
      <View style={styles.columns}>
        <TableLine
          table={table}
          leading={
            <ColumnButton
              {...buttonProps}
              columnId={NAME_COLUMN}
              label={t('common.gymnast')}
              cellStyle={styles.nameCell}
              style={styles.name}
            />
          }
          eventCells={section.events.map((event) => (
            <ColumnButton
              key={event.id}
              {...buttonProps}
              columnId={event.id}
              label={formatEventCode(event, t)}
              cellStyle={getCellStyle(event.id, layout.eventWidth)}
            />
          ))}
          trailing={
            <ColumnButton
              {...buttonProps}
              columnId={ALL_AROUND}
              label={t('scores.allAroundCode')}
              cellStyle={getCellStyle(ALL_AROUND, layout.totalWidth)}
              style={styles.total}
            />
          }
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { backgroundColor: colors.background },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    flex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  title: { flex: 1, fontSize: 14, lineHeight: 16 },
  columns: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: SPACING.xxs,
    paddingRight: SPACING.xs,
  },
  label: { flexShrink: 1 },
  ranked: { backgroundColor: colors.primaryContainer },
  nameCell: { flex: 1, marginLeft: RANK_WIDTH },
  name: { justifyContent: 'flex-start', paddingLeft: 0 },
  total: { paddingRight: SPACING.sm },
}));
