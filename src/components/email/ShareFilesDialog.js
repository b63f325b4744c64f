import { useDispatch } from 'react-redux';
import { shareExport } from '../../redux';
import { useAsyncAction } from '../hooks';
import { AppDialog, ListRow, useI18n } from '../ui';

const getFormatName = (fileName) => fileName.split('.').at(-1).toUpperCase();

export default function ShareFilesDialog({ files, onDismiss }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const share = useAsyncAction((file) => dispatch(shareExport(file)));

  return (
    <AppDialog
      title={t('email.shareTitle')}
      message={t('email.shareHint')}
      dismissLabel={t('common.done')}
      onDismiss={onDismiss}
    >
      {files.map((file) => (
        <ListRow
          key={file.name}
          icon="share-variant"
          title={t('email.shareFile', { format: getFormatName(file.name) })}
          description={file.name}
          onPress={() => share.run(file)}
        />
      ))}
    </AppDialog>
  );
}
