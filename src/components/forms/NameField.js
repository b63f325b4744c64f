import { TextField, useI18n } from '../ui';

/** The `name` field of `form`. It takes the focus when the row is new. */
export default function NameField({ form, ...fieldProps }) {
  const { t } = useI18n();
  return (
    <TextField
      label={t('common.name')}
      autoFocus={form.isNew}
      {...form.getFieldProps('name')}
      {...fieldProps}
    />
  );
}
