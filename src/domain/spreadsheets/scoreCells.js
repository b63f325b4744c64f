import { weakMapMemoize } from 'reselect';
import { MAX_SCORE_VALUE, THOUSANDTHS_PER_POINT, toThousandths } from '../points';
import { parseRank } from '../scoring';

const BLANK_PATTERN = /^([-–—−_.]*|n\/?a|null|none|nan)$/i;
const SCRATCH_PATTERN = /^(scr|scratch|scratched|dns|dnc|dnp|np|wd|ret|retirad[ao])\.?$/;
const POINTS_PATTERN = /^\+?(\d{1,3}([.,]\d*)?|[.,]\d+)(e[+-]\d\d)?$/i;
const WHOLE_NUMBER_PATTERN = /^(\d{1,3}[ ,.']\d{3}|\d+)(?:[.,]0+)?$/;
const EXHIBITION_PATTERN = /^(exh?|x) ?(?=\d)| ?\(?(exh?|x)\)?$/;
// A results page may put the rank in the score's cell: "9.500 (2T)".
const TRAILING_RANK_PATTERN = /^(\d+[.,]\d+)(?: ?\((.+)\)| (\S+))$/;
const FOOTNOTE_MARK_PATTERN = /[*†‡§^#⁰¹²³⁴-⁹]+/;
// NFKC would turn "8.9²" into 8.92.
const SUPERSCRIPT_PATTERN = /[⁰¹²³⁴-⁹]/;
// A spreadsheet saves a computed 9.15 as 9.149999999999999.
const FLOAT_TOLERANCE = 0.01;

const normalizeCell = (text) => text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');

export const isBlankCell = (text) => BLANK_PATTERN.test(text);

/** Undoes a spreadsheet's formatting of a whole number: "1,102" and "1102.0" become "1102". */
export const removeNumberFormat = (text) =>
  WHOLE_NUMBER_PATTERN.exec(text.normalize('NFKC'))?.[1].replace(/\D/g, '') ?? text;

/** Returns thousandths, or undefined unless `text` is a number with at most three decimals. */
export function parsePoints(text) {
  const normalizedText = text.normalize('NFKC');
  if (!POINTS_PATTERN.test(normalizedText)) return undefined;
  const points = Number(normalizedText.replace(',', '.'));
  const value = toThousandths(points);
  return Math.abs(points * THOUSANDTHS_PER_POINT - value) < FLOAT_TOLERANCE ? value : undefined;
}

/**
 * Returns any of `{ value, rank, isScratched, isExhibition }`, or undefined if `text` is no score.
 * Unlike a score field it takes no shorthand, because nobody sees "915" turn into 9.15.
 */
export const parseScoreCell = weakMapMemoize((text) => {
  if (SUPERSCRIPT_PATTERN.test(text)) return undefined;
  const cell = normalizeCell(text);
  if (isBlankCell(cell) || cell === 'x') return {};
  if (SCRATCH_PATTERN.test(cell)) return { isScratched: true };

  const unmarkedCell = cell.replace(EXHIBITION_PATTERN, '');
  const [, pointsText = unmarkedCell, enclosedRank, rankText = enclosedRank] =
    TRAILING_RANK_PATTERN.exec(unmarkedCell) ?? [];
  const value = parsePoints(pointsText);
  const rank = rankText && parseRank(rankText);
  if (value === undefined || value > MAX_SCORE_VALUE || (rankText && !rank)) return undefined;
  return { value, rank, isExhibition: unmarkedCell !== cell };
});

/**
 * The footnote mark without which `text` would be a score. It has no fixed meaning: "*" can stand
 * for an exhibition, a tie or a routine that counts for another team.
 */
export function findFootnoteMark(text) {
  const [mark] = FOOTNOTE_MARK_PATTERN.exec(text) ?? [];
  const isScore = mark && parseScoreCell(text.replace(mark, '').trim())?.value !== undefined;
  return isScore ? mark : undefined;
}

/** Returns `{ rank }`, without a rank for a blank or zero, or undefined if `text` is no rank. */
export const parseRankCell = weakMapMemoize((text) => {
  if (SUPERSCRIPT_PATTERN.test(text)) return undefined;
  if (isBlankCell(text) || parsePoints(text) === 0) return {};
  const rank = parseRank(normalizeCell(text));
  return rank && { rank };
});
