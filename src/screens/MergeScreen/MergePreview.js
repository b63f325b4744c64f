import { CardList, EmptyState, Panel, StatRow, useI18n } from '../../components';
import { buildMergeSections } from './mergeSections';

const COUNTED_KINDS = ['added', 'changed', 'removals', 'conflicts'];
const MAX_LARGE_DIGIT_COUNT = 4;

export default function MergePreview({ plan, choices, onChange }) {
  const { t, locale } = useI18n();
  const labels = { conflicts: t('merge.conflicts'), incoming: t('merge.theirs') };
  const sections = buildMergeSections({ plan, choices, onChange, labels }, { t, locale });
  const hasVisibleChanges = sections.some((section) => section.items.length > 0);
  const stats = COUNTED_KINDS.map((kind) => ({
    label: t(`merge.totals.${kind}`),
    text: String(plan[kind].length),
  }));
  const hasLongCount = stats.some(({ text }) => text.length > MAX_LARGE_DIGIT_COUNT);

  return (
    <CardList
      sections={sections}
      header={
        hasVisibleChanges && (
          <Panel>
            <StatRow stats={stats} variant={hasLongCount ? 'scoreMedium' : 'scoreLarge'} />
          </Panel>
        )
      }
      empty={
        <EmptyState
          icon="check-circle-outline"
          title={t('merge.upToDate')}
          message={t(plan.isIdentical ? 'merge.nothingToDo' : 'merge.onlyMatching')}
        />
      }
      renderItem={(item, section) => section.renderItem(item)}
    />
  );
}
