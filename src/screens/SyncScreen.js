import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  Caption,
  ErrorMessage,
  InstructionPanel,
  Screen,
  ScrollBody,
  useAsyncAction,
  useFilePreview,
  useI18n,
} from '../components';
import { pickSyncFile, shareBackup } from '../redux';
import { SPACING } from '../theme';
import MergeScreen from './MergeScreen/MergeScreen';

export default function SyncScreen() {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const share = useAsyncAction(() => dispatch(shareBackup()));
  const file = useFilePreview(pickSyncFile);
  const title = t('sync.title');

  if (file.preview) {
    return (
      <MergeScreen
        title={title}
        plan={file.preview}
        confirmLabel={title}
        successKey="notices.synced"
        onCancel={file.discardPreview}
      />
    );
  }
  return (
    <Screen title={title}>
      <ErrorMessage isBanner message={file.errorMessage} />
      <ScrollBody>
        <InstructionPanel
          stepNumber={1}
          title={t('sync.sendTitle')}
          message={t('sync.sendMessage')}
          action={{
            emphasis: 'tonal',
            icon: 'share-variant',
            label: t('sync.send'),
            loading: share.isRunning,
            onPress: share.run,
          }}
        />
        <InstructionPanel
          stepNumber={2}
          title={t('sync.mergeTitle')}
          message={t('sync.mergeMessage')}
          action={{
            icon: 'folder-open-outline',
            label: t('common.chooseFile'),
            loading: file.isRunning,
            onPress: file.run,
          }}
        />
        <Caption style={styles.note}>{t('sync.note')}</Caption>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs },
});
