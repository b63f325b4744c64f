import { ActivityIndicator } from 'react-native-paper';
import { useSelector } from 'react-redux';
import {
  CardGroup,
  ErrorMessage,
  InstructionPanel,
  ListRow,
  RestoreDialog,
  useFilePreview,
  useI18n,
} from '../components';
import { formatRowCounts, formatTimestamp } from '../domain';
import { pickBackupToRestore, readRestorePoint, selectSettings } from '../redux';
import FilePickerScreen from './FilePickerScreen';

export default function RestoreScreen({ navigation }) {
  const { t, locale } = useI18n();
  const { restorePoints } = useSelector(selectSettings);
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
      <ErrorMessage message={savedCopy.errorMessage} />
      {restorePoints.length > 0 && (
        <CardGroup title={t('restore.copiesTitle')}>
          {restorePoints.map((point) => (
            <ListRow
              key={point.fileName}
              wraps
              hasChevron
              icon="undo-variant"
              title={t('restore.copyTitle', { date: formatTimestamp(point.createdAt, locale) })}
              description={formatRowCounts(point.rowCounts, t)}
              onPress={() => savedCopy.run(point)}
            />
          ))}
        </CardGroup>
      )}
      {savedCopy.isRunning && <ActivityIndicator aria-label={t('restore.copiesTitle')} />}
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
