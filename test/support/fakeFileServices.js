import { assertFileName } from '../../dev/services/deviceConstraints';

// A plain Uint8Array, because Hermes has no Buffer and so no toString() that decodes.
const toBytes = (content) => new Uint8Array(Buffer.from(content));

function createFakeDocumentPicker(behavior, calls) {
  const cachedFiles = new Set();

  async function pickFile() {
    calls.pickCount += 1;
    if (behavior.pickedFile === 'cancelled') return null;
    if (behavior.pickedFile === 'unavailable') {
      throw new Error('Failed to read the selected document.');
    }
    const bytes = toBytes(behavior.pickedFile.content);
    const { name = 'picked-file', size = bytes.length } = behavior.pickedFile;
    const cachedFile = { name };
    cachedFiles.add(cachedFile);

    async function discard() {
      cachedFiles.delete(cachedFile);
    }
    async function readBytes() {
      if (!cachedFiles.has(cachedFile)) throw new Error(`ENOENT: "${name}" is not in the cache.`);
      await discard();
      return bytes;
    }
    return { name, size, readBytes, discard };
  }

  return { pickFile, cachedFiles };
}

/** The fakes of the services that read or write files. See createFakeServices. */
export function createFakeFileServices(behavior, calls) {
  const exportsByUri = new Map();
  const documents = new Map();

  function assertFreeSpace() {
    if (behavior.isFileSystemFull) throw new Error('ENOSPC');
  }

  function createExport(file) {
    assertFreeSpace();
    assertFileName(file.name);
    const uri = `file:///cache/${exportsByUri.size}/${file.name}`;
    exportsByUri.set(uri, file);
    return uri;
  }

  function assertPrinterAvailable() {
    if (behavior.printResult === 'unavailable') throw new Error('The page could not be rendered.');
  }

  const files = {
    writeExport: async (name, text) => createExport({ name, text }),
    async writeDocument(name, text) {
      // Phones truncate the file before they write, so a failed write leaves it incomplete.
      documents.set(name, '');
      assertFreeSpace();
      documents.set(name, text);
    },
    async readDocument(name) {
      if (!documents.has(name)) throw new Error(`ENOENT: document "${name}" does not exist.`);
      return documents.get(name);
    },
    async deleteDocument(name) {
      documents.delete(name);
    },
    listDocuments: async () => [...documents.keys(), ...behavior.foreignDocumentNames].reverse(),
    async saveToDirectory(name, mimeType, text) {
      if (behavior.directoryResult === 'cancelled') return false;
      if (behavior.directoryResult === 'readOnly') throw new Error('EROFS');
      assertFreeSpace();
      assertFileName(name);
      calls.savedFiles.push({ name, mimeType, text });
      return true;
    },
    exportsByUri,
    documents,
  };

  const printer = {
    async printHtml(html) {
      assertPrinterAvailable();
      calls.printedPages.push(html);
    },
    async writePdf(name, html) {
      assertPrinterAvailable();
      return createExport({ name, html });
    },
  };

  const viewCapture = {
    async writePicture(viewRef, { name, width, height }) {
      if (!viewRef.current) throw new Error('viewRef is not attached to a mounted view.');
      if (behavior.captureResult === 'failed') throw new Error('The view cannot be captured.');
      return createExport({ name, width, height });
    },
  };

  return { files, documentPicker: createFakeDocumentPicker(behavior, calls), printer, viewCapture };
}
