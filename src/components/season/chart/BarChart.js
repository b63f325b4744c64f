import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Bar, VictoryBar } from 'victory-native';
import { formatScore } from '../../../domain';
import { FONT_FAMILIES, SPACING } from '../../../theme';
import { AppText, useI18n } from '../../ui';
import ChartFrame from './ChartFrame';
import ChartLabel from './ChartLabel';
import ChartPath from './ChartPath';
import { buildChartData, computeChartLayout, DATE_LABEL_WIDTH, LABEL_HEIGHT } from './chartScales';
import { buildMarkStyle } from './markStyle';
import TargetLines from './TargetLines';

/** Every bar carries its value, so a long series scrolls sideways, starting at the latest meet. */
export default function BarChart({ points, targets, formatSegment, width }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const scrollViewRef = useRef(null);
  const maxValue = [...points, ...targets].reduce((max, { value }) => Math.max(max, value), 1);
  const layout = computeChartLayout({
    pointCount: points.length,
    width: Math.max(width, points.length * DATE_LABEL_WIDTH),
    top: 3 * LABEL_HEIGHT,
    minValue: 0,
    maxValue,
  });
  // A target's line would strike through a label that sits on its bar.
  const getLabelY = (value) => layout.getY(targets.length > 0 ? maxValue : value) - SPACING.sm;

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        focusable
        onContentSizeChange={() => scrollViewRef.current.scrollToEnd({ animated: false })}
      >
        <ChartFrame points={points} layout={layout} formatSegment={formatSegment}>
          <VictoryBar
            {...layout.victoryProps}
            data={buildChartData(points)}
            dataComponent={<Bar pathComponent={<ChartPath />} />}
            barWidth={30}
            cornerRadius={{ top: 6 }}
            style={{ data: buildMarkStyle(colors) }}
          />
          <TargetLines targets={targets} points={points} layout={layout} />
          {points.map(({ id, value }, index) => (
            <ChartLabel
              key={id}
              x={layout.getX(index)}
              y={getLabelY(value)}
              textAnchor="middle"
              color="onSurface"
              fontFamily={FONT_FAMILIES.scoreSemiBold}
              fontSize={13}
            >
              {formatScore(value)}
            </ChartLabel>
          ))}
        </ChartFrame>
      </ScrollView>
      {layout.width > width && (
        <AppText variant="labelSmall" color="primary">
          {t('progress.scrollHint')}
        </AppText>
      )}
    </>
  );
}
