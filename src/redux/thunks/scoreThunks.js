import { buildScoreChanges, parseValidDrafts } from '../../domain';
import { selectDrafts, selectGymnastDrafts } from '../DraftsSlice';
import { selectGymnast } from '../selectors/historySelectors';
import { selectGymnastScores, selectMeet } from '../selectors/meetSelectors';
import { commitChanges } from './commitChanges';

/** See buildScoreChanges for `values` and `affiliation`. */
export const saveScores = (meetId, gymnastId, { values = {}, affiliation }) =>
  commitChanges((state, context) => {
    const meet = selectMeet(state, meetId);
    const gymnast = selectGymnast(state, gymnastId);
    const scores = selectGymnastScores(state, meetId, gymnastId);
    return buildScoreChanges({ meet, gymnast, scores, values, affiliation }, context);
  });

/** Saves the valid drafts of one gymnast. Invalid ones stay in their fields. */
export const saveGymnastDrafts = (meetId, gymnastId, affiliation) => (dispatch, getState) => {
  const values = parseValidDrafts(selectGymnastDrafts(getState(), gymnastId));
  dispatch(saveScores(meetId, gymnastId, { values, affiliation }));
};

export const saveAllDrafts = (meetId) => (dispatch, getState) => {
  for (const gymnastId of Object.keys(selectDrafts(getState()))) {
    dispatch(saveGymnastDrafts(meetId, gymnastId));
  }
};
