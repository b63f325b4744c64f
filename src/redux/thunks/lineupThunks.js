import {
  buildCountingFields,
  buildLineupEdits,
  buildReusedLineupEdits,
  listLineupIds,
} from '../../domain';
import { noticeShown } from '../NoticeSlice';
import { selectEntry, selectMeetSheet } from '../selectors/meetSelectors';
import { selectRow } from '../selectors/tableSelectors';
import { editEntries, editEntriesWithUndo, editRoutine } from './entryThunks';

/** Replaces the ordered gymnast ids of one line-up with `transformIds(ids)`. */
const editLineup = (meetId, lineupKey, transformIds) => (dispatch, getState) => {
  const sheet = selectMeetSheet(getState(), meetId);
  const gymnastIds = transformIds(listLineupIds(sheet, lineupKey));
  dispatch(editEntries(meetId, buildLineupEdits(sheet, [{ ...lineupKey, gymnastIds }])));
};

const omitId = (ids, omittedId) => ids.filter((id) => id !== omittedId);

/** Adds `gymnastId` at the position of `replacedId`, who leaves the line-up, or else at the end. */
export const addToLineup = (meetId, lineupKey, gymnastId, replacedId) =>
  editLineup(meetId, lineupKey, (ids) =>
    replacedId
      ? ids.map((id) => (id === replacedId ? gymnastId : id))
      : [...omitId(ids, gymnastId), gymnastId],
  );

export const removeFromLineup = (meetId, lineupKey, gymnastId) =>
  editLineup(meetId, lineupKey, (ids) => omitId(ids, gymnastId));

export const moveInLineup = (meetId, lineupKey, gymnastId, targetIndex) =>
  editLineup(meetId, lineupKey, (ids) => {
    const otherIds = omitId(ids, gymnastId);
    return [...otherIds.slice(0, targetIndex), gymnastId, ...otherIds.slice(targetIndex)];
  });

/** Copies the line-ups that `teamId` had in `sourceMeetId`, and offers Undo. */
export const reuseLineups = (meetId, teamId, sourceMeetId) => (dispatch, getState) => {
  const state = getState();
  const sourceSheet = selectMeetSheet(state, sourceMeetId);
  const team = selectRow(state, 'teams', teamId);
  const edits = buildReusedLineupEdits(selectMeetSheet(state, meetId), sourceSheet, team);
  const undoRows = dispatch(editEntriesWithUndo(meetId, edits));
  dispatch(
    noticeShown({ messageKey: 'lineup.reused', params: { name: sourceSheet.meet.name }, undoRows }),
  );
};

/** Makes one routine count for `teamId`. */
export const assignRoutineTeam = (routineKey, teamId) => (dispatch, getState) => {
  const { meetId, gymnastId, eventId } = routineKey;
  const sheet = selectMeetSheet(getState(), meetId);
  const entry = selectEntry(getState(), meetId, gymnastId);
  dispatch(editRoutine(routineKey, buildCountingFields(sheet, entry, eventId, teamId)));
};
