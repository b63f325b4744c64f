import { InstructionPanel, useFilePreview, useI18n } from '../components';
import { pickFreeEditionFile } from '../redux';
import FilePickerScreen from './FilePickerScreen';
import MergeScreen from './MergeScreen/MergeScreen';

export default function FreeEditionScreen() {
  const { t } = useI18n();
  const file = useFilePreview(pickFreeEditionFile);
  const title = t('freeEdition.title');

  if (file.preview) {
    return (
      <MergeScreen
        title={title}
        plan={file.preview}
        confirmLabel={t('common.import')}
        successKey="notices.imported"
        onCancel={file.discardPreview}
      />
    );
  }
  return (
    <FilePickerScreen title={title} file={file}>
      <InstructionPanel
        stepNumber={1}
        title={t('freeEdition.exportTitle')}
        message={t('freeEdition.exportMessage')}
      />
      <InstructionPanel
        stepNumber={2}
        title={t('freeEdition.chooseTitle')}
        message={t('freeEdition.chooseMessage')}
      />
    </FilePickerScreen>
  );
}
