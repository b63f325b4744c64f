import { ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, SPACING } from '../../../theme';
import { ActionButton } from '../controls';
import { useI18n } from '../hooks';
import { Caption } from '../text';
import { HostedModal, useModalBounds } from './ModalHost';
import useReservedKeyboardHeight from './useReservedKeyboardHeight';

const MAX_WIDTH = 420;

/**
 * Visible while mounted. It always has a dismiss button, and `confirmAction` is the props of a
 * second, filled one. `list` is content that scrolls by itself, below `children`.
 */
export default function AppDialog({
  title,
  message,
  list,
  dismissLabel,
  confirmAction,
  onDismiss,
  children,
}) {
  const { t } = useI18n();
  const styles = useStyles();
  const keyboardHeight = useReservedKeyboardHeight();
  const bounds = useModalBounds();
  const insets = useSafeAreaInsets();
  // Absolute sizes, because on iOS Paper splits a surface's style between two nested views.
  const size = {
    width: Math.min(MAX_WIDTH, bounds.width - 2 * SPACING.lg),
    maxHeight: bounds.height - insets.top - insets.bottom - keyboardHeight - 2 * SPACING.lg,
  };

  return (
    <HostedModal
      style={[styles.overlay, { paddingBottom: SPACING.lg + keyboardHeight }]}
      contentContainerStyle={styles.surface}
      onDismiss={onDismiss}
    >
      <View role="dialog" aria-modal aria-label={title} style={[styles.dialog, size]}>
        <ScrollView keyboardShouldPersistTaps="handled" style={[styles.body, list && styles.fixed]}>
          <View style={styles.heading}>
            <Dialog.Title role="heading" style={styles.title}>
              {title}
            </Dialog.Title>
            {Boolean(message) && <Caption variant="bodyLarge">{message}</Caption>}
          </View>
          {children}
        </ScrollView>
        {list}
        <View style={styles.actions}>
          <ActionButton
            emphasis="text"
            label={dismissLabel ?? t('common.cancel')}
            onPress={onDismiss}
          />
          {confirmAction && <ActionButton {...confirmAction} />}
        </View>
      </View>
    </HostedModal>
  );
}

const useStyles = createStyleHook((colors) => ({
  overlay: { alignItems: 'center', padding: SPACING.lg },
  surface: {
    borderRadius: 28,
    backgroundColor: colors.surface,
  },
  dialog: { padding: SPACING.sm },
  body: { flexGrow: 0 },
  fixed: { flexShrink: 0 },
  heading: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.sm },
  title: { marginTop: 0, marginBottom: 0, marginHorizontal: 0 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
}));
