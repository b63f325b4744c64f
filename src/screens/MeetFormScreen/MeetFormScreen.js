import { useSelector } from 'react-redux';
import {
  ActionButton,
  Field,
  NameField,
  RosterChecklist,
  RowSelectField,
  TextField,
  useI18n,
  useNewRowListener,
  useRowForm,
  useToday,
} from '../../components';
import { DEFAULT_MEET_TYPE_ID, formatTeamSummary, getOnlyItem, listUnique } from '../../domain';
import { selectMeetTypes, selectRosterTree, selectScoredTeamIds, selectTeams } from '../../redux';
import FormScreen from '../FormScreen/FormScreen';
import DateField from './DateField';

function useMeetDefaults() {
  const today = useToday();
  const onlyTeam = getOnlyItem(useSelector(selectTeams));
  const meetTypes = useSelector(selectMeetTypes).filter((meetType) => !meetType.hidden);
  const meetType = meetTypes.find(({ id }) => id === DEFAULT_MEET_TYPE_ID) ?? meetTypes[0];
  return {
    name: '',
    date: today,
    meetTypeId: meetType?.id,
    location: '',
    teamIds: onlyTeam ? [onlyTeam.id] : [],
  };
}

export default function MeetFormScreen({ navigation, route: { params = {} } }) {
  const { t } = useI18n();
  const form = useRowForm('meets', params.id, useMeetDefaults());
  const schools = useSelector(selectRosterTree).filter((school) => school.teams.length > 0);
  const scoredTeamIds = useSelector((state) => selectScoredTeamIds(state, params.id));
  const teamField = form.getFieldProps('teamIds');

  useNewRowListener('teams', (team) =>
    teamField.onChange(listUnique([...teamField.value, team.id])),
  );

  function saveAndOpen() {
    const id = form.saveValues();
    if (id) navigation.replace('MeetDetail', { id });
  }

  const describeTeam = (team) =>
    scoredTeamIds.includes(team.id) ? t('forms.teamHasScores') : formatTeamSummary(team, t);

  const fields = (
    <>
      <NameField form={form} />
      <DateField {...form.getFieldProps('date')} />
      <RowSelectField
        tableName="meetTypes"
        label={t('forms.meetType')}
        {...form.getFieldProps('meetTypeId')}
      />
      <TextField label={t('forms.location')} {...form.getFieldProps('location')} />
      <Field label={t('tables.teams')} error={teamField.error} hint={t('forms.teamsHint')} />
    </>
  );

  return (
    <FormScreen form={form} onSave={form.isNew ? saveAndOpen : form.saveAndClose}>
      <RosterChecklist
        hasInputs
        schools={schools}
        describeTeam={describeTeam}
        lockedTeamIds={scoredTeamIds}
        selectedIds={teamField.value}
        header={fields}
        footer={
          <ActionButton
            emphasis="tonal"
            icon="plus"
            label={t('add.teams')}
            onPress={() => navigation.push('TeamForm')}
          />
        }
        onChange={teamField.onChange}
      />
    </FormScreen>
  );
}
