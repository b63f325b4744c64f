import { useTheme } from 'react-native-paper';
import { useI18n } from '../../components';
import { formatMonthAndDay, getYear } from '../../domain';
import { FONT_FAMILIES, SPACING } from '../../theme';
import { computeLabelIndexes } from './chartScales';

export const DATE_AXIS_HEIGHT = 42;
export const DATE_LABEL_WIDTH = 50;

/**
 * Returns what both charts share: `points` as `data` at x = index, the date axis under them, and
 * the label style.
 */
export default function useChartAxis(points, plotWidth) {
  const { locale } = useI18n();
  const { colors } = useTheme();
  const labelStyle = {
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 12,
    fill: colors.onSurfaceVariant,
    padding: SPACING.sm,
  };
  // The first and last points stay half a label from the edges, however many there are.
  const pointSpacing = Math.min(
    plotWidth / points.length,
    (plotWidth - DATE_LABEL_WIDTH) / (points.length - 1),
  );
  const domainPadding = (plotWidth / pointSpacing - (points.length - 1)) / 2;
  const labelIndexes = computeLabelIndexes(points.length, pointSpacing, DATE_LABEL_WIDTH);

  const labels = labelIndexes
    .map((index) => points[index].meet.date)
    .map((date) => `${formatMonthAndDay(date, locale)}\n${getYear(date)}`);

  return {
    data: points.map(({ value, isPartial }, index) => ({ x: index, y: value, isPartial })),
    labelStyle,
    xDomain: [-domainPadding, points.length - 1 + domainPadding],
    dateAxisProps: {
      crossAxis: false,
      offsetY: DATE_AXIS_HEIGHT,
      tickValues: labelIndexes,
      tickFormat: (_tick, index) => labels[index],
      style: { axis: { stroke: colors.outlineVariant }, tickLabels: labelStyle },
    },
  };
}
