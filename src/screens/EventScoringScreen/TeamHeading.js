import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Caption, Row, ScoreText, TeamCaption, useI18n } from '../../components';
import { sumTopScores } from '../../domain';
import { selectFieldState } from '../../redux';
import { SPACING } from '../../theme';

export default function TeamHeading({ meet, eventId, section, height }) {
  const { t } = useI18n();
  const total = useSelector((state) => {
    const fields = section.items.map((entry) =>
      selectFieldState(state, meet.id, entry.id, eventId),
    );
    return sumTopScores(fields, (field) => field.value, meet.topN).total;
  });

  return (
    <Row accessible role="heading" style={[styles.heading, { height }]}>
      <View style={styles.title}>
        <TeamCaption
          isCompact
          variant="titleSmall"
          teamId={section.teamId}
          detail={section.detail}
        />
      </View>
      <Caption isCompact variant="titleSmall">
        {t('eventScoring.topN', { topN: meet.topN })}
      </Caption>
      <ScoreText value={total} variant="scoreSmall" color="primary" />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
  title: { flex: 1 },
});
