import { Svg } from 'react-native-svg';
import { VictoryChart } from 'victory-native';
import { DATE_AXIS_HEIGHT } from './useChartAxis';

export const CHART_HEIGHT = 220;

/** Supplies the Svg itself, because Victory's container claims touches and blocks scrolling. */
export default function ChartFrame({ width, leftPadding = 0, domain, children }) {
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <VictoryChart
        standalone={false}
        width={width}
        height={CHART_HEIGHT}
        domain={domain}
        padding={{ top: 20, right: 0, bottom: DATE_AXIS_HEIGHT, left: leftPadding }}
      >
        {children}
      </VictoryChart>
    </Svg>
  );
}
