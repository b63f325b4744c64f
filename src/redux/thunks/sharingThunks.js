import { createTextFile, exceedsBodyLimit, formatFileTimestamp } from '../../domain';
import { noticeShown } from '../NoticeSlice';

// The composer and the share sheets report a cancel as success, so no thunk here says "sent".

/** Writes each `{ name, mimeType, text }`. Returns them with a `uri`, or null if a write failed. */
const writeExports =
  (textFiles) =>
  async (dispatch, _getState, { files }) => {
    try {
      return await Promise.all(
        textFiles.map(async ({ name, mimeType, text }) => ({
          name,
          mimeType,
          uri: await files.writeExport(name, text),
        })),
      );
    } catch {
      dispatch(noticeShown({ messageKey: 'errors.saveFailed' }));
      return null;
    }
  };

/** Resolves to whether the share sheet that `openSheet(sharing)` requests has opened. */
const openShareSheet =
  (openSheet) =>
  async (dispatch, _getState, { sharing }) => {
    try {
      await openSheet(sharing);
      return true;
    } catch {
      dispatch(noticeShown({ messageKey: 'errors.shareFailed' }));
      return false;
    }
  };

export const shareExport = ({ uri, mimeType }) =>
  openShareSheet((sharing) => sharing.shareFile(uri, mimeType));

/** Writes a file named after `title` and the time. Resolves to whether its share sheet opened. */
export const writeAndShareFile = (title, extension, text) => async (dispatch) => {
  const exportedFiles = await dispatch(
    writeExports([
      createTextFile({ title, date: formatFileTimestamp(Date.now()), extension, text }),
    ]),
  );
  return exportedFiles !== null && dispatch(shareExport(exportedFiles[0]));
};

/** `title` names the file that is shared instead if `text` is too long for a message. */
export const shareText = (title, text) =>
  exceedsBodyLimit(text)
    ? writeAndShareFile(title, 'txt', text)
    : openShareSheet((sharing) => sharing.shareText(text));

async function tryOpenComposer(mail, message) {
  try {
    if (!(await mail.isAvailable())) return false;
    await mail.composeMessage(message);
    return true;
  } catch {
    // The composer also throws when a mail app is installed but has no account.
    return false;
  }
}

const shareExports = (subject, body, exportedFiles) => async (dispatch) => {
  if (exportedFiles.length > 1) return { isOpened: false, unsharedFiles: exportedFiles };
  const isOpened = await dispatch(
    exportedFiles.length === 1 ? shareExport(exportedFiles[0]) : shareText(subject, body),
  );
  return { isOpened };
};

/**
 * Opens the share sheet, and resolves to `{ isOpened }`. A share sheet takes one file, so several
 * come back as `unsharedFiles` for the caller to offer one by one.
 */
export const shareMessage =
  ({ subject, body, files }) =>
  async (dispatch) => {
    const exportedFiles = await dispatch(writeExports(files));
    if (exportedFiles === null) return { isOpened: false };
    return dispatch(shareExports(subject, body, exportedFiles));
  };

/** Like shareMessage, but opens the mail composer if there is one. */
export const openEmail =
  ({ subject, body, files }) =>
  async (dispatch, _getState, { mail }) => {
    const exportedFiles = await dispatch(writeExports(files));
    if (exportedFiles === null) return { isOpened: false };

    const attachments = exportedFiles.map((file) => file.uri);
    if (await tryOpenComposer(mail, { subject, body, attachments })) return { isOpened: true };
    return dispatch(shareExports(subject, body, exportedFiles));
  };

/** Resolves to whether the print dialog opened. */
export const printDocument =
  ({ html }) =>
  async (dispatch, _getState, { printer }) => {
    try {
      await printer.printHtml(html);
      return true;
    } catch {
      dispatch(noticeShown({ messageKey: 'print.failed' }));
      return false;
    }
  };

/** Renders `html` as a PDF named after `title` and `date`. Resolves to whether its share sheet opened. */
export const sharePdf =
  ({ title, date, html }) =>
  async (dispatch, _getState, { printer }) => {
    const { name, mimeType } = createTextFile({ title, date, extension: 'pdf', text: html });
    try {
      const uri = await printer.writePdf(name, html);
      return dispatch(shareExport({ uri, mimeType }));
    } catch {
      dispatch(noticeShown({ messageKey: 'errors.saveFailed' }));
      return false;
    }
  };
