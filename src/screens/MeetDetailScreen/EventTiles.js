import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppText,
  Caption,
  CompletionBar,
  SectionTitle,
  Tile,
  useCompactFontScale,
  useMeasuredWidth,
} from '../../components';
import { formatDistinctEventName, listEventProgress } from '../../domain';
import { selectEvents } from '../../redux';
import { MARGIN } from '../../theme';

const TILE_SPACING = 8;
const TILE_PADDING = 10;
const AVERAGE_CHARACTER_WIDTH = 6.5;

/** As many columns as the longest text allows, spread evenly over the rows. */
function getColumnCount(tiles, availableWidth) {
  const maxLength = tiles.reduce(
    (max, { name, counts }) => Math.max(max, name.length + 2, counts.length - 1),
    0,
  );
  const minTileWidth = maxLength * AVERAGE_CHARACTER_WIDTH + 2 * TILE_PADDING + TILE_SPACING;
  const rowCount = Math.ceil(tiles.length / Math.max(2, Math.floor(availableWidth / minTileWidth)));
  return Math.ceil(tiles.length / rowCount);
}

export default function EventTiles({ entries, onSelect }) {
  const { t } = useTranslation();
  const fontScale = useCompactFontScale();
  const [width, handleLayout] = useMeasuredWidth(2 * MARGIN - TILE_SPACING);
  const eventProgress = listEventProgress(entries, useSelector(selectEvents));
  const events = eventProgress.map(({ event }) => event);
  const tiles = eventProgress.map(({ event, ...progress }) => ({
    id: event.id,
    name: formatDistinctEventName(event, events, t),
    counts: t('meetDetail.eventProgress', progress),
    progress,
  }));

  if (tiles.length === 0) return null;
  const cellWidth = `${100 / getColumnCount(tiles, width / fontScale) - 0.01}%`;
  return (
    <View>
      <SectionTitle>{t('meetDetail.scoreByEvent')}</SectionTitle>
      <View style={styles.grid} onLayout={handleLayout}>
        {tiles.map(({ id, name, counts, progress }) => (
          <View key={id} style={[styles.cell, { width: cellWidth }]}>
            <Tile
              label={`${name}, ${counts}`}
              contentStyle={styles.content}
              onPress={() => onSelect(id)}
            >
              <AppText isCompact variant="titleMedium" numberOfLines={1} style={styles.name}>
                {name}
              </AppText>
              <Caption isCompact numberOfLines={1}>
                {counts}
              </Caption>
              <CompletionBar {...progress} />
            </Tile>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_SPACING / 2 },
  cell: { padding: TILE_SPACING / 2 },
  content: { gap: 3, paddingHorizontal: TILE_PADDING, paddingVertical: 12 },
  name: { fontSize: 16 },
});
