import { UserFacingError } from '../UserFacingError';

const BYTES_PER_MEGABYTE = 1024 * 1024;
// At four bytes per character this stays under the 255-byte limit of a file name.
const MAX_TITLE_LENGTH = 50;
const MIME_TYPES = {
  csv: 'text/csv',
  html: 'text/html',
  json: 'application/json',
  pdf: 'application/pdf',
  txt: 'text/plain',
};

/** Keeps letters and digits only: "[" and "|" throw on Android, and "/" changes directory. */
export function buildFileName(title, date, extension) {
  const shortTitle = [...title].slice(0, MAX_TITLE_LENGTH).join('');
  const words = shortTitle.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return `${[...words, date].join('-')}.${extension}`;
}

export const createTextFile = ({ title, date, extension, text }) => ({
  name: buildFileName(title, date, extension),
  mimeType: MIME_TYPES[extension],
  text,
});

export const exceedsSize = (byteCount, maxMegabytes) =>
  byteCount > maxMegabytes * BYTES_PER_MEGABYTE;

const MAX_BYTES_PER_CODE_UNIT = 3;

/** Throws a UserFacingError if `text` is too large as UTF-8. Only a text near the limit is encoded. */
export function assertTextSize(text, maxMegabytes) {
  if (!exceedsSize(text.length * MAX_BYTES_PER_CODE_UNIT, maxMegabytes)) return;
  if (exceedsSize(new TextEncoder().encode(text).length, maxMegabytes)) {
    throw new UserFacingError('backup.tooLarge', { maxMegabytes });
  }
}

/** Throws a UserFacingError with `errorKey` if `bytes` is not valid UTF-8. */
export function decodeUtf8(bytes, errorKey) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserFacingError(errorKey);
  }
}
