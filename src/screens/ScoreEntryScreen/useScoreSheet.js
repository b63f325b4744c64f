import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { listEarlierEntries, matchesFields } from '../../domain';
import {
  saveGymnastDrafts,
  selectEntry,
  selectGymnastHistory,
  selectHasUnsavedDrafts,
  selectMeet,
} from '../../redux';

/** The data of one gymnast's score sheet, and its unsaved correction of team and level. */
export default function useScoreSheet({ meetId, gymnastId }) {
  const store = useStore();
  const dispatch = useDispatch();
  const meet = useSelector((state) => selectMeet(state, meetId));
  const entry = useSelector((state) => selectEntry(state, meetId, gymnastId));
  const history = useSelector((state) => selectGymnastHistory(state, gymnastId));

  // Keyed by gymnast, so that "Save & next" does not carry a correction over.
  const [corrections, setCorrections] = useState({});
  const correction = corrections[gymnastId];
  const affiliation = correction ?? { teamId: entry.teamId, levelId: entry.levelId };

  // Reads the store, because it is called after a save and before the next render.
  function hasUnsavedChanges() {
    const state = store.getState();
    const isCorrectionSaved =
      !correction || matchesFields(selectEntry(state, meetId, gymnastId), correction);
    return !isCorrectionSaved || selectHasUnsavedDrafts(state, meetId, gymnastId);
  }

  return {
    meet,
    gymnast: entry.gymnast,
    events: entry.routines.map((routine) => routine.event),
    affiliation,
    earlierEntries: listEarlierEntries(history, meet, affiliation.levelId),
    setAffiliation: (value) => setCorrections({ [gymnastId]: value }),
    saveScores: () => dispatch(saveGymnastDrafts(meetId, gymnastId, correction)),
    hasUnsavedChanges,
  };
}
