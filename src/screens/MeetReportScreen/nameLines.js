import { weakMapMemoize } from 'reselect';
import { memoizeByText } from '../../domain';
import { TEXT_VARIANTS } from '../../theme';

// A virtualized list needs each row's height before the row is laid out, so the line breaks come
// from an estimate. The widths are those of Barlow SemiBold in ems.
const WIDTHS_BY_CHARACTERS = {
  ' ·': 0.22,
  "ijlíI.,'’": 0.26,
  'frt1-': 0.39,
  svyz: 0.5,
  acekxáé: 0.53,
  BCDEFGJKLOPQRSTVXYZÉÓ: 0.61,
  'AHMNUÁÑÚ#': 0.68,
  mwW: 0.83,
};
const DEFAULT_WIDTH = 0.56;
// Characters from here on, such as Chinese ones, are one em wide.
const FIRST_FULL_WIDTH_CODE = 0x2e80;

const WIDTHS_BY_CODE = new Float32Array(FIRST_FULL_WIDTH_CODE).fill(DEFAULT_WIDTH);
for (const [characters, width] of Object.entries(WIDTHS_BY_CHARACTERS)) {
  for (const character of characters) WIDTHS_BY_CODE[character.charCodeAt(0)] = width;
}

/** The lines of a row that have scores beside them. Any later line runs on below the scores. */
export const NARROW_LINE_COUNT = 2;

const estimateWidth = memoizeByText((text) => {
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    width += WIDTHS_BY_CODE[text.charCodeAt(index)] ?? 1;
  }
  return width;
});

// A line can break after a space or a hyphen, but not within a detail that follows a "·".
const SEGMENT_PATTERN = /·[^·]*|[^ ·-]+[ -]*|[ -]+/g;

/** `getMaxWidth(lineIndex)` is the width of each line, in ems. */
function wrapText(text, getMaxWidth) {
  if (estimateWidth(text) <= getMaxWidth(0)) return [text];
  const [firstSegment, ...segments] = text.match(SEGMENT_PATTERN);
  const lines = [firstSegment];
  for (const segment of segments) {
    const extendedLine = lines.at(-1) + segment;
    if (estimateWidth(extendedLine.trim()) <= getMaxWidth(lines.length - 1)) {
      lines[lines.length - 1] = extendedLine;
    } else lines.push(segment.replace(/^· /, ''));
  }
  return lines.map((line) => line.trim());
}

function wrapVariant(layout, text, variant, narrowWidth, firstLineIndex) {
  const fontSize = TEXT_VARIANTS[variant].fontSize * layout.fontScale;
  return wrapText(text, (lineIndex) => {
    const isNarrow = firstLineIndex + lineIndex < NARROW_LINE_COUNT;
    return (isNarrow ? narrowWidth : layout.middleWidth) / fontSize;
  });
}

// The gymnasts of a team share a caption.
const wrapCaption = weakMapMemoize((layout, caption, firstLineIndex) =>
  wrapVariant(layout, caption, 'bodySmall', layout.captionWidth, firstLineIndex),
);

/** Returns `{ nameLines, captionLines }`: one line each if they fit their widths, in points. */
export function wrapNameAndCaption(name, caption, layout) {
  const nameLines = wrapVariant(layout, name, 'titleSmall', layout.nameWidth, 0);
  return { nameLines, captionLines: wrapCaption(layout, caption, nameLines.length) };
}
