import { StyleSheet, View } from 'react-native';
import { Caption, ListRow, RankBadge, ScoreText, StatRow, useI18n } from '../../components';
import { formatScore, listScoreColumns } from '../../domain';
import { SPACING } from '../../theme';

export default function TeamSummary({ team, events, isExpanded, onPress }) {
  const { t } = useI18n();
  const stats = listScoreColumns(events, t).map(({ value: columnId, label }) => {
    const { total, isIncomplete } = team.columns[columnId] ?? team.allAround;
    return { label, text: formatScore(total), note: isIncomplete && t('teamResults.incomplete') };
  });

  return (
    <ListRow
      wraps
      aria-expanded={isExpanded}
      leading={team.rank && <RankBadge rank={team.rank} />}
      title={team.name}
      description={t('counts.gymnasts', { count: team.entries.length })}
      trailing={
        <View style={styles.total}>
          <ScoreText value={team.total} variant="scoreLarge" color="primary" />
          <Caption isCompact variant="bodySmall">
            {t('teamResults.teamTotal')}
          </Caption>
        </View>
      }
      style={styles.heading}
      onPress={onPress}
    >
      <StatRow stats={stats} variant="scoreSmall" />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md },
  total: { alignItems: 'flex-end' },
});
