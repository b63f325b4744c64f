import { StyleSheet, View } from 'react-native';
import { AppText, Caption, CompletionBar, EventIcon, ScoreText, Tile } from '../../components';
import { SPACING } from '../../theme';

const MAX_COLUMN_COUNT = 4;

/** Spreads `tiles` evenly over the fewest rows. A tile with a long text widens and may wrap. */
export default function TileGrid({ tiles, onSelect }) {
  const rowCount = Math.ceil(tiles.length / MAX_COLUMN_COUNT);
  const minWidth = `${Math.floor(99 / Math.ceil(tiles.length / rowCount))}%`;

  return (
    <View style={styles.grid}>
      {tiles.map(({ event, name, distinctName, caption, spokenStatus, progress, bestValue }) => (
        <View key={event.id} style={[styles.cell, { minWidth }]}>
          <Tile
            label={`${distinctName}, ${spokenStatus}`}
            contentStyle={styles.content}
            onPress={() => onSelect(event.id)}
          >
            <EventIcon event={event} size={28} />
            <AppText isCompact variant="titleMedium" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            {progress ? (
              <>
                <Caption isCompact>{caption}</Caption>
                <View style={styles.bar}>
                  <CompletionBar {...progress} />
                </View>
              </>
            ) : (
              <View>
                <Caption isCompact variant="bodySmall">
                  {caption}
                </Caption>
                <ScoreText value={bestValue} variant="scoreSmall" color="primary" />
              </View>
            )}
          </Tile>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { flexGrow: 1, maxWidth: '100%', padding: SPACING.xs },
  // The texts may run closer to the right edge than the bar, so that four tiles fit a small phone.
  content: {
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xxs,
    paddingVertical: SPACING.md,
  },
  name: { fontSize: 16 },
  bar: { marginRight: SPACING.md - SPACING.xxs },
});
