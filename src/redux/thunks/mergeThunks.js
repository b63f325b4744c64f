import {
  buildFormChanges,
  buildFreeEditionChanges,
  diffDatasets,
  MAX_BACKUP_MEGABYTES,
  mergeDatasets,
  readBackup,
  readFreeEdition,
} from '../../domain';
import { selectDataset, selectScoreIndex, selectTables } from '../selectors/tableSelectors';
import { createWriteContext } from './commitChanges';
import { pickFileBytes } from './pickFileBytes';
import { replaceDataset } from './replaceDataset';

// A merge plan is `{ dataset, diff, exportedAt? }`. Nothing changes until it is applied. Both
// pickers resolve to null if the user cancels.

function planMerge(state, incoming) {
  const current = selectDataset(state);
  const dataset = mergeDatasets(current, incoming);
  return { dataset, diff: diffDatasets(current, dataset) };
}

export const pickSyncFile = () => async (dispatch, getState) => {
  const bytes = await dispatch(pickFileBytes(MAX_BACKUP_MEGABYTES));
  if (!bytes) return null;
  const { dataset, exportedAt } = readBackup(bytes);
  return { ...planMerge(getState(), dataset), exportedAt };
};

export const pickFreeEditionFile = () => async (dispatch, getState, services) => {
  const bytes = await dispatch(pickFileBytes(MAX_BACKUP_MEGABYTES));
  if (!bytes) return null;
  const state = getState();
  const changes = buildFreeEditionChanges(
    readFreeEdition(bytes),
    selectTables(state),
    selectScoreIndex(state),
    createWriteContext(services),
  );
  return planMerge(state, changes);
};

export const applyMergePlan = ({ dataset, diff }, successKey) =>
  replaceDataset({ dataset, successKey, keepsCopy: diff.totals.changed + diff.totals.removed > 0 });

/** Saves form `values` that duplicate another row, and joins the two as a sync would. */
export const mergeFormWithDuplicate = (tableName, values) => (dispatch, getState, services) => {
  const changes = buildFormChanges(
    tableName,
    values,
    selectTables(getState()),
    createWriteContext(services),
  );
  const dataset = mergeDatasets(selectDataset(getState()), changes);
  return dispatch(replaceDataset({ dataset, keepsCopy: true, successKey: 'notices.merged' }));
};
