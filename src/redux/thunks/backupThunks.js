import {
  formatBackup,
  INITIAL_DATASET,
  MAX_BACKUP_MEGABYTES,
  mergeDatasets,
  readBackup,
  UserFacingError,
} from '../../domain';
import { backupRestored } from '../actions';
import { noticeShown } from '../NoticeSlice';
import { selectDataset, selectHasUserData, selectRowCounts } from '../selectors/tableSelectors';
import { selectSettings, settingsChanged } from '../SettingsSlice';
import { selectLoadStatus } from '../StorageSlice';
import { pickFileBytes, throwUnreadableFileError } from './pickFileBytes';
import { writeAndShareFile } from './sharingThunks';

const BACKUP_FILE_TITLE = 'Chalkbook backup';
// More than one, so that trying a second wrong file does not destroy the original data.
const MAX_RESTORE_POINTS = 3;

const formatCurrentBackup = (state, now) =>
  formatBackup(selectDataset(state), selectSettings(state), now);

export const shareBackup = () => async (dispatch, getState) => {
  const now = Date.now();
  const text = formatCurrentBackup(getState(), now);
  const hasOpened = await dispatch(writeAndShareFile(BACKUP_FILE_TITLE, 'json', text));
  if (hasOpened) dispatch(settingsChanged({ lastBackupAt: now }));
};

/** Merging into a fresh install adds any missing built-in row and repairs the file's own rows. */
function prepareRestore(bytes) {
  const backup = readBackup(bytes);
  return { ...backup, dataset: mergeDatasets(INITIAL_DATASET, backup.dataset) };
}

/** Resolves to the backup to pass to restoreBackup, or to null if the user cancels. */
export const pickBackupToRestore = () => async (dispatch) => {
  const bytes = await dispatch(pickFileBytes(MAX_BACKUP_MEGABYTES));
  return bytes && prepareRestore(bytes);
};

export const readRestorePoint =
  ({ fileName }) =>
  async (_dispatch, _getState, { files }) =>
    prepareRestore(await files.readDocument(fileName).catch(throwUnreadableFileError));

async function writeRestorePoint(state, { files, crypto }) {
  const fileName = `restore-point-${crypto.createId()}.json`;
  const createdAt = Date.now();
  try {
    await files.writeDocument(fileName, formatCurrentBackup(state, createdAt));
  } catch {
    await files.deleteDocument(fileName);
    throw new UserFacingError('errors.saveFailed');
  }
  return { fileName, createdAt, rowCounts: selectRowCounts(state) };
}

export const restoreBackup =
  ({ dataset, preferences }) =>
  async (dispatch, getState, services) => {
    const { crypto, files, storageEngine } = services;
    const state = getState();
    const newPoints = selectHasUserData(state) ? [await writeRestorePoint(state, services)] : [];
    const allPoints = [...newPoints, ...selectSettings(state).restorePoints];
    const restorePoints = allPoints.slice(0, MAX_RESTORE_POINTS);

    if (selectLoadStatus(state) === 'failed') storageEngine.startNamespace(crypto.createId());
    dispatch(backupRestored({ dataset, preferences, restorePoints }));
    if (!(await storageEngine.waitForWrites())) return;

    dispatch(noticeShown({ messageKey: 'notices.restored' }));
    for (const { fileName } of allPoints.slice(MAX_RESTORE_POINTS))
      await files.deleteDocument(fileName);
  };
