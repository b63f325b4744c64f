import { NameField, ScrollBody, useI18n, useRowForm } from '../components';
import FormScreen from './FormScreen/FormScreen';

export default function SchoolFormScreen({ route: { params = {} } }) {
  const { t } = useI18n();
  const form = useRowForm('schools', params.id, { name: '' });
  return (
    <FormScreen form={form}>
      <ScrollBody hasInputs>
        <NameField form={form} hint={t('home.stepHints.schools')} onSubmit={form.saveAndClose} />
      </ScrollBody>
    </FormScreen>
  );
}
