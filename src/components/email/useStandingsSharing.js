import { useDispatch, useStore } from 'react-redux';
import { formatMeetSummaryText, getToday } from '../../domain';
import { selectMeetSheet, shareText } from '../../redux';
import { useAsyncAction, useDisplayReader } from '../hooks';

/** Returns an async action whose `run()` shares the team standings and top threes as text. */
export default function useStandingsSharing(meetId, levelFilter) {
  const dispatch = useDispatch();
  const store = useStore();
  const readDisplay = useDisplayReader();

  return useAsyncAction(() => {
    const sheet = selectMeetSheet(store.getState(), meetId);
    const text = formatMeetSummaryText(sheet, { levelFilter, today: getToday() }, readDisplay());
    return dispatch(shareText(sheet.meet.name, text));
  });
}
