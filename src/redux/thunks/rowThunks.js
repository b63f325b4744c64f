import {
  buildDeletionChanges,
  buildEntryRemovalChanges,
  buildFormChanges,
  buildGymnastWithTeamChanges,
  updateRow,
} from '../../domain';
import { noticeShown, selectNotice } from '../NoticeSlice';
import { selectMeetSheet } from '../selectors/meetSelectors';
import { selectDependents, selectRow, selectTables } from '../selectors/tableSelectors';
import { commitChanges } from './commitChanges';

/** A team that leaves a meet takes its gymnasts' entries along. It cannot have any scores there. */
function buildDepartureChanges(state, { id, teamIds }, context) {
  const { meet, meetRows, entries } = selectMeetSheet(state, id);
  const hasDeparted = (entry) =>
    !entry.hasScores && meet.teamIds.includes(entry.teamId) && !teamIds.includes(entry.teamId);
  return buildEntryRemovalChanges(
    meetRows,
    entries.filter(hasDeparted).map((entry) => entry.id),
    context,
  );
}

/** Creates or updates a row from validated form `values`. */
export const saveForm = (tableName, values) =>
  commitChanges((state, context) => ({
    ...buildFormChanges(tableName, values, selectTables(state), context),
    ...(values.id && values.teamIds && buildDepartureChanges(state, values, context)),
  }));

/** Creates a gymnast, and her school and team unless they exist, in one write. */
export const saveGymnastWithTeam = (values) =>
  commitChanges((state, context) =>
    buildGymnastWithTeamChanges(values, selectTables(state), context),
  );

export const updateFields = (tableName, id, fields) =>
  commitChanges((state, context) => ({
    [tableName]: [updateRow(tableName, selectRow(state, tableName, id), fields, context)],
  }));

/** Soft-deletes a row and its dependents, and offers Undo. `name` appears in the snackbar. */
export const deleteRow = (tableName, id, name) => (dispatch, getState) => {
  const row = selectRow(getState(), tableName, id);
  const dependents = selectDependents(getState(), tableName, id);
  dispatch(
    commitChanges((_state, context) => buildDeletionChanges(tableName, row, dependents, context)),
  );
  const undoRows = { [tableName]: [row], ...dependents };
  dispatch(noticeShown({ messageKey: 'notices.deleted', params: { name }, undoRows }));
};

export const undoChange = () => commitChanges((state) => selectNotice(state)?.undoRows ?? {});
