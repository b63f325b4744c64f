import { Path } from 'react-native-svg';

/**
 * The `pathComponent` of Victory's marks. The chart is described as a whole, so this omits the
 * accessibility props that Victory's own Path sets on each mark and react-native-svg does not support.
 */
export default function ChartPath({ d, style: { fill, stroke, strokeWidth, opacity } }) {
  return (
    <Path
      d={d}
      fill={fill}
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
      opacity={opacity}
    />
  );
}
