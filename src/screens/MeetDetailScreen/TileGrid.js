import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Caption,
  CompletionBar,
  Tile,
  useCompactFontScale,
  useMeasuredWidth,
} from '../../components';
import { MARGIN } from '../../theme';

const TILE_SPACING = 8;
const TILE_PADDING = 9;
const NAME_CHARACTER_WIDTH = 7.2;
const COUNT_CHARACTER_WIDTH = 6;
const MIN_COLUMN_COUNT = 2;

const estimateTextWidth = ({ name, counts }) =>
  Math.max(name.length * NAME_CHARACTER_WIDTH, counts.length * COUNT_CHARACTER_WIDTH);

/** As many columns as the longest text allows, spread evenly over the rows. */
function computeColumnCount(tiles, availableWidth) {
  const textWidth = tiles.reduce((max, tile) => Math.max(max, estimateTextWidth(tile)), 0);
  const fittingCount = Math.floor(availableWidth / (textWidth + 2 * TILE_PADDING + TILE_SPACING));
  const rowCount = Math.ceil(tiles.length / Math.max(MIN_COLUMN_COUNT, fittingCount));
  return Math.ceil(tiles.length / rowCount);
}

export default function TileGrid({ tiles, onSelect }) {
  const fontScale = useCompactFontScale();
  const [width, handleLayout] = useMeasuredWidth(2 * MARGIN - TILE_SPACING);
  const cellWidth = Math.floor(width / computeColumnCount(tiles, width / fontScale));

  return (
    <View style={styles.grid} onLayout={handleLayout}>
      {tiles.map(({ id, name, distinctName, counts, progress }) => (
        <View key={id} style={[styles.cell, { width: cellWidth }]}>
          <Tile
            label={`${distinctName}, ${counts}`}
            style={styles.tile}
            contentStyle={styles.content}
            onPress={() => onSelect(id)}
          >
            <AppText isCompact variant="titleMedium" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            <Caption isCompact style={styles.counts}>
              {counts}
            </Caption>
            <CompletionBar {...progress} />
          </Tile>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_SPACING / 2 },
  cell: { padding: TILE_SPACING / 2 },
  tile: { flexGrow: 1 },
  content: { gap: 3, paddingHorizontal: TILE_PADDING, paddingVertical: 12 },
  name: { fontSize: 16 },
  counts: { marginRight: -TILE_PADDING },
});
