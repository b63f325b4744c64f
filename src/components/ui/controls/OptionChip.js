import { View } from 'react-native';
import { CONTROL_RADIUS, createStyleHook, SPACING, TOUCH_TARGET } from '../../../theme';
import { AppIcon, EventIcon } from '../icons';
import { AppText } from '../text';
import Touchable from './Touchable';

// Paper's Chip has a 32-point target, and its trailing icon is a second button.
export default function OptionChip({
  label,
  icon,
  event,
  trailingIcon,
  isActive,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isActive ? 'onPrimaryContainer' : 'onSurface';
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...touchableProps}>
      <View style={[styles.chip, isActive && styles.activeChip]}>
        {event && <EventIcon event={event} color={color} size={20} />}
        {icon && <AppIcon name={icon} color={color} size={18} />}
        <AppText
          isCompact
          variant={isActive ? 'titleSmall' : 'labelLarge'}
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <AppIcon name={trailingIcon} color={color} size={18} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: 220,
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
  },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  activeChip: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1, paddingHorizontal: SPACING.xs },
}));
