import { useSelector } from 'react-redux';
import {
  CardGroup,
  ListRow,
  Screen,
  ScrollBody,
  SwitchRow,
  TABLE_ICONS,
  useI18n,
} from '../../components';
import { formatTimestamp, LIST_TABLE_NAMES } from '../../domain';
import { openHelp, saveBackupToDirectory, selectSettings, shareBackup } from '../../redux';
import { useServices } from '../../services';
import AppearanceSettings from './AppearanceSettings';
import AsyncRow from './AsyncRow';
import SeasonSettings from './SeasonSettings';

export default function SettingsScreen({ navigation }) {
  const { t, locale } = useI18n();

  const { appInfo } = useServices();
  const { passwordEnabled, lastBackupAt, lastBackupSavedAt } = useSelector(selectSettings);

  const getLinkProps = (routeName, params) => ({
    hasChevron: true,
    wraps: true,
    onPress: () => navigation.navigate(routeName, params),
  });

  return (
    <Screen title={t('tabs.settings')}>
      <ScrollBody>
        <AppearanceSettings />
        <CardGroup title={t('settings.security')}>
          <SwitchRow
            icon="lock-outline"
            title={t('settings.password')}
            description={t(passwordEnabled ? 'settings.passwordOn' : 'settings.passwordOff')}
            value={passwordEnabled}
            onChange={(isEnabled) =>
              navigation.navigate('Password', { mode: isEnabled ? 'enable' : 'disable' })
            }
          />
          {passwordEnabled && (
            <ListRow
              icon="key-outline"
              title={t('password.titles.change')}
              {...getLinkProps('Password', { mode: 'change' })}
            />
          )}
        </CardGroup>
        <CardGroup title={t('settings.yourData')}>
          <AsyncRow
            icon="content-save-outline"
            trailingIcon="share-variant"
            title={t('settings.backup')}
            description={
              lastBackupAt
                ? t('backup.lastShared', { date: formatTimestamp(lastBackupAt, locale) })
                : t('backup.shareHint')
            }
            createThunk={shareBackup}
          />
          <AsyncRow
            icon="folder-outline"
            trailingIcon="tray-arrow-down"
            title={t('backup.saveTitle')}
            description={
              lastBackupSavedAt
                ? t('backup.lastSaved', { date: formatTimestamp(lastBackupSavedAt, locale) })
                : t('backup.neverSaved')
            }
            createThunk={saveBackupToDirectory}
          />
          <ListRow
            icon="backup-restore"
            title={t('restore.title')}
            description={t('restore.summary')}
            {...getLinkProps('Restore')}
          />
          <ListRow
            icon="sync"
            title={t('sync.title')}
            description={t('sync.summary')}
            {...getLinkProps('Sync')}
          />
          <ListRow
            icon="import"
            title={t('settings.freeEdition')}
            {...getLinkProps('FreeEdition')}
          />
        </CardGroup>
        <SeasonSettings />
        <CardGroup title={t('settings.customLists')}>
          {LIST_TABLE_NAMES.map((tableName) => (
            <ListRow
              key={tableName}
              icon={TABLE_ICONS[tableName]}
              title={t(`tables.${tableName}`)}
              {...getLinkProps('CustomList', { tableName })}
            />
          ))}
        </CardGroup>
        <CardGroup title={t('settings.about')}>
          <AsyncRow
            icon="help-circle-outline"
            trailingIcon="open-in-new"
            title={t('settings.help')}
            description={t('settings.helpHint')}
            createThunk={openHelp}
          />
          <ListRow
            wraps
            icon="information-outline"
            title={`${t('common.appName')} ${appInfo.version}`}
            description={t('settings.privacy')}
          />
        </CardGroup>
      </ScrollBody>
    </Screen>
  );
}
