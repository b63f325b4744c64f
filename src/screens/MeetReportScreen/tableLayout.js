import { THOUSANDTHS_PER_POINT } from '../../domain';

export const RANK_WIDTH = 42;
const MIN_NAME_WIDTH = 84;
const TOTAL_WIDTH = 68;
// The first fits "9.500", and the second "14.566".
const NARROW_EVENT_WIDTH = 41;
const WIDE_EVENT_WIDTH = 49;
const MAX_EVENT_WIDTH = 72;
// Spare width is shared as if the name were this many events.
const NAME_SHARE = 2.3;

const HEADER_HEIGHT = 86;
const ROW_HEIGHT = 66;

const hasTwoDigitScore = (row) =>
  Object.values(row.values).some((value) => value >= 10 * THOUSANDTHS_PER_POINT);

/**
 * Returns the cell sizes for a report section. Only whole event columns are visible at rest, so
 * that no score is cut off. `overflowWidth` is how far the other `hiddenEventCount` scroll.
 */
export function computeTableLayout({ events, rows }, tableWidth, fontScale) {
  const totalWidth = TOTAL_WIDTH * fontScale;
  const flexibleWidth = tableWidth - RANK_WIDTH - totalWidth;
  const minEventWidth =
    (rows.some(hasTwoDigitScore) ? WIDE_EVENT_WIDTH : NARROW_EVENT_WIDTH) * fontScale;
  const fittingCount = Math.max(1, Math.floor((flexibleWidth - MIN_NAME_WIDTH) / minEventWidth));
  const visibleCount = Math.min(events.length, fittingCount);
  const eventWidth = Math.max(
    minEventWidth,
    Math.min(MAX_EVENT_WIDTH, flexibleWidth / (visibleCount + NAME_SHARE)),
  );
  const hiddenEventCount = events.length - visibleCount;

  return {
    tableWidth,
    headerHeight: HEADER_HEIGHT * fontScale,
    rowHeight: ROW_HEIGHT * fontScale,
    eventWidth,
    eventsWidth: visibleCount * eventWidth,
    totalWidth,
    hiddenEventCount,
    overflowWidth: hiddenEventCount * eventWidth,
  };
}
