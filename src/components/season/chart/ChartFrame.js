import { useTheme } from 'react-native-paper';
import { G, Line, Svg } from 'react-native-svg';
import { formatMonthAndDay, getYear } from '../../../domain';
import { FONT_FAMILIES, SPACING } from '../../../theme';
import { useI18n } from '../../ui';
import ChartLabel from './ChartLabel';
import {
  CHART_HEIGHT,
  computeLabelIndexes,
  DATE_LABEL_WIDTH,
  estimateLabelWidth,
  LABEL_HEIGHT,
  positionSegments,
} from './chartScales';

function DateAxis({ points, layout }) {
  const { locale } = useI18n();
  return computeLabelIndexes(points.length, layout.pointSpacing, DATE_LABEL_WIDTH).map((index) => {
    const { date } = points[index].meet;
    return [formatMonthAndDay(date, locale), getYear(date)].map((text, lineIndex) => (
      <ChartLabel
        key={`${index}/${lineIndex}`}
        x={layout.getX(index)}
        y={layout.bottom + SPACING.xs + (lineIndex + 1) * LABEL_HEIGHT}
        textAnchor="middle"
      >
        {text}
      </ChartLabel>
    ));
  });
}

/** In a narrow segment, "Level 4" becomes "4", and "Xcel Gold" becomes "Gold" or "G". */
function shortenLabel(label, maxWidth) {
  const lastWord = label.split(' ').at(-1);
  return (
    [label, lastWord].find((text) => text.length <= 2 || estimateLabelWidth(text) <= maxWidth) ??
    [...lastWord][0]
  );
}

function SegmentLabels({ points, layout, formatSegment }) {
  const { colors } = useTheme();
  const segments = positionSegments(points, layout);
  if (segments.length < 2) return null;
  return segments.map(({ key, startIndex, startX, endX }, index) => (
    <G key={startIndex}>
      {index > 0 && (
        <Line x1={startX} x2={startX} y1={0} y2={layout.bottom} stroke={colors.outline} />
      )}
      <ChartLabel
        x={startX + SPACING.xs}
        y={LABEL_HEIGHT - SPACING.xxs}
        fontFamily={index === segments.length - 1 ? FONT_FAMILIES.bold : FONT_FAMILIES.medium}
      >
        {shortenLabel(formatSegment(key), endX - startX)}
      </ChartLabel>
    </G>
  ));
}

/** Supplies the Svg itself, because Victory's container claims touches and blocks scrolling. */
export default function ChartFrame({ points, layout, formatSegment, children }) {
  return (
    <Svg width={layout.width} height={CHART_HEIGHT}>
      <DateAxis points={points} layout={layout} />
      <SegmentLabels points={points} layout={layout} formatSegment={formatSegment} />
      {children}
    </Svg>
  );
}
