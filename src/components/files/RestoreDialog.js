import { useDispatch, useSelector } from 'react-redux';
import { countUserRows, formatRowCounts, formatTimestamp } from '../../domain';
import { restoreBackup, selectRowCounts } from '../../redux';
import { useAsyncAction } from '../hooks';
import { AppDialog, ErrorMessage, ListRow, useI18n } from '../ui';

export default function RestoreDialog({ backup, onRestored, onDismiss }) {
  const { t, locale } = useI18n();
  const dispatch = useDispatch();
  const currentCounts = formatRowCounts(useSelector(selectRowCounts), t);
  const fileCounts = formatRowCounts(countUserRows(backup.dataset), t);

  const restore = useAsyncAction(async () => {
    await dispatch(restoreBackup(backup));
    onDismiss();
    onRestored?.();
  });

  return (
    <AppDialog
      title={t('restore.confirmTitle')}
      message={t('merge.fileDate', { date: formatTimestamp(backup.exportedAt, locale) })}
      confirmAction={{
        label: t('restore.title'),
        loading: restore.isRunning,
        onPress: restore.run,
      }}
      onDismiss={onDismiss}
    >
      <ListRow
        wraps
        icon="file-document-outline"
        title={t('restore.fileHolds')}
        description={fileCounts || t('restore.nothing')}
      />
      {Boolean(currentCounts) && (
        <ListRow
          wraps
          icon="cellphone"
          title={t('restore.replaces')}
          description={t('restore.replacedCounts', { counts: currentCounts })}
        />
      )}
      <ErrorMessage message={restore.errorMessage} />
    </AppDialog>
  );
}
