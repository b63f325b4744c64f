import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { OptionChip } from '../ui';
import OptionDialog from './OptionDialog';

/**
 * A chip that opens a list of options, built only then. `children` go above the list. Unless it
 * `isWide`, a chosen label is shortened to leave room for two more chips.
 */
export default function SelectChip({
  title,
  label,
  icon,
  isWide = false,
  getOptions,
  value,
  onChange,
  children,
}) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <OptionChip
        role="button"
        aria-label={`${label}, ${title}`}
        label={label}
        icon={icon}
        trailingIcon="menu-down"
        isActive={value !== null}
        style={value !== null && [styles.shrinking, !isWide && styles.narrow]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={title}
          options={getOptions()}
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
  shrinking: { flexShrink: 1 },
  narrow: { maxWidth: 150 },
});
