import { useTheme } from 'react-native-paper';
import {
  ActionButton,
  AppText,
  CompletionBar,
  NameText,
  Panel,
  Row,
  Scoreboard,
  ScoreboardRow,
  Tag,
  useFocusedSelector,
  useI18n,
  useMeetOpener,
  useToday,
} from '../../components';
import { formatMeetResult } from '../../domain';
import {
  selectIsMeetInProgress,
  selectMeetProgress,
  selectMeetResult,
  selectScoreboards,
} from '../../redux';
import { createStyleHook, SPACING } from '../../theme';

function getActionProps(hasResult, isInProgress, t) {
  if (!isInProgress) return { icon: 'trophy-outline', label: t('home.openMeet') };
  return { icon: 'pencil', label: t(hasResult ? 'home.continueScoring' : 'home.startScoring') };
}

function RoutineProgress({ meetId }) {
  const { t } = useI18n();
  const progress = useFocusedSelector((state) => selectMeetProgress(state, meetId));
  return (
    <>
      <CompletionBar isOnHeader {...progress} />
      <AppText color="onHeaderMuted">{t('home.routinesScored', { ...progress })}</AppText>
    </>
  );
}

export default function TodayCard({ meet }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const styles = useStyles();
  const today = useToday();
  const openMeet = useMeetOpener();
  const scoreboards = useFocusedSelector((state) => selectScoreboards(state, meet.id, today));
  const isInProgress = useFocusedSelector((state) => selectIsMeetInProgress(state, meet.id, today));
  const result = useFocusedSelector((state) => selectMeetResult(state, meet.id));

  function renderStatus() {
    if (scoreboards.length > 0) return <Scoreboard scoreboards={scoreboards} />;
    if (isInProgress || !result) return <RoutineProgress meetId={meet.id} />;
    const text = formatMeetResult(result, t);
    if (result.total === null) return <AppText color="onHeaderMuted">{text}</AppText>;
    return <ScoreboardRow isLarge isLeading name={text} total={result.total} />;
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
        {...getActionProps(result !== null, isInProgress, t)}
        buttonColor={colors.gold}
        textColor={colors.onMedal}
        onPress={() => openMeet(meet.id)}
      />
    </Panel>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: { gap: SPACING.sm, backgroundColor: colors.header },
  name: { flex: 1 },
}));
