import { listSegments, summarizeSeries, toPoints } from '../../../domain';

export const CHART_HEIGHT = 230;
export const DATE_LABEL_WIDTH = 50;
export const LABEL_HEIGHT = 14;
const DATE_AXIS_HEIGHT = 38;
const LABEL_CHARACTER_WIDTH = 7;
const TICK_STEPS = [25, 50, 100, 200, 500, 1000, 2000, 5000, 10000, 20000, 50000];
const MAX_TICK_INTERVALS = 4;

export const computeRange = (values) => ({
  min: values.reduce((lowest, value) => Math.min(lowest, value)),
  max: values.reduce((highest, value) => Math.max(highest, value)),
});

/** Round values within half a step of `values`, so that a change of a few tenths is visible. */
export function computeValueTicks(values) {
  const { min, max } = computeRange(values);
  const step =
    TICK_STEPS.find((candidate) => candidate * MAX_TICK_INTERVALS >= max - min) ??
    TICK_STEPS.at(-1);
  const padding = max - min < step ? step : 0;
  const first = Math.max(0, Math.round(min / step) * step - padding);
  const last = Math.round(max / step) * step + padding;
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

/** One label per tick, with three decimals only if one would not tell the ticks apart. */
export function formatTicks(ticks) {
  const decimalCount = ticks.every((tick) => tick % 100 === 0) ? 1 : 3;
  return ticks.map((tick) => toPoints(tick).toFixed(decimalCount));
}

/** An upper estimate, since SVG text cannot be measured before it is drawn. */
export const estimateLabelWidth = (label) => label.length * LABEL_CHARACTER_WIDTH;

/**
 * Maps point indexes and values to pixels. `victoryProps` gives a Victory component the same scales.
 */
export function computeChartLayout({ pointCount, width, left = 0, top, minValue, maxValue }) {
  const plotWidth = width - left;
  const bottom = CHART_HEIGHT - DATE_AXIS_HEIGHT;
  // The first and last points stay half a label from the edges, however many there are.
  const pointSpacing = Math.min(
    plotWidth / pointCount,
    (plotWidth - DATE_LABEL_WIDTH) / (pointCount - 1),
  );
  const indexPadding = (plotWidth / pointSpacing - (pointCount - 1)) / 2;
  return {
    width,
    left,
    bottom,
    pointSpacing,
    getX: (index) => left + (index + indexPadding) * pointSpacing,
    getY: (value) => bottom - ((value - minValue) / (maxValue - minValue)) * (bottom - top),
    victoryProps: {
      standalone: false,
      width,
      height: CHART_HEIGHT,
      padding: { top, right: 0, bottom: DATE_AXIS_HEIGHT, left },
      domain: { x: [-indexPadding, pointCount - 1 + indexPadding], y: [minValue, maxValue] },
    },
  };
}

/** Adds `startX` and `endX` to each segment of `points`. The outer ones extend to the edges. */
export const positionSegments = (points, { left, width, getX }) =>
  listSegments(points).map((segment) => ({
    ...segment,
    startX: segment.startIndex === 0 ? left : getX(segment.startIndex - 0.5),
    endX: segment.endIndex === points.length - 1 ? width : getX(segment.endIndex + 0.5),
  }));

/** Victory's `data` for `points`. `isCurrent` marks the points of the segment that is summarized. */
export function buildChartData(points) {
  const { segmentKey, best } = summarizeSeries(points);
  return points.map((point, index) => {
    const isCurrent = point.segmentKey === segmentKey;
    const { value, isComparable } = point;
    return {
      x: index,
      y: value,
      isComparable,
      isCurrent,
      isBest: isCurrent && isComparable && value === best,
    };
  });
}
