import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, SPACING } from '../../../theme';
import { ListRow } from '../lists';
import { NameText } from '../text';
import { HostedModal, useModalBounds } from './ModalHost';

const MAX_WIDTH = 520;
const MAX_HEIGHT_RATIO = 0.7;

/**
 * A menu within reach of the thumb. `actions` is `[{ icon, label, isDestructive?, keepsOpen?,
 * onPress }]`. An action calls `onDismiss` first, unless it has `keepsOpen`.
 */
export default function ActionSheet({ title, actions, onDismiss }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const bounds = useModalBounds();
  const width = Math.min(MAX_WIDTH, bounds.width);

  function runAction(action) {
    if (!action.keepsOpen) onDismiss();
    action.onPress();
  }

  return (
    <HostedModal
      style={styles.overlay}
      contentContainerStyle={[styles.sheet, { width, paddingBottom: SPACING.md + bottom }]}
      onDismiss={onDismiss}
    >
      <NameText role="heading" variant="titleSmall" color="onSurfaceVariant" style={styles.title}>
        {title}
      </NameText>
      <ScrollView
        role="menu"
        aria-label={title}
        style={{ maxHeight: bounds.height * MAX_HEIGHT_RATIO }}
      >
        {actions.map((action) => (
          <ListRow
            key={action.label}
            isDense
            role="menuitem"
            icon={action.icon}
            title={action.label}
            color={action.isDestructive ? 'error' : undefined}
            onPress={() => runAction(action)}
          />
        ))}
      </ScrollView>
    </HostedModal>
  );
}

const useStyles = createStyleHook((colors) => ({
  overlay: { alignItems: 'center', justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    paddingHorizontal: SPACING.sm,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.surface,
  },
  title: { margin: SPACING.lg, marginTop: SPACING.xl, marginBottom: SPACING.sm },
}));
