import { Field, Segments, useDisplay } from '../ui';

export default function GenderField({ genders, error, hint, value, onChange }) {
  const { t } = useDisplay();
  const label = t('common.gender');
  const options = genders.map((gender) => ({ value: gender, label: t(`genders.${gender}`) }));
  return (
    <Field label={label} error={error} hint={hint}>
      <Segments label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
