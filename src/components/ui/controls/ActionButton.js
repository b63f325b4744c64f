import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING, TOUCH_TARGET } from '../../../theme';
import { AppIcon } from '../icons';
import { AppText } from '../text';
import Touchable from './Touchable';

const COLOR_ROLES = {
  filled: { background: 'primary', text: 'onPrimary' },
  tonal: { background: 'primaryContainer', text: 'onPrimaryContainer' },
  text: { text: 'primary' },
};

/**
 * `emphasis` is 'filled' (one per screen), 'tonal' or 'text'. `grows` fills a row's free space.
 * `buttonColor` and `textColor` name theme roles. Paper's Button deep-merges the theme when it mounts.
 */
export default function ActionButton({
  label,
  icon,
  emphasis = 'filled',
  grows = false,
  compact = false,
  loading = false,
  disabled = false,
  buttonColor,
  textColor,
  accessibilityLabel,
  style,
  onPreload,
  onPress,
}) {
  const { colors } = useTheme();
  const background = buttonColor ?? COLOR_ROLES[emphasis].background;
  const color = disabled ? 'onSurfaceDisabled' : (textColor ?? COLOR_ROLES[emphasis].text);

  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled}
      style={[
        styles.button,
        background && { backgroundColor: colors[disabled ? 'surfaceDisabled' : background] },
        background && !compact && !grows && styles.padded,
        grows && styles.growing,
        style,
      ]}
      onPreload={onPreload}
      onPress={() => onPress()}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !loading && <AppIcon name={icon} color={color} size={18} />}
      <AppText isCompact variant="titleSmall" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: TOUCH_TARGET / 2,
  },
  padded: { paddingHorizontal: SPACING.xl },
  growing: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1, fontSize: 16, textAlign: 'center' },
});
