import { EmptyState, NoMatches, useI18n } from '../../components';

/** Says why the list is empty. `matchCount` counts the entries that match, whatever their status. */
export default function NoEntries({ entryCount, matchCount, status, onShowAll }) {
  const { t } = useI18n();
  if (entryCount === 0) {
    return <EmptyState icon="account-search-outline" message={t('meetDetail.noGymnasts')} />;
  }
  if (matchCount === 0) return <NoMatches onShowAll={onShowAll} />;
  return (
    <EmptyState
      icon="check-all"
      message={t(status === 'unscored' ? 'meetDetail.noneUnscored' : 'meetDetail.nonePartial')}
      action={{ emphasis: 'tonal', label: t('filters.showAll'), onPress: onShowAll }}
    />
  );
}
