import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  ActionButton,
  AppDialog,
  AppText,
  BrandedScreen,
  Caption,
  ErrorMessage,
  FileStatus,
  RestoreDialog,
  RestorePoints,
  useAsyncAction,
  useFilePreview,
  useI18n,
} from '../components';
import { formatNameList, listUnique } from '../domain';
import { continueWithReadableData, pickBackupToRestore, selectDamage } from '../redux';
import { SPACING } from '../theme';

const MAX_LISTED_PARTS = 12;

function formatDamagedPart({ name, meetId, meet }, t) {
  if (meetId) {
    return meet ? t('recovery.meetScores', { name: meet.name }) : t('recovery.unknownScores');
  }
  return t([`recovery.parts.${name}`, `tables.${name}`]);
}

export default function RecoveryScreen({ onRetry }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const { parts, hasReadableData } = useSelector(selectDamage);
  const [isConfirming, setIsConfirming] = useState(false);
  const file = useFilePreview(pickBackupToRestore);
  const proceed = useAsyncAction(() => dispatch(continueWithReadableData()));
  const names = formatNameList(
    listUnique(parts.map((part) => formatDamagedPart(part, t))),
    MAX_LISTED_PARTS,
    t,
  );

  return (
    <BrandedScreen title={t(hasReadableData ? 'recovery.partialTitle' : 'recovery.title')}>
      {hasReadableData && (
        <AppText variant="bodyLarge">{t('recovery.unreadable', { names })}</AppText>
      )}
      <Caption variant="bodyLarge">{t('recovery.message')}</Caption>
      <FileStatus file={file} />
      <ActionButton label={t('common.retry')} onPress={onRetry} />
      {hasReadableData && (
        <ActionButton
          compact
          emphasis="tonal"
          label={t('recovery.continue')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ActionButton
        compact
        emphasis="tonal"
        label={t('recovery.restore')}
        loading={file.isRunning}
        onPress={file.run}
      />
      <RestorePoints rowStyle={styles.point} />
      {file.preview && <RestoreDialog backup={file.preview} onDismiss={file.discardPreview} />}
      {isConfirming && (
        <AppDialog
          title={t('recovery.confirmTitle')}
          message={t('recovery.confirmMessage')}
          confirmAction={{
            label: t('recovery.confirm'),
            loading: proceed.isRunning,
            onPress: proceed.run,
          }}
          onDismiss={() => setIsConfirming(false)}
        >
          <ErrorMessage message={proceed.errorMessage} />
        </AppDialog>
      )}
    </BrandedScreen>
  );
}

const styles = StyleSheet.create({
  point: { paddingHorizontal: SPACING.xs },
});
