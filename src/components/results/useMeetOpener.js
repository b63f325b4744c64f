import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { getOnlyItem } from '../../domain';
import { selectMeetSheet } from '../../redux';

export default function useMeetOpener() {
  const navigation = useNavigation();
  const store = useStore();

  /** A meet with one gymnast opens on her sheet, with the meet's page behind it. */
  function openMeet(meetId, { replacesScreen = false } = {}) {
    const onlyEntry = getOnlyItem(selectMeetSheet(store.getState(), meetId).entries);
    if (replacesScreen) navigation.replace('MeetDetail', { id: meetId });
    else navigation.navigate('MeetDetail', { id: meetId });
    if (onlyEntry) navigation.navigate('ScoreEntry', { meetId, gymnastId: onlyEntry.id });
  }

  return { openMeet, preloadMeet: (meetId) => navigation.preload('MeetDetail', { id: meetId }) };
}
