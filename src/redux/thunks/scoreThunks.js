import {
  buildDraftEdit,
  buildScoreAssignmentEdits,
  calculateScore,
  formatGymnastName,
  formatScore,
  isInvalidDraft,
  NO_DRAFTS,
  normalizeRankText,
} from '../../domain';
import { draftEdited, draftsDiscarded, listDraftRecords, selectEntryDrafts } from '../DraftsSlice';
import { noticeShown, selectNotice } from '../NoticeSlice';
import {
  selectDraftRoutine,
  selectIsDraftInvalid,
  selectIsOvertyped,
  selectRoutine,
  selectScoreDraft,
} from '../selectors/draftSelectors';
import { selectEntry } from '../selectors/meetSelectors';
import { selectRow } from '../selectors/tableSelectors';
import { editEntriesWithUndo, editEntry } from './entryThunks';
import { undoChange } from './rowThunks';

const playTickWhenStored =
  () =>
  async (_dispatch, _getState, { storageEngine, haptics }) => {
    if (await storageEngine.waitForWrites()) await haptics.playTick();
  };

/** Stores the drafts of one score sheet, which must be valid, and `fields` of its entry. */
export const saveEntryDrafts = (meetId, gymnastId, fields) => (dispatch, getState) => {
  const edit = buildDraftEdit(
    selectEntry(getState(), meetId, gymnastId),
    selectEntryDrafts(getState(), meetId, gymnastId),
  );
  if (fields) edit.fields = { ...edit.fields, ...fields };
  const { scores } = dispatch(editEntry(meetId, gymnastId, edit));
  dispatch(draftsDiscarded({ meetId, gymnastId }));
  if (scores.length > 0) dispatch(playTickWhenStored());
};

/** Stores the draft of one score if it is valid. Replacing or clearing a stored score offers Undo. */
export const saveScoreDraft = (routineKey) => (dispatch, getState) => {
  const { meetId, gymnastId, eventId } = routineKey;
  const draft = selectScoreDraft(getState(), routineKey);
  if (!draft || isInvalidDraft(draft)) return;

  const entry = selectEntry(getState(), meetId, gymnastId);
  const edit = buildDraftEdit(entry, { ...NO_DRAFTS, scores: { [eventId]: draft } });
  const undoRows = dispatch(editEntriesWithUndo(meetId, { [gymnastId]: edit }));
  dispatch(
    draftsDiscarded({ meetId, gymnastId, kinds: ['scores', 'calculations'], columnId: eventId }),
  );
  if (undoRows.scores.length > 0) dispatch(playTickWhenStored());

  const previousValue = entry.values[eventId];
  const value = edit.values[eventId];
  if (previousValue === undefined || previousValue === value) return;
  dispatch(
    noticeShown({
      messageKey: value === null ? 'eventScoring.cleared' : 'eventScoring.replaced',
      params: {
        name: formatGymnastName(entry.gymnast),
        previousScore: formatScore(previousValue),
        score: formatScore(value),
      },
      undoRows,
    }),
  );
};

export const editRankDraft = (rankKey, text) =>
  draftEdited({ ...rankKey, kind: 'ranks', draft: { text: normalizeRankText(text) } });

/** Makes the result of `calculation` the score's draft. Score by event also stores it at once. */
export const applyCalculation = (routineKey, calculation, isByEvent) => (dispatch) => {
  const { meetId, gymnastId, eventId: columnId } = routineKey;
  const draft = {
    text: formatScore(calculateScore(calculation)),
    isFinal: true,
    isByEvent,
    calculation,
  };
  dispatch(draftEdited({ meetId, gymnastId, kind: 'scores', columnId, draft }));
  dispatch(draftsDiscarded({ meetId, gymnastId, kinds: ['calculations'], columnId }));
  if (isByEvent) dispatch(saveScoreDraft(routineKey));
};

/**
 * Stores the score that the field `source` shows in `target`, and offers Undo. `source` gets back a
 * stored score that was typed over, and otherwise the score of `target`, if any.
 */
export const moveScore = (source, target) => (dispatch, getState) => {
  const state = getState();
  const movedRoutine = selectDraftRoutine(state, source);
  const targetRoutine = selectIsDraftInvalid(state, target)
    ? selectRoutine(state, target)
    : selectDraftRoutine(state, target);
  const remainingRoutine = selectIsOvertyped(state, source)
    ? selectRoutine(state, source)
    : targetRoutine;
  const undoDrafts = [source, target].flatMap(({ meetId, gymnastId, eventId }) =>
    listDraftRecords(selectEntryDrafts(state, meetId, gymnastId)).filter(
      ({ columnId }) => columnId === eventId,
    ),
  );

  const edits = buildScoreAssignmentEdits([
    { ...source, routine: remainingRoutine },
    { ...target, routine: movedRoutine },
  ]);
  const undoRows = dispatch(editEntriesWithUndo(source.meetId, edits));
  for (const record of undoDrafts) dispatch(draftsDiscarded(record));
  dispatch(playTickWhenStored());
  const params = { score: formatScore(movedRoutine.value) };
  dispatch(noticeShown({ messageKey: 'routineMenu.moved', params, undoRows, undoDrafts }));
};

/** Discards everything that was typed for one entry, and offers Undo. */
export const discardEntryDrafts = (meetId, gymnastId) => (dispatch, getState) => {
  const undoDrafts = listDraftRecords(selectEntryDrafts(getState(), meetId, gymnastId));
  const params = { name: formatGymnastName(selectRow(getState(), 'gymnasts', gymnastId)) };
  dispatch(draftsDiscarded({ meetId, gymnastId }));
  dispatch(noticeShown({ messageKey: 'drafts.discarded', params, undoRows: {}, undoDrafts }));
};

/** Restores the rows and the drafts of the current notice. */
export const undoNotice = () => (dispatch, getState) => {
  const undoDrafts = selectNotice(getState())?.undoDrafts ?? [];
  dispatch(undoChange());
  for (const record of undoDrafts) dispatch(draftEdited(record));
};
