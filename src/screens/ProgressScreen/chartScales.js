const TICK_STEPS = [25, 50, 100, 200, 500, 1000, 2000, 5000, 10000, 20000, 50000];
const MAX_TICK_INTERVALS = 4;

/** Round values that enclose `values` closely, so that a change of a few tenths is visible. */
export function computeValueTicks(values) {
  const min = values.reduce((lowest, value) => Math.min(lowest, value));
  const max = values.reduce((highest, value) => Math.max(highest, value));
  const step =
    TICK_STEPS.find((candidate) => candidate * MAX_TICK_INTERVALS >= max - min) ??
    TICK_STEPS.at(-1);
  const padding = min === max ? step : 0;
  const first = Math.max(0, Math.floor(min / step) * step - padding);
  const last = Math.ceil(max / step) * step + padding;
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

/**
 * Evenly spaced point indexes, ending at the latest, whose labels of `labelWidth` cannot overlap.
 */
export function computeLabelIndexes(pointCount, pointSpacing, labelWidth) {
  const stride = Math.ceil(labelWidth / pointSpacing);
  return Array.from({ length: pointCount }, (_, index) => index).filter(
    (index) => (pointCount - 1 - index) % stride === 0,
  );
}
