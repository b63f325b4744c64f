import { View } from 'react-native';
import { createStyleHook } from '../../theme';

/**
 * Decorative: the text beside it states the same counts. It does not animate, so a save stays
 * cheap.
 */
export default function CompletionBar({ scoredCount, expectedCount, isOnHeader = false }) {
  const styles = useStyles();
  const percentage = (100 * scoredCount) / Math.max(expectedCount, 1);
  return (
    <View style={styles.bar}>
      <View style={[styles.track, isOnHeader && styles.headerTrack]} />
      <View style={[styles.fill, isOnHeader && styles.headerFill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { height: 6, borderRadius: 3, overflow: 'hidden' },
  track: { height: '100%', backgroundColor: colors.primaryContainer },
  fill: { position: 'absolute', height: '100%', borderRadius: 3, backgroundColor: colors.primary },
  headerTrack: { backgroundColor: colors.onHeader, opacity: 0.25 },
  headerFill: { backgroundColor: colors.accent },
}));
