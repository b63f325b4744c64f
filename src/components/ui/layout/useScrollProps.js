import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CENTERED_COLUMN, SPACING } from '../../../theme';

/** The props that every scrolling screen body shares. */
export default function useScrollProps() {
  const { bottom } = useSafeAreaInsets();
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, { paddingBottom: SPACING.lg + bottom }],
  };
}

const styles = StyleSheet.create({
  content: { ...CENTERED_COLUMN, padding: SPACING.lg },
});
