import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';

function AndroidDatePicker({ value, onChange, onClose }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange(_event, date) {
        onChange(date);
        onClose();
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}

// It stays open on a change, because choosing a month or a year is also a change.
function IosDatePicker({ value, locale, onChange }) {
  const theme = useTheme();
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      locale={locale}
      accentColor={theme.colors.primary}
      themeVariant={theme.dark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export default Platform.select({ android: AndroidDatePicker, ios: IosDatePicker });
