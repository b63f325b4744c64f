import { StyleSheet } from 'react-native';
import {
  AppText,
  CardList,
  EmptyState,
  ListRow,
  Panel,
  Row,
  ScoreText,
  StatRow,
  useI18n,
} from '../../components';
import { buildMergeSections } from './mergeSections';

function ScoreChange({ values: [previousValue, value] }) {
  const { t } = useI18n();
  return (
    <Row>
      {previousValue !== value && (
        <ScoreText
          value={previousValue}
          variant="scoreCell"
          color="onSurfaceVariant"
          style={styles.replaced}
        />
      )}
      {value === null ? (
        <AppText isCompact variant="scoreMedium">
          {t('merge.cleared')}
        </AppText>
      ) : (
        <ScoreText value={value} />
      )}
    </Row>
  );
}

export default function MergePreview({ plan }) {
  const { t } = useI18n();
  const sections = buildMergeSections(plan, t);
  const hasVisibleChanges = sections.some((section) => section.items.length > 0);
  const stats = Object.entries(plan.diff.totals).map(([kind, count]) => ({
    label: t(`merge.totals.${kind}`),
    text: String(count),
  }));

  return (
    <CardList
      sections={sections}
      header={
        hasVisibleChanges && (
          <Panel>
            <StatRow stats={stats} color="primary" />
            {plan.diff.totals.removed > 0 && (
              <AppText color="warning">{t('merge.removalWarning')}</AppText>
            )}
          </Panel>
        )
      }
      empty={
        <EmptyState
          icon="check-circle-outline"
          title={t('merge.upToDate')}
          message={t(plan.diff.isIdentical ? 'merge.nothingToDo' : 'merge.onlyMatching')}
        />
      }
      renderItem={({ icon, title, description, values }) => (
        <ListRow
          wraps
          icon={icon}
          title={title}
          description={description}
          trailing={values && <ScoreChange values={values} />}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  replaced: { textDecorationLine: 'line-through' },
});
