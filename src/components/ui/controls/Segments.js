import { View } from 'react-native';
import { createStyleHook, SPACING, TOUCH_TARGET } from '../../../theme';
import { AppIcon } from '../icons';
import { AppText } from '../text';
import Touchable from './Touchable';

// The rest of the width goes to labels that need more than an even share.
const EVENLY_SHARED_PERCENT = 85;

/**
 * A radio group of `options` (`[{ value, label, icon? }]`). Paper's SegmentedButtons has 40-point
 * targets of equal width, which cut off labels such as "Not scored 120" on a small phone.
 */
export default function Segments({ label, options, value, onChange }) {
  const styles = useStyles();
  const minWidth = `${EVENLY_SHARED_PERCENT / options.length}%`;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimaryContainer' : 'onSurface';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            style={[
              styles.segment,
              index > 0 && styles.divided,
              isSelected && styles.selected,
              { minWidth },
            ]}
            onPress={() => onChange(option.value)}
          >
            {option.icon && <AppIcon name={option.icon} color={color} size={18} />}
            <AppText
              isCompact
              variant={isSelected ? 'titleSmall' : 'labelLarge'}
              color={color}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    marginVertical: -1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  divided: { borderLeftWidth: 1, borderColor: colors.outline },
  selected: { backgroundColor: colors.primaryContainer },

  label: { flexShrink: 1, textAlign: 'center' },
}));
