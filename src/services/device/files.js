import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { allocateExportFile } from './exportFiles';

const PICKER_CANCELLED_CODE = Platform.select({
  android: 'ERR_PICKER_CANCELLED',
  ios: 'ERR_FILE_PICKING_CANCELLED',
});

const getDocumentFile = (name) => new File(Paths.document, name);

async function deleteFile(file) {
  if (file.exists) file.delete();
}

async function pickDirectory() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error.code === PICKER_CANCELLED_CODE) return null;
    throw error;
  }
}

function findUnusedName(directory, name) {
  const { name: stem, ext: extension } = Paths.parse(name);
  let candidate = name;
  for (let copyNumber = 2; new File(directory, candidate).exists; copyNumber += 1) {
    candidate = `${stem}-${copyNumber}${extension}`;
  }
  return candidate;
}

async function saveToDirectory(name, mimeType, text) {
  const directory = await pickDirectory();
  if (!directory) return false;
  // When `name` exists, createFile numbers the new file on Android but throws on iOS.
  const fileName = Platform.OS === 'ios' ? findUnusedName(directory, name) : name;
  const file = directory.createFile(fileName, mimeType);
  try {
    file.write(text);
  } catch (error) {
    await deleteFile(file);
    throw error;
  }
  return true;
}

export const files = {
  async writeExport(name, text) {
    const file = allocateExportFile(name);
    file.write(text);
    return file.uri;
  },
  writeDocument: async (name, text) => getDocumentFile(name).write(text),
  readDocument: async (name) => getDocumentFile(name).text(),
  deleteDocument: async (name) => deleteFile(getDocumentFile(name)),
  listDocuments: async () =>
    Paths.document
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => file.name),
  saveToDirectory,
};

export const documentPicker = {
  async pickFile() {
    // CSV and JSON files arrive under many MIME types, and a filter would disable some of them.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [{ name, uri }] = result.assets;
    const cachedCopy = new File(uri);
    const discard = () => deleteFile(cachedCopy);
    return {
      name,
      // The picker's own `size` can be null.
      size: cachedCopy.size,
      readBytes: () => cachedCopy.bytes().finally(discard),
      discard,
    };
  },
};
