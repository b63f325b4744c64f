import { View } from 'react-native';
import { CARD_RADIUS, createStyleHook, SPACING } from '../../../theme';
import { useAnnouncement } from '../hooks';
import { AppIcon } from '../icons';
import { AppText } from '../text';

/** Renders nothing without a `message`. A banner spans the screen under the app bar. */
export default function ErrorMessage({ message, isBanner = false }) {
  const styles = useStyles();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" style={[styles.container, isBanner && styles.banner]}>
      <AppIcon name="alert-circle-outline" color="onErrorContainer" />
      <AppText variant="labelLarge" color="onErrorContainer" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.errorContainer,
  },
  banner: { borderRadius: 0, paddingVertical: SPACING.sm },
  message: { flex: 1 },
}));
