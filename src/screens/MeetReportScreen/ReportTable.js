import { useDeferredValue, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import {
  computeCellLayouts,
  useCompactFontScale,
  useMeasuredWidth,
  VIRTUALIZATION_PROPS,
} from '../../components';
import { CENTERED_COLUMN } from '../../theme';
import { listTableCells } from './tableCells';
import TableHeader from './TableHeader';
import TableRow from './TableRow';
import useTableScroll from './useTableScroll';

// The first frame starts the screen's transition, during which the other rows mount.
const INITIAL_CELL_COUNT = 5;
// The least that the app bar, the chips, the table's header and the footer take.
const BARS_HEIGHT = 240;

function useTableCells(report, width, display) {
  const fontScale = useCompactFontScale();
  // Wrapping every name of a large meet must not delay the first rows.
  const maxCellCount = useDeferredValue(Infinity, INITIAL_CELL_COUNT);
  const cells = listTableCells(report, { width, fontScale, maxCellCount }, display);
  const layouts = computeCellLayouts(cells, (cell) => cell.height);
  const headers = layouts
    .filter(({ index }) => !cells[index].row)
    .map(({ index, offset }) => ({ table: cells[index].table, offset }));
  return { cells, layouts, headers };
}

/** A sort scrolls to the top of its table, so the rows further down can follow in a later frame. */
function DeferredRow({ cell, ...rowProps }) {
  const { height } = useSafeAreaFrame();
  const deferredCell = useDeferredValue(cell);
  const isNearTop = cell.tableOffset < height - BARS_HEIGHT;
  return <TableRow cell={isNearTop ? cell : deferredCell} {...rowProps} />;
}

export default function ReportTable({
  report,
  display,
  sort,
  filterKey,
  footer,
  onSortChange,
  onRowPress,
}) {
  const [width, handleLayout] = useMeasuredWidth();
  const listRef = useRef(null);
  const { cells, layouts, headers } = useTableCells(report, width, display);
  const { pinnedTable, handleScroll, activateTable } = useTableScroll(listRef, headers, {
    sort,
    filterKey,
  });

  function sortTable(table, nextSort) {
    activateTable(table);
    onSortChange(nextSort);
  }

  const renderCell = ({ item: cell }) =>
    cell.row ? (
      <DeferredRow cell={cell} display={display} onPress={onRowPress} />
    ) : (
      <TableHeader table={cell.table} display={display} onSortChange={sortTable} />
    );

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <FlatList
        ref={listRef}
        {...VIRTUALIZATION_PROPS}
        initialNumToRender={INITIAL_CELL_COUNT}
        maxToRenderPerBatch={8}
        // A sort renders every mounted row again.
        windowSize={3}
        updateCellsBatchingPeriod={0}
        scrollEventThrottle={16}
        data={cells}
        getItemLayout={(_cells, index) => layouts[index]}
        renderItem={renderCell}
        ListFooterComponent={footer}
        onScroll={handleScroll}
      />
      {/* Not a sticky header, whose buttons ignore taps on Android (react-native#51763). */}
      {pinnedTable && (
        <View style={styles.pinned}>
          <TableHeader table={pinnedTable} display={display} onSortChange={sortTable} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...CENTERED_COLUMN, flex: 1 },
  pinned: { position: 'absolute', top: 0, left: 0, right: 0 },
});
