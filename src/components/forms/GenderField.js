import { Field, Segments, useI18n } from '../ui';

export default function GenderField({ genders, error, hint, value, onChange }) {
  const { t } = useI18n();
  const label = t('common.gender');
  const options = genders.map((gender) => ({ value: gender, label: t(`genders.${gender}`) }));
  return (
    <Field label={label} error={error} hint={hint}>
      <Segments label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
