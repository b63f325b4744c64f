import {
  countUserRows,
  getMinutesBetween,
  pickPreferences,
  readBackup,
  toDataset,
} from '../../domain';
import { MAX_POINT_COUNTS } from '../persistence/restorePointStore';
import { decodeState } from '../persistence/stateDecoder';
import { selectHasUserData, selectRowCounts } from '../selectors/tableSelectors';
import { selectSettings } from '../SettingsSlice';
import { throwUnreadableFileError } from './pickFile';

const AUTOMATIC_INTERVAL_MINUTES = 24 * 60;

// Version 1 wrote each restore point as a backup file, and described it in the settings.
const BACKUP_POINT_PREFIX = 'restore-point-';

const readBackupPoint = async (files, fileName) =>
  readBackup(await files.readDocument(fileName).catch(throwUnreadableFileError));

/** The file itself is read only if the settings are lost. Resolves to null if it is unreadable. */
async function describeBackupPoint(files, fileName, settings) {
  const point =
    settings.restorePoints.find((candidate) => candidate.fileName === fileName) ??
    (await readBackupPoint(files, fileName).then(
      ({ dataset, exportedAt }) => ({
        fileName,
        createdAt: exportedAt,
        rowCounts: countUserRows(dataset),
      }),
      () => null,
    ));
  return point && { ...point, reason: 'version1' };
}

const listBackupPointNames = async (files) =>
  (await files.listDocuments()).filter((name) => name.startsWith(BACKUP_POINT_PREFIX));

/** Resolves to `[{ fileName, reason, createdAt, rowCounts }]`, newest first. */
export const listRestorePoints =
  () =>
  async (_dispatch, getState, { files, restorePoints }) => {
    const points = await restorePoints.listPoints();
    for (const fileName of await listBackupPointNames(files)) {
      points.push(await describeBackupPoint(files, fileName, selectSettings(getState())));
    }
    return points.filter(Boolean).sort((left, right) => right.createdAt - left.createdAt);
  };

/** Resolves to the backup to pass to restoreBackup. */
export const readRestorePoint =
  (point) =>
  async (_dispatch, _getState, { files, restorePoints }) => {
    if (!point.revisions) return readBackupPoint(files, point.fileName);
    const { state, damagedNames } = decodeState(
      await restorePoints.readPoint(point).catch(throwUnreadableFileError),
    );
    if (damagedNames.length > 0) throwUnreadableFileError();
    return {
      dataset: toDataset(state),
      preferences: pickPreferences(state.settings),
      exportedAt: point.createdAt,
    };
  };

/** Replaces the automatic restore point if it is a day old. A failure waits for the next call. */
export const refreshAutomaticPoint =
  () =>
  async (_dispatch, getState, { files, restorePoints, storageEngine }) => {
    if (!(await storageEngine.waitForWrites())) return;
    const points = await restorePoints.listPoints();
    const isRecent = ({ reason, createdAt }) =>
      reason === 'automatic' &&
      getMinutesBetween(createdAt, Date.now()) < AUTOMATIC_INTERVAL_MINUTES;
    if (points.some(isRecent) || !selectHasUserData(getState())) return;
    await restorePoints
      .createPoint({ reason: 'automatic', rowCounts: selectRowCounts(getState()) })
      .catch(() => {});

    // The points of version 1 are large, and last until as many restores have been made since.
    if (points.filter(({ reason }) => reason === 'restore').length < MAX_POINT_COUNTS.restore) {
      return;
    }
    for (const fileName of await listBackupPointNames(files)) await files.deleteDocument(fileName);
  };
