import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { buildReportEmail } from '../../domain';
import { openEmail } from '../../redux';
import useAsyncAction from '../hooks/useAsyncAction';
import useDisplay from '../hooks/useDisplay';
import ShareFilesDialog from './ShareFilesDialog';

/**
 * Returns an async action whose `run(formats)` emails the result of `getReports()`. The caller
 * renders `fallbackDialog`, which appears if there are two files and no mail app.
 */
export default function useReportEmail(getReports) {
  const dispatch = useDispatch();
  const display = useDisplay();
  const [unsharedFiles, setUnsharedFiles] = useState([]);

  const action = useAsyncAction(async (formats) => {
    setUnsharedFiles(await dispatch(openEmail(buildReportEmail(getReports(), formats, display))));
  });

  const fallbackDialog = unsharedFiles.length > 0 && (
    <ShareFilesDialog files={unsharedFiles} onDismiss={() => setUnsharedFiles([])} />
  );
  return { ...action, fallbackDialog };
}
