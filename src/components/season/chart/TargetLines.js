import { useTheme } from 'react-native-paper';
import { Line } from 'react-native-svg';
import { positionSegments } from './chartScales';

/** A dashed line across the latest segment for each of `targets`. */
export default function TargetLines({ targets, points, layout }) {
  const { colors } = useTheme();
  const { startX, endX } = positionSegments(points, layout).at(-1);

  return targets.map(({ id, value }) => (
    <Line
      key={id}
      x1={startX}
      x2={endX}
      y1={layout.getY(value)}
      y2={layout.getY(value)}
      stroke={colors.success}
      strokeWidth={1.5}
      strokeDasharray="5 4"
    />
  ));
}
