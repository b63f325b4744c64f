import { createExport } from './exportFiles';
import { showOutgoingItem } from './outbox';
import { documentStorage } from './storage';

async function readDocument(name) {
  const [[, text]] = await documentStorage.multiGet([name]);
  if (text === null) throw new Error(`ENOENT: document "${name}" does not exist.`);
  return text;
}

async function saveToDirectory(name, _mimeType, text) {
  const isConfirmed = await showOutgoingItem({
    title: 'Directory picker',
    subject: name,
    confirmLabel: 'Save',
  });
  if (!isConfirmed) return false;
  const link = document.createElement('a');
  link.href = createExport(name, text);
  link.download = name;
  link.click();
  return true;
}

export const files = {
  writeExport: async (name, text) => createExport(name, text),
  writeDocument: documentStorage.setItem,
  readDocument,
  deleteDocument: documentStorage.removeItem,
  listDocuments: documentStorage.getAllKeys,
  saveToDirectory,
};

/** As on a phone, the file cannot be read after the first readBytes() or after discard(). */
function createPickedFile(file) {
  let isDiscarded = false;
  async function discard() {
    isDiscarded = true;
  }
  async function readBytes() {
    if (isDiscarded) throw new Error(`ENOENT: picked file "${file.name}" was discarded.`);
    await discard();
    return new Uint8Array(await file.arrayBuffer());
  }
  return { name: file.name, size: file.size, readBytes, discard };
}

export const documentPicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => resolve(input.files[0] ? createPickedFile(input.files[0]) : null);
      input.click();
    }),
};
