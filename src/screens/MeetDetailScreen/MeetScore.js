import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { MeetResultLine, Scoreboard, useDeferredSelector, useToday } from '../../components';
import { selectMeetResult, selectScoreboards } from '../../redux';
import { SPACING } from '../../theme';

/** The meet's scoreboard, which `teamId` chooses among several, or else its result once it is over. */
export default function MeetScore({ meetId, teamId }) {
  const today = useToday();
  const scoreboards = useSelector((state) => selectScoreboards(state, meetId, today));
  // Ranking the teams of a large meet must not delay the return from a save.
  const result = useDeferredSelector((state) => selectMeetResult(state, meetId, today));
  if (scoreboards.length === 0 && !result) return null;

  return (
    <View style={styles.container}>
      {scoreboards.length > 0 ? (
        <Scoreboard scoreboards={scoreboards} teamId={teamId} />
      ) : (
        <MeetResultLine result={result} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
