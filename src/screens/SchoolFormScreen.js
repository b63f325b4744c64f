import { useTranslation } from 'react-i18next';
import { FormScreen, NameField, ScrollBody, useRowForm } from '../components';

export default function SchoolFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const form = useRowForm('schools', params.id, { name: '' });
  return (
    <FormScreen form={form}>
      <ScrollBody hasInputs>
        <NameField form={form} hint={t('home.stepHints.schools')} onSubmit={form.saveAndClose} />
      </ScrollBody>
    </FormScreen>
  );
}
