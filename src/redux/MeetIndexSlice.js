import { updateMeetIndex } from '../domain';
import { dataReplaced, rowsChanged } from './actions';

/*
 * { [meetId]: { [tableName]: { [ownerId]: row[] } } }
 *
 * The scores, entries, routines and other rows of each meet. A save replaces one meet's object, and
 * only what differs in it is written.
 */

// A plain reducer, because createSlice would deep-freeze every loaded score on the first save.
function reduceMeetIndex(state = {}, action) {
  if (rowsChanged.match(action)) return updateMeetIndex(state, action.payload);
  return dataReplaced.match(action) ? action.payload.meetIndex : state;
}

export const meetIndexSlice = { reducerPath: 'meetIndex', reducer: reduceMeetIndex };
