import { useSelector } from 'react-redux';
import {
  GenderField,
  NameField,
  RowSelectField,
  ScrollBody,
  useI18n,
  useRowForm,
} from '../components';
import { getOnlyItem, TEAM_GENDERS } from '../domain';
import { selectSchools } from '../redux';
import FormScreen from './FormScreen/FormScreen';

export default function TeamFormScreen({ route: { params = {} } }) {
  const { t } = useI18n();
  const onlySchool = getOnlyItem(useSelector(selectSchools));
  const form = useRowForm('teams', params.id, {
    name: '',
    schoolId: params.schoolId ?? onlySchool?.id,
    gender: 'F',
  });

  return (
    <FormScreen form={form}>
      <ScrollBody hasInputs>
        <NameField form={form} hint={t('home.stepHints.teams')} />
        <RowSelectField
          tableName="schools"
          label={t('common.school')}
          {...form.getFieldProps('schoolId')}
        />
        <GenderField genders={TEAM_GENDERS} {...form.getFieldProps('gender')} />
      </ScrollBody>
    </FormScreen>
  );
}
