import { useState } from 'react';
import { StyleSheet } from 'react-native';
import OptionDialog from '../dialogs/OptionDialog';
import OptionChip from './OptionChip';

/** A chip that shows the selected option and opens the list of them. `children` go above the list. */
export default function SelectChip({ title, icon, options, value, onChange, children }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const label = selectedOption.chipLabel ?? selectedOption.label;
  return (
    <>
      <OptionChip
        role="button"
        aria-label={`${label}, ${title}`}
        label={label}
        icon={icon}
        trailingIcon="menu-down"
        isActive={value !== null}
        style={value !== null && styles.shrinking}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        >
          {children}
        </OptionDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1, maxWidth: 150 },
});
