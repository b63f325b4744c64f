import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption, OverflowMenu, Row, ScoreText, TeamRankDialog, useI18n } from '../../components';
import { joinDetails } from '../../domain';
import { SPACING } from '../../theme';

function TeamAllAround({ allAround, topN }) {
  const { t } = useI18n();
  const flags = joinDetails([
    allAround.isIncomplete && t('teamResults.incomplete'),
    allAround.hasPartial && t('teamResults.hasPartial'),
  ]);
  return (
    <Row accessible style={styles.allAround}>
      <View style={styles.texts}>
        <Caption>{t('teamResults.teamAllAroundOf', { topN })}</Caption>
        {flags !== '' && <Caption variant="bodySmall">{flags}</Caption>}
      </View>
      <ScoreText value={allAround.total} variant="scoreCell" color="onSurfaceVariant" />
    </Row>
  );
}

/** The last line of a team's card: its team All Around and its menu. */
export default function TeamFooter({ meet, team }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const [isEditingRank, setIsEditingRank] = useState(false);
  const teamKey = { meetId: meet.id, teamId: team.teamId, gender: team.gender };

  const actions = [
    {
      icon: 'minus-circle-outline',
      label: t('deductions.add'),
      onPress: () => navigation.navigate('Deduction', teamKey),
    },
    {
      icon: 'sigma',
      label: t(team.teamTotals.length > 0 ? 'teamTotals.edit' : 'teamTotals.enter'),
      onPress: () => navigation.navigate('TeamTotals', teamKey),
    },
    { icon: 'podium', label: t('teamRank.title'), onPress: () => setIsEditingRank(true) },
  ];

  return (
    <View style={styles.footer}>
      {team.allAround.total === null ? (
        <Caption style={styles.texts}>{t('teamResults.noAllAround')}</Caption>
      ) : (
        <TeamAllAround allAround={team.allAround} topN={meet.topN} />
      )}
      <OverflowMenu title={team.name} actions={actions} />
      {isEditingRank && <TeamRankDialog {...teamKey} onDismiss={() => setIsEditingRank(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg },
  allAround: { flex: 1, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
});
