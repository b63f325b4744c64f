import { useDispatch, useStore } from 'react-redux';
import { formatStandingsText } from '../../domain';
import { selectMeetSheet, selectTeamStandings, shareText } from '../../redux';
import { useAsyncAction, useDisplayReader } from '../hooks';

/** Returns an async action whose `run()` shares the team standings of a meet as text. */
export default function useStandingsSharing(meetId, levelFilter) {
  const dispatch = useDispatch();
  const store = useStore();
  const readDisplay = useDisplayReader();

  return useAsyncAction(() => {
    const { meet } = selectMeetSheet(store.getState(), meetId);
    const standingsList = selectTeamStandings(store.getState(), meetId, levelFilter);
    return dispatch(shareText(meet.name, formatStandingsText(standingsList, meet, readDisplay())));
  });
}
