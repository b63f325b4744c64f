import { useSelector } from 'react-redux';
import { GenderField, RowSelectField, TextField, useI18n } from '../../components';
import { GYMNAST_GENDERS, predictTeamGender } from '../../domain';
import { selectTables } from '../../redux';
import NewTeamFields from './NewTeamFields';

export default function GymnastFields({ form, hasScores, createsTeam, onGenderChange }) {
  const { t } = useI18n();
  const tables = useSelector(selectTables);
  const team = !createsTeam && tables.teams[form.values.teamId];
  const teamGender = team && predictTeamGender(form.values, tables);
  const movesScores = hasScores && form.values.gender !== tables.gymnasts[form.values.id].gender;
  const scoresHint =
    movesScores && t('forms.genderMovesScores', { gender: t(`genders.${form.values.gender}`) });
  const teamHint =
    team &&
    teamGender !== team.gender &&
    t('forms.teamGenderChange', { team: team.name, gender: t(`genders.${teamGender}`) });

  function selectTeam(teamId) {
    const { gender } = tables.teams[teamId];
    form.setFields(form.isNew && gender !== 'Mixed' ? { teamId, gender } : { teamId });
  }

  return (
    <>
      <TextField
        label={t('common.firstName')}
        autoFocus={form.isNew}
        {...form.getNextKeyProps('lastName')}
        {...form.getFieldProps('firstName')}
      />
      <TextField
        label={t('common.lastName')}
        {...(createsTeam && form.getNextKeyProps('schoolName'))}
        {...form.getFieldProps('lastName')}
      />
      {createsTeam ? (
        <NewTeamFields form={form} />
      ) : (
        <RowSelectField
          tableName="teams"
          label={t('common.team')}
          {...form.getFieldProps('teamId')}
          onChange={selectTeam}
        />
      )}
      <RowSelectField
        tableName="levels"
        label={t('common.level')}
        {...form.getFieldProps('levelId')}
      />
      <GenderField
        genders={GYMNAST_GENDERS}
        hint={[scoresHint, teamHint].filter(Boolean).join(' ')}
        {...form.getFieldProps('gender')}
        onChange={onGenderChange}
      />
      <TextField
        label={t('forms.birthYear')}
        inputMode="numeric"
        {...form.getFieldProps('birthYear')}
      />
    </>
  );
}
