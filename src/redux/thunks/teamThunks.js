import {
  buildDeductionChanges,
  buildDeductionEditChanges,
  buildFinishingEdits,
  buildTeamRowChanges,
  buildTeamTotalChanges,
  planOpponent,
  removeRow,
} from '../../domain';
import { noticeShown } from '../NoticeSlice';
import { selectMeet, selectMeetRows, selectMeetSheet } from '../selectors/meetSelectors';
import { selectTables } from '../selectors/tableSelectors';
import { commitChanges, createWriteContext } from './commitChanges';
import { editEntriesWithUndo } from './entryThunks';
import { updateFields } from './rowThunks';

/** See buildTeamRowChanges. `key` includes `meetId`, `teamId` and `gender`. */
export const editTeamRow = (tableName, key, fields) =>
  commitChanges((state, context) =>
    buildTeamRowChanges(tableName, selectMeetRows(state, key.meetId), key, fields, context),
  );

export const addDeduction = (deduction) =>
  commitChanges((state, context) =>
    buildDeductionChanges(selectMeetRows(state, deduction.meetId), deduction, context),
  );

/** Gives `fields` (`{ value, reason }`) to the stored `deduction`. */
export const editDeduction = (deduction, fields) =>
  commitChanges((state, context) =>
    buildDeductionEditChanges(selectMeetRows(state, deduction.meetId), deduction, fields, context),
  );

/** See buildTeamTotalChanges. */
export const saveTeamTotals = (teamKey, values) =>
  commitChanges((state, context) =>
    buildTeamTotalChanges(selectMeetSheet(state, teamKey.meetId), teamKey, values, context),
  );

/** Deletes stored `rows` of a team table, and offers Undo with the text of `messageKey`. */
export const removeTeamRows = (tableName, rows, messageKey) => (dispatch) => {
  dispatch(
    commitChanges((_state, context) => ({
      [tableName]: rows.map((row) => removeRow(tableName, row, context)),
    })),
  );
  dispatch(noticeShown({ messageKey, undoRows: { [tableName]: rows } }));
};

/** Stores the opponent of planOpponent, and returns the ids of its teams. */
export const addOpponent = (opponent, t) => (dispatch, getState, services) => {
  const display = { tables: selectTables(getState()), t };
  const { teamIds, changes } = planOpponent(opponent, display, createWriteContext(services));
  dispatch(commitChanges(() => changes));
  return teamIds;
};

/** See buildFinishingEdits. Offers Undo. */
export const finishMeet = (meetId) => (dispatch, getState) => {
  const edits = buildFinishingEdits(selectMeetSheet(getState(), meetId));
  const undoRows = dispatch(editEntriesWithUndo(meetId, edits));
  dispatch(noticeShown({ messageKey: 'meetDetail.finished', undoRows }));
};

/** Finishes a meet that awaits only the totals of `teamIds`, by removing those teams from it. */
export const finishWithoutTeams = (meetId, teamIds) => (dispatch, getState) => {
  const meet = selectMeet(getState(), meetId);
  const remainingIds = meet.teamIds.filter((teamId) => !teamIds.includes(teamId));
  dispatch(updateFields('meets', meetId, { teamIds: remainingIds }));
  dispatch(noticeShown({ messageKey: 'meetDetail.finished', undoRows: { meets: [meet] } }));
};
