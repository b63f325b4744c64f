import { Caption, Panel, StatRow, useI18n } from '../../components';
import { countUserRows, formatRowCounts, groupChangedRows } from '../../domain';

const countAddedRows = (mergePlan) => countUserRows(groupChangedRows(mergePlan.added));

/** The snackbar after the import, such as "Imported 2 gymnasts, 8 scores, 1 change". */
export function buildImportNotice(mergePlan, t) {
  const { gymnasts, scores } = countAddedRows(mergePlan);
  const count = mergePlan.changed.length;
  const counts = [
    formatRowCounts({ gymnasts, scores }, t),
    count > 0 && t('csv.changeCount', { count }),
  ]
    .filter(Boolean)
    .join(', ');
  return counts
    ? { messageKey: 'csv.imported', params: { counts } }
    : { messageKey: 'notices.imported' };
}

export default function ImportSummary({ plan: { mergePlan, schools, skippedRows } }) {
  const { t } = useI18n();
  const isEveryRowSkipped = schools.length === 0 && skippedRows.length > 0;
  const { gymnasts, scores, ...otherCounts } = countAddedRows(mergePlan);
  const counts = formatRowCounts(otherCounts, t);
  const stats = [
    { label: t('csv.newGymnasts'), count: gymnasts },
    { label: t('csv.newScores'), count: scores },
    { label: t('merge.totals.changed'), count: mergePlan.changed.length },
    { label: t('merge.totals.conflicts'), count: mergePlan.conflicts.length },
  ]
    .filter(({ count }) => count > 0)
    .map(({ label, count }) => ({ label, text: String(count) }));
  const addedStat = { label: t('merge.totals.added'), text: String(mergePlan.added.length) };

  return (
    <Panel>
      {mergePlan.isIdentical ? (
        <Caption variant="bodyLarge">
          {t(isEveryRowSkipped ? 'csv.nothingRead' : 'csv.nothingNew')}
        </Caption>
      ) : (
        <StatRow color="primary" stats={stats.length > 0 ? stats : [addedStat]} />
      )}
      {counts !== '' && (
        <Caption variant="bodyLarge">{t('csv.otherAdditions', { counts })}</Caption>
      )}
    </Panel>
  );
}
