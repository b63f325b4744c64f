const EARLIER_SEGMENT_OPACITY = 0.55;

export const getOpacity = (datum) => (datum.isCurrent ? 1 : EARLIER_SEGMENT_OPACITY);

function getFillRole(datum) {
  if (!datum.isComparable) return 'surface';
  return datum.isBest ? 'gold' : 'primary';
}

/** Victory's `style.data` for points and bars. A value that statistics leave out is hollow. */
export const buildMarkStyle = (colors) => ({
  fill: ({ datum }) => colors[getFillRole(datum)],
  stroke: ({ datum }) => (datum.isComparable ? colors.primary : colors.onSurfaceVariant),
  strokeWidth: 2,
  opacity: ({ datum }) => getOpacity(datum),
});
