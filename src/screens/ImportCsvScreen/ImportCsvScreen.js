import { useDispatch } from 'react-redux';
import {
  ActionButton,
  InstructionPanel,
  useAsyncAction,
  useFilePreview,
  useI18n,
} from '../../components';
import { openSpreadsheet, shareRosterCsv } from '../../redux';
import FilePickerScreen from '../FilePickerScreen';
import ExampleTable from './ExampleTable';
import ImportSteps from './ImportSteps';

/** Opened with a `meetId`, it imports scores that name no meet into that one. */
export default function ImportCsvScreen({ route }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const file = useFilePreview(({ source }) =>
    openSpreadsheet({ isPasted: source === 'clipboard', meetId: route.params?.meetId, t }),
  );
  const template = useAsyncAction(() => dispatch(shareRosterCsv(t('csv.templateTitle'), [])));

  if (file.preview) return <ImportSteps initial={file.preview} onCancel={file.discardPreview} />;
  return (
    <FilePickerScreen title={t('csv.importTitle')} file={file}>
      <InstructionPanel
        icon="table-large"
        title={t('csv.introTitle')}
        message={t('csv.introMessage')}
      >
        <ExampleTable />
      </InstructionPanel>
      <InstructionPanel
        icon="content-paste"
        title={t('csv.pasteTitle')}
        message={t('csv.pasteMessage')}
        action={{ emphasis: 'tonal', label: t('csv.paste'), onPress: () => file.run('clipboard') }}
      />
      <ActionButton
        emphasis="text"
        icon="file-download-outline"
        label={t('csv.getTemplate')}
        onPress={template.run}
      />
    </FilePickerScreen>
  );
}
