import { View } from 'react-native';
import { createStyleHook } from '../../theme';

/**
 * Decorative: the text beside it states the same counts. It does not animate, so a save stays
 * cheap.
 */
export default function CompletionBar({ scoredCount, expectedCount }) {
  const styles = useStyles();
  const percentage = (100 * scoredCount) / Math.max(expectedCount, 1);
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.primaryContainer },
  fill: { position: 'absolute', height: '100%', borderRadius: 3, backgroundColor: colors.primary },
}));
