import areEqual from 'fast-deep-equal';
import { weakMapMemoize } from 'reselect';
import { ALL_AROUND, formatRank, parseRank, parseScore, replaceEntryValues } from '../scoring';
import { findOfficialRank } from './fieldState';

/**
 * What was typed for one entry and is not stored yet.
 *
 * @typedef {object} EntryDrafts
 * @property {Record<string, ScoreDraft>} scores By event id.
 * @property {Record<string, { text: string }>} ranks By event id or ALL_AROUND.
 * @property {Record<string, CalculatorForm>} calculations By event id.
 *
 * @typedef {object} ScoreDraft
 * @property {string} text
 * @property {boolean} [isFinal] The user has left the field.
 * @property {boolean} [isByEvent] It was typed in Score by event.
 * @property {object} [calculation] The calculator's inputs, if `text` is their result.
 */

export const NO_DRAFTS = { scores: {}, ranks: {}, calculations: {} };
export const DRAFT_KINDS = Object.keys(NO_DRAFTS);

export const isInvalidDraft = (draft) => Boolean(draft && parseScore(draft.text).errorKey);

const applyRankDraft = (draft, storedRank) => (draft ? parseRank(draft.text) : storedRank);

/** `entry` as it would be with `drafts` stored. A blank or invalid draft counts as no score. */
export const applyDrafts = weakMapMemoize((entry, drafts) => {
  if (drafts === NO_DRAFTS) return entry;

  const values = {};
  const routines = entry.routines.map((routine) => {
    const eventId = routine.event.id;
    const draft = drafts.scores[eventId];
    const { value } = draft ? parseScore(draft.text) : routine;
    if (value !== null) values[eventId] = value;
    return {
      ...routine,
      calculation: (draft ?? routine).calculation,
      officialRank: applyRankDraft(drafts.ranks[eventId], routine.officialRank),
    };
  });
  const officialRank = applyRankDraft(drafts.ranks[ALL_AROUND], entry.officialRank);
  const isAbsent = entry.isAbsent && Object.keys(values).length === 0;
  return replaceEntryValues({ ...entry, routines, officialRank, isAbsent }, values);
});

const differsFromRoutine = (draft, routine) =>
  isInvalidDraft(draft) ||
  parseScore(draft.text).value !== routine.value ||
  !areEqual(draft.calculation, routine.calculation);

/**
 * Returns `{ kind, columnId, draft }` for each of `drafts` that differs from the stored `entry`.
 * Drafts on an event that has left her score sheet are omitted.
 */
export function listUnsavedDrafts(entry, drafts) {
  const unsavedDrafts = [];
  function addDraft(kind, columnId, isUnsaved) {
    const draft = drafts[kind][columnId];
    if (draft && isUnsaved(draft)) unsavedDrafts.push({ kind, columnId, draft });
  }
  const addRankDraft = (columnId) =>
    addDraft(
      'ranks',
      columnId,
      ({ text }) => text !== formatRank(findOfficialRank(entry, columnId)),
    );

  for (const routine of entry.routines) {
    const eventId = routine.event.id;
    addDraft('scores', eventId, (draft) => differsFromRoutine(draft, routine));
    addDraft('calculations', eventId, (form) => Object.values(form.texts).some(Boolean));
    addRankDraft(eventId);
  }
  addRankDraft(ALL_AROUND);
  return unsavedDrafts;
}

/** The EntryEdit that stores valid `drafts`. A typed score drops the stored calculation. */
export function buildDraftEdit(entry, drafts) {
  const edit = { values: {}, scoreFields: {} };
  const getRankFields = (columnId) =>
    drafts.ranks[columnId] && { officialRank: parseRank(drafts.ranks[columnId].text) ?? null };

  for (const { event } of entry.routines) {
    const draft = drafts.scores[event.id];
    if (draft) edit.values[event.id] = parseScore(draft.text).value;
    edit.scoreFields[event.id] = {
      ...(draft && { calculation: draft.calculation ?? null }),
      ...getRankFields(event.id),
    };
  }
  return { ...edit, fields: getRankFields(ALL_AROUND) };
}
