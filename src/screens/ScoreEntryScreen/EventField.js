import { useSelector } from 'react-redux';
import { EventIcon, ScoreField, Tag, useI18n } from '../../components';
import { formatItemName, formatScore, joinDetails } from '../../domain';
import { selectFieldState } from '../../redux';

/** `bestValue` is her earlier best at this level, or null. Other props go to ScoreField. */
export default function EventField({ meetId, gymnast, event, bestValue, ...fieldProps }) {
  const { t } = useI18n();
  const hasBest = bestValue !== null;
  const isNewBest = useSelector(
    (state) => hasBest && selectFieldState(state, meetId, gymnast.id, event.id).value > bestValue,
  );

  return (
    <ScoreField
      wraps
      meetId={meetId}
      gymnast={gymnast}
      eventId={event.id}
      leading={<EventIcon event={event} />}
      label={formatItemName(event, t)}
      caption={joinDetails([
        !event.inAllAround && t('scores.outsideAllAround'),
        hasBest && t('scoreEntry.best', { score: formatScore(bestValue) }),
      ])}
      tag={isNewBest && <Tag tone="success" label={t('scoreEntry.newBest')} />}
      {...fieldProps}
    />
  );
}
