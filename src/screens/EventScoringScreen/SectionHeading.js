import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Caption,
  Row,
  ScoreText,
  TeamCaption,
  useI18n,
  useIsNarrow,
  useRow,
} from '../../components';
import { formatItemName, isCounted, joinDetails, sumTopScores } from '../../domain';
import { selectDraftRoutine } from '../../redux';
import { SPACING } from '../../theme';

function TeamSummary({ page, section }) {
  const { t } = useI18n();
  const isNarrow = useIsNarrow();
  const { topN } = useRow('meets', page.meetId);
  const team = useRow('teams', section.teamId);
  const level = useRow('levels', section.levelId);
  const total = useSelector((state) => {
    const routines = section.gymnastIds.map((gymnastId) =>
      selectDraftRoutine(state, { ...page, gymnastId }),
    );
    return sumTopScores(routines.filter(isCounted), (routine) => routine.value, topN).total;
  });
  const detail = joinDetails([
    team.gender === 'Mixed' && t(`genders.${section.gender}`),
    level && !isNarrow && formatItemName(level, t),
  ]);

  return (
    <>
      <View style={styles.title}>
        <TeamCaption isCompact variant="titleSmall" teamId={team.id} detail={detail} />
      </View>
      <Caption isCompact variant="titleSmall">
        {t('eventScoring.topN', { topN })}
      </Caption>
      <ScoreText value={total} variant="scoreSmall" color="primary" />
    </>
  );
}

export default function SectionHeading({ page, section, height }) {
  const { t } = useI18n();
  return (
    <Row accessible role="heading" style={[styles.heading, { height }]}>
      {section.teamId ? (
        <TeamSummary page={page} section={section} />
      ) : (
        <Caption isCompact variant="titleSmall">
          {t('eventScoring.byNumber')}
        </Caption>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  title: { flex: 1 },
});
