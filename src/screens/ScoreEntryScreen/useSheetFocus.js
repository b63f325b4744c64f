import { useDispatch, useStore } from 'react-redux';
import { useCalculatorListener, useFocusRegistry } from '../../components';
import { ALL_AROUND, findOpenRoutine } from '../../domain';
import {
  draftFinalized,
  selectDraftEntry,
  selectIsDraftInvalid,
  selectRankFieldState,
} from '../../redux';
import { toFocusKey } from './focusKeys';

/** Null if every field has a score. Focusing one would select it, and the next key replace it. */
function findFirstEmptyKey(state, meetId, gymnastId) {
  const routine = findOpenRoutine(selectDraftEntry(state, meetId, gymnastId));
  return routine ? toFocusKey('score', routine.event.id) : null;
}

/** Moves the focus down the scores of `sheet`, the result of useScoreSheet, and then down its ranks. */
export default function useSheetFocus({ meet, entry, showsRanks }) {
  const store = useStore();
  const dispatch = useDispatch();
  const focusRegistry = useFocusRegistry(() =>
    findFirstEmptyKey(store.getState(), meet.id, entry.id),
  );

  useCalculatorListener(({ eventId }) => focusRegistry.setFocusedKey(toFocusKey('score', eventId)));

  const entryKey = { meetId: meet.id, gymnastId: entry.id };
  const eventIds = entry.routines.map((routine) => routine.event.id);
  const rankColumnIds = showsRanks ? [...eventIds, ALL_AROUND] : [];
  const focusKeys = [
    ...eventIds.map((eventId) => toFocusKey('score', eventId)),
    ...rankColumnIds.map((columnId) => toFocusKey('rank', columnId)),
  ];

  function focusFirstEmptyField(gymnastId) {
    const focusKey = findFirstEmptyKey(store.getState(), meet.id, gymnastId);
    if (focusKey) focusRegistry.focusInput(focusKey);
    else focusRegistry.clearFocus();
  }

  /** Reveals and focuses the first invalid field. Returns true if all are valid. */
  function reportValidity() {
    const state = store.getState();
    const invalidEventId = eventIds.find((eventId) =>
      selectIsDraftInvalid(state, { ...entryKey, eventId }),
    );
    if (invalidEventId) {
      dispatch(draftFinalized({ ...entryKey, eventId: invalidEventId }));
      focusRegistry.focusInput(toFocusKey('score', invalidEventId));
      return false;
    }
    const invalidColumnId = rankColumnIds.find(
      (columnId) => selectRankFieldState(state, { ...entryKey, columnId }).errorKey,
    );
    if (invalidColumnId) focusRegistry.focusInput(toFocusKey('rank', invalidColumnId));
    return !invalidColumnId;
  }

  return {
    focusRegistry,
    moveFocus: (offset) => focusRegistry.moveFocus(focusKeys, offset),
    focusFirstEmptyField,
    reportValidity,
  };
}
