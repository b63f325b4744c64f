import { computeTargetProgress, formatTargetProgress, joinDetails } from '../../domain';
import { useToday } from '../hooks';
import { Tag, useI18n } from '../ui';
import TargetRow from './TargetRow';

/** What one gymnast's `history` lacks for `target`, or when she reached it. `levelName` is optional. */
export default function TargetProgressRow({ target, history, levelName }) {
  const { t, locale } = useI18n();
  const today = useToday();
  const progress = computeTargetProgress(target, history);
  return (
    <TargetRow
      target={target}
      isReached={progress.isReached}
      description={joinDetails([levelName, formatTargetProgress(progress, today, { t, locale })])}
      hasChevron={!progress.isReached}
      trailing={progress.isReached && <Tag tone="success" label={t('targets.reached')} />}
    />
  );
}
