import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'exports';
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;

function deleteExpiredExports(exportRoot) {
  for (const directory of exportRoot.list()) {
    const createdAt = Number(directory.name.split('_')[0]);
    if (Math.abs(Date.now() - createdAt) > EXPORT_RETENTION_MS) directory.delete();
  }
}

/**
 * Returns a File that does not exist yet. A mail app may read an attachment long after the composer
 * closes, so each export gets its own directory, where no later file of that name can replace it.
 */
export function allocateExportFile(name) {
  const exportRoot = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (exportRoot.exists) deleteExpiredExports(exportRoot);
  const directory = new Directory(exportRoot, `${Date.now()}_${randomUUID()}`);
  directory.create({ intermediates: true });
  return new File(directory, name);
}
