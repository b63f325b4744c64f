import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppIcon,
  AppText,
  Caption,
  Panel,
  Row,
  Segments,
  StatRow,
  useCompactFontScale,
  useI18n,
  useMeasuredWidth,
} from '../../components';
import { formatScore, summarizeSeries } from '../../domain';
import { SPACING } from '../../theme';
import BarChart from './BarChart';
import { CHART_HEIGHT } from './ChartFrame';
import LineChart from './LineChart';

// Segments grow, so without a width they would take the whole row on a phone.
const CHART_TYPE_WIDTH = 168;
const CHARTS = { line: LineChart, bar: BarChart };

function formatTrend({ change, meetCount }, t) {
  if (meetCount < 2) return t('progress.noTrend');
  if (change === 0) return t('progress.unchanged', { meetCount });
  return t(change > 0 ? 'progress.up' : 'progress.down', {
    change: formatScore(Math.abs(change)),
    meetCount,
  });
}

export default function ChartPanel({ title, points, chartType, onChartTypeChange }) {
  const { t } = useI18n();
  const [width, handleLayout] = useMeasuredWidth(4 * SPACING.lg);
  const fontScale = useCompactFontScale();
  const summary = summarizeSeries(points);
  const trend = formatTrend(summary, t);
  const stats = ['best', 'average', 'latest'].map((stat) => ({
    label: t(`progress.stats.${stat}`),
    text: formatScore(summary[stat]),
  }));
  const typeOptions = Object.keys(CHARTS).map((value) => ({
    value,
    label: t(`progress.chartTypes.${value}`),
    icon: `chart-${value}`,
  }));
  const spokenSummary = t('progress.spokenSummary', {
    title,
    meetCount: points.length,
    trend,
    stats: stats.map(({ label, text }) => `${label} ${text}`).join(', '),
  });
  const Chart = CHARTS[chartType];
  // A chart is slow to render, so it follows the rest of the screen instead of delaying it.
  const chartPoints = useDeferredValue(points, null);

  return (
    <Panel>
      <Row wraps>
        <View style={styles.titles}>
          <AppText role="heading" variant="titleMedium" numberOfLines={1}>
            {title}
          </AppText>
          <Caption>{trend}</Caption>
        </View>
        <View style={{ width: CHART_TYPE_WIDTH * fontScale }}>
          <Segments
            label={t('progress.chartType')}
            options={typeOptions}
            value={chartType}
            onChange={onChartTypeChange}
          />
        </View>
      </Row>
      <View
        accessible
        role="figure"
        aria-label={spokenSummary}
        style={styles.chart}
        onLayout={handleLayout}
      >
        {chartPoints && (
          <Chart points={chartPoints} bestValue={summarizeSeries(chartPoints).best} width={width} />
        )}
      </View>
      {points.some((point) => point.isPartial) && (
        <Row>
          <AppIcon name="circle-outline" color="onSurfaceVariant" size={14} />
          <Caption style={styles.titles}>{t('progress.partialLegend')}</Caption>
        </Row>
      )}
      <StatRow stats={stats} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, minWidth: 120 },
  chart: { minHeight: CHART_HEIGHT },
});
