import { matchesFields } from './rows';

const toCanonicalJson = (row) => JSON.stringify(row, Object.keys(row).sort());

/**
 * Picks the row with the greater `updatedAt`, then the deleted one, then the greater canonical
 * JSON. The order is total, so every device picks the same row. Returns `left` if they are equal.
 */
export function pickNewerRow(left, right) {
  if (left.updatedAt !== right.updatedAt) return left.updatedAt > right.updatedAt ? left : right;
  if (left.deleted !== right.deleted) return left.deleted ? left : right;
  // Most rows of a sync are identical, and comparing fields is much cheaper than serializing.
  if (matchesFields(left, right) && left.mergedInto === right.mergedInto) return left;
  return toCanonicalJson(left) >= toCanonicalJson(right) ? left : right;
}
