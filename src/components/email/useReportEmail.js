import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { buildReportEmail } from '../../domain';
import { openEmail } from '../../redux';
import { useAsyncAction } from '../hooks';
import { useDisplay } from '../ui';
import ShareFilesDialog from './ShareFilesDialog';

/**
 * Returns an async action whose `run(formats)` emails the result of `getReports()`, and resolves to
 * true once the message is open. The caller renders `fallbackDialog`, which appears if there are
 * two files and no mail app.
 */
export default function useReportEmail(getReports) {
  const dispatch = useDispatch();
  const display = useDisplay();
  const [unsharedFiles, setUnsharedFiles] = useState(null);

  const action = useAsyncAction(async (formats) => {
    const result = await dispatch(openEmail(buildReportEmail(getReports(), formats, display)));
    setUnsharedFiles(result.unsharedFiles);
    return result.isOpened;
  });

  const fallbackDialog = unsharedFiles && (
    <ShareFilesDialog files={unsharedFiles} onDismiss={() => setUnsharedFiles(null)} />
  );
  return { ...action, fallbackDialog };
}
