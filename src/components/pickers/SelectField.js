import { useState } from 'react';
import { Field, FieldButton, useI18n } from '../ui';
import OptionDialog from './OptionDialog';

/** With no `options` yet, the field runs `addAction` (`{ label, onPress }`) directly. */
export default function SelectField({ label, error, hint, options, value, addAction, onChange }) {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const isAddOnly = options.length === 0;

  return (
    <Field label={label} error={error} hint={hint}>
      <FieldButton
        label={label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={isAddOnly ? addAction.label : t('forms.choose')}
        icon={isAddOnly ? 'plus' : 'menu-down'}
        hasError={Boolean(error)}
        onPress={isAddOnly ? addAction.onPress : () => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={label}
          options={options}
          value={value}
          addAction={addAction}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
