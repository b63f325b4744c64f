import { AppIcon } from '../icons';
import ListRow from './ListRow';

const ICONS = {
  checkbox: { true: 'checkbox-marked', false: 'checkbox-blank-outline', mixed: 'minus-box' },
  radio: { true: 'radiobox-marked', false: 'radiobox-blank' },
};

/** `isChecked` is true, false or, for a checkbox, 'mixed'. */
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
