import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from 'react-native-paper';
import { VictoryAxis, VictoryBar } from 'victory-native';
import { AppText, useI18n } from '../../components';
import { formatScore } from '../../domain';
import { FONT_FAMILIES, SPACING } from '../../theme';
import ChartFrame from './ChartFrame';
import useChartAxis, { DATE_LABEL_WIDTH } from './useChartAxis';

/** Every bar carries its value, so a long series scrolls sideways, starting at the latest meet. */
export default function BarChart({ points, bestValue, width }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const scrollViewRef = useRef(null);
  const chartWidth = Math.max(width, points.length * DATE_LABEL_WIDTH);
  const { data, labelStyle, xDomain, dateAxisProps } = useChartAxis(points, chartWidth);
  const maxValue = points.reduce((max, point) => Math.max(max, point.value), 1);

  function getFill({ datum }) {
    if (datum.isPartial) return colors.surface;
    return datum.y === bestValue ? colors.gold : colors.primary;
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        onContentSizeChange={() => scrollViewRef.current.scrollToEnd({ animated: false })}
      >
        <ChartFrame width={chartWidth} domain={{ x: xDomain, y: [0, maxValue] }}>
          <VictoryAxis {...dateAxisProps} />
          <VictoryBar
            data={data}
            barWidth={30}
            cornerRadius={{ top: 6 }}
            labels={({ datum }) => formatScore(datum.y)}
            style={{
              data: {
                fill: getFill,
                stroke: ({ datum }) => (datum.isPartial ? colors.onSurfaceVariant : colors.primary),
                strokeWidth: 2,
              },
              labels: {
                ...labelStyle,
                fontFamily: FONT_FAMILIES.scoreSemiBold,
                fontSize: 13,
                fill: colors.onSurface,
                padding: SPACING.xs,
              },
            }}
          />
        </ChartFrame>
      </ScrollView>
      {chartWidth > width && (
        <AppText variant="labelSmall" color="primary">
          {t('progress.scrollHint')}
        </AppText>
      )}
    </>
  );
}
