import { getToday, indexDataset } from '../../domain';
import { selectReadableDataset } from '../selectors/recoverySelectors';
import { replaceData } from './replaceData';

/** After a failed load, opens the app with the documents that could be read. */
export const continueWithReadableData = () => (dispatch, getState) =>
  dispatch(replaceData({ data: indexDataset(selectReadableDataset(getState(), getToday())) }));
