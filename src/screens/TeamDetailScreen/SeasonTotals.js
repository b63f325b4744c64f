import { HeaderScore, useI18n, useIsNarrow } from '../../components';
import { formatScore, joinDetails, listSegments, summarizeSeries } from '../../domain';

/** Extends the header with the best and average of the team totals in `points`, if there are any. */
export default function SeasonTotals({ points }) {
  const { t } = useI18n();
  const isNarrow = useIsNarrow();
  const { best, average, segmentKey } = summarizeSeries(points);
  // A small screen needs the height for the table, and the chart repeats both values.
  if (best === null || isNarrow) return null;

  return (
    <HeaderScore
      label={joinDetails([
        t('season.bestTotal'),
        listSegments(points).length > 1 && t('season.topN', { topN: segmentKey }),
      ])}
      value={best}
      caption={`${t('progress.stats.average')} ${formatScore(average)}`}
    />
  );
}
