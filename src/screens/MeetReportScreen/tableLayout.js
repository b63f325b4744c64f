const RANK_WIDTH = 42;
const MIN_NAME_WIDTH = 96;
const MIN_EVENT_WIDTH = 46;
const MAX_EVENT_WIDTH = 72;
const TOTAL_WIDTH = 68;

/**
 * Returns the column widths of a table with `eventCount` events. `overflowWidth` is how far its
 * events scroll sideways, or 0 if they fit.
 */
export function computeTableLayout(tableWidth, eventCount, fontScale) {
  const totalWidth = TOTAL_WIDTH * fontScale;
  const flexibleWidth = tableWidth - RANK_WIDTH - totalWidth;
  // On a wide screen the name takes the width of three events.
  const eventWidth = Math.max(
    MIN_EVENT_WIDTH * fontScale,
    Math.min(MAX_EVENT_WIDTH, flexibleWidth / (eventCount + 3)),
  );
  const eventsWidth = Math.min(eventCount * eventWidth, flexibleWidth - MIN_NAME_WIDTH);
  return {
    tableWidth,
    rankWidth: RANK_WIDTH,
    eventWidth,
    eventsWidth,
    totalWidth,
    overflowWidth: eventCount * eventWidth - eventsWidth,
  };
}
