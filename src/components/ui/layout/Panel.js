import { View } from 'react-native';
import { CARD_RADIUS, createStyleHook, SPACING } from '../../../theme';

/** A padded card. */
export default function Panel({ style, children }) {
  const styles = useStyles();
  return <View style={[styles.panel, style]}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
  },
}));
