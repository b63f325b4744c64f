import { Surface } from 'react-native-paper';
import { CARD_RADIUS, createStyleHook, SPACING } from '../../../theme';

/** A padded card. */
export default function Panel({ style, children }) {
  const styles = useStyles();
  return (
    <Surface mode="flat" style={[styles.panel, style]}>
      {children}
    </Surface>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
  },
}));
