import { INITIAL_DATASET, MAX_BACKUP_MEGABYTES, mergeDatasets, readBackup } from '../../domain';
import { selectHasUserData } from '../selectors/tableSelectors';
import { settingsChanged } from '../SettingsSlice';
import { selectLoadStatus } from '../StorageSlice';
import { pickFileBytes, throwUnreadableFileError } from './pickFileBytes';
import { formatCurrentBackup, replaceDataset } from './replaceDataset';
import { writeAndShareFile } from './sharingThunks';

const BACKUP_FILE_TITLE = 'Chalkbook backup';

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

export const restoreBackup =
  ({ dataset, preferences }) =>
  (dispatch, getState, { crypto, storageEngine }) => {
    if (selectLoadStatus(getState()) === 'failed') storageEngine.startNamespace(crypto.createId());
    const keepsCopy = selectHasUserData(getState());
    return dispatch(
      replaceDataset({ dataset, preferences, keepsCopy, successKey: 'notices.restored' }),
    );
  };
