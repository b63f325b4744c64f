import { countUserRows, getToday, indexDataset, UserFacingError } from '../../domain';
import { dataReplaced } from '../actions';
import { noticeDismissed, noticeShown } from '../NoticeSlice';
import { selectReadableDataset } from '../selectors/recoverySelectors';
import { selectRowCounts } from '../selectors/tableSelectors';
import { selectSettings } from '../SettingsSlice';
import { selectLoadDamage, selectLoadStatus } from '../StorageSlice';

/**
 * Replaces all rows with `data`, whole or not at all: the current data first becomes a restore point
 * for `reason`, and the store changes only once `data` is written. Shows `notice` afterwards, or
 * throws a UserFacingError. After a failed load, `reason` is omitted if `data` is the readable data.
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

    async function writeAfterFailedLoad() {
      await restorePoints.preserveAutomaticPoint();
      if (!reason || !selectLoadDamage(getState()).hasReadableData) return writeData();
      const dataset = selectReadableDataset(getState(), getToday());
      const state = { ...indexDataset(dataset), settings: selectSettings(getState()) };
      return restorePoints.createPoint(
        { reason, rowCounts: countUserRows(dataset), state },
        writeData,
      );
    }

    // An Undo during the write would be overwritten by `data`.
    dispatch(noticeDismissed());
    try {
      await (selectLoadStatus(getState()) === 'failed'
        ? writeAfterFailedLoad()
        : writeWithRestorePoint());
    } catch {
      throw new UserFacingError('errors.saveFailed');
    }
    if (notice) dispatch(noticeShown(notice));
  };
