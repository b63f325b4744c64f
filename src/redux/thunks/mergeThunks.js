import {
  buildFormChanges,
  buildFreeEditionChanges,
  DEFAULT_MERGE_CHOICES,
  findNameConflict,
  joinGroups,
  mergeIntoData,
  planMerge,
  readFreeEdition,
  readSyncFile,
  refreshMergePlan,
  resolveMergePlan,
} from '../../domain';
import { selectData } from '../selectors/tableSelectors';
import { createWriteContext } from './commitChanges';
import { pickAndProcessFile } from './pickFile';
import { replaceData } from './replaceData';

// Both pickers resolve to a MergePlan, or to null if the user cancels.

/** The plan also has the file's `exportedAt` and, for a meet file, its `meetName`. */
export const pickSyncFile =
  ({ reportStep } = {}) =>
  (dispatch, getState) => {
    const comparing = ({ dataset, exportedAt, meetName }) => ({
      ...planMerge(selectData(getState()), dataset),
      exportedAt,
      meetName,
    });
    return dispatch(pickAndProcessFile({ checking: readSyncFile, comparing }, reportStep));
  };

export const pickFreeEditionFile =
  ({ reportStep } = {}) =>
  (dispatch, getState, services) => {
    function planImport(file) {
      const data = selectData(getState());
      return planMerge(data, buildFreeEditionChanges(file, data, createWriteContext(services)));
    }
    return dispatch(
      pickAndProcessFile({ checking: readFreeEdition, comparing: planImport }, reportStep),
    );
  };

/** Stores `plan` whole, or throws a UserFacingError. `notice` is the snackbar afterwards. */
export const applyMergePlan =
  (plan, { choices = DEFAULT_MERGE_CHOICES, notice } = {}) =>
  (dispatch, getState, services) => {
    const currentPlan = refreshMergePlan(plan, selectData(getState()));
    const data = resolveMergePlan(currentPlan, choices, createWriteContext(services));
    return dispatch(replaceData({ data, reason: 'merge', notice }));
  };

/** Saves form `values` that take the name of another row, and joins the two as a sync would. */
export const mergeFormWithDuplicate = (tableName, values) => (dispatch, getState, services) => {
  const currentData = selectData(getState());
  const changes = buildFormChanges(
    tableName,
    values,
    currentData.tables,
    createWriteContext(services),
  );
  const duplicates = [
    ...changes[tableName],
    findNameConflict(tableName, values, currentData.tables),
  ];
  const { data } = mergeIntoData(currentData, {
    ...changes,
    [tableName]: joinGroups(tableName, duplicates, [duplicates]),
  });
  return dispatch(replaceData({ data, reason: 'merge', notice: { messageKey: 'notices.merged' } }));
};
