import { useTheme } from 'react-native-paper';
import { G, Line } from 'react-native-svg';
import { Curve, Point, VictoryLine, VictoryScatter } from 'victory-native';
import { listSegments } from '../../../domain';
import { SPACING } from '../../../theme';
import ChartFrame from './ChartFrame';
import ChartLabel from './ChartLabel';
import ChartPath from './ChartPath';
import {
  buildChartData,
  computeChartLayout,
  computeRange,
  computeValueTicks,
  estimateLabelWidth,
  formatTicks,
} from './chartScales';
import { buildMarkStyle, getOpacity } from './markStyle';
import { positionTargetLabels } from './targetLabels';
import TargetLines from './TargetLines';

function ValueAxis({ ticks, labels, layout: { left, width, getY } }) {
  const { colors } = useTheme();
  return ticks.map((tick, index) => (
    <G key={tick}>
      <Line x1={left} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.outlineVariant} />
      <ChartLabel x={left - SPACING.sm} y={getY(tick) + SPACING.xs} textAnchor="end">
        {labels[index]}
      </ChartLabel>
    </G>
  ));
}

export default function LineChart({ points, targets, formatSegment, width }) {
  const { colors } = useTheme();
  const values = [...points, ...targets].map(({ value }) => value);
  const ticks = computeValueTicks(values);
  const { min, max } = computeRange([...values, ...ticks]);
  const tickLabels = formatTicks(ticks);
  const layout = computeChartLayout({
    pointCount: points.length,
    width,
    left: estimateLabelWidth(tickLabels.at(-1)) + SPACING.sm,
    top: SPACING.xxl,
    minValue: min - (max - min) / 20,
    maxValue: max,
  });
  const data = buildChartData(points);
  const lines = listSegments(points)
    .map(({ startIndex, endIndex }) =>
      data.slice(startIndex, endIndex + 1).filter((datum) => datum.isComparable),
    )
    .filter((lineData) => lineData.length > 1);

  return (
    <ChartFrame points={points} layout={layout} formatSegment={formatSegment}>
      <ValueAxis ticks={ticks} labels={tickLabels} layout={layout} />
      <TargetLines targets={targets} points={points} layout={layout} />
      {positionTargetLabels(targets, points, layout).map(({ id, text, x, y }) => (
        <ChartLabel key={id} x={x} y={y} color="success">
          {text}
        </ChartLabel>
      ))}
      {lines.map((lineData) => (
        <VictoryLine
          key={lineData[0].x}
          {...layout.victoryProps}
          data={lineData}
          groupComponent={<G />}
          dataComponent={<Curve pathComponent={<ChartPath />} />}
          style={{
            data: { stroke: colors.primary, strokeWidth: 2.5, opacity: getOpacity(lineData[0]) },
          }}
        />
      ))}
      <VictoryScatter
        {...layout.victoryProps}
        data={data}
        dataComponent={<Point pathComponent={<ChartPath />} />}
        size={({ datum }) => (datum.isBest ? 6.5 : Math.min(3.5, 80 / points.length))}
        style={{ data: buildMarkStyle(colors) }}
      />
    </ChartFrame>
  );
}
