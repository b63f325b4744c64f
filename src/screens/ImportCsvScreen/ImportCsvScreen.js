import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  ActionButton,
  AppText,
  Caption,
  InstructionPanel,
  Row,
  useAsyncAction,
  useFilePreview,
  useI18n,
} from '../../components';
import { ROSTER_CSV_COLUMNS } from '../../domain';
import { pickRosterCsv, shareRosterCsv } from '../../redux';
import FilePickerScreen from '../FilePickerScreen';
import ImportPreview from './ImportPreview';

export default function ImportCsvScreen() {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const file = useFilePreview(pickRosterCsv);
  const template = useAsyncAction(() => dispatch(shareRosterCsv(t('csv.templateTitle'), [])));

  if (file.preview) return <ImportPreview roster={file.preview} onCancel={file.discardPreview} />;
  return (
    <FilePickerScreen title={t('csv.importTitle')} file={file}>
      <InstructionPanel
        icon="table-large"
        title={t('csv.columnsTitle')}
        message={t('csv.columnsMessage')}
      >
        {ROSTER_CSV_COLUMNS.map((column) => (
          <Row key={column} accessible style={styles.column}>
            <AppText variant="titleSmall" color="primary" style={styles.columnName}>
              {column}
            </AppText>
            <Caption style={styles.example}>{t(`csv.examples.${column}`)}</Caption>
          </Row>
        ))}
      </InstructionPanel>
      <ActionButton
        emphasis="tonal"
        icon="file-download-outline"
        label={t('csv.getTemplate')}
        onPress={template.run}
      />
    </FilePickerScreen>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'baseline' },
  columnName: { minWidth: 96 },
  example: { flex: 1 },
});
