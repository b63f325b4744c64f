import { rebuildScoreIndex, upsertScores } from '../domain';
import { datasetReplaced, rowsChanged } from './actions';

/*
 * { [meetId]: { [gymnastId]: Score[] } }
 *
 * Score is { id, meetId, gymnastId, eventId, teamId, levelId, value, updatedAt, deleted }, with
 * `value` in thousandths. A save replaces one meet's object, and only that meet is written.
 */

// A plain reducer, because createSlice would deep-freeze every loaded score on the first save.
function reduceScores(state = {}, action) {
  if (rowsChanged.match(action) && action.payload.scores?.length > 0) {
    return upsertScores(state, action.payload.scores);
  }
  if (datasetReplaced.match(action)) return rebuildScoreIndex(state, action.payload.dataset.scores);
  return state;
}

export const scoresSlice = { reducerPath: 'scores', reducer: reduceScores };
