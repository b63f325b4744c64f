export { formatBackup, readBackup } from './backupFile';
export { diffDatasets } from './diff';
export { MAX_BACKUP_MEGABYTES } from './envelope';
export { buildFreeEditionChanges, readFreeEdition } from './freeEdition';
export { mergeDatasets } from './merge';
