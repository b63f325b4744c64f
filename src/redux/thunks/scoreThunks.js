import { parseValidDrafts } from '../../domain';
import { selectDrafts, selectGymnastDrafts } from '../DraftsSlice';
import { editEntry } from './entryThunks';

/** Saves the valid drafts of one gymnast, and `fields` of her entry. Invalid drafts stay unsaved. */
export const saveGymnastDrafts = (meetId, gymnastId, fields) => (dispatch, getState) => {
  const values = parseValidDrafts(selectGymnastDrafts(getState(), gymnastId));
  dispatch(editEntry(meetId, gymnastId, { values, fields }));
};

export const saveAllDrafts = (meetId) => (dispatch, getState) => {
  for (const gymnastId of Object.keys(selectDrafts(getState()))) {
    dispatch(saveGymnastDrafts(meetId, gymnastId));
  }
};
