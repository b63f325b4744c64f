import { noticeShown } from '../NoticeSlice';

/** Shows `notice` only after all changes so far are stored. A failed write shows its own banner. */
export const showNoticeWhenStored =
  (notice) =>
  async (dispatch, _getState, { storageEngine }) => {
    if (await storageEngine.waitForWrites()) dispatch(noticeShown(notice));
  };
