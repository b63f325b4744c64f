import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { formatMeetResult, formatTimeUntilMeet, isDistantMeet } from '../../domain';
import { selectHasMeetStarted, selectIsMeetInProgress, selectMeetResult } from '../../redux';
import { useToday } from '../hooks';
import { MeetRow } from '../rows';
import { RankBadge, TotalScore } from '../scores';
import { Row, useI18n } from '../ui';
import useMeetOpener from './useMeetOpener';

/** A row that opens `meet`, and shows its result once it is over. Other props go to MeetRow. */
export default function MeetResultRow({ meet, ...rowProps }) {
  const { t } = useI18n();
  const today = useToday();
  const openMeet = useMeetOpener();
  // The first render skips the result, so that ranking a large meet does not delay the list.
  const isPainted = useDeferredValue(true, false);
  const result = useSelector((state) =>
    isPainted ? selectMeetResult(state, meet.id, today) : null,
  );
  const isRunning = useSelector(
    (state) =>
      isPainted &&
      selectIsMeetInProgress(state, meet.id, today) &&
      selectHasMeetStarted(state, meet.id),
  );
  const showsTotal = result !== null && result.total !== null;

  function listDetails() {
    if (result) return [formatMeetResult(result, t)];
    if (isRunning) return [t('meets.inProgress')];
    return meet.date > today ? [formatTimeUntilMeet(meet, today, t), meet.location] : undefined;
  }

  return (
    <MeetRow
      meet={meet}
      details={listDetails()}
      showsYear={isDistantMeet(meet, today)}
      trailing={
        showsTotal && (
          <Row>
            {result.rank && <RankBadge rank={result.rank} />}
            <TotalScore total={result.total} isPartial={result.isPartial} />
          </Row>
        )
      }
      hasChevron={!showsTotal && !rowProps.action}
      onPress={() => openMeet(meet.id)}
      {...rowProps}
    />
  );
}
