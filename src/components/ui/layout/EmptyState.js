import { View } from 'react-native';
import { createStyleHook, SPACING } from '../../../theme';
import { ActionButton } from '../controls';
import { AppIcon } from '../icons';
import { AppText, Caption } from '../text';

/** `action` is the props of the button that fills the list. */
export default function EmptyState({ icon, title, message, action, children }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {icon && (
        <View style={styles.circle}>
          <AppIcon name={icon} size={56} />
        </View>
      )}
      {title && (
        <AppText role="heading" variant="headlineMedium" style={styles.text}>
          {title}
        </AppText>
      )}
      <Caption variant="bodyLarge" style={styles.text}>
        {message}
      </Caption>
      {action && <ActionButton {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.lg,
  },
  circle: {
    width: 104,
    height: 104,
    marginBottom: SPACING.sm,
    borderRadius: 52,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  action: { marginTop: SPACING.md },
}));
