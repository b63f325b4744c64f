import { computeTargetProgress, formatTargetProgress } from '../../domain';
import { Tag, useI18n } from '../ui';
import TargetRow from './TargetRow';

/** What one gymnast's `history` lacks for `target`, or when she reached it. */
export default function TargetProgressRow({ target, history }) {
  const { t, locale } = useI18n();
  const progress = computeTargetProgress(target, history);
  return (
    <TargetRow
      target={target}
      isReached={progress.isReached}
      description={formatTargetProgress(progress, { t, locale })}
      hasChevron={!progress.isReached}
      trailing={progress.isReached && <Tag tone="success" label={t('targets.reached')} />}
    />
  );
}
