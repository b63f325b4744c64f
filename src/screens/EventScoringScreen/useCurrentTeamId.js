import { useSelector } from 'react-redux';
import { useFocusedKey } from '../../components';
import { selectRoutine } from '../../redux';
import { parseFocusKey } from './focusKeys';

/** The gymnast who is being scored, or was scored last. `focus` is the result of useScoringFocus. */
export function useCurrentGymnastId({ focusRegistry, lastGymnastId }) {
  const focusKey = useFocusedKey(focusRegistry);
  return parseFocusKey(focusKey)?.gymnastId ?? lastGymnastId;
}

export default function useCurrentTeamId(page, focus) {
  const gymnastId = useCurrentGymnastId(focus);
  return useSelector(
    (state) => (gymnastId && selectRoutine(state, { ...page, gymnastId })?.teamId) ?? page.teamId,
  );
}
