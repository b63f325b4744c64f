import { useTheme } from 'react-native-paper';
import { VictoryAxis, VictoryLine, VictoryScatter } from 'victory-native';
import { toPoints } from '../../domain';
import ChartFrame from './ChartFrame';
import { computeValueTicks } from './chartScales';
import useChartAxis from './useChartAxis';

const VALUE_AXIS_WIDTH = 42;

function formatTick(value, _index, ticks) {
  const decimalCount = ticks.every((tick) => tick % 100 === 0) ? 1 : 3;
  return toPoints(value).toFixed(decimalCount);
}

export default function LineChart({ points, bestValue, width }) {
  const { colors } = useTheme();
  const { data, labelStyle, xDomain, dateAxisProps } = useChartAxis(
    points,
    width - VALUE_AXIS_WIDTH,
  );
  const completeData = data.filter((datum) => !datum.isPartial);
  const partialData = data.filter((datum) => datum.isPartial);

  // On the scale of complete totals, a partial one would look like a collapse and flatten the line.
  // It goes in a lane under the lowest gridline instead.
  const hasPartialLane = completeData.length > 0 && partialData.length > 0;
  const ticks = computeValueTicks((hasPartialLane ? completeData : data).map((datum) => datum.y));
  const margin = (ticks.at(-1) - ticks[0]) / 12;
  const laneValue = ticks[0] - 2 * margin;
  const isBest = ({ datum }) => datum.y === bestValue;

  return (
    <ChartFrame
      width={width}
      leftPadding={VALUE_AXIS_WIDTH}
      domain={{ x: xDomain, y: [(hasPartialLane ? laneValue : ticks[0]) - margin, ticks.at(-1)] }}
    >
      <VictoryAxis {...dateAxisProps} />
      <VictoryAxis
        dependentAxis
        crossAxis={false}
        offsetX={VALUE_AXIS_WIDTH}
        tickValues={ticks}
        tickFormat={formatTick}
        style={{
          axis: { stroke: 'none' },
          grid: { stroke: colors.outlineVariant },
          tickLabels: labelStyle,
        }}
      />
      {completeData.length > 1 && (
        <VictoryLine
          data={completeData}
          style={{ data: { stroke: colors.primary, strokeWidth: 2.5, strokeLinejoin: 'round' } }}
        />
      )}
      <VictoryScatter
        data={completeData}
        size={(point) => (isBest(point) ? 6.5 : Math.min(4.5, 100 / points.length))}
        style={{
          data: {
            fill: (point) => (isBest(point) ? colors.gold : colors.primary),
            stroke: colors.primary,
            strokeWidth: (point) => (isBest(point) ? 2 : 0),
          },
        }}
      />
      <VictoryScatter
        data={
          hasPartialLane ? partialData.map((datum) => ({ ...datum, y: laneValue })) : partialData
        }
        size={4.5}
        style={{ data: { fill: colors.surface, stroke: colors.onSurfaceVariant, strokeWidth: 2 } }}
      />
    </ChartFrame>
  );
}
