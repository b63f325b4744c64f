import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BOTTOM_BAR_HEIGHT, CENTERED_COLUMN, createStyleHook, SPACING } from '../../theme';

export default function ScreenFooter({ children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    // The keyboard covers the bottom safe area, so that padding moves behind it.
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View style={[styles.footer, { paddingBottom: bottom }]}>
        <View style={styles.row}>{children}</View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook((colors) => ({
  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  row: {
    ...CENTERED_COLUMN,
    minHeight: BOTTOM_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
}));
