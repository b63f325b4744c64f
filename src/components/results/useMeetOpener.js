import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { selectOnlyEntry } from '../../redux';

/**
 * Returns `openMeet(meetId, { replacesScreen })`. A meet with one gymnast opens on her sheet, with
 * the meet's page behind it.
 */
export default function useMeetOpener() {
  const navigation = useNavigation();
  const store = useStore();

  return (meetId, { replacesScreen = false } = {}) => {
    const onlyEntry = selectOnlyEntry(store.getState(), meetId);
    if (replacesScreen) navigation.replace('MeetDetail', { id: meetId });
    else navigation.navigate('MeetDetail', { id: meetId });
    if (onlyEntry) navigation.navigate('ScoreEntry', { meetId, gymnastId: onlyEntry.id });
  };
}
