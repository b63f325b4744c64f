import { useImperativeHandle, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import {
  AddRow,
  CardCell,
  computeCellLayouts,
  INPUT_ROW_HEIGHT,
  InputScrollView,
  listCells,
  useCompactFontScale,
  useI18n,
  useScrollProps,
  VIRTUALIZATION_PROPS,
} from '../../components';
import { selectEventLayout } from '../../redux';
import { BOTTOM_BAR_HEIGHT } from '../../theme';
import { parseFocusKey } from './focusKeys';
import GymnastField from './GymnastField';
import SectionHeading from './SectionHeading';

const HEADING_HEIGHT = 40;
const SUBSTITUTE_ROW_HEIGHT = 54;
const SUBSTITUTE_ITEM = { id: ':substitute' };
// The keyboard covers the rest of the screen.
const INITIAL_ROW_COUNT = 5;

// The extra offset keeps part of the next gymnast's row in view.
const renderScrollView = (scrollViewProps) => (
  <InputScrollView extraOffset={INPUT_ROW_HEIGHT / 2} {...scrollViewProps} />
);

const getRowHeight = (item) =>
  item === SUBSTITUTE_ITEM ? SUBSTITUTE_ROW_HEIGHT : INPUT_ROW_HEIGHT;
const getCellHeight = (cell) => getRowHeight(cell.item) + (cell.isFirst ? HEADING_HEIGHT : 0);
const findCellIndex = (cells, gymnastId) => cells.findIndex((cell) => cell.item.id === gymnastId);

const toListSection = (section) => ({
  ...section,
  gymnastIds: section.items.map(({ id }) => id),
  items: section.hasLineup ? [...section.items, SUBSTITUTE_ITEM] : section.items,
});

function ScoringCell({ page, cell, focusRegistry, onSubmit, onSubstitute }) {
  const { t } = useI18n();
  const fontScale = useCompactFontScale();
  const { meetId, eventId } = page;
  const { section, item, isFirst, isLast } = cell;
  const { teamId, gender } = section;

  return (
    <>
      {isFirst && (
        <SectionHeading page={page} section={section} height={HEADING_HEIGHT * fontScale} />
      )}
      <CardCell
        isFirst={isFirst}
        isLast={isLast}
        style={{ height: getRowHeight(item) * fontScale }}
      >
        {item === SUBSTITUTE_ITEM ? (
          <AddRow
            label={t('eventScoring.addSubstitute')}
            onPress={() => onSubstitute({ lineupKey: { teamId, gender, eventId } })}
          />
        ) : (
          <GymnastField
            routineKey={{ meetId, gymnastId: item.id, eventId }}
            position={item.position}
            hasLineup={section.hasLineup}
            showsTeam={!teamId}
            focusRegistry={focusRegistry}
            onSubmit={onSubmit}
          />
        )}
      </CardCell>
    </>
  );
}

function useCells(page) {
  const sections = useSelector((state) => selectEventLayout(state, page));
  return listCells(sections.map(toListSection));
}

/** The list props that mount the row at `initialIndex`, and keep it mounted so that it stays focused. */
function useInitialRowProps(initialIndex, rowCount) {
  const screenRowCount = Math.ceil(useSafeAreaFrame().height / INPUT_ROW_HEIGHT);
  // After initialScrollIndex, FlatList waits for a scroll event, which a short list never sends.
  if (initialIndex < INITIAL_ROW_COUNT || rowCount <= screenRowCount) {
    return { initialNumToRender: Math.max(INITIAL_ROW_COUNT, initialIndex + 1) };
  }
  return {
    initialNumToRender: INITIAL_ROW_COUNT,
    initialScrollIndex: initialIndex - 1,
    // At the end of its content, FlatList treats only one batch of rows as visible.
    maxToRenderPerBatch: screenRowCount,
  };
}

/** Every prop goes to each cell, and must keep its identity between renders. */
export default function ScoringList({ ref, page, focusRegistry, onSubmit, onSubstitute }) {
  const scrollProps = useScrollProps();
  const fontScale = useCompactFontScale();
  const cells = useCells(page);
  const listRef = useRef(null);
  const [initialIndex] = useState(() =>
    findCellIndex(cells, parseFocusKey(focusRegistry.getFocusedKey())?.gymnastId),
  );

  const initialRowProps = useInitialRowProps(initialIndex, cells.length);

  useImperativeHandle(ref, () => ({
    scrollToGymnast(gymnastId) {
      const index = findCellIndex(cells, gymnastId);
      // A substitute is not listed until the next render.
      if (index >= 0) listRef.current.scrollToIndex({ index, animated: false });
    },
  }));

  const layouts = computeCellLayouts(cells, (cell) => getCellHeight(cell) * fontScale);
  return (
    <FlatList
      {...scrollProps}
      {...VIRTUALIZATION_PROPS}
      // Every mounted field checks its draft on each keystroke.
      windowSize={2}
      {...initialRowProps}
      ref={listRef}
      data={cells}
      renderItem={({ item }) => (
        <ScoringCell
          page={page}
          cell={item}
          focusRegistry={focusRegistry}
          onSubmit={onSubmit}
          onSubstitute={onSubstitute}
        />
      )}
      renderScrollComponent={renderScrollView}
      getItemLayout={(_cells, index) => layouts[index]}
      contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
      keyboardShouldPersistTaps="always"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: BOTTOM_BAR_HEIGHT },
});
