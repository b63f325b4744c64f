import { UserFacingError } from '../UserFacingError';
import { FORMAT_VERSION } from './migrations';

export const MAX_BACKUP_MEGABYTES = 200;

// `wrongScreenKey` is the message for a file of this type on a screen that does not take it.
export const BACKUP_TYPE = {
  format: 'gsk-backup',
  version: FORMAT_VERSION,
  wrongScreenKey: 'fileErrors.isFullBackup',
};
export const MEET_FILE_TYPE = {
  format: 'gsk-meet',
  version: FORMAT_VERSION,
  wrongScreenKey: 'fileErrors.isMeetFile',
};
export const FREE_EDITION_TYPE = {
  format: 'gsk-free-backup',
  version: 1,
  wrongScreenKey: 'fileErrors.isFreeEdition',
};

const FILE_TYPES = [BACKUP_TYPE, MEET_FILE_TYPE, FREE_EDITION_TYPE];

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    const hasKnownFormat = FILE_TYPES.some(({ format }) => text.includes(`"${format}"`));
    throw new UserFacingError(hasKnownFormat ? 'fileErrors.invalidJson' : 'fileErrors.notBackup');
  }
}

/** Parses `text` as JSON and checks its `format` and `version` against `acceptedTypes`. */
export function parseEnvelope(text, acceptedTypes) {
  const file = parseJson(text);
  const type = FILE_TYPES.find(({ format }) => format === file?.format);
  if (!type) throw new UserFacingError('fileErrors.notBackup');
  if (!acceptedTypes.includes(type)) throw new UserFacingError(type.wrongScreenKey);
  if (!Number.isInteger(file.version) || file.version < 1) {
    throw new UserFacingError('fileErrors.invalidSection', { section: 'version' });
  }
  if (file.version > type.version) throw new UserFacingError('fileErrors.newerVersion');
  return file;
}
