import { UserFacingError } from '../../domain';
import { dataReplaced } from '../actions';
import { noticeShown } from '../NoticeSlice';
import { selectRowCounts } from '../selectors/tableSelectors';
import { selectSettings } from '../SettingsSlice';
import { selectLoadStatus } from '../StorageSlice';

/**
 * Replaces all rows with `data`, whole or not at all: the current data first becomes a restore point
 * for `reason`, and the store changes only once `data` is written. Shows `notice` afterwards, or
 * throws a UserFacingError.
 */
export const replaceData =
  ({ data, preferences, reason, notice }) =>
  async (dispatch, getState, { storageEngine, restorePoints }) => {
    const writeData = () =>
      storageEngine.writeAhead(
        () => ({
          ...getState(),
          ...data,
          ...(preferences && { settings: { ...selectSettings(getState()), ...preferences } }),
        }),
        () => dispatch(dataReplaced({ ...data, preferences })),
      );

    async function writeWithRestorePoint() {
      if (!(await storageEngine.waitForWrites())) {
        throw new Error('Earlier changes are not stored.');
      }
      await restorePoints.createPoint(
        { reason, rowCounts: selectRowCounts(getState()) },
        writeData,
      );
    }

    try {
      // After a failed load the old keys stay untouched, so they need no copy.
      await (selectLoadStatus(getState()) === 'failed' ? writeData() : writeWithRestorePoint());
    } catch {
      throw new UserFacingError('errors.saveFailed');
    }
    if (notice) dispatch(noticeShown(notice));
  };
