import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { createStyleHook } from '../../theme';

/** Decorative: the text beside it states the same counts. */
export default function CompletionBar({ scoredCount, expectedCount }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      <ProgressBar
        progress={expectedCount > 0 ? scoredCount / expectedCount : 0}
        style={styles.bar}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { height: 6, borderRadius: 3, backgroundColor: colors.primaryContainer },
}));
