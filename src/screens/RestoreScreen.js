import {
  InstructionPanel,
  RestoreDialog,
  RestorePoints,
  useFilePreview,
  useI18n,
} from '../components';
import { pickBackupToRestore } from '../redux';
import FilePickerScreen from './FilePickerScreen';

export default function RestoreScreen({ navigation }) {
  const { t } = useI18n();
  const file = useFilePreview(pickBackupToRestore);

  return (
    <FilePickerScreen title={t('restore.title')} file={file}>
      <InstructionPanel
        icon="backup-restore"
        title={t('restore.summary')}
        message={t('restore.message')}
      />
      <RestorePoints onRestored={navigation.goBack} />
      {file.preview && (
        <RestoreDialog
          backup={file.preview}
          onRestored={navigation.goBack}
          onDismiss={file.discardPreview}
        />
      )}
    </FilePickerScreen>
  );
}
