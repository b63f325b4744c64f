import { useEffect, useMemo, useRef, useState } from 'react';
import { Animated, SectionList, StyleSheet, View } from 'react-native';
import { useCompactFontScale, useMeasuredWidth, VIRTUALIZATION_PROPS } from '../../components';
import { CENTERED_COLUMN, MARGIN } from '../../theme';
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

/** SectionList sections. They are animated only if one of them overflows. */
function buildTables(report, width, fontScale, scrollX) {
  const tables = report.sections.map((section) => ({
    key: section.gender,
    data: section.rows,
    section,
    layout: computeTableLayout(section, width, fontScale),
  }));
  if (tables.every(({ layout }) => layout.overflowWidth === 0)) return tables;
  return tables.map((table) => ({ ...table, ...buildScrollStyles(table.layout, scrollX) }));
}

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
  const fontScale = useCompactFontScale();
  const [width, handleLayout] = useMeasuredWidth();
  const [scrollX] = useState(() => new Animated.Value(0));
  const scrollViewRef = useRef(null);

  const tables = useMemo(
    () => buildTables(report, width, fontScale, scrollX),
    [report, width, fontScale, scrollX],
  );
  const overflowWidth = tables.reduce((max, { layout }) => Math.max(max, layout.overflowWidth), 0);
  const sortedEventOffset = getSortedEventOffset(tables);

  useEffect(() => {
    if (sortedEventOffset !== null) scrollViewRef.current.scrollTo({ x: sortedEventOffset });
  }, [sortedEventOffset]);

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
        <SectionList
          {...VIRTUALIZATION_PROPS}
          // A new list starts at the top, and mounts only its first rows.
          key={listKey}
          stickySectionHeadersEnabled
          initialNumToRender={8}
          updateCellsBatchingPeriod={0}
          sections={tables}
          style={{ width: width + overflowWidth }}
          contentContainerStyle={styles.content}
          renderSectionHeader={({ section: table }) => (
            <TableHeader table={table} onSortChange={onSortChange} />
          )}
          renderItem={({ item: row, section: table }) => (
            <TableRow table={table} row={row} onPress={onRowPress} />
          )}
        />
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...CENTERED_COLUMN, flex: 1 },
  content: { paddingBottom: MARGIN },
});
