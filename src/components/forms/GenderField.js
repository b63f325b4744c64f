import { SegmentsField, useI18n } from '../ui';

export default function GenderField({ genders, ...fieldProps }) {
  const { t } = useI18n();
  const options = genders.map((gender) => ({ value: gender, label: t(`genders.${gender}`) }));
  return <SegmentsField label={t('common.gender')} options={options} {...fieldProps} />;
}
