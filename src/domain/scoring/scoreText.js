import { MAX_SCORE_VALUE, toPoints } from '../points';

const DECIMAL_PLACES = 3;

const DECIMAL_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
// Three or more digits without a point: "100" is 10.0, "14566" is 14.566 and "925" is 9.25.
const SHORTHAND_PATTERN = /^(?=\d{3})(1\d|[3-9])(\d+)$/;

/**
 * Returns `{ value, isShorthand }` or `{ value: null, errorKey }`. Blank text has a null value and
 * no error.
 */
export function parseScore(text) {
  const trimmed = text.trim();
  if (trimmed === '') return { value: null };

  const shorthandMatch = SHORTHAND_PATTERN.exec(trimmed);
  const [, whole = '', fraction = ''] = shorthandMatch ?? DECIMAL_PATTERN.exec(trimmed) ?? [];
  const value = Number(whole + fraction.padEnd(DECIMAL_PLACES, '0').slice(0, DECIMAL_PLACES));

  if (whole + fraction === '' || value > MAX_SCORE_VALUE) {
    return { value: null, errorKey: 'errors.scoreRange' };
  }
  if (fraction.length > DECIMAL_PLACES) return { value: null, errorKey: 'errors.scoreDecimals' };
  return { value, isShorthand: shorthandMatch !== null };
}

/** True if one more digit would make `text` valid: "91" may become "915", but "21" is final. */
export const isScorePrefix = (text) => !parseScore(`${text.trim()}0`).errorKey;

/** Formats `value` with three decimals, or returns `placeholder` if there is no score. */
export const formatScore = (value, placeholder = '–') =>
  typeof value === 'number' ? toPoints(value).toFixed(DECIMAL_PLACES) : placeholder;
