import { useSelector } from 'react-redux';
import {
  ActionButton,
  AppText,
  CompletionBar,
  MeetResultLine,
  NameText,
  Panel,
  Row,
  Scoreboard,
  Tag,
  useI18n,
  useMeetOpener,
  useToday,
} from '../../components';
import {
  selectHasMeetStarted,
  selectHasOnlyFollowedScores,
  selectIsMeetInProgress,
  selectMeetProgress,
  selectMeetResult,
  selectScoreboards,
} from '../../redux';
import { createStyleHook, SPACING } from '../../theme';

function getActionProps(hasStarted, isInProgress, t) {
  if (!isInProgress) return { icon: 'trophy-outline', label: t('home.openMeet') };
  return { icon: 'pencil', label: t(hasStarted ? 'home.continueScoring' : 'home.startScoring') };
}

function RoutineProgress({ meetId }) {
  const { t } = useI18n();
  const progress = useSelector((state) => selectMeetProgress(state, meetId));
  return (
    <>
      <CompletionBar isOnHeader {...progress} />
      <AppText color="onHeaderMuted">{t('home.routinesScored', { ...progress })}</AppText>
    </>
  );
}

export default function TodayCard({ meet, onPreload }) {
  const { t } = useI18n();
  const styles = useStyles();
  const today = useToday();
  const openMeet = useMeetOpener();
  const scoreboards = useSelector((state) => selectScoreboards(state, meet.id, today));
  const isInProgress = useSelector((state) => selectIsMeetInProgress(state, meet.id, today));
  const result = useSelector((state) => selectMeetResult(state, meet.id, today));
  const hasStarted = useSelector((state) => selectHasMeetStarted(state, meet.id));
  const hasOnlyFollowedScores = useSelector((state) => selectHasOnlyFollowedScores(state, meet.id));

  // The cards of the followed gymnasts already show the whole result.
  if (result?.gymnasts && hasOnlyFollowedScores) return null;

  function renderStatus() {
    if (scoreboards.length > 0) return <Scoreboard scoreboards={scoreboards} />;
    return result ? <MeetResultLine result={result} /> : <RoutineProgress meetId={meet.id} />;
  }

  return (
    <Panel style={styles.panel}>
      <Row>
        <NameText role="heading" variant="titleLarge" color="onHeader" style={styles.name}>
          {meet.name}
        </NameText>
        <Tag tone="success" label={t('home.today')} />
      </Row>
      {renderStatus()}
      <ActionButton
        {...getActionProps(hasStarted, isInProgress, t)}
        buttonColor="gold"
        textColor="onMedal"
        onPreload={onPreload}
        onPress={() => openMeet(meet.id)}
      />
    </Panel>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: { gap: SPACING.sm, backgroundColor: colors.header },
  name: { flex: 1 },
}));
