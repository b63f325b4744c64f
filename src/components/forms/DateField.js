import { useState } from 'react';
import { Keyboard } from 'react-native';
import { formatLongDate, toIsoDate, toJsDate } from '../../domain';
import { useServices } from '../../services';
import { Field, FieldButton, useI18n } from '../ui';

export default function DateField({ value, onChange }) {
  const { t, locale } = useI18n();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('common.date');

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Field label={label}>
      <FieldButton
        label={label}
        text={formatLongDate(value, locale)}
        icon={isOpen ? 'chevron-up' : 'calendar-outline'}
        onPress={togglePicker}
      />
      {isOpen && (
        <DatePicker
          value={toJsDate(value)}
          locale={locale}
          onChange={(date) => onChange(toIsoDate(date.getTime()))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
