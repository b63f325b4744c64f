import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { formatMeetResult, formatTimeUntilMeet, isDistantMeet } from '../../domain';
import { selectHasMeetStarted, selectIsMeetInProgress, selectMeetResult } from '../../redux';
import { useToday } from '../hooks';
import { MeetRow } from '../rows';
import { RankBadge, TotalScore } from '../scores';
import { Caption, Row, useI18n, useIsNarrow } from '../ui';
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
  const isNarrow = useIsNarrow();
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

  function getContentProps() {
    if (result && !isNarrow) {
      return { details: [formatMeetResult(result, t)], trailing: <ResultTotal result={result} /> };
    }
    const hasChevron = !rowProps.action;
    if (result) {
      const resultLine = (
        <Row>
          <Caption style={styles.resultText}>{formatMeetResult(result, t)}</Caption>
          <ResultTotal result={result} />
        </Row>
      );
      return { hasChevron, details: [], children: resultLine };
    }
    if (isRunning) return { hasChevron, details: [t('meets.inProgress')] };
    if (meet.date <= today) return { hasChevron };
    return { hasChevron, details: [formatTimeUntilMeet(meet, today, t), meet.location] };
  }

  return (
    <MeetRow
      meet={meet}
      showsYear={isDistantMeet(meet, today)}
      onPress={() => openMeet(meet.id)}
      {...getContentProps()}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  resultText: { flex: 1 },
});
