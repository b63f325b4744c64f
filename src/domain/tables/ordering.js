import { compareText, compareValues } from '../text';

// The final tie-breaker, so that every device shows the same order.
export const compareIds = (left, right) => compareValues(left.id, right.id);

export const compareNames = (left, right) =>
  compareText(left.name, right.name) || compareIds(left, right);
