import {
  applyDrafts,
  computeAllAround,
  getFieldState,
  getScoreValues,
  hasUnsavedDrafts,
  isInvalidDraft,
  isLive,
} from '../../domain';
import { selectDraft, selectGymnastDrafts } from '../DraftsSlice';
import { selectUnsavedScoreIds } from '../StorageSlice';
import { selectGymnast } from './historySelectors';
import { selectContestedEvents, selectGymnastScores } from './meetSelectors';
import { selectEvents } from './tableSelectors';

export const selectStoredValues = (state, meetId, gymnastId) =>
  getScoreValues(selectGymnastScores(state, meetId, gymnastId));

/** Returns a new object on each call. */
export const selectFieldState = (state, meetId, gymnastId, eventId) =>
  getFieldState(
    selectDraft(state, gymnastId, eventId),
    selectStoredValues(state, meetId, gymnastId)[eventId],
  );

/** The gymnast's entry as it would be with her drafts saved. Returns a new object on each call. */
export function selectDraftEntry(state, meetId, gymnastId) {
  const gymnast = selectGymnast(state, gymnastId);
  const values = applyDrafts(
    selectStoredValues(state, meetId, gymnastId),
    selectGymnastDrafts(state, gymnastId),
  );
  const contestedEvents = selectContestedEvents(state, meetId);
  const events = selectEvents(state).filter(
    (event) => event.id in values || contestedEvents.includes(event),
  );
  return { gymnast, values, allAround: computeAllAround(values, gymnast.gender, events) };
}

export const selectHasUnsavedDrafts = (state, meetId, gymnastId) =>
  hasUnsavedDrafts(
    selectStoredValues(state, meetId, gymnastId),
    selectGymnastDrafts(state, gymnastId),
  );

export const selectIsDraftInvalid = (state, gymnastId, eventId) =>
  isInvalidDraft(selectDraft(state, gymnastId, eventId));

/** True once the value that the field shows has been written to storage. */
export function selectIsScoreStored(state, meetId, gymnastId, eventId) {
  const score = selectGymnastScores(state, meetId, gymnastId).find(
    (candidate) => candidate.eventId === eventId && isLive(candidate),
  );
  if (!score || selectUnsavedScoreIds(state).includes(score.id)) return false;
  return selectFieldState(state, meetId, gymnastId, eventId).value === score.value;
}
