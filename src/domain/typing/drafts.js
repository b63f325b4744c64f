import { THOUSANDTHS_PER_POINT } from '../points';
import { isNumberedLevel } from '../rows';
import { formatScore, isScorePrefix, parseScore } from '../scoring';

// A draft is `{ text, isFinal, previousValue }`: the text typed into a score field, whether the
// user has left it, and the value it had before. `drafts` is { [eventId]: draft } for one gymnast.

const PERFECT_TEN = 10 * THOUSANDTHS_PER_POINT;

/** Returns what a field displays: `{ text, value, replacedValue?, isShorthand?, errorKey? }`. */
export function getFieldState(draft, storedValue = null) {
  if (!draft) return { text: formatScore(storedValue, ''), value: storedValue };

  const { value, isShorthand, errorKey } = parseScore(draft.text);
  if (errorKey) {
    const isErrorVisible = draft.isFinal || !isScorePrefix(draft.text);
    return { text: draft.text, value, errorKey: isErrorVisible ? errorKey : undefined };
  }
  const replacedValue = draft.previousValue === value ? null : draft.previousValue;
  if (draft.isFinal) return { text: formatScore(value, ''), value, replacedValue };
  return { text: draft.text, value, replacedValue, isShorthand };
}

export const isInvalidDraft = (draft) => Boolean(draft && parseScore(draft.text).errorKey);

/** Returns `{ [eventId]: value }` for the valid drafts. A null value clears the score. */
export const parseValidDrafts = (drafts = {}) =>
  Object.fromEntries(
    Object.entries(drafts)
      .filter(([, draft]) => !isInvalidDraft(draft))
      .map(([eventId, draft]) => [eventId, parseScore(draft.text).value]),
  );

/** Overlays `drafts` on `storedValues`. A blank or invalid draft counts as no score. */
export function applyDrafts(storedValues, drafts) {
  if (!drafts) return storedValues;
  const values = { ...storedValues };
  for (const [eventId, draft] of Object.entries(drafts)) {
    const { value } = parseScore(draft.text);
    if (value === null) delete values[eventId];
    else values[eventId] = value;
  }
  return values;
}

export const hasUnsavedDrafts = (storedValues, drafts = {}) =>
  Object.entries(drafts).some(
    ([eventId, draft]) =>
      isInvalidDraft(draft) || parseScore(draft.text).value !== (storedValues[eventId] ?? null),
  );

/** Women at Levels 1 to 10 are scored out of 10, so a higher value is probably a typing error. */
export const isUnusuallyHigh = (value, gender, levelId) =>
  value > PERFECT_TEN && gender === 'F' && isNumberedLevel(levelId);
