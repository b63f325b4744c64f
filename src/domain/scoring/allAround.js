import { isCountedInAllAround } from './routines';

/** Identifies the All Around wherever an event id selects a column or a chart. */
export const ALL_AROUND = ':allAround';

/** `total` is null until one of `routines` counts. */
export function computeAllAround(routines) {
  let total = null;
  let scoredCount = 0;
  let missingCount = 0;
  for (const routine of routines) {
    if (isCountedInAllAround(routine)) {
      total += routine.value;
      scoredCount += 1;
    } else if (routine.isRequired) missingCount += 1;
  }
  return {
    total,
    scoredCount,
    expectedCount: scoredCount + missingCount,
    isPartial: scoredCount > 0 && missingCount > 0,
  };
}
