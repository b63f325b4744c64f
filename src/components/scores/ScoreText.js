import { formatScore } from '../../domain';
import { AppText } from '../ui';

export default function ScoreText({ value, variant = 'scoreMedium', ...textProps }) {
  return (
    <AppText isCompact variant={variant} {...textProps}>
      {formatScore(value)}
    </AppText>
  );
}
