import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { buildReportEmail } from '../../domain';
import { openEmail } from '../../redux';
import { useAsyncAction, useDisplayReader } from '../hooks';
import ShareFilesDialog from './ShareFilesDialog';

/**
 * Returns an async action whose `run(formats)` emails the result of `getReports()`, and resolves to
 * true once the message is open. The caller renders `fallbackDialog`, which appears if there are
 * two files and no mail app.
 */
export default function useReportEmail(getReports) {
  const dispatch = useDispatch();
  const readDisplay = useDisplayReader();
  const [unsharedFiles, setUnsharedFiles] = useState(null);

  const action = useAsyncAction(async (formats) => {
    const email = buildReportEmail(getReports(), formats, readDisplay());
    const result = await dispatch(openEmail(email));
    setUnsharedFiles(result.unsharedFiles);
    return result.isOpened;
  });

  const fallbackDialog = unsharedFiles && (
    <ShareFilesDialog files={unsharedFiles} onDismiss={() => setUnsharedFiles(null)} />
  );
  return { ...action, fallbackDialog };
}
