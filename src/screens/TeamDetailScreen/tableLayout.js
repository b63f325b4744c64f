const EVENT_WIDTH = 48;
const ALL_AROUND_WIDTH = 64;
const MIN_NAME_WIDTH = 72;

/**
 * Returns the styles `{ name, eventCell, allAroundCell }` of a season table row. Where one line is
 * too narrow, the name takes a line of its own and the scores wrap below it.
 */
export function computeTableLayout(width, eventCount, fontScale) {
  const scoresWidth = (eventCount * EVENT_WIDTH + ALL_AROUND_WIDTH) * fontScale;
  const createLayout = (nameWidth, eventWidth, allAroundWidth) => ({
    name: { width: Math.floor(nameWidth) },
    eventCell: { width: Math.floor(eventWidth) },
    allAroundCell: { width: Math.floor(allAroundWidth), flexGrow: 1 },
  });

  if (width - scoresWidth >= MIN_NAME_WIDTH * fontScale) {
    // On a tablet, the scores take two thirds of the row.
    const scale = fontScale * Math.max(1, ((2 / 3) * width) / scoresWidth);
    return createLayout(
      width - (scoresWidth * scale) / fontScale,
      EVENT_WIDTH * scale,
      ALL_AROUND_WIDTH * scale,
    );
  }
  if (width >= scoresWidth) {
    const scale = (fontScale * width) / scoresWidth;
    return createLayout(width, EVENT_WIDTH * scale, ALL_AROUND_WIDTH * scale);
  }
  const cellWidth = width / Math.floor(width / (ALL_AROUND_WIDTH * fontScale));
  return createLayout(width, cellWidth, cellWidth);
}
