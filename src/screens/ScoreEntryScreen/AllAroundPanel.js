import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { AppText, ScoreText, Tag, useI18n } from '../../components';
import { selectDraftEntry } from '../../redux';
import { SPACING } from '../../theme';

export default function AllAroundPanel({ meetId, gymnastId }) {
  const { t } = useI18n();
  const { total, isPartial, scoredCount, expectedCount } = useSelector(
    (state) => selectDraftEntry(state, meetId, gymnastId).allAround,
    shallowEqual,
  );

  return (
    <View accessible role="status" aria-live="polite" style={styles.panel}>
      <View>
        <AppText isCompact color="onHeaderMuted">
          {t('scores.allAround')}
        </AppText>
        <ScoreText
          value={total}
          variant="scoreDisplay"
          color={total === null ? 'onHeaderMuted' : 'accent'}
        />
      </View>
      <View style={styles.status}>
        {isPartial && <Tag label={t('scores.partial')} />}
        <AppText isCompact color="onHeaderMuted" style={styles.eventCount}>
          {t('scoreEntry.eventsIn', { scoredCount, count: expectedCount })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  status: { flex: 1, alignItems: 'flex-end', gap: SPACING.xs, paddingBottom: SPACING.sm },
  eventCount: { textAlign: 'right' },
});
