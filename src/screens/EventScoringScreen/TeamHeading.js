import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Caption, Row, ScoreText } from '../../components';
import { sumTopScores } from '../../domain';
import { selectFieldState } from '../../redux';

export default function TeamHeading({ meet, eventId, section, height }) {
  const { t } = useTranslation();
  const total = useSelector((state) => {
    const fields = section.items.map((entry) =>
      selectFieldState(state, meet.id, entry.id, eventId),
    );
    return sumTopScores(fields, (field) => field.value, meet.topN).total;
  });

  return (
    <Row accessible role="heading" aria-level={2} style={[styles.heading, { height }]}>
      <Caption isCompact variant="titleSmall" numberOfLines={1} style={styles.title}>
        {section.title}
      </Caption>
      <Caption isCompact variant="titleSmall">
        {t('eventScoring.topN', { topN: meet.topN })}
      </Caption>
      <ScoreText value={total} variant="scoreSmall" color="primary" />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 4, paddingTop: 6 },
  title: { flex: 1 },
});
