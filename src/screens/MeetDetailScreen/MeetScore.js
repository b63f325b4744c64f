import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { MeetResultLine, Scoreboard, useDeferredSelector, useToday } from '../../components';
import { selectMeetResult, selectScoreboards } from '../../redux';
import { createStyleHook, SPACING } from '../../theme';

/**
 * The meet's scoreboard, which `teamId` chooses among several, or else its result once it is over.
 * With `isInList` it fills the list's margins, and so continues the header until it scrolls away.
 */
export default function MeetScore({ meetId, teamId, isInList = false }) {
  const styles = useStyles();
  const today = useToday();
  const scoreboards = useSelector((state) => selectScoreboards(state, meetId, today));
  // Ranking the teams of a large meet must not delay the return from a save.
  const result = useDeferredSelector((state) => selectMeetResult(state, meetId, today));
  if (scoreboards.length === 0 && !result) return null;

  return (
    <View style={[styles.container, isInList && styles.inList]}>
      {scoreboards.length > 0 ? (
        <Scoreboard scoreboards={scoreboards} teamId={teamId} />
      ) : (
        <MeetResultLine result={result} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  inList: { margin: -SPACING.lg, marginBottom: SPACING.xs, backgroundColor: colors.header },
}));
