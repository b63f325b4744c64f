import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  buildGymnastOptions,
  buildTeamOptions,
  OptionDialog,
  useI18n,
  useTables,
} from '../../components';
import { isLive } from '../../domain';
import { editEntry, selectGymnasts, selectMeetSheet } from '../../redux';

/**
 * Asks for one of the meet's teams, and then for a new gymnast or one from elsewhere on the roster,
 * such as a former member of that team. Gymnasts who have left are offered only if the meet `isPast`.
 */
export default function LateEntryDialog({ meetId, isPast, onDismiss }) {
  const { t } = useI18n();
  const tables = useTables('teams', 'schools');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { meet, entries } = useSelector((state) => selectMeetSheet(state, meetId));
  const [selectedTeamId, setSelectedTeamId] = useState(null);
  const enteredIds = new Set(entries.map((entry) => entry.id));
  const otherGymnasts = useSelector(selectGymnasts).filter(
    ({ id, hasLeft }) => !enteredIds.has(id) && (isPast || !hasLeft),
  );

  function selectTeam(teamId) {
    if (otherGymnasts.length > 0) {
      setSelectedTeamId(teamId);
    } else {
      onDismiss();
      navigation.navigate('GymnastForm', { teamId });
    }
  }

  function enterGymnast(gymnastId) {
    dispatch(editEntry(meetId, gymnastId, { fields: { teamId: selectedTeamId } }));
    navigation.navigate('ScoreEntry', { meetId, gymnastId });
  }

  if (!selectedTeamId) {
    const teams = meet.teamIds.map((teamId) => tables.teams[teamId]).filter(isLive);
    return (
      <OptionDialog
        key="teams"
        closesOnChange={false}
        title={t('meetDetail.lateEntryTeam')}
        options={buildTeamOptions(teams, tables)}
        addAction={{
          label: t('meetDetail.addTeam'),
          onPress: () => navigation.navigate('MeetForm', { id: meetId }),
        }}
        onChange={selectTeam}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <OptionDialog
      key="gymnasts"
      title={t('progress.chooseGymnast')}
      options={buildGymnastOptions(otherGymnasts, tables)}
      addAction={{
        label: t('forms.new.gymnasts'),
        onPress: () => navigation.navigate('GymnastForm', { teamId: selectedTeamId }),
      }}
      onChange={enterGymnast}
      onDismiss={onDismiss}
    />
  );
}
