import { useI18n } from '../hooks';
import EmptyState from './EmptyState';

/** The empty state of a search for `query`, or of filters, which `onShowAll` clears. */
export default function NoMatches({ query, hasIcon = true, onShowAll }) {
  const { t } = useI18n();
  return (
    <EmptyState
      icon={hasIcon && 'magnify'}
      message={query ? t('search.noMatches', { query }) : t('filters.noMatches')}
      action={onShowAll && { emphasis: 'tonal', label: t('filters.showAll'), onPress: onShowAll }}
    />
  );
}
