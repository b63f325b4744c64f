import { useEffect, useRef, useState } from 'react';
import { Animated, FlatList, StyleSheet, View } from 'react-native';
import {
  computeCellLayouts,
  useCompactFontScale,
  useMeasuredWidth,
  VIRTUALIZATION_PROPS,
} from '../../components';
import { CENTERED_COLUMN, SPACING } from '../../theme';
import TableHeader from './TableHeader';
import { computeTableLayout } from './tableLayout';
import TableRow from './TableRow';

function buildScrollStyles(layout, scrollX) {
  const eventsOffset = scrollX.interpolate({
    inputRange: [0, Math.max(layout.overflowWidth, 1)],
    outputRange: [0, -layout.overflowWidth],
    extrapolate: 'clamp',
  });
  return {
    pinnedStyle: { transform: [{ translateX: scrollX }] },
    eventsStyle: { transform: [{ translateX: eventsOffset }] },
  };
}

/** One table per section. They are animated only if one of them overflows. */
function useSectionTables(report, width, scrollX) {
  const fontScale = useCompactFontScale();
  const tables = report.sections.map((section) => ({
    section,
    layout: computeTableLayout(section, width, fontScale),
  }));
  if (tables.every(({ layout }) => layout.overflowWidth === 0)) return tables;
  return tables.map((table) => ({ ...table, ...buildScrollStyles(table.layout, scrollX) }));
}

const listTableCells = (table) => [
  { key: table.section.id, table },
  ...table.section.rows.map((row) => ({ key: row.id, table, row })),
];

const getCellHeight = ({ table: { layout }, row }) =>
  row ? layout.rowHeight : layout.headerHeight;

/** The scroll offset that reveals the sorted event, or null if there is nothing to reveal. */
function getSortedEventOffset(tables) {
  for (const { section, layout } of tables) {
    const index = section.events.findIndex((event) => event.id === section.sort.columnId);
    if (index >= 0 && layout.overflowWidth > 0) {
      return Math.max(0, (index + 1) * layout.eventWidth - layout.eventsWidth);
    }
  }
  return null;
}

export default function ReportTable({ report, listKey, onSortChange, onRowPress }) {
  const [width, handleLayout] = useMeasuredWidth();
  const [scrollX] = useState(() => new Animated.Value(0));
  const scrollViewRef = useRef(null);

  const tables = useSectionTables(report, width, scrollX);
  const sortedEventOffset = getSortedEventOffset(tables);

  useEffect(() => {
    if (sortedEventOffset !== null) scrollViewRef.current.scrollTo({ x: sortedEventOffset });
  }, [sortedEventOffset]);

  const cells = tables.flatMap(listTableCells);
  const layouts = computeCellLayouts(cells, getCellHeight);
  const overflowWidth = tables.reduce((max, { layout }) => Math.max(max, layout.overflowWidth), 0);

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        bounces={false}
        scrollEventThrottle={1}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
          useNativeDriver: true,
        })}
      >
        <FlatList
          // A new list starts at the top, and mounts only its first rows.
          key={listKey}
          {...VIRTUALIZATION_PROPS}
          initialNumToRender={8}
          updateCellsBatchingPeriod={0}
          data={cells}
          getItemLayout={(_cells, index) => layouts[index]}
          stickyHeaderIndices={tables.map((table) =>
            cells.findIndex((cell) => cell.table === table),
          )}
          style={{ width: width + overflowWidth }}
          contentContainerStyle={styles.content}
          renderItem={({ item: { table, row } }) =>
            row ? (
              <TableRow table={table} row={row} onPress={onRowPress} />
            ) : (
              <TableHeader table={table} onSortChange={onSortChange} />
            )
          }
        />
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...CENTERED_COLUMN, flex: 1 },
  content: { paddingBottom: SPACING.lg },
});
