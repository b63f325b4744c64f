import { useDispatch, useSelector } from 'react-redux';
import { countUserRows, formatRowCounts, formatTimestamp } from '../../domain';
import { restoreBackup, selectRowCounts, selectSettings } from '../../redux';
import { useAsyncAction } from '../hooks';
import { AppDialog, ErrorMessage, ListRow, useI18n } from '../ui';

/** "Language: Español", for each preference that the user would see change. */
function listPreferenceChanges(preferences, settings, t) {
  const isChanged = (name) => name in preferences && preferences[name] !== settings[name];
  return [
    isChanged('language') && `${t('settings.language')}: ${t(`languages.${preferences.language}`)}`,
    isChanged('themeId') && `${t('settings.theme')}: ${t(`themes.${preferences.themeId}`)}`,
    isChanged('randomTheme') &&
      `${t('settings.randomTheme')}: ${t(preferences.randomTheme ? 'changes.yes' : 'changes.no')}`,
  ].filter(Boolean);
}

export default function RestoreDialog({ backup, onRestored, onDismiss }) {
  const { t, locale } = useI18n();
  const dispatch = useDispatch();
  const currentCounts = formatRowCounts(useSelector(selectRowCounts), t);
  const fileCounts = formatRowCounts(countUserRows(backup.dataset), t);

  const preferenceChanges = listPreferenceChanges(
    backup.preferences,
    useSelector(selectSettings),
    t,
  );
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
      onDismiss={() => !restore.isRunning && onDismiss()}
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
      {preferenceChanges.length > 0 && (
        <ListRow
          wraps
          icon="cog-outline"
          title={t('restore.alsoChanges')}
          description={preferenceChanges.join('\n')}
        />
      )}
      <ErrorMessage message={restore.errorMessage} />
    </AppDialog>
  );
}
