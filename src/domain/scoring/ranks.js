/**
 * What users call a place.
 *
 * @typedef {object} Rank
 * @property {number} position 1 is the best.
 * @property {boolean} isTied
 * @property {boolean} [isOfficial] It was typed or imported, not computed.
 */

function buildRanksByValue(values) {
  // A typed array sorts numerically without calling a comparator.
  const descendingValues = new Int32Array(values).sort().reverse();
  const ranksByValue = new Map();
  descendingValues.forEach((value, index) => {
    if (ranksByValue.has(value)) return;
    ranksByValue.set(value, { position: index + 1, isTied: descendingValues[index + 1] === value });
  });
  return ranksByValue;
}

/**
 * Returns the Rank, or undefined, of each of `contenders` (`[{ value, officialRank }]`), who are one
 * column of one group. Equal values share a rank (1, 2, 2, 4), and a null value has none. One
 * official rank suppresses all computed ones, and so does a false `isComputed`.
 */
export function rankContenders(contenders, isComputed) {
  if (!isComputed || contenders.some((contender) => contender.officialRank)) {
    return contenders.map(
      ({ officialRank }) => officialRank && { ...officialRank, isOfficial: true },
    );
  }
  const values = contenders.map((contender) => contender.value);
  const ranksByValue = buildRanksByValue(values.filter((value) => value !== null));
  return values.map((value) => ranksByValue.get(value));
}

/** A stable sort that puts null values last in both directions. */
export function sortByValue(rows, getValue, isDescending = true) {
  const direction = isDescending ? -1 : 1;
  const pairs = rows.map((row) => ({ row, value: getValue(row) }));
  const sortedPairs = pairs
    .filter(({ value }) => value !== null)
    .sort((left, right) => direction * (left.value - right.value));
  return [...sortedPairs, ...pairs.filter(({ value }) => value === null)].map(({ row }) => row);
}

export function formatRank(rank) {
  if (!rank) return '';
  return rank.isTied ? `${rank.position}T` : String(rank.position);
}

const RANK_PATTERN =
  /^(t|=)?[ -]*([1-9]\d{0,3})(?:st|nd|rd|th|\.?[ºª°]|[.,]0+|\.)?[ -]*(t|=|\*)?$/i;

/** Reads "3", "3rd", "3T", "T3" or "3*". Returns undefined for any other text. */
export function parseRank(text) {
  const match = RANK_PATTERN.exec(text.trim());
  return match ? { position: Number(match[2]), isTied: Boolean(match[1] ?? match[3]) } : undefined;
}

const MEDALS_BY_POSITION = { 1: 'gold', 2: 'silver', 3: 'bronze' };

export const getMedal = (rank) => MEDALS_BY_POSITION[rank?.position];
