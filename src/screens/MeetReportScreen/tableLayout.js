import { buildObject, mapValues, sumValues, THOUSANDTHS_PER_POINT } from '../../domain';
import { SPACING, TOUCH_TARGET } from '../../theme';

export const RANK_WIDTH = 40;
export const LINE_HEIGHT = 18;

const MIN_NAME_WIDTH = 90;
const PREFERRED_NAME_WIDTH = 200;
const TOTAL_WIDTH = 64;
// The first fits "9.500", and the second "14.566".
const NARROW_EVENT_WIDTH = 41;
const WIDE_EVENT_WIDTH = 47;
const MAX_EVENT_WIDTH = 72;
// A rank is narrower than the score above it, which leaves the caption more room than the name.
const CAPTION_OVERHANG = 12;
const TITLE_HEIGHT = 38;

const getMinEventWidth = (eventId, rows) =>
  rows.some((row) => row.values[eventId] >= 10 * THOUSANDTHS_PER_POINT)
    ? WIDE_EVENT_WIDTH
    : NARROW_EVENT_WIDTH;

/** Splits `events` into the fewest lines of at most `maxCount`, as evenly as possible. */
function splitIntoLines(events, maxCount) {
  const lineCount = Math.ceil(events.length / maxCount);
  const count = Math.ceil(events.length / lineCount);
  return Array.from({ length: lineCount }, (_, index) =>
    events.slice(index * count, (index + 1) * count),
  );
}

/**
 * Returns the cell sizes of a report section. The scores stand beside the name if all of them fit.
 * Otherwise the layout `isStacked`, and they go below it in one or more `eventLines`.
 */
export function computeTableLayout({ events, rows }, tableWidth, fontScale) {
  const totalWidth = TOTAL_WIDTH * fontScale;
  const middleWidth = tableWidth - RANK_WIDTH - totalWidth;
  const eventIds = events.map((event) => event.id);
  const minWidths = buildObject(eventIds, (id) => getMinEventWidth(id, rows) * fontScale);
  const headerHeight = TITLE_HEIGHT * fontScale + TOUCH_TARGET;
  const sizes = { fontScale, totalWidth, middleWidth, lineHeight: LINE_HEIGHT * fontScale };

  if (sumValues(Object.values(minWidths)) + MIN_NAME_WIDTH * fontScale <= middleWidth) {
    const evenWidth = (middleWidth - PREFERRED_NAME_WIDTH) / events.length;
    const eventWidths = mapValues(minWidths, (minWidth) =>
      Math.max(minWidth, Math.min(MAX_EVENT_WIDTH, evenWidth)),
    );
    const nameWidth = middleWidth - sumValues(Object.values(eventWidths));
    return {
      ...sizes,
      isStacked: false,
      headerHeight,
      nameWidth,
      captionWidth: nameWidth + CAPTION_OVERHANG,
      eventWidths,
      eventLines: [events],
    };
  }

  const lineWidth = tableWidth - 2 * SPACING.xs;
  const eventLines = splitIntoLines(events, Math.floor(lineWidth / (WIDE_EVENT_WIDTH * fontScale)));
  return {
    ...sizes,
    isStacked: true,
    headerHeight: headerHeight + eventLines.length * TOUCH_TARGET,
    nameWidth: middleWidth,
    captionWidth: middleWidth,
    eventWidths: buildObject(eventIds, () => lineWidth / eventLines[0].length),
    eventLines,
  };
}

/** `lineCount` is the number of lines of the name and caption. A score takes two, with its rank. */
export function getRowHeight({ isStacked, eventLines, lineHeight }, lineCount) {
  const scoreLineCount = isStacked ? 2 * eventLines.length : 0;
  return (lineCount + scoreLineCount) * lineHeight + 2 * SPACING.sm + 1;
}
