import { decodeUtf8, exceedsSize, MAX_BACKUP_MEGABYTES, UserFacingError } from '../../domain';

export function throwUnreadableFileError() {
  throw new UserFacingError('fileErrors.unreadable');
}

/** Resolves to the `{ name, bytes }` of the file that the user picks, or to null if they cancel. */
export const pickFile =
  (maxMegabytes) =>
  async (_dispatch, _getState, { documentPicker }) => {
    const file = await documentPicker.pickFile().catch(throwUnreadableFileError);
    if (!file) return null;
    if (exceedsSize(file.size, maxMegabytes)) {
      await file.discard();
      throw new UserFacingError('fileErrors.tooLarge', { maxMegabytes });
    }
    return { name: file.name, bytes: await file.readBytes().catch(throwUnreadableFileError) };
  };

// A smaller file is read too quickly for its progress to be worth showing.
const MIN_PROGRESS_MEGABYTES = 1;

/**
 * Has the user pick a JSON file, and passes its text through `steps` (`{ [stepName]: transform }`).
 * Resolves to the last result, or to null if they cancel. `reportStep(stepName)` is awaited before
 * each step of a large file.
 */
export const pickAndProcessFile = (steps, reportStep) => async (dispatch) => {
  let value = (await dispatch(pickFile(MAX_BACKUP_MEGABYTES)))?.bytes;
  if (!value) return null;
  const isLarge = exceedsSize(value.length, MIN_PROGRESS_MEGABYTES);
  const reading = (bytes) => decodeUtf8(bytes, 'fileErrors.notBackup');
  for (const [stepName, transform] of Object.entries({ reading, ...steps })) {
    if (isLarge) await reportStep?.(stepName);
    value = transform(value);
  }
  return value;
};
