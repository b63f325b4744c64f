import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { getOfficialRanks, listEarlierEntries, matchesFields } from '../../domain';
import {
  draftsDiscarded,
  saveEntryDrafts,
  selectEntry,
  selectEntryDrafts,
  selectGymnastHistory,
  selectMeet,
  selectShowsRanks,
  selectUnsavedDrafts,
} from '../../redux';

/** The data of one gymnast's score sheet, and its unsaved correction of team and level. */
export default function useScoreSheet({ meetId, gymnastId }) {
  const store = useStore();
  const dispatch = useDispatch();
  const meet = useSelector((state) => selectMeet(state, meetId));
  const entry = useSelector((state) => selectEntry(state, meetId, gymnastId));
  const history = useSelector((state) => selectGymnastHistory(state, gymnastId));
  const prefersRanks = useSelector(selectShowsRanks);
  const hasRanks = useSelector((state) => {
    const ranks = {
      ...getOfficialRanks(entry),
      ...selectEntryDrafts(state, meetId, gymnastId).ranks,
    };
    return Object.keys(ranks).length > 0;
  });

  // Keyed by gymnast, so that "Save & next" does not carry a correction over.
  const [corrections, setCorrections] = useState({});
  const correction = corrections[gymnastId];
  const affiliation = correction ?? { teamId: entry.teamId, levelId: entry.levelId };

  // Reads the store, because it is called after a save and before the next render.
  function hasUnsavedChanges() {
    const state = store.getState();
    const isCorrectionSaved =
      !correction || matchesFields(selectEntry(state, meetId, gymnastId), correction);
    return !isCorrectionSaved || selectUnsavedDrafts(state, meetId, gymnastId).length > 0;
  }

  return {
    meet,
    entry,
    affiliation,
    earlierEntries: listEarlierEntries(history, meet, affiliation.levelId),
    hasRanks,
    showsRanks: prefersRanks || hasRanks,
    setAffiliation: (value) => setCorrections({ [gymnastId]: value }),
    saveScores: () => dispatch(saveEntryDrafts(meetId, gymnastId, correction)),
    discardDrafts: () => dispatch(draftsDiscarded({ meetId, gymnastId })),
    hasUnsavedChanges,
  };
}
