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
import { selectDataset, selectHasUserData } from '../selectors/tableSelectors';
import { selectSettings, settingsChanged } from '../SettingsSlice';
import { selectLoadStatus } from '../StorageSlice';
import { pickFileBytes, throwUnreadableFileError } from './pickFileBytes';
import { writeAndShareFile } from './sharingThunks';

const BACKUP_FILE_TITLE = 'Chalkbook backup';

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
  () =>
  async (_dispatch, getState, { files }) => {
    const { fileName } = selectSettings(getState()).restorePoint;
    return prepareRestore(await files.readDocument(fileName).catch(throwUnreadableFileError));
  };

// The name is unique so that the previous restore point survives until this restore is stored.
async function writeRestorePoint(state, { files, crypto }) {
  const restorePoint = {
    fileName: `restore-point-${crypto.createId()}.json`,
    createdAt: Date.now(),
  };
  try {
    await files.writeDocument(
      restorePoint.fileName,
      formatCurrentBackup(state, restorePoint.createdAt),
    );
  } catch {
    await files.deleteDocument(restorePoint.fileName);
    throw new UserFacingError('errors.saveFailed');
  }
  return restorePoint;
}

export const restoreBackup =
  ({ dataset, preferences }) =>
  async (dispatch, getState, services) => {
    const { crypto, files, storageEngine } = services;
    const state = getState();
    const previousPoint = selectSettings(state).restorePoint;
    const restorePoint = selectHasUserData(state)
      ? await writeRestorePoint(state, services)
      : previousPoint;

    if (selectLoadStatus(state) === 'failed') storageEngine.startNamespace(crypto.createId());
    dispatch(backupRestored({ dataset, preferences, restorePoint }));
    if (!(await storageEngine.waitForWrites())) return;

    dispatch(noticeShown({ messageKey: 'notices.restored' }));
    if (previousPoint && previousPoint !== restorePoint)
      await files.deleteDocument(previousPoint.fileName);
  };
