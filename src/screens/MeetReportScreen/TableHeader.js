import { Pressable, View } from 'react-native';
import { AppIcon, AppText, Caption } from '../../components';
import {
  ALL_AROUND,
  formatColumnName,
  formatSectionTitle,
  formatSortDirection,
  NAME_COLUMN,
  toggleSort,
} from '../../domain';
import { createStyleHook, SPACING, TOUCH_TARGET } from '../../theme';
import { RANK_WIDTH } from './tableLayout';

function ColumnButton({ table, display, columnId, label, width, style, onSortChange }) {
  const styles = useStyles();
  const { t } = display;
  const { sort, rankColumnId } = table.section;
  const isSorted = sort.columnId === columnId;
  const isRanked = rankColumnId === columnId;
  const color = isSorted || isRanked ? 'onPrimaryContainer' : 'onSurfaceVariant';
  const column = formatColumnName(columnId, display);
  const hint = isSorted
    ? t('report.sortedBy', { column, direction: formatSortDirection(sort, t) })
    : t('report.sortByColumn', { column });

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.button,
        style,
        { width },
        isRanked && styles.ranked,
        pressed && styles.pressed,
      ]}
      aria-label={`${label}, ${hint}`}
      onPress={() => onSortChange(table, toggleSort(sort, columnId))}
    >
      <AppText
        isCompact
        adjustsFontSizeToFit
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
    </Pressable>
  );
}

export default function TableHeader({ table, display, onSortChange }) {
  const styles = useStyles();
  const { t } = display;
  const { section, layout, eventCodes } = table;
  const buttonProps = { table, display, onSortChange };

  const eventLines = layout.eventLines.map((events, index) => (
    <View key={index} style={[styles.line, layout.isStacked && styles.stackedLine]}>
      {events.map(({ id }) => (
        <ColumnButton
          key={id}
          {...buttonProps}
          columnId={id}
          label={eventCodes[id]}
          width={layout.eventWidths[id]}
        />
      ))}
    </View>
  ));

  return (
    <View style={[styles.header, { height: layout.headerHeight }]}>
      <View style={styles.titleLine}>
        <Caption
          isCompact
          role="heading"
          variant="titleSmall"
          numberOfLines={2}
          style={styles.title}
        >
          {formatSectionTitle(section, display)}
        </Caption>
      </View>
      <View style={styles.line}>
        <ColumnButton
          {...buttonProps}
          columnId={NAME_COLUMN}
          label={t('common.gymnast')}
          width={RANK_WIDTH + layout.nameWidth}
          style={styles.name}
        />
        {!layout.isStacked && eventLines}
        <ColumnButton
          {...buttonProps}
          columnId={ALL_AROUND}
          label={t('scores.allAroundCode')}
          width={layout.totalWidth}
          style={styles.total}
        />
      </View>
      {layout.isStacked && eventLines}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  titleLine: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.background,
  },
  title: { lineHeight: 18 },
  line: { flexDirection: 'row' },
  stackedLine: { paddingLeft: SPACING.xs },
  button: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: SPACING.xs,
  },
  label: { flexShrink: 1 },
  pressed: { backgroundColor: colors.outlineVariant },
  ranked: { backgroundColor: colors.primaryContainer },
  name: { justifyContent: 'flex-start', paddingLeft: RANK_WIDTH },
  total: { paddingRight: SPACING.sm },
}));
