import { useNavigation } from '@react-navigation/native';
import { HeaderAction, useI18n } from '../../components';
import useCurrentTeamId from './useCurrentTeamId';

export default function LineupAction({ page, focus }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const teamId = useCurrentTeamId(page, focus);

  function openLineup() {
    if (focus.savePage()) {
      navigation.navigate('Lineup', { meetId: page.meetId, eventId: page.eventId, teamId });
    }
  }

  return (
    <HeaderAction icon="format-list-numbered" label={t('lineup.title')} onPress={openLineup} />
  );
}
