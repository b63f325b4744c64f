import './setupNativeModules';
import { Directory, File, Paths } from 'expo-file-system';
import { Share } from 'react-native';
import { deviceServices } from '../../../src/services/device';
import { expoModules, nativeState, resetNativeState } from './nativeModules';

const readFile = (file) => ({ name: file.name, text: file.textSync() });
const readUri = (uri) => readFile(new File(uri));

const writeFile = File.prototype.write;
File.prototype.write = function writeUnlessDiskFull(content, options) {
  if (nativeState.isDiskFull) throw new Error('ENOSPC');
  writeFile.call(this, content, options);
};

export function createDeviceHarness() {
  resetNativeState();
  jest.clearAllMocks();
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const pickedDirectory = new Directory(Paths.cache, 'picked');
  pickedDirectory.create();
  nativeState.pickedDirectoryUri = pickedDirectory.uri;

  return {
    services: deviceServices,
    setPickedFile(name, text) {
      const cachedCopy = new File(Paths.cache, 'cached-copy');
      cachedCopy.write(text);
      nativeState.pickedAsset = { name, uri: cachedCopy.uri, size: null };
    },
    setClipboardText: (text) => (nativeState.clipboardText = text),
    cancelDirectoryPicker: () => (nativeState.pickedDirectoryUri = null),
    cancelPrintDialog: () => (nativeState.isPrintCancelled = true),
    removeMailApp: () => (nativeState.hasMailApp = false),
    fillDisk: () => (nativeState.isDiskFull = true),
    listSavedFiles: () => pickedDirectory.list().map(readFile),
    getSharedFile: () => readUri(expoModules.ExpoSharing.shareAsync.mock.lastCall[0]),
    getSharedText: () => share.mock.lastCall[0].message,
    getPrintedHtml: () => expoModules.ExpoPrint.print.mock.lastCall[0].html,
    getEmail() {
      const [email] = expoModules.ExpoMailComposer.composeAsync.mock.lastCall;
      return { ...email, attachments: email.attachments.map(readUri) };
    },
  };
}
