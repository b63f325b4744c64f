import { useNavigation } from '@react-navigation/native';

/** Returns `openMeet(meetId, { replacesScreen })`. */
export default function useMeetOpener() {
  const navigation = useNavigation();

  return (meetId, { replacesScreen = false } = {}) => {
    if (replacesScreen) navigation.replace('MeetDetail', { id: meetId });
    else navigation.navigate('MeetDetail', { id: meetId });
  };
}
