import { createSlice } from '@reduxjs/toolkit';
import {
  buildObject,
  DEFAULT_CALCULATOR_SETUP,
  DRAFT_KINDS,
  getEntryKey,
  NO_DRAFTS,
} from '../domain';
import { dataReplaced } from './actions';

/*
 * byEntry           { [entryKey]: { meetId, gymnastId, ...EntryDrafts } }
 * calculatorSetups  { [meetId]: { mode, judgeCount } }
 * showsRanks        Score Entry shows the fields for official ranks
 * editCount         grows with every keystroke
 *
 * What was typed on this device and is not stored as rows yet. It is persisted, and is in no backup.
 * Each field subscribes to its own draft, so a keystroke re-renders no list. The drafts of a deleted
 * row stay, hidden by the selectors, in case the deletion is undone.
 *
 * A draft record is `{ meetId, gymnastId, kind, columnId, draft }`.
 */
const initialState = { byEntry: {}, calculatorSetups: {}, showsRanks: false, editCount: 0 };

function setDraft(byEntry, { meetId, gymnastId, kind, columnId, draft }) {
  const entryKey = getEntryKey({ meetId, gymnastId });
  byEntry[entryKey] ??= { meetId, gymnastId, ...buildObject(DRAFT_KINDS, () => ({})) };
  byEntry[entryKey][kind][columnId] = draft;
}

/** Flattens a value of `byEntry` into draft records. */
export const listDraftRecords = ({ meetId, gymnastId, ...drafts }) =>
  DRAFT_KINDS.flatMap((kind) =>
    Object.entries(drafts[kind]).map(([columnId, draft]) => ({
      meetId,
      gymnastId,
      kind,
      columnId,
      draft,
    })),
  );

/** A merge can join the meet, gymnast or event of a draft into a row with another id. */
function redirectDrafts(byEntry, tables) {
  const resolveId = (tableName, id) => tables[tableName][id]?.mergedInto ?? id;
  const result = {};
  for (const record of Object.values(byEntry).flatMap(listDraftRecords)) {
    setDraft(result, {
      ...record,
      meetId: resolveId('meets', record.meetId),
      gymnastId: resolveId('gymnasts', record.gymnastId),
      columnId: resolveId('events', record.columnId),
    });
  }
  return result;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftEdited(state, { payload: record }) {
      setDraft(state.byEntry, record);
      state.editCount += 1;
    },
    draftFinalized(state, { payload: { meetId, gymnastId, eventId } }) {
      const draft = state.byEntry[getEntryKey({ meetId, gymnastId })]?.scores[eventId];
      if (draft) draft.isFinal = true;
    },
    /** Without `kinds` it discards every kind, and without `columnId` every column. */
    draftsDiscarded(state, { payload: { meetId, gymnastId, kinds = DRAFT_KINDS, columnId } }) {
      const entryKey = getEntryKey({ meetId, gymnastId });
      const drafts = state.byEntry[entryKey];
      if (!drafts) return;
      for (const kind of kinds) {
        if (columnId) delete drafts[kind][columnId];
        else drafts[kind] = {};
      }
      if (listDraftRecords(drafts).length === 0) delete state.byEntry[entryKey];
    },
    calculatorSetupChanged(state, { payload: { meetId, mode, judgeCount } }) {
      state.calculatorSetups[meetId] = { mode, judgeCount };
    },
    rankFieldsToggled(state) {
      state.showsRanks = !state.showsRanks;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(dataReplaced, (state, { payload: { tables } }) => {
      if (Object.keys(state.byEntry).length > 0) {
        state.byEntry = redirectDrafts(state.byEntry, tables);
      }
    }),
});

export const {
  calculatorSetupChanged,
  draftEdited,
  draftFinalized,
  draftsDiscarded,
  rankFieldsToggled,
} = draftsSlice.actions;

export const selectDraftsByEntry = (state) => state.drafts.byEntry;
export const selectDraftEditCount = (state) => state.drafts.editCount;
export const selectShowsRanks = (state) => state.drafts.showsRanks;

export const selectEntryDrafts = (state, meetId, gymnastId) =>
  state.drafts.byEntry[getEntryKey({ meetId, gymnastId })] ?? NO_DRAFTS;

export const selectCalculatorSetup = (state, meetId) =>
  state.drafts.calculatorSetups[meetId] ?? DEFAULT_CALCULATOR_SETUP;
