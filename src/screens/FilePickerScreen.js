import { ActionButton, FileStatus, Screen, ScrollBody, useI18n } from '../components';

/** Instructions above a "Choose file" button. `file` comes from useFilePreview. */
export default function FilePickerScreen({ title, file, children }) {
  const { t } = useI18n();
  return (
    <Screen
      title={title}
      footer={
        <ActionButton
          grows
          icon="folder-open-outline"
          label={t('common.chooseFile')}
          loading={file.isRunning}
          onPress={file.run}
        />
      }
    >
      <FileStatus file={file} />
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
