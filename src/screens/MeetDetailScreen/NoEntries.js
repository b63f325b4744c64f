import { useSelector } from 'react-redux';
import { EmptyState, NoMatches, useI18n } from '../../components';
import { selectMeetSheet } from '../../redux';
import { selectFilteredEntries } from './entryList';

/** Says why the list is empty. */
export default function NoEntries({ meetId, filters, onShowAll }) {
  const { t } = useI18n();
  const entryCount = useSelector((state) => selectMeetSheet(state, meetId).entries.length);
  const { status, entriesByStatus } = useSelector((state) =>
    selectFilteredEntries(state, meetId, filters),
  );
  if (entryCount === 0) {
    return <EmptyState icon="account-search-outline" message={t('meetDetail.noGymnasts')} />;
  }
  if (entriesByStatus.all.length === 0) return <NoMatches onShowAll={onShowAll} />;
  return (
    <EmptyState
      icon="check-all"
      message={t(status === 'unscored' ? 'meetDetail.noneUnscored' : 'meetDetail.nonePartial')}
      action={{ emphasis: 'tonal', label: t('filters.showAll'), onPress: onShowAll }}
    />
  );
}
