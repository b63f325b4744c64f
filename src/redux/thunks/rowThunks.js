import {
  buildFormChanges,
  buildPresetChanges,
  setDeletedFlags,
  swapItems,
  updateRow,
} from '../../domain';
import { noticeShown, selectNotice } from '../NoticeSlice';
import { selectDependents, selectRow, selectTables } from '../selectors/tableSelectors';
import { commitChanges } from './commitChanges';

/** Creates or updates a row from validated form `values`. */
export const saveForm = (tableName, values) =>
  commitChanges((state, context) =>
    buildFormChanges(tableName, values, selectTables(state), context),
  );

export const updateFields = (tableName, id, fields) =>
  commitChanges((state, context) => ({
    [tableName]: [updateRow(selectRow(state, tableName, id), fields, context)],
  }));

/** Soft-deletes a row and its dependents, and offers Undo. `name` appears in the snackbar. */
export const deleteRow = (tableName, id, name) => (dispatch, getState) => {
  const rows = {
    [tableName]: [selectRow(getState(), tableName, id)],
    ...selectDependents(getState(), tableName, id),
  };
  const deletedRows = dispatch(
    commitChanges((_state, context) => setDeletedFlags(rows, true, context)),
  );
  dispatch(noticeShown({ messageKey: 'notices.deleted', params: { name }, deletedRows }));
};

export const undoDeletion = () =>
  commitChanges((state, context) =>
    setDeletedFlags(selectNotice(state)?.deletedRows ?? {}, false, context),
  );

export const swapListItems = (tableName, items, firstIndex, secondIndex) =>
  commitChanges((_state, context) => ({
    [tableName]: swapItems(items, firstIndex, secondIndex, context),
  }));

export const addPresetLevels = (presetId) =>
  commitChanges((state, context) => buildPresetChanges(presetId, selectTables(state), context));
