import {
  applyDrafts,
  findEventRow,
  getFieldState,
  getOwnedRows,
  hasUnsavedDrafts,
  isInvalidDraft,
  replaceEntryValues,
} from '../../domain';
import { selectDraft, selectGymnastDrafts } from '../DraftsSlice';
import { selectUnsavedScoreIds } from '../StorageSlice';
import { selectEntry, selectMeetRows } from './meetSelectors';

export const selectStoredValues = (state, meetId, gymnastId) =>
  selectEntry(state, meetId, gymnastId).values;

/** Returns a new object on each call. */
export const selectFieldState = (state, meetId, gymnastId, eventId) =>
  getFieldState(
    selectDraft(state, gymnastId, eventId),
    selectStoredValues(state, meetId, gymnastId)[eventId],
  );

/** The gymnast's entry as it would be with her drafts saved. Returns a new object on each call. */
export function selectDraftEntry(state, meetId, gymnastId) {
  const entry = selectEntry(state, meetId, gymnastId);
  return replaceEntryValues(
    entry,
    applyDrafts(entry.values, selectGymnastDrafts(state, gymnastId)),
  );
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
  const score = findEventRow(
    getOwnedRows(selectMeetRows(state, meetId), 'scores', gymnastId),
    eventId,
  );
  if (!score || selectUnsavedScoreIds(state).includes(score.id)) return false;
  return selectFieldState(state, meetId, gymnastId, eventId).value === score.value;
}
