import { assertFileSize, UserFacingError } from '../../domain';

export function throwUnreadableFileError() {
  throw new UserFacingError('fileErrors.unreadable');
}

/** Resolves to the bytes of the file that the user picks, or to null if they cancel. */
export const pickFileBytes =
  (maxMegabytes) =>
  async (_dispatch, _getState, { documentPicker }) => {
    const file = await documentPicker.pickFile().catch(throwUnreadableFileError);
    if (!file) return null;
    assertFileSize(file.size, maxMegabytes);
    return file.readBytes().catch(throwUnreadableFileError);
  };
