import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { formatMonthAndDay, getYear } from '../../domain';
import { FONT_FAMILIES } from '../../theme';
import { computeLabelIndexes } from './chartScales';

export const DATE_AXIS_HEIGHT = 42;
export const DATE_LABEL_WIDTH = 46;

/** Returns the label style of both charts, and the props of their date axis. Points are at x = index. */
export default function useChartAxis(points, plotWidth) {
  const { i18n } = useTranslation();
  const { colors } = useTheme();
  const labelStyle = {
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 12,
    fill: colors.onSurfaceVariant,
    padding: 8,
  };
  const labelIndexes = computeLabelIndexes(points.length, plotWidth, DATE_LABEL_WIDTH);

  // The year goes on a second line, under the first label of each year.
  const labels = labelIndexes
    .map((index) => points[index].meet.date)
    .map((date, index, dates) => {
      const monthAndDay = formatMonthAndDay(date, i18n.language);
      const isNewYear = index === 0 || getYear(date) !== getYear(dates[index - 1]);
      return isNewYear ? `${monthAndDay}\n${getYear(date)}` : monthAndDay;
    });

  return {
    labelStyle,
    xDomain: [-0.5, points.length - 0.5],
    dateAxisProps: {
      crossAxis: false,
      offsetY: DATE_AXIS_HEIGHT,
      tickValues: labelIndexes,
      tickFormat: (_tick, index) => labels[index],
      style: { axis: { stroke: colors.outlineVariant }, tickLabels: labelStyle },
    },
  };
}
