import { shallowEqual, useSelector } from 'react-redux';
import { HeaderScore, useI18n } from '../../components';
import { selectDraftEntry } from '../../redux';

/** `bestValue` is her earlier best at this level, or null. */
export default function AllAroundPanel({ meetId, gymnastId, bestValue }) {
  const { t } = useI18n();
  const { total, isPartial, scoredCount, expectedCount } = useSelector(
    (state) => selectDraftEntry(state, meetId, gymnastId).allAround,
    shallowEqual,
  );
  const isAbsent = useSelector((state) => selectDraftEntry(state, meetId, gymnastId).isAbsent);

  const tag = [
    isAbsent && { label: t('routineMenu.absent') },
    isPartial && { label: t('scores.partial') },
    bestValue !== null && total > bestValue && { tone: 'success', label: t('scoreEntry.newBest') },
  ].find(Boolean);

  return (
    <HeaderScore
      label={t('scores.allAround')}
      value={total}
      tag={tag}
      caption={t('scoreEntry.eventsIn', { scoredCount, count: expectedCount })}
    />
  );
}
