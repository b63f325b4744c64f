import { formatBackup, UserFacingError } from '../../domain';
import { datasetReplaced } from '../actions';
import { noticeShown } from '../NoticeSlice';
import { selectDataset, selectRowCounts } from '../selectors/tableSelectors';
import { selectSettings } from '../SettingsSlice';

// More than one, so that trying a second wrong file does not destroy the original data.
const MAX_RESTORE_POINTS = 3;

export const formatCurrentBackup = (state, now) =>
  formatBackup(selectDataset(state), selectSettings(state), now);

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

/**
 * Replaces all rows with `dataset`, and shows `successKey` once that is stored. If `keepsCopy`, the
 * current data first becomes a restore point, and nothing changes unless that succeeds.
 */
export const replaceDataset =
  ({ dataset, preferences, keepsCopy, successKey }) =>
  async (dispatch, getState, services) => {
    const newPoints = keepsCopy ? [await writeRestorePoint(getState(), services)] : [];
    const allPoints = [...newPoints, ...selectSettings(getState()).restorePoints];

    dispatch(
      datasetReplaced({
        dataset,
        preferences,
        restorePoints: allPoints.slice(0, MAX_RESTORE_POINTS),
      }),
    );
    if (!(await services.storageEngine.waitForWrites())) return;

    dispatch(noticeShown({ messageKey: successKey }));
    for (const { fileName } of allPoints.slice(MAX_RESTORE_POINTS)) {
      await services.files.deleteDocument(fileName);
    }
  };
