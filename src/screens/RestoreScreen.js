import { useSelector } from 'react-redux';
import {
  ErrorMessage,
  FilePickerScreen,
  InstructionPanel,
  RestoreDialog,
  useDisplay,
  useFilePreview,
} from '../components';
import { formatTimestamp } from '../domain';
import { pickBackupToRestore, readRestorePoint, selectSettings } from '../redux';

export default function RestoreScreen({ navigation }) {
  const { t, locale } = useDisplay();
  const { restorePoint } = useSelector(selectSettings);
  const pickedFile = useFilePreview(pickBackupToRestore);
  const savedCopy = useFilePreview(readRestorePoint);
  const openFile = [pickedFile, savedCopy].find((file) => file.preview);

  return (
    <FilePickerScreen title={t('restore.title')} file={pickedFile}>
      <InstructionPanel
        icon="backup-restore"
        title={t('restore.summary')}
        message={t('restore.message')}
      />
      {restorePoint && (
        <InstructionPanel
          icon="undo-variant"
          title={t('restore.copyTitle')}
          message={t('restore.copyMessage', {
            date: formatTimestamp(restorePoint.createdAt, locale),
          })}
          action={{
            emphasis: 'tonal',
            label: t('restore.useCopy'),
            loading: savedCopy.isRunning,
            onPress: savedCopy.run,
          }}
        >
          <ErrorMessage message={savedCopy.errorMessage} />
        </InstructionPanel>
      )}
      {openFile && (
        <RestoreDialog
          backup={openFile.preview}
          onRestored={navigation.goBack}
          onDismiss={openFile.discardPreview}
        />
      )}
    </FilePickerScreen>
  );
}
