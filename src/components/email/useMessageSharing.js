import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { openEmail, shareMessage } from '../../redux';
import { useAsyncAction } from '../hooks';
import ShareFilesDialog from './ShareFilesDialog';

const THUNKS_BY_CHANNEL = { email: openEmail, share: shareMessage };

/**
 * Offers Email and Share for the `{ subject, body, files }` that `buildMessage()` returns. Pass the
 * result to SendButtons, and render its `filesDialog`, which offers several files one by one because
 * a share sheet takes only one. `onOpened()` is called once the message has been handed over.
 */
export default function useMessageSharing(buildMessage, onOpened) {
  const dispatch = useDispatch();
  const [lastChannel, setLastChannel] = useState(null);
  const [unsharedFiles, setUnsharedFiles] = useState(null);

  const action = useAsyncAction(async (channel) => {
    const result = await dispatch(THUNKS_BY_CHANNEL[channel](buildMessage()));
    setUnsharedFiles(result.unsharedFiles);
    if (result.isOpened) onOpened();
  });

  function sendMessage(channel) {
    setLastChannel(channel);
    action.run(channel);
  }

  function closeFilesDialog() {
    setUnsharedFiles(null);
    onOpened();
  }

  return {
    sendMessage,
    runningChannel: action.isRunning ? lastChannel : null,
    filesDialog: unsharedFiles && (
      <ShareFilesDialog files={unsharedFiles} onDismiss={closeFilesDialog} />
    ),
  };
}
