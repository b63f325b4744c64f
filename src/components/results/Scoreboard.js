import { StyleSheet, View } from 'react-native';
import {
  findScoreboard,
  formatScoreboardStatus,
  formatScoreboardText,
  formatScoreboardTitle,
  joinDetails,
} from '../../domain';
import { FONT_FAMILIES, SPACING } from '../../theme';
import { ScoreText } from '../scores';
import { AppText, NameText, Row, useI18n } from '../ui';

/** A name and its total, for a background of the header's colour. */
export function ScoreboardRow({ name, note, total, isLeading, isLarge }) {
  return (
    <Row accessible>
      <NameText isCompact variant="titleMedium" color="onHeader" style={styles.name}>
        {name}
      </NameText>
      {Boolean(note) && (
        <AppText isCompact color="onHeaderMuted">
          {note}
        </AppText>
      )}
      <ScoreText
        value={total}
        variant="scoreLarge"
        color={isLeading ? 'accent' : 'onHeader'}
        style={isLarge && styles.largeTotal}
      />
    </Row>
  );
}

/** Shows the one of `scoreboards` that has `teamId`, or else the first, and a line for each other. */
export default function Scoreboard({ scoreboards, teamId }) {
  const { t } = useI18n();
  const scoreboard = findScoreboard(scoreboards, teamId);
  const formatTitle = (other) => formatScoreboardTitle(other, scoreboards, t);
  const captions = [
    joinDetails([formatTitle(scoreboard), formatScoreboardStatus(scoreboard, t)]),
    ...scoreboards
      .filter((other) => other !== scoreboard)
      .map((other) => joinDetails([formatTitle(other), formatScoreboardText(other)])),
  ];

  return (
    <View role="group" aria-label={t('scoreboard.title')} style={styles.board}>
      {scoreboard.teams.map((team) => (
        <ScoreboardRow
          key={team.teamId}
          name={team.name}
          note={!scoreboard.isComparable && t('counts.scores', { count: team.countedScoreCount })}
          total={team.total}
          isLeading={team.isLeading}
          isLarge={scoreboard.teams.length === 2}
        />
      ))}
      {captions.filter(Boolean).map((caption) => (
        <AppText key={caption} isCompact color="onHeaderMuted">
          {caption}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { gap: SPACING.xxs },
  name: { flex: 1 },
  largeTotal: { fontFamily: FONT_FAMILIES.scoreBold, fontSize: 34, lineHeight: 38 },
});
