import { useState } from 'react';
import { CardGroup, ListRow, useI18n } from '../../components';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 50;

/** A card that shows its first few `items`, and more on request. It is left out if there are none. */
export default function PagedCard({ titleKey, items, renderItem }) {
  const { t } = useI18n();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  if (items.length === 0) return null;
  return (
    <CardGroup title={t(titleKey, { count: items.length })}>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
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
