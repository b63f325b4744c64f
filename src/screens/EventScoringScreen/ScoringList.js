import { FlatList, StyleSheet } from 'react-native';
import {
  CardCell,
  computeCellLayouts,
  InputScrollView,
  SCORE_FIELD_HEIGHT,
  useCompactFontScale,
  useScrollProps,
  VIRTUALIZATION_PROPS,
} from '../../components';
import { BOTTOM_BAR_HEIGHT } from '../../theme';
import GymnastField from './GymnastField';
import TeamHeading from './TeamHeading';

const HEADING_HEIGHT = 42;
// The keyboard covers the rest of the screen.
const INITIAL_ROW_COUNT = 6;

// The extra offset keeps part of the next gymnast's row in view.
const renderScrollView = (scrollViewProps) => (
  <InputScrollView extraOffset={SCORE_FIELD_HEIGHT / 2} {...scrollViewProps} />
);

const getCellHeight = (cell) => SCORE_FIELD_HEIGHT + (cell.isFirst ? HEADING_HEIGHT : 0);

/** `fieldProps` go to every GymnastField, and must keep their identity between renders. */
export default function ScoringList({ ref, meet, eventId, cells, initialIndex, ...fieldProps }) {
  const scrollProps = useScrollProps();
  const fontScale = useCompactFontScale();
  const layouts = computeCellLayouts(cells, (cell) => getCellHeight(cell) * fontScale);

  const renderCell = ({ item: { section, item: entry, isFirst, isLast } }) => (
    <>
      {isFirst && (
        <TeamHeading
          meet={meet}
          eventId={eventId}
          section={section}
          height={HEADING_HEIGHT * fontScale}
        />
      )}
      <CardCell
        isFirst={isFirst}
        isLast={isLast}
        style={{ height: SCORE_FIELD_HEIGHT * fontScale }}
      >
        <GymnastField
          meetId={meet.id}
          gymnast={entry.gymnast}
          levelId={entry.levelId}
          eventId={eventId}
          {...fieldProps}
        />
      </CardCell>
    </>
  );

  return (
    <FlatList
      {...scrollProps}
      {...VIRTUALIZATION_PROPS}
      // Every mounted field checks its draft on each keystroke.
      windowSize={3}
      initialNumToRender={INITIAL_ROW_COUNT}
      ref={ref}
      data={cells}
      renderItem={renderCell}
      renderScrollComponent={renderScrollView}
      getItemLayout={(_cells, index) => layouts[index]}
      initialScrollIndex={initialIndex < INITIAL_ROW_COUNT ? 0 : initialIndex - 1}
      contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
      keyboardShouldPersistTaps="always"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: BOTTOM_BAR_HEIGHT },
});
