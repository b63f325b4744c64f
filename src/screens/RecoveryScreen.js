import {
  ActionButton,
  BrandedScreen,
  Caption,
  ErrorMessage,
  RestoreDialog,
  useFilePreview,
  useI18n,
} from '../components';
import { pickBackupToRestore } from '../redux';

export default function RecoveryScreen({ onRetry }) {
  const { t } = useI18n();
  const file = useFilePreview(pickBackupToRestore);
  return (
    <BrandedScreen title={t('recovery.title')}>
      <Caption variant="bodyLarge">{t('recovery.message')}</Caption>
      <ErrorMessage message={file.errorMessage} />
      <ActionButton label={t('common.retry')} onPress={onRetry} />
      <ActionButton
        compact
        emphasis="tonal"
        label={t('recovery.restore')}
        loading={file.isRunning}
        onPress={file.run}
      />
      {file.preview && <RestoreDialog backup={file.preview} onDismiss={file.discardPreview} />}
    </BrandedScreen>
  );
}
