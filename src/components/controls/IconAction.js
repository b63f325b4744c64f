import { StyleSheet } from 'react-native';
import { IconButton, useTheme } from 'react-native-paper';
import { TOUCH_TARGET } from '../../theme';

/** `color` names a theme role. `label` is the accessible name. */
export default function IconAction({ label, color = 'onSurfaceVariant', onPress, ...buttonProps }) {
  const { colors } = useTheme();
  return (
    <IconButton
      accessibilityLabel={label}
      iconColor={colors[color]}
      hitSlop={0}
      style={[styles.button, buttonProps.disabled && styles.disabled]}
      onPress={() => onPress()}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, margin: 0 },
  disabled: { opacity: 0.4 },
});
