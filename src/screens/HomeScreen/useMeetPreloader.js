import { useStore } from 'react-redux';
import { useScreenPreloader } from '../../components';
import { selectOnlyEntry } from '../../redux';

/** Returns `preloadMeet(meetId)`. The Meets tab does not preload, as most touches there scroll. */
export default function useMeetPreloader() {
  const store = useStore();
  const preloadScreen = useScreenPreloader();

  return (meetId) => {
    // An only gymnast's sheet slides in over the meet's page, and a preloaded page starts off screen.
    if (selectOnlyEntry(store.getState(), meetId)) return;
    preloadScreen('MeetDetail', { id: meetId });
  };
}
