import { createHash, randomUUID } from 'node:crypto';
import { useEffect } from 'react';
import { assertSecureStoreKey, assertStringValue } from '../../dev/services/deviceConstraints';
import { createFakeFileServices } from './fakeFileServices';
import { createFakeStorage } from './fakeStorage';

const DEFAULT_BEHAVIOR = {
  // 'sent', 'cancelled', 'unavailable' (no mail app) or 'noAccount' (available, but throws).
  mailResult: 'sent',
  // 'sent', 'cancelled' or 'unavailable'.
  shareResult: 'sent',
  // `{ content, name?, size? }`, 'cancelled' or 'unavailable'.
  pickedFile: 'cancelled',
  // 'working', 'locked' (throws) or 'ignoringWrites' (as Android does on failure).
  secureStoreStatus: 'working',
  // 'picked', 'cancelled' or 'readOnly' (saveToDirectory throws).
  directoryResult: 'picked',
  // 'printed', 'cancelled' (resolves all the same) or 'unavailable' (writePdf throws too).
  printResult: 'printed',
  // 'captured' or 'failed'.
  captureResult: 'captured',
  // Android libraries keep files of their own in the documents directory.
  foreignDocumentNames: ['profileInstalled'],
  clipboardText: '',
  pickedDate: null,
  isFileSystemFull: false,
  isOnline: true,
  languageTags: ['en-US'],
};

function createFakeSecureStore(behavior) {
  const values = new Map();
  function assertUnlocked() {
    if (behavior.secureStoreStatus === 'locked') {
      throw new Error('User interaction is not allowed.');
    }
  }
  return {
    async getItem(key) {
      assertSecureStoreKey(key);
      assertUnlocked();
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      assertSecureStoreKey(key);
      assertStringValue(key, value);
      assertUnlocked();
      if (behavior.secureStoreStatus === 'working') values.set(key, value);
    },
    async removeItem(key) {
      assertSecureStoreKey(key);
      values.delete(key);
    },
    values,
  };
}

function createFakeScreen(calls) {
  return {
    async keepAwake(tag) {
      calls.keepAwakeTags.add(tag);
    },
    async allowSleep(tag) {
      calls.keepAwakeTags.delete(tag);
    },
    async setPrivate(isPrivate) {
      calls.privacyChanges.push(isPrivate);
    },
  };
}

/**
 * Fakes of every service. `behavior` chooses their results, and `calls` records their arguments.
 */
export function createFakeServices(storage = createFakeStorage()) {
  const behavior = { ...DEFAULT_BEHAVIOR };
  const calls = {
    emails: [],
    sharedFiles: [],
    sharedTexts: [],
    openedUrls: [],
    savedFiles: [],
    printedPages: [],
    privacyChanges: [],
    // The tags that allowSleep has not released.
    keepAwakeTags: new Set(),
    tickCount: 0,
    pickCount: 0,
    splashHideCount: 0,
  };
  const fileServices = createFakeFileServices(behavior, calls);

  function getExport(uri) {
    const file = fileServices.files.exportsByUri.get(uri);
    if (!file) throw new Error(`No export has the uri "${uri}".`);
    return file;
  }

  async function recordShare(records, record) {
    if (behavior.shareResult === 'unavailable') {
      throw new Error('Another share request is in progress.');
    }
    records.push(record);
  }

  async function composeMessage({ subject, body, attachments }) {
    if (['unavailable', 'noAccount'].includes(behavior.mailResult)) {
      throw new Error('Mail services are not available.');
    }
    calls.emails.push({
      subject,
      body,
      attachments: attachments.map(getExport),
    });
    return { status: behavior.mailResult };
  }

  async function playTick() {
    calls.tickCount += 1;
  }

  function DatePicker({ onChange, onClose }) {
    useEffect(() => {
      if (behavior.pickedDate) onChange(behavior.pickedDate);
      onClose();
    }, [onChange, onClose]);
    return null;
  }

  return {
    appInfo: { version: '1.0.0', helpUrl: 'https://help.chalkbook.example/' },
    storage,
    secureStore: createFakeSecureStore(behavior),
    crypto: {
      createId: () => randomUUID(),
      hashSha256: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    ...fileServices,
    clipboard: { readText: async () => behavior.clipboardText },
    mail: { isAvailable: async () => behavior.mailResult !== 'unavailable', composeMessage },
    sharing: {
      shareFile: async (uri, mimeType) =>
        recordShare(calls.sharedFiles, { ...getExport(uri), mimeType }),
      shareText: (text) => recordShare(calls.sharedTexts, text),
    },
    links: {
      isReachable: async () => behavior.isOnline,
      openUrl: async (url) => calls.openedUrls.push(url),
    },
    localization: { getLanguageTags: () => behavior.languageTags },
    haptics: { playTick },
    screen: createFakeScreen(calls),
    splashScreen: { hide: () => (calls.splashHideCount += 1) },
    DatePicker,
    behavior,
    calls,
  };
}
