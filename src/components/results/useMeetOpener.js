import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { getOnlyItem } from '../../domain';
import { selectMeetSheet } from '../../redux';

/**
 * Returns `openMeet(meetId, { replacesScreen })`. A meet with one gymnast opens on her sheet, with
 * the meet's page behind it.
 */
export default function useMeetOpener() {
  const navigation = useNavigation();
  const store = useStore();

  return (meetId, { replacesScreen = false } = {}) => {
    const onlyEntry = getOnlyItem(selectMeetSheet(store.getState(), meetId).entries);
    if (replacesScreen) navigation.replace('MeetDetail', { id: meetId });
    else navigation.navigate('MeetDetail', { id: meetId });
    if (onlyEntry) navigation.navigate('ScoreEntry', { meetId, gymnastId: onlyEntry.id });
  };
}
