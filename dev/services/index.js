import { Asset } from 'expo-asset';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { captureRef } from 'react-native-view-shot';
import appConfig from '../../app.json';
import helpPage from '../../site/index.html';
import BrowserDatePicker from './BrowserDatePicker';
import { hasQueryFlag } from './conditions';
import { createExport, getExport } from './exportFiles';
import { documentPicker, files } from './files';
import { showOutgoingItem } from './outbox';
import { secureStore, storage } from './storage';

async function composeMessage({ subject, body, attachments }) {
  if (hasQueryFlag('noMailApp')) throw new Error('The noMailApp condition is set.');
  const attachedFiles = attachments.map(getExport);
  await showOutgoingItem({ title: 'Mail composer', subject, body, files: attachedFiles });
}

async function writePicture(viewRef, { name, width, height }) {
  const base64 = await captureRef(viewRef, { format: 'png', result: 'base64', width, height });
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return createExport(name, bytes);
}

const ignoreCall = async () => {};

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
  documentPicker,
  // A denied paste prompt gives an empty string, as on iOS.
  clipboard: { readText: () => navigator.clipboard.readText().catch(() => '') },
  mail: { isAvailable: async () => !hasQueryFlag('noMailApp'), composeMessage },
  sharing: {
    shareFile: async (uri) => showOutgoingItem({ title: 'Share sheet', files: [getExport(uri)] }),
    shareText: (body) => showOutgoingItem({ title: 'Share sheet', body }),
  },
  printer: {
    async printHtml(html) {
      await showOutgoingItem({ title: 'Print dialog', html });
    },
    // A page cannot render a PDF, so the export holds the HTML.
    writePdf: files.writeExport,
  },
  viewCapture: { writePicture },
  links: {
    isReachable: async () => navigator.onLine && !hasQueryFlag('offline'),
    openUrl: async (url) => window.open(url, '_blank', 'noopener'),
  },
  localization: { getLanguageTags: () => [...navigator.languages] },
  haptics: { playTick: ignoreCall },
  screen: { keepAwake: ignoreCall, allowSleep: ignoreCall, setPrivate: ignoreCall },
  splashScreen: { hide: () => document.body.classList.add('launched') },
  DatePicker: BrowserDatePicker,
};
