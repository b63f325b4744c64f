import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { createStyleHook, MARGIN } from '../../theme';
import ActionButton from '../controls/ActionButton';
import AppText from '../text/AppText';
import Caption from '../text/Caption';

/**
 * Visible while mounted. It always has a dismiss button, and `confirmAction` is the props of a
 * second, filled one.
 */
export default function AppDialog({
  title,
  message,
  dismissLabel,
  confirmAction,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel={t('common.dismiss')}
        style={[styles.overlay, { paddingBottom: MARGIN + keyboardHeight }]}
        contentContainerStyle={styles.surface}
        onDismiss={onDismiss}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <View style={styles.heading}>
            <AppText role="heading" aria-level={2} variant="headlineSmall" numberOfLines={3}>
              {title}
            </AppText>
            {Boolean(message) && <Caption variant="bodyLarge">{message}</Caption>}
          </View>
          <View style={styles.content}>{children}</View>
          <View style={styles.actions}>
            <ActionButton
              emphasis="text"
              label={dismissLabel ?? t('common.cancel')}
              onPress={onDismiss}
            />
            {confirmAction && <ActionButton {...confirmAction} />}
          </View>
        </View>
      </Modal>
    </Portal>
  );
}

const useStyles = createStyleHook((colors) => ({
  overlay: { alignItems: 'center', padding: MARGIN },
  surface: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    borderRadius: 28,
    backgroundColor: colors.surface,
  },
  dialog: { flexShrink: 1 },
  heading: { gap: 8, padding: 24, paddingBottom: 8 },
  content: { flexShrink: 1, paddingHorizontal: 8 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    padding: MARGIN,
    paddingTop: 8,
  },
}));
