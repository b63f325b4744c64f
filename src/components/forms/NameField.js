import { TextField, useDisplay } from '../ui';

/** The `name` field of `form`. It takes the focus when the row is new. */
export default function NameField({ form, ...fieldProps }) {
  const { t } = useDisplay();
  return (
    <TextField
      label={t('common.name')}
      autoFocus={form.isNew}
      {...form.getFieldProps('name')}
      {...fieldProps}
    />
  );
}
