import { indexDataset, isLive } from '../rows';
import { pickPreferences } from '../settings';
import { TIMESTAMP } from '../tables';
import { UserFacingError } from '../UserFacingError';
import { assertIntegrity, parseDataset } from './datasetReader';
import { BACKUP_TYPE, MEET_FILE_TYPE, parseEnvelope } from './envelope';
import { expandBlocks, formatSections } from './fileSections';

const formatFile = ({ format, version }, header, data) =>
  JSON.stringify({ format, version, ...header, ...formatSections(data) });

export const formatBackup = (data, settings, exportedAt) =>
  formatFile(
    BACKUP_TYPE,
    { deviceId: settings.deviceId, exportedAt, settings: [pickPreferences(settings)] },
    data,
  );

/** `dataset` is the result of extractMeet. */
export const formatMeetFile = (dataset, exportedAt) =>
  formatFile(MEET_FILE_TYPE, { exportedAt }, indexDataset(dataset));

/** Returns `{ dataset, preferences, exportedAt, meetName? }`, or throws a UserFacingError. */
function readFile(text, acceptedTypes) {
  const file = expandBlocks(parseEnvelope(text, acceptedTypes));
  if (!TIMESTAMP.isValid(file.exportedAt)) {
    throw new UserFacingError('fileErrors.invalidSection', { section: 'exportedAt' });
  }
  const dataset = parseDataset(file, file.version);
  assertIntegrity(dataset);
  const preferences = pickPreferences(file.settings?.[0] ?? {});
  const meetName =
    file.format === MEET_FILE_TYPE.format ? dataset.meets.find(isLive)?.name : undefined;
  return { dataset, preferences, exportedAt: file.exportedAt, meetName };
}

export const readBackup = (text) => readFile(text, [BACKUP_TYPE]);

export const readSyncFile = (text) => readFile(text, [BACKUP_TYPE, MEET_FILE_TYPE]);
