import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  Caption,
  ErrorMessage,
  FileStatus,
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

/** With the route parameter `picksFile`, it opens the file picker at once. */
export default function SyncScreen({ route }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const share = useAsyncAction(() => dispatch(shareBackup()));
  const file = useFilePreview(pickSyncFile);
  const title = t('sync.title');

  const pickRequestedFile = useEffectEvent(() => route.params?.picksFile && file.run());
  useEffect(() => {
    pickRequestedFile();
  }, []);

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
      <FileStatus file={file} />
      <ErrorMessage isBanner message={share.errorMessage} />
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
