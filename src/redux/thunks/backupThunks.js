import {
  assertTextSize,
  createTextFile,
  extractMeet,
  formatBackup,
  formatFileTimestamp,
  formatMeetFile,
  indexDataset,
  INITIAL_DATASET,
  MAX_BACKUP_MEGABYTES,
  mergeDatasets,
  readBackup,
  reuseEqualData,
  stampRestoredRows,
  UserFacingError,
} from '../../domain';
import { dataExported } from '../actions';
import { noticeShown } from '../NoticeSlice';
import { selectMeetSheet } from '../selectors/meetSelectors';
import { selectData, selectDataset } from '../selectors/tableSelectors';
import { selectSettings, settingsChanged } from '../SettingsSlice';
import { createWriteContext } from './commitChanges';
import { pickAndProcessFile } from './pickFile';
import { replaceData } from './replaceData';
import { writeAndShareFile } from './sharingThunks';

const BACKUP_FILE_TITLE = 'Chalkbook backup';

/** Returns the text of a backup, or throws a UserFacingError if Restore would refuse its size. */
const exportBackupText = () => (dispatch, getState) => {
  dispatch(dataExported());
  const text = formatBackup(selectData(getState()), selectSettings(getState()), Date.now());
  assertTextSize(text, MAX_BACKUP_MEGABYTES);
  return text;
};

export const shareBackup = () => async (dispatch) => {
  const hasOpened = await dispatch(
    writeAndShareFile(BACKUP_FILE_TITLE, 'json', dispatch(exportBackupText())),
  );
  if (hasOpened) dispatch(settingsChanged({ lastBackupAt: Date.now() }));
};

export const saveBackupToDirectory =
  () =>
  async (dispatch, _getState, { files }) => {
    const now = Date.now();
    const { name, mimeType, text } = createTextFile({
      title: BACKUP_FILE_TITLE,
      date: formatFileTimestamp(now),
      extension: 'json',
      text: dispatch(exportBackupText()),
    });
    const isSaved = await files.saveToDirectory(name, mimeType, text).catch(() => {
      throw new UserFacingError('errors.saveFailed');
    });
    if (!isSaved) return;
    dispatch(settingsChanged({ lastBackupSavedAt: now }));
    dispatch(noticeShown({ messageKey: 'backup.saved' }));
  };

export const shareMeetFile = (meetId) => (dispatch, getState) => {
  dispatch(dataExported());
  const sheet = selectMeetSheet(getState(), meetId);
  const text = formatMeetFile(extractMeet(sheet, selectData(getState())), Date.now());
  return dispatch(writeAndShareFile(sheet.meet.name, 'json', text));
};

/** Resolves to the backup to pass to restoreBackup, or to null if the user cancels. */
export const pickBackupToRestore = ({ reportStep } = {}) =>
  pickAndProcessFile({ checking: readBackup }, reportStep);

export const restoreBackup =
  ({ dataset, preferences }) =>
  (dispatch, getState, services) => {
    // Merging into a fresh install adds any missing built-in row and repairs the file's own rows.
    const restoredDataset = stampRestoredRows(
      mergeDatasets(INITIAL_DATASET, dataset),
      selectDataset(getState()),
      createWriteContext(services),
    );
    const data = reuseEqualData(selectData(getState()), indexDataset(restoredDataset));
    return dispatch(
      replaceData({
        data,
        preferences,
        reason: 'restore',
        notice: { messageKey: 'notices.restored' },
      }),
    );
  };
