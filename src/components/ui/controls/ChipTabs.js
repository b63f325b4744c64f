import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../../../theme';
import OptionChip from './OptionChip';

/**
 * One line of `options` (`[{ value, label, event? }]`) that scrolls to keep the selected one in
 * view. An option with an `event` row shows its apparatus.
 */
export default function ChipTabs({ options, value, onChange }) {
  const scrollViewRef = useRef(null);
  const offsetsRef = useRef(new Map());

  function scrollToSelection() {
    const offset = offsetsRef.current.get(value);
    if (offset !== undefined) {
      scrollViewRef.current.scrollTo({ x: Math.max(0, offset - 2 * TOUCH_TARGET) });
    }
  }

  function storeOffset(optionValue, { x }) {
    offsetsRef.current.set(optionValue, x);
    if (optionValue === value) scrollToSelection();
  }

  const handleValueChange = useEffectEvent(scrollToSelection);
  useEffect(() => handleValueChange(), [value]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <OptionChip
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          label={option.label}
          event={option.event}
          isActive={option.value === value}
          style={styles.chip}
          onLayout={(event) => storeOffset(option.value, event.nativeEvent.layout)}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  chip: { flexGrow: 1 },
});
