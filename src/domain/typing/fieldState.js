import {
  ALL_AROUND,
  findRoutine,
  formatRank,
  formatScore,
  getEntryValue,
  isScorePrefix,
  parseScore,
} from '../scoring';
import { TABLES } from '../tables';

const MAX_RANK_DIGITS = String(TABLES.scores.columns.officialRank.fields.position.max).length;
const TIE_SUFFIX = 'T';

/**
 * Returns what a score field displays:
 * `{ text, value, replacedValue?, isShorthand?, isUnfinished?, errorKey? }`.
 */
export function getFieldState(draft, storedValue = null) {
  if (!draft) return { text: formatScore(storedValue, ''), value: storedValue };

  const { value, isShorthand, errorKey } = parseScore(draft.text);
  const isUnfinished = !draft.isFinal;
  if (errorKey) {
    const isErrorVisible = draft.isFinal || !isScorePrefix(draft.text);
    return {
      text: draft.text,
      value,
      isUnfinished,
      errorKey: isErrorVisible ? errorKey : undefined,
    };
  }

  const replacedValue = storedValue === value ? null : storedValue;
  if (draft.isFinal) return { text: formatScore(value, ''), value, replacedValue };
  return { text: draft.text, value, replacedValue, isShorthand, isUnfinished };
}

/** `columnId` is an event id or ALL_AROUND. */
export const findOfficialRank = (entry, columnId) =>
  (columnId === ALL_AROUND ? entry : findRoutine(entry, columnId))?.officialRank;

/** Returns what a rank field displays: `{ text, errorKey? }`. A rank is stored with its score. */
export function getRankFieldState(draftEntry, drafts, columnId) {
  const text = formatRank(findOfficialRank(draftEntry, columnId));
  if (getEntryValue(draftEntry, columnId) !== null) return { text };
  return drafts.ranks[columnId]?.text ? { text, errorKey: 'places.needsScore' } : { text: '' };
}

/** Reduces typed `text` to a valid rank, such as "7" or "7T", or else to an empty string. */
export function normalizeRankText(text) {
  const digits = text.replace(/\D/g, '').replace(/^0+/, '').slice(0, MAX_RANK_DIGITS);
  return digits && text.toUpperCase().includes(TIE_SUFFIX) ? digits + TIE_SUFFIX : digits;
}

export const toggleTie = (text) =>
  normalizeRankText(text.endsWith(TIE_SUFFIX) ? text.slice(0, -1) : text + TIE_SUFFIX);
