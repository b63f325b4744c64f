import { formatScore } from '../../../domain';
import { estimateLabelWidth, LABEL_HEIGHT, positionSegments } from './chartScales';

const LABEL_GAP = 3;
const MARK_RADIUS = 4;
// The line between two points counts as this many marks.
const MARKS_PER_INTERVAL = 8;

// A box is `{ left, right, top, bottom }`, in pixels.

const areOverlapping = (box, other) =>
  box.left < other.right &&
  other.left < box.right &&
  box.top < other.bottom &&
  other.top < box.bottom;

function listCurveBoxes(points, startIndex, { getX, getY }) {
  const markCount = (points.length - 1 - startIndex) * MARKS_PER_INTERVAL + 1;
  return Array.from({ length: markCount }, (_, markIndex) => {
    const position = startIndex + markIndex / MARKS_PER_INTERVAL;
    const [from, to] = [Math.floor(position), Math.ceil(position)].map(
      (index) => points[index].value,
    );
    const x = getX(position);
    const y = getY(from + (to - from) * (position % 1));
    return {
      left: x - MARK_RADIUS,
      right: x + MARK_RADIUS,
      top: y - MARK_RADIUS,
      bottom: y + MARK_RADIUS,
    };
  });
}

/** The boxes for `text` above and below each end of the line at `y`, within the segment and the plot. */
function listCandidates(text, y, { startX, endX }, layout) {
  const width = estimateLabelWidth(text);
  return [y - LABEL_HEIGHT - 1, y + 1]
    .flatMap((top) =>
      [startX + LABEL_GAP, endX - width].map((left) => ({
        text,
        left,
        right: left + width,
        top,
        bottom: top + LABEL_HEIGHT,
      })),
    )
    .filter((box) => box.left > startX && box.right <= endX && box.bottom <= layout.bottom);
}

/**
 * Returns `{ id, text, x, y }` for each of `targets` that has room for a label clear of the curve and
 * the other targets. Where its name has no room, the label is only its score.
 */
export function positionTargetLabels(targets, points, layout) {
  const segment = positionSegments(points, layout).at(-1);
  const occupiedBoxes = [
    ...listCurveBoxes(points, segment.startIndex, layout),
    ...targets
      .map(({ value }) => layout.getY(value))
      .map((y) => ({ left: segment.startX, right: segment.endX, top: y, bottom: y })),
  ];

  return targets.flatMap(({ id, name, value }) => {
    const box = [`${name} ${formatScore(value)}`, formatScore(value)]
      .flatMap((text) => listCandidates(text, layout.getY(value), segment, layout))
      .find((candidate) => !occupiedBoxes.some((other) => areOverlapping(candidate, other)));
    if (!box) return [];
    occupiedBoxes.push(box);
    return { id, text: box.text, x: box.left, y: box.bottom - LABEL_GAP };
  });
}
