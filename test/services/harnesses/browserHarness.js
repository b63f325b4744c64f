import 'fake-indexeddb/auto';
import './setupNativeModules';
import { randomUUID } from 'node:crypto';
import { browserServices } from '../../../dev/services';
import { getExport } from '../../../dev/services/exportFiles';
import { getOpenItem, subscribeToOutbox } from '../../../dev/services/outbox';
import { clearAllStorage } from '../../../dev/services/storage';

// Metro resolves this import to the page's address.
jest.mock('../../../site/index.html', () => '/index.html');

const readExport = ({ name, content }) => ({ name, text: content });

let browserState;

// Closes each sheet as it opens.
subscribeToOutbox(() => {
  const item = getOpenItem();
  if (!item) return;
  browserState.lastItem = item;
  item.onClose(browserState.confirmsSheets);
});

const ELEMENT_PROTOTYPES = {
  input: {
    click() {
      this.files = browserState.pickedFiles;
      if (this.files.length > 0) this.onchange();
      else this.oncancel();
    },
  },
  a: {
    click() {
      browserState.downloads.push({ name: this.download, text: getExport(this.href).content });
    },
  },
};

/** Stubs the few browser globals that the stand-ins use. test/e2e runs them in a real browser. */
function stubBrowserGlobals() {
  global.location = { search: '' };
  global.document = { createElement: (tagName) => Object.create(ELEMENT_PROTOTYPES[tagName]) };
  global.navigator = {
    languages: ['en-US'],
    clipboard: { readText: async () => browserState.clipboardText },
  };
  jest.spyOn(URL, 'createObjectURL').mockImplementation(() => `blob:${randomUUID()}`);
}

export async function createBrowserHarness() {
  browserState = { pickedFiles: [], downloads: [], clipboardText: '', confirmsSheets: true };
  stubBrowserGlobals();
  await clearAllStorage();

  return {
    services: browserServices,
    setPickedFile(name, text) {
      const bytes = Buffer.from(text);
      browserState.pickedFiles = [{ name, size: bytes.length, arrayBuffer: async () => bytes }];
    },
    setClipboardText: (text) => (browserState.clipboardText = text),
    cancelDirectoryPicker: () => (browserState.confirmsSheets = false),
    cancelPrintDialog: () => (browserState.confirmsSheets = false),
    removeMailApp: () => (global.location.search = '?noMailApp'),
    fillDisk: () => (global.location.search = '?diskFull'),
    listSavedFiles: () => browserState.downloads,
    getSharedFile: () => readExport(browserState.lastItem.files[0]),
    getSharedText: () => browserState.lastItem.body,
    getPrintedHtml: () => browserState.lastItem.html,
    getEmail() {
      const { subject, body, files } = browserState.lastItem;
      return { subject, body, attachments: files.map(readExport) };
    },
  };
}
