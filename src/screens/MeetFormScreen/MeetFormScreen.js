import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  DateField,
  Field,
  NameField,
  RosterChecklist,
  RowSelectField,
  TextField,
  useI18n,
  useMeetOpener,
  useNewRowListener,
  useRowForm,
  useToday,
} from '../../components';
import {
  DEFAULT_MEET_TYPE_ID,
  formatTeamSummary,
  getOnlyItem,
  listScoredTeamIds,
  listUnique,
} from '../../domain';
import {
  selectMeetSheet,
  selectMeetTypes,
  selectRosterTree,
  selectSettings,
  selectTeams,
  settingsChanged,
} from '../../redux';
import FormScreen from '../FormScreen/FormScreen';
import ScoringOptions from './ScoringOptions';
import TeamActions from './TeamActions';

function useMeetDefaults() {
  const today = useToday();
  const topN = useSelector((state) => selectSettings(state).defaultTopN);
  const onlyTeam = getOnlyItem(useSelector(selectTeams));
  const meetTypes = useSelector(selectMeetTypes).filter((meetType) => !meetType.hidden);
  const meetType = meetTypes.find(({ id }) => id === DEFAULT_MEET_TYPE_ID) ?? meetTypes[0];
  return {
    name: '',
    date: today,
    meetTypeId: meetType?.id,
    location: '',
    teamIds: onlyTeam ? [onlyTeam.id] : [],
    topN,
    isHosted: false,
    ranksLevelsTogether: false,
    excludedEventIds: [],
  };
}

export default function MeetFormScreen({ navigation, route: { params = {} } }) {
  const { t } = useI18n();
  const form = useRowForm('meets', params.id, useMeetDefaults());
  const schools = useSelector(selectRosterTree).filter((school) => school.teams.length > 0);
  const sheet = useSelector((state) => params.id && selectMeetSheet(state, params.id));
  const scoredTeamIds = sheet ? listScoredTeamIds(sheet) : [];
  const dispatch = useDispatch();
  const openMeet = useMeetOpener();
  const [initialTopN] = useState(form.values.topN);
  const teamField = form.getFieldProps('teamIds');

  useNewRowListener('teams', (team) =>
    teamField.onChange(listUnique([...teamField.value, team.id])),
  );

  function saveMeet() {
    const id = form.saveValues();
    if (!id) return;
    const { topN } = form.values;
    if (topN !== initialTopN) dispatch(settingsChanged({ defaultTopN: topN }));
    if (form.isNew) openMeet(id, { replacesScreen: true });
    else navigation.goBack();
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
      <ScoringOptions form={form} />
      <Field label={t('tables.teams')} error={teamField.error} hint={t('forms.teamsHint')} />
    </>
  );

  return (
    <FormScreen form={form} onSave={saveMeet}>
      <RosterChecklist
        hasInputs
        initialNumToRender={3}
        schools={schools}
        describeTeam={describeTeam}
        lockedTeamIds={scoredTeamIds}
        selectedIds={teamField.value}
        header={fields}
        footer={<TeamActions selectedTeamIds={teamField.value} onChange={teamField.onChange} />}
        onChange={teamField.onChange}
      />
    </FormScreen>
  );
}
