const MIN_EVENT_WIDTH = 44;
const MIN_ALL_AROUND_WIDTH = 60;
const MIN_NAME_WIDTH = 90;
const SCORES_WIDTH_FRACTION = 0.7;

const createLayout = (nameWidth, eventWidth, allAroundWidth) => ({
  name: { width: Math.floor(nameWidth) },
  eventCell: { width: Math.floor(eventWidth) },
  allAroundCell: { width: Math.floor(allAroundWidth), flexGrow: 1 },
});

/**
 * Returns the styles `{ name, eventCell, allAroundCell }` of a season table row. Where one line is
 * too narrow, the name takes a line of its own and the scores wrap below it.
 */
export function computeTableLayout(width, eventCount, fontScale) {
  const unscaledWidth = eventCount * MIN_EVENT_WIDTH + MIN_ALL_AROUND_WIDTH;
  const minScoresWidth = unscaledWidth * fontScale;
  if (width < minScoresWidth) {
    const cellWidth = width / Math.floor(width / (MIN_ALL_AROUND_WIDTH * fontScale));
    return createLayout(width, cellWidth, cellWidth);
  }
  const isSingleLine = width - minScoresWidth >= MIN_NAME_WIDTH * fontScale;
  const scoresWidth = isSingleLine
    ? Math.max(minScoresWidth, SCORES_WIDTH_FRACTION * width)
    : width;
  const scale = scoresWidth / unscaledWidth;
  return createLayout(
    isSingleLine ? width - scoresWidth : width,
    MIN_EVENT_WIDTH * scale,
    MIN_ALL_AROUND_WIDTH * scale,
  );
}
