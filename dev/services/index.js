import { Asset } from 'expo-asset';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import appConfig from '../../app.json';
import helpPage from '../../site/index.html';
import BrowserDatePicker from './BrowserDatePicker';
import { assertFreeSpace, hasQueryFlag } from './conditions';
import { showOutgoingItem } from './outbox';
import { documentStorage, secureStore, storage } from './storage';

const exportsByUri = new Map();

const files = {
  async writeExport(name, text) {
    assertFreeSpace();
    const uri = URL.createObjectURL(new Blob([text], { type: 'application/octet-stream' }));
    exportsByUri.set(uri, { name, text, uri });
    return uri;
  },
  writeDocument: documentStorage.setItem,
  readDocument: async (name) => new TextEncoder().encode(await documentStorage.getItem(name)),
  deleteDocument: documentStorage.removeItem,
};

const pickFile = () =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve(
        file
          ? { size: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) }
          : null,
      );
    });
    input.click();
  });

/** The browser's implementation of the interface in src/services/ServicesContext.js. */
export const browserServices = {
  appInfo: { version: appConfig.expo.version, helpUrl: Asset.fromModule(helpPage).uri },
  storage,
  secureStore,
  crypto: {
    createId: randomUUID,
    hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  },
  files,
  documentPicker: { pickFile },
  mail: {
    isAvailable: async () => !hasQueryFlag('noMailApp'),
    composeMessage: ({ subject, body, attachments }) =>
      showOutgoingItem({
        title: 'Mail composer',
        subject,
        body,
        files: attachments.map((uri) => exportsByUri.get(uri)),
      }),
  },
  sharing: {
    shareFile: (uri) => showOutgoingItem({ title: 'Share sheet', files: [exportsByUri.get(uri)] }),
    shareText: (body) => showOutgoingItem({ title: 'Share sheet', body, files: [] }),
  },
  links: {
    isReachable: async () => navigator.onLine && !hasQueryFlag('offline'),
    openUrl: async (url) => window.open(url, '_blank', 'noopener'),
  },
  localization: { getLanguageTags: () => [...navigator.languages] },
  splashScreen: { hide: () => document.body.classList.add('launched') },
  DatePicker: BrowserDatePicker,
};
