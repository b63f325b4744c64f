import { FormScreen, NameField, ScrollBody, useDisplay, useRowForm } from '../components';

export default function SchoolFormScreen({ route: { params = {} } }) {
  const { t } = useDisplay();
  const form = useRowForm('schools', params.id, { name: '' });
  return (
    <FormScreen form={form}>
      <ScrollBody hasInputs>
        <NameField form={form} hint={t('home.stepHints.schools')} onSubmit={form.saveAndClose} />
      </ScrollBody>
    </FormScreen>
  );
}
