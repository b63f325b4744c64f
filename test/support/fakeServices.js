import { createHash, randomUUID } from 'node:crypto';
import { useEffect } from 'react';
import { createFakeStorage } from './fakeStorage';

const DEFAULT_BEHAVIOR = {
  // 'sent', 'cancelled', 'unavailable' (no mail app) or 'noAccount' (available, but throws).
  mailResult: 'sent',
  // 'sent', 'cancelled' or 'unavailable'.
  shareResult: 'sent',
  // `{ content, size? }`, 'cancelled' or 'unavailable'.
  pickedFile: 'cancelled',
  // 'working', 'locked' (throws) or 'ignoringWrites' (as Android does on failure).
  secureStoreStatus: 'working',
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
      assertUnlocked();
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      assertUnlocked();
      if (behavior.secureStoreStatus === 'working') values.set(key, value);
    },
    removeItem: async (key) => values.delete(key),
    values,
  };
}

function createFakeFiles(behavior) {
  const exportsByUri = new Map();
  const documents = new Map();
  function assertFreeSpace() {
    if (behavior.isFileSystemFull) throw new Error('ENOSPC');
  }
  return {
    async writeExport(name, text) {
      assertFreeSpace();
      if (/[[\]|/]/.test(name)) throw new Error(`Illegal character in file name "${name}".`);
      const uri = `file:///cache/${exportsByUri.size}/${name}`;
      exportsByUri.set(uri, { name, text });
      return uri;
    },
    async writeDocument(name, text) {
      assertFreeSpace();
      documents.set(name, text);
    },
    readDocument: async (name) => Buffer.from(documents.get(name)),
    deleteDocument: async (name) => documents.delete(name),
    exportsByUri,
    documents,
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
    pickCount: 0,
    splashHideCount: 0,
  };
  const files = createFakeFiles(behavior);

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
      attachments: attachments.map((uri) => files.exportsByUri.get(uri)),
    });
    return { status: behavior.mailResult };
  }

  async function pickFile() {
    calls.pickCount += 1;
    if (behavior.pickedFile === 'cancelled') return null;
    if (behavior.pickedFile === 'unavailable') {
      throw new Error('Failed to read the selected document.');
    }
    const bytes = Buffer.from(behavior.pickedFile.content);
    return { size: behavior.pickedFile.size ?? bytes.length, readBytes: async () => bytes };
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
    files,
    documentPicker: { pickFile },
    mail: { isAvailable: async () => behavior.mailResult !== 'unavailable', composeMessage },
    sharing: {
      shareFile: (uri) => recordShare(calls.sharedFiles, files.exportsByUri.get(uri)),
      shareText: (text) => recordShare(calls.sharedTexts, text),
    },
    links: {
      isReachable: async () => behavior.isOnline,
      openUrl: async (url) => calls.openedUrls.push(url),
    },
    localization: { getLanguageTags: () => behavior.languageTags },
    splashScreen: { hide: () => (calls.splashHideCount += 1) },
    DatePicker,
    behavior,
    calls,
  };
}
