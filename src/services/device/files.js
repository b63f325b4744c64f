import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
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
 * A mail app may read an attachment long after the composer closes. Each export therefore gets a
 * directory of its own, so that a later file of the same name cannot replace its content.
 */
function createExportDirectory() {
  const exportRoot = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (exportRoot.exists) deleteExpiredExports(exportRoot);
  const directory = new Directory(exportRoot, `${Date.now()}_${randomUUID()}`);
  directory.create({ intermediates: true });
  return directory;
}

const getDocumentFile = (name) => new File(Paths.document, name);

export const files = {
  async writeExport(name, text) {
    const file = new File(createExportDirectory(), name);
    file.write(text);
    return file.uri;
  },
  writeDocument: async (name, text) => getDocumentFile(name).write(text),
  readDocument: async (name) => getDocumentFile(name).bytes(),
  async deleteDocument(name) {
    const file = getDocumentFile(name);
    if (file.exists) file.delete();
  },
};

export const documentPicker = {
  async pickFile() {
    // CSV and JSON files arrive under many MIME types, and a filter would disable some of them.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (result.canceled) return null;
    // The picker's own `size` can be null.
    const file = new File(result.assets[0].uri);
    // `file` is the picker's copy in the cache, and every sync would leave one behind.
    return { size: file.size, readBytes: () => file.bytes().finally(() => file.delete()) };
  },
};
