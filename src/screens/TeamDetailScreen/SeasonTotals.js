import { StyleSheet, View } from 'react-native';
import { AppText, ScoreText, useI18n } from '../../components';
import { joinDetails, listSegments, summarizeSeries } from '../../domain';
import { SPACING } from '../../theme';

/** Extends the header with the best and average of the team totals in `points`, if there are any. */
export default function SeasonTotals({ points }) {
  const { t } = useI18n();
  const { best, average, segmentKey } = summarizeSeries(points);
  if (best === null) return null;
  return (
    <View style={styles.panel}>
      <View accessible>
        <AppText isCompact color="onHeaderMuted">
          {joinDetails([
            t('season.bestTotal'),
            listSegments(points).length > 1 && t('season.topN', { topN: segmentKey }),
          ])}
        </AppText>
        <ScoreText value={best} variant="scoreDisplay" color="accent" style={styles.best} />
      </View>
      <View accessible style={styles.average}>
        <AppText isCompact color="onHeaderMuted">
          {t('progress.stats.average')}
        </AppText>
        <ScoreText value={average} variant="scoreLarge" color="onHeader" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
  },
  best: { fontSize: 42, lineHeight: 46 },
  average: { alignItems: 'flex-end', paddingBottom: SPACING.xxs },
});
