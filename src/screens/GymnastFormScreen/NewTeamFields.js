import { TextField, useI18n } from '../../components';
import { getMaxLength } from '../../domain';

/** Names the school and team that are created along with the first gymnast. */
export default function NewTeamFields({ form }) {
  const { t } = useI18n();
  return (
    <>
      <TextField
        label={t('firstSteps.schoolName')}
        {...form.getNextKeyProps('teamName')}
        {...form.getFieldProps('schoolName', getMaxLength('schools', 'name'))}
      />
      <TextField
        label={t('firstSteps.teamName')}
        placeholder={t(`firstSteps.defaultTeamNames.${form.values.gender}`)}
        {...form.getFieldProps('teamName', getMaxLength('teams', 'name'))}
      />
    </>
  );
}
