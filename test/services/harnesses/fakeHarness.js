import { createFakeServices } from '../../support/fakeServices';

export function createFakeHarness() {
  const services = createFakeServices();
  const { behavior, calls } = services;

  return {
    services,
    setPickedFile: (name, content) => (behavior.pickedFile = { name, content }),
    setClipboardText: (text) => (behavior.clipboardText = text),
    cancelDirectoryPicker: () => (behavior.directoryResult = 'cancelled'),
    cancelPrintDialog: () => (behavior.printResult = 'cancelled'),
    removeMailApp: () => (behavior.mailResult = 'unavailable'),
    fillDisk: () => (behavior.isFileSystemFull = true),
    listSavedFiles: () => calls.savedFiles,
    getSharedFile: () => calls.sharedFiles.at(-1),
    getSharedText: () => calls.sharedTexts.at(-1),
    getPrintedHtml: () => calls.printedPages.at(-1),
    getEmail: () => calls.emails.at(-1),
  };
}
