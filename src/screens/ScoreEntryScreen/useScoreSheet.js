import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import {
  getAffiliation,
  getScoreValues,
  isOnScoreSheet,
  listEarlierEntries,
  matchesFields,
} from '../../domain';
import {
  saveGymnastDrafts,
  selectEvents,
  selectGymnast,
  selectGymnastHistory,
  selectGymnastScores,
  selectHasUnsavedDrafts,
  selectMeet,
} from '../../redux';

/**
 * The data of one gymnast's score sheet, and its unsaved correction of team and level. `teamId` is
 * set for a late entry who competes for a team other than her own.
 */
export default function useScoreSheet({ meetId, gymnastId, teamId }) {
  const store = useStore();
  const dispatch = useDispatch();
  const meet = useSelector((state) => selectMeet(state, meetId));
  const gymnast = useSelector((state) => selectGymnast(state, gymnastId));
  const selectScores = (state) => selectGymnastScores(state, meetId, gymnastId);
  const scores = useSelector(selectScores);
  const history = useSelector((state) => selectGymnastHistory(state, gymnastId));
  const storedValues = getScoreValues(scores);
  const events = useSelector(selectEvents).filter((event) =>
    isOnScoreSheet(event, gymnast.gender, storedValues),
  );

  // Keyed by gymnast, so that "Save & next" does not carry a correction over.
  const [corrections, setCorrections] = useState(
    teamId ? { [gymnastId]: { teamId, levelId: gymnast.levelId } } : {},
  );
  const correction = corrections[gymnastId];
  const affiliation = correction ?? getAffiliation(gymnast, scores);

  // Reads the store, because it is called after a save and before the next render.
  function hasUnsavedChanges() {
    const state = store.getState();
    const isCorrectionSaved =
      !correction ||
      selectScores(state).every((score) => score.deleted || matchesFields(score, correction));
    return !isCorrectionSaved || selectHasUnsavedDrafts(state, meetId, gymnastId);
  }

  return {
    meet,
    gymnast,
    events,
    affiliation,
    earlierEntries: listEarlierEntries(history, meet, affiliation.levelId),
    setAffiliation: (value) => setCorrections({ [gymnastId]: value }),
    saveScores: () => dispatch(saveGymnastDrafts(meetId, gymnastId, correction)),
    hasUnsavedChanges,
  };
}
