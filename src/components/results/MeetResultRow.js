import { formatMeetResult, formatTimeUntilMeet } from '../../domain';
import { selectIsMeetInProgress, selectMeetResult } from '../../redux';
import { useFocusedSelector, useToday } from '../hooks';
import { MeetRow } from '../rows';
import { RankBadge, TotalScore } from '../scores';
import { Row, useI18n } from '../ui';
import useMeetOpener from './useMeetOpener';

/** A row that opens `meet`, and shows its result once it is over. Other props go to MeetRow. */
export default function MeetResultRow({ meet, ...rowProps }) {
  const { t } = useI18n();
  const today = useToday();
  const openMeet = useMeetOpener();
  const result = useFocusedSelector((state) => selectMeetResult(state, meet.id));
  const isInProgress = useFocusedSelector((state) => selectIsMeetInProgress(state, meet.id, today));
  const showsTotal = result !== null && result.total !== null && !isInProgress;

  function listDetails() {
    if (result) return [isInProgress ? t('meets.inProgress') : formatMeetResult(result, t)];
    return meet.date > today ? [formatTimeUntilMeet(meet, today, t), meet.location] : undefined;
  }

  return (
    <MeetRow
      meet={meet}
      details={listDetails()}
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
