import { decodeUtf8 } from '../files';
import { UserFacingError } from '../UserFacingError';

export const MAX_BACKUP_MEGABYTES = 100;

// `wrongScreenKey` is the message for a file of this type that was opened as the other type.
export const BACKUP_TYPE = {
  format: 'gsk-backup',
  version: 1,
  wrongScreenKey: 'fileErrors.isFullBackup',
};
export const FREE_EDITION_TYPE = {
  format: 'gsk-free-backup',
  version: 1,
  wrongScreenKey: 'fileErrors.isFreeEdition',
};
const FILE_TYPES = [BACKUP_TYPE, FREE_EDITION_TYPE];

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    const hasKnownFormat = FILE_TYPES.some(({ format }) => text.includes(`"${format}"`));
    throw new UserFacingError(hasKnownFormat ? 'fileErrors.invalidJson' : 'fileErrors.notBackup');
  }
}

/** Parses `bytes` as JSON and checks its `format` and `version` against `expectedType`. */
export function parseEnvelope(bytes, expectedType) {
  const file = parseJson(decodeUtf8(bytes, 'fileErrors.notBackup'));
  const type = FILE_TYPES.find(({ format }) => format === file?.format);
  if (!type) throw new UserFacingError('fileErrors.notBackup');
  if (type !== expectedType) throw new UserFacingError(type.wrongScreenKey);
  if (!Number.isInteger(file.version) || file.version < 1) {
    throw new UserFacingError('fileErrors.invalidSection', { section: 'version' });
  }
  if (file.version > type.version) throw new UserFacingError('fileErrors.newerVersion');
  return file;
}
