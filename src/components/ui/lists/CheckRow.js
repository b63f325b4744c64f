import { AppIcon } from '../icons';
import ListRow from './ListRow';

const ICONS = {
  checkbox: { true: 'checkbox-marked', false: 'checkbox-blank-outline', mixed: 'minus-box' },
  radio: { true: 'radiobox-marked', false: 'radiobox-blank' },
};

/**
 * `isChecked` is true, false or, for a checkbox, 'mixed'. Paper's Checkbox mounts about three times
 * as many components as an icon, and "Select all" would animate each one on the JavaScript thread.
 */
export default function CheckRow({ role = 'checkbox', isChecked, ...rowProps }) {
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      leading={
        <AppIcon
          name={ICONS[role][isChecked]}
          color={isChecked && !rowProps.disabled ? 'primary' : 'outline'}
        />
      }
      {...rowProps}
    />
  );
}
