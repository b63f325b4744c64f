import {
  applyDrafts,
  createCalculatorForm,
  findEventRow,
  findOpenRoutine,
  findRoutine,
  getFieldState,
  getOwnedRows,
  getRankFieldState,
  hasHighScores,
  hasScore,
  isInvalidDraft,
  isLive,
  isUnusuallyHigh,
  listPublishedEntries,
  listUnsavedDrafts,
  matchesFields,
} from '../../domain';
import { selectCalculatorSetup, selectDraftsByEntry, selectEntryDrafts } from '../DraftsSlice';
import { selectUnsavedScoreIds } from '../StorageSlice';
import { selectEntry, selectMeetRows, selectMeetSheet } from './meetSelectors';
import { selectNextGymnastId } from './scoringSelectors';
import { selectData, selectRow } from './tableSelectors';

// A `routineKey` is `{ meetId, gymnastId, eventId }`.

export const selectScoreDraft = (state, { meetId, gymnastId, eventId }) =>
  selectEntryDrafts(state, meetId, gymnastId).scores[eventId];

export const selectIsDraftInvalid = (state, routineKey) =>
  isInvalidDraft(selectScoreDraft(state, routineKey));

export const selectRoutine = (state, { meetId, gymnastId, eventId }) =>
  findRoutine(selectEntry(state, meetId, gymnastId), eventId);

/** Returns a new object on each call. */
export const selectFieldState = (state, routineKey) =>
  getFieldState(selectScoreDraft(state, routineKey), selectRoutine(state, routineKey)?.value);

/** The gymnast's Entry as it would be with her drafts stored. */
export const selectDraftEntry = (state, meetId, gymnastId) =>
  applyDrafts(selectEntry(state, meetId, gymnastId), selectEntryDrafts(state, meetId, gymnastId));

export const selectDraftRoutine = (state, { meetId, gymnastId, eventId }) =>
  findRoutine(selectDraftEntry(state, meetId, gymnastId), eventId);

/** Returns a new object on each call. */
export const selectRankFieldState = (state, { meetId, gymnastId, columnId }) =>
  getRankFieldState(
    selectDraftEntry(state, meetId, gymnastId),
    selectEntryDrafts(state, meetId, gymnastId),
    columnId,
  );

/** See listUnsavedDrafts. Returns a new array on each call. */
export const selectUnsavedDrafts = (state, meetId, gymnastId) =>
  listUnsavedDrafts(
    selectEntry(state, meetId, gymnastId),
    selectEntryDrafts(state, meetId, gymnastId),
  );

/** The Entry that her sheet shows. A hosted meet's computed ranks hold only if nothing is unsaved. */
export function selectSharedEntry(state, meetId, gymnastId) {
  return selectUnsavedDrafts(state, meetId, gymnastId).length > 0
    ? selectDraftEntry(state, meetId, gymnastId)
    : listPublishedEntries(selectMeetSheet(state, meetId)).find(({ id }) => id === gymnastId);
}

/** Returns `{ meetId, gymnastId }` for each live gymnast with unsaved drafts in a live meet. */
export function selectUnsavedEntryKeys(state) {
  function isLiveRow(tableName, id) {
    const row = selectRow(state, tableName, id);
    return Boolean(row) && isLive(row);
  }
  return Object.values(selectDraftsByEntry(state))
    .filter(
      ({ meetId, gymnastId }) =>
        isLiveRow('meets', meetId) &&
        isLiveRow('gymnasts', gymnastId) &&
        selectUnsavedDrafts(state, meetId, gymnastId).length > 0,
    )
    .map(({ meetId, gymnastId }) => ({ meetId, gymnastId }));
}

/** True once the value that the field shows has been written to storage. */
export function selectIsScoreStored(state, routineKey) {
  const { meetId, gymnastId, eventId } = routineKey;
  const score = findEventRow(
    getOwnedRows(selectMeetRows(state, meetId), 'scores', gymnastId),
    eventId,
  );
  if (!score || selectUnsavedScoreIds(state).includes(score.id)) return false;
  return selectFieldState(state, routineKey).value === score.value;
}

/** True if `value` is a woman's score over 10, and no other routine at `levelId` has one. */
export function selectIsScoreSuspect(state, routineKey, levelId, value) {
  const { gender } = selectRow(state, 'gymnasts', routineKey.gymnastId);
  return (
    isUnusuallyHigh(value, gender, levelId) &&
    !hasHighScores(selectData(state), levelId, (score) => matchesFields(score, routineKey))
  );
}

/** True if the field shows a draft that was typed over a different stored score. */
export function selectIsOvertyped(state, routineKey) {
  const routine = selectRoutine(state, routineKey);
  return hasScore(routine) && selectDraftRoutine(state, routineKey).value !== routine.value;
}

/** The CalculatorForm of a routine: as typed, or else from its calculation. It may be a new object. */
export function selectCalculatorForm(state, routineKey) {
  const { meetId, gymnastId, eventId } = routineKey;
  return (
    selectEntryDrafts(state, meetId, gymnastId).calculations[eventId] ??
    createCalculatorForm(
      selectDraftRoutine(state, routineKey).calculation,
      selectCalculatorSetup(state, meetId),
    )
  );
}

/** The next routine to score, if any: on `page` of Score by event, or without one on her sheet. */
export function selectNextRoutineKey(state, routineKey, page) {
  if (page) {
    const gymnastId = selectNextGymnastId(state, page, routineKey.gymnastId);
    return gymnastId && { ...routineKey, gymnastId };
  }
  const entry = selectDraftEntry(state, routineKey.meetId, routineKey.gymnastId);
  const routine = findOpenRoutine(entry, routineKey.eventId);
  return routine && { ...routineKey, eventId: routine.event.id };
}
