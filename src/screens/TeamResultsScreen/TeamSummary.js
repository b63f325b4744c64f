import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Caption, ListRow, RankBadge, ScoreText, StatRow, Tag, useI18n } from '../../components';
import { formatDistinctEventName, formatScore, formatTeamOutcome } from '../../domain';
import { SPACING } from '../../theme';

function describeTeam(team, standings, isInProgress, t) {
  if (team.rank?.position === 1 || team.rank?.isOfficial) {
    return formatTeamOutcome(team, standings, t);
  }
  if (team.entries.length === 0) return t('teamTotals.totalsOnly');
  return isInProgress
    ? t('teamResults.countingScores', { count: team.countedScoreCount })
    : t('counts.gymnasts', { count: team.entries.length });
}

/** Pressing it shows the team's scores or, if it has only typed totals, edits those. */
export default function TeamSummary({
  meetId,
  team,
  standings,
  isInProgress,
  isExpanded,
  onToggle,
}) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { teamId, gender } = team;
  const hasScores = team.entries.length > 0;
  const stats = standings.events.map((event) => {
    const { total, isIncomplete } = team.columns[event.id];
    return {
      event,
      label: formatDistinctEventName(event, standings.events, t),
      text: formatScore(total),
      note: isIncomplete && t('teamResults.incomplete'),
    };
  });
  const openTotals = () => navigation.navigate('TeamTotals', { meetId, teamId, gender });

  return (
    <ListRow
      wraps
      aria-expanded={hasScores ? isExpanded : undefined}
      leading={team.rank && <RankBadge rank={team.rank} />}
      title={team.name}
      description={describeTeam(team, standings, isInProgress, t)}
      trailing={
        <View style={styles.total}>
          <ScoreText value={team.total} variant="scoreLarge" color="primary" />
          <Caption isCompact variant="bodySmall">
            {t('teamResults.teamTotal')}
          </Caption>
          {team.isIncomplete && <Tag label={t('teamResults.incomplete')} />}
        </View>
      }
      style={styles.heading}
      onPress={hasScores ? onToggle : openTotals}
    >
      <StatRow isGrid stats={stats} variant="scoreSmall" />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md },
  total: { alignItems: 'flex-end' },
});
