import { useTheme } from 'react-native-paper';
import { G, Line } from 'react-native-svg';
import { formatScore } from '../../../domain';
import { SPACING } from '../../../theme';
import ChartLabel from './ChartLabel';
import { estimateLabelWidth, LABEL_HEIGHT, positionSegments } from './chartScales';

/** A dashed line across the latest segment for each of `targets`, which are sorted by value. */
export default function TargetLines({ targets, points, layout, hasLabels }) {
  const { colors } = useTheme();
  const { startX, endX } = positionSegments(points, layout).at(-1);

  return targets.map(({ id, name, value }, index) => {
    const y = layout.getY(value);
    const nextTarget = targets[index + 1];
    const hasRoom = !nextTarget || y - layout.getY(nextTarget.value) > LABEL_HEIGHT;
    const label = `${name} ${formatScore(value)}`;
    const labelX = Math.max(
      layout.left,
      Math.min(startX + SPACING.xs, endX - estimateLabelWidth(label)),
    );
    return (
      <G key={id}>
        <Line
          x1={startX}
          x2={endX}
          y1={y}
          y2={y}
          stroke={colors.success}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
        {hasLabels && hasRoom && (
          <ChartLabel x={labelX} y={y - SPACING.xs} color="success">
            {label}
          </ChartLabel>
        )}
      </G>
    );
  });
}
