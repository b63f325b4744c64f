import { createStyleHook, TOUCH_TARGET } from '../../../theme';
import { AppIcon } from '../icons';
import Touchable from './Touchable';

/**
 * `label` is the accessible name. It is on every row of long lists, where IconButton is too slow.
 */
export default function IconAction({
  icon,
  label,
  color = 'onSurfaceVariant',
  size,
  isTonal = false,
  disabled,
  onPress,
}) {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={[styles.button, isTonal && styles.tonal, disabled && styles.disabled]}
      onPress={() => onPress()}
    >
      <AppIcon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tonal: { backgroundColor: colors.primaryContainer },
  disabled: { opacity: 0.3 },
}));
