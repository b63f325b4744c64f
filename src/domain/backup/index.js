export * from './backupFile';
export { assertIntegrity, parseDataset } from './datasetReader';
export { MAX_BACKUP_MEGABYTES } from './envelope';
export { buildFreeEditionChanges } from './freeEdition';
export { readFreeEdition } from './freeEditionFile';
export { FORMAT_VERSION } from './migrations';
export { extractMeet } from './meetFile';
export { addPlaceholderRows } from './placeholders';
