import { View } from 'react-native';
import { AppText, Touchable } from '../../components';
import { createStyleHook, SPACING, TOUCH_TARGET } from '../../theme';

/** Tabs for `options` (`[{ value, label }]`) along the bottom of the header. */
export default function HeaderTabs({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <AppText
              isCompact
              variant="titleSmall"
              color={isSelected ? 'onHeader' : 'onHeaderMuted'}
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
  tabs: { flexDirection: 'row', paddingHorizontal: SPACING.lg },
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: colors.header,
  },
  selected: { borderColor: colors.accent },
}));
