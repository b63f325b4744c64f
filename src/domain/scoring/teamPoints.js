import { MAX_SCORE_VALUE, toPoints, toThousandths } from '../points';

const POINTS_PATTERN = /^(?=.*\d)\d*([.,]\d{0,3})?$/;

// Unlike parseScore this has no shorthand: "300" could be a deduction of 0.3 or a total of 30.
function parseDecimalPoints(text) {
  const trimmed = text.trim();
  return POINTS_PATTERN.test(trimmed) ? toThousandths(Number(trimmed.replace(',', '.'))) : null;
}

/** Returns `{ value }` or `{ value: null, errorKey }`. */
export function parseTeamDeduction(text) {
  const value = parseDecimalPoints(text);
  const isValid = value !== null && value > 0 && value <= MAX_SCORE_VALUE;
  return isValid ? { value } : { value: null, errorKey: 'deductions.invalid' };
}

/**
 * Parses the sum of `topN` scores. Returns `{ value }`, which is null for blank text, or
 * `{ value: null, errorKey, errorParams }`.
 */
export function parseTeamTotal(text, topN) {
  if (text.trim() === '') return { value: null };
  const value = parseDecimalPoints(text);
  const maxValue = topN * MAX_SCORE_VALUE;
  return value !== null && value <= maxValue
    ? { value }
    : { value: null, errorKey: 'teamTotals.invalid', errorParams: { max: toPoints(maxValue) } };
}
