import {
  addPlaceholderRows,
  EMPTY_DATASET,
  getToday,
  indexDataset,
  mergeDatasets,
} from '../../domain';
import { selectDataset } from '../selectors/tableSelectors';
import { replaceData } from './replaceData';

/** After a failed load, opens the app with the documents that could be read. */
export const continueWithReadableData =
  () =>
  async (dispatch, getState, { restorePoints }) => {
    const dataset = mergeDatasets(
      EMPTY_DATASET,
      addPlaceholderRows(selectDataset(getState()), getToday()),
    );
    // It may be the only copy of what is unreadable, so the daily refresh must not replace it.
    const automaticPoint = (await restorePoints.listPoints()).find(
      ({ reason }) => reason === 'automatic',
    );
    if (automaticPoint) {
      await restorePoints.changeReason(automaticPoint, 'recovery').catch(() => {});
    }
    await dispatch(replaceData({ data: indexDataset(dataset) }));
  };
