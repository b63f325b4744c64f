import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatScore, summarizeSeries } from '../../../domain';
import { SPACING } from '../../../theme';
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
  useIsNarrow,
  useMeasuredWidth,
} from '../../ui';
import BarChart from './BarChart';
import { CHART_HEIGHT } from './chartScales';
import LineChart from './LineChart';

export const MIN_CHART_POINT_COUNT = 2;

// Segments grow, so without a width they would take the whole row on a phone.
const CHART_TYPE_WIDTH = 168;
// Three team totals such as "136.900" do not fit a small phone in the large type.
const MAX_LARGE_STAT_LENGTH = 6;
const CHARTS = { line: LineChart, bar: BarChart };

function formatTrend({ change, meetCount }, scope, t) {
  if (meetCount < 2) return t('progress.noTrend', { scope });
  if (change === 0) return t('progress.unchanged', { scope });
  return t(change > 0 ? 'progress.up' : 'progress.down', {
    change: formatScore(Math.abs(change)),
    scope,
  });
}

function getStatVariant(stats, isNarrow) {
  const hasLongStat = stats.some(({ text }) => text.length > MAX_LARGE_STAT_LENGTH);
  if (hasLongStat && isNarrow) return 'scoreSmall';
  return hasLongStat || isNarrow ? 'scoreMedium' : 'scoreLarge';
}

/**
 * The chart and statistics of SeriesPoints. `formatSegment(segmentKey)` names a level or a top N, and
 * `legend` explains the points that are not comparable. `trendScope` ends the trend: "at Level 4".
 */
export default function ChartPanel({
  title,
  points,
  targets = [],
  formatSegment,
  trendScope,
  legend,
  chartType,
  onChartTypeChange,
}) {
  const { t } = useI18n();
  const [width, handleLayout] = useMeasuredWidth(4 * SPACING.lg);
  const fontScale = useCompactFontScale();
  const isNarrow = useIsNarrow();
  const summary = summarizeSeries(points);
  const trend = formatTrend(summary, trendScope, t);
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
          <Chart
            points={chartPoints}
            targets={targets}
            formatSegment={formatSegment}
            width={width}
          />
        )}
      </View>
      {points.some((point) => !point.isComparable) && (
        <Row>
          <AppIcon name="circle-outline" color="onSurfaceVariant" size={14} />
          <Caption style={styles.titles}>{legend}</Caption>
        </Row>
      )}
      <StatRow stats={stats} variant={getStatVariant(stats, isNarrow)} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, minWidth: 120 },
  chart: { minHeight: CHART_HEIGHT },
});
