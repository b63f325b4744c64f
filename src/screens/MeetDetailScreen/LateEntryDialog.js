import { useNavigation } from '@react-navigation/native';
import { buildTeamOptions, OptionDialog, useDisplay } from '../../components';
import { isLive } from '../../domain';

/** Asks which of the meet's teams a new gymnast joins, then opens her form. */
export default function LateEntryDialog({ meet, onDismiss }) {
  const { tables, t } = useDisplay();
  const navigation = useNavigation();
  const teams = meet.teamIds.map((teamId) => tables.teams[teamId]).filter(isLive);
  return (
    <OptionDialog
      title={t('meetDetail.lateEntryTeam')}
      options={buildTeamOptions(teams, tables)}
      addAction={{
        label: t('meetDetail.addTeam'),
        onPress: () => navigation.navigate('MeetForm', { id: meet.id }),
      }}
      onChange={(teamId) => navigation.navigate('GymnastForm', { teamId })}
      onDismiss={onDismiss}
    />
  );
}
