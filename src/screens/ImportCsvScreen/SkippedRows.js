import { useState } from 'react';
import { AppIcon, CardGroup, ListRow, useI18n } from '../../components';
import { joinDetails } from '../../domain';

const FIRST_PAGE_SIZE = 10;
const PAGE_SIZE = 50;

export default function SkippedRows({ rows }) {
  const { t } = useI18n();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  return (
    <CardGroup title={t('csv.skippedCount', { count: rows.length })}>
      {rows.slice(0, visibleCount).map(({ line, name, reasonKey, params }) => (
        <ListRow
          key={line}
          wraps
          leading={<AppIcon name="alert-outline" color="warning" />}
          title={joinDetails([t('csv.line', { line }), name])}
          description={t(reasonKey, params)}
        />
      ))}
      {rows.length > visibleCount && (
        <ListRow
          isDense
          icon="chevron-down"
          color="primary"
          title={t('csv.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </CardGroup>
  );
}
