import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { formatMeetResult, formatTimeUntilMeet, isDistantMeet } from '../../domain';
import { selectHasMeetStarted, selectIsMeetInProgress, selectMeetResult } from '../../redux';
import { useToday } from '../hooks';
import { MeetOutcomeRow, MeetRow } from '../rows';
import { RankBadge, TotalScore } from '../scores';
import { Row, useI18n } from '../ui';
import useMeetOpener from './useMeetOpener';

function ResultTotal({ result: { rank, total, isPartial } }) {
  if (total === null) return null;
  return (
    <Row>
      {rank && <RankBadge rank={rank} />}
      <TotalScore total={total} isPartial={isPartial} />
    </Row>
  );
}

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

  const sharedProps = {
    meet,
    showsYear: isDistantMeet(meet, today),
    onPress: () => openMeet(meet.id),
    ...rowProps,
  };
  if (result) {
    return (
      <MeetOutcomeRow
        {...sharedProps}
        outcome={formatMeetResult(result, t)}
        total={<ResultTotal result={result} />}
      />
    );
  }

  function listDetails() {
    if (isRunning) return [t('meets.inProgress')];
    return meet.date > today ? [formatTimeUntilMeet(meet, today, t), meet.location] : undefined;
  }

  return <MeetRow {...sharedProps} hasChevron={!rowProps.action} details={listDetails()} />;
}
