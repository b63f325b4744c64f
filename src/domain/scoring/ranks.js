/**
 * Returns a copy of each row with `rank` and `isTied`, in input order. The highest value has rank
 * 1, equal values share a rank (1, 2, 2, 4), and a null value has a null rank.
 */
export function assignRanks(rows, getValue) {
  const descendingValues = rows
    .map(getValue)
    .filter((value) => value !== null)
    .sort((left, right) => right - left);

  const ranksByValue = new Map([[null, { rank: null, isTied: false }]]);
  descendingValues.forEach((value, index) => {
    if (ranksByValue.has(value)) return;
    ranksByValue.set(value, { rank: index + 1, isTied: descendingValues[index + 1] === value });
  });
  return rows.map((row) => Object.assign({}, row, ranksByValue.get(getValue(row))));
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

export function formatRank({ rank, isTied }) {
  if (rank === null) return '';
  return isTied ? `${rank}T` : String(rank);
}

const MEDALS_BY_RANK = { 1: 'gold', 2: 'silver', 3: 'bronze' };

export const getMedal = (rank) => MEDALS_BY_RANK[rank];
