import { describeImplementations } from '../harnesses';

describeImplementations((harness) => {
  let files;
  let documentPicker;
  beforeEach(() => {
    ({ files, documentPicker } = harness.services);
  });

  describe('documents', () => {
    test('readDocument returns the last text written', async () => {
      await files.writeDocument('copy.json', 'longer text');
      await files.writeDocument('copy.json', 'ñ');
      expect(await files.readDocument('copy.json')).toBe('ñ');
    });

    test('readDocument rejects after deleteDocument', async () => {
      await files.writeDocument('copy.json', '{}');
      await files.deleteDocument('copy.json');
      await expect(files.readDocument('copy.json')).rejects.toThrow();
    });

    test('deleteDocument accepts a missing document', async () => {
      await expect(files.deleteDocument('missing.json')).resolves.toBeUndefined();
    });

    test('listDocuments names the documents and no export', async () => {
      await files.writeDocument('b.json', '{}');
      await files.writeDocument('año 1.json', '{}');
      await files.writeExport('export.json', '{}');
      const names = (await files.listDocuments()).filter((name) => name.endsWith('.json'));
      expect(names.sort()).toEqual(['año 1.json', 'b.json']);
    });

    test('writeDocument rejects on a full disk', async () => {
      harness.fillDisk();
      await expect(files.writeDocument('copy.json', '{}')).rejects.toThrow('ENOSPC');
    });
  });

  describe('writeExport', () => {
    test('does not overwrite an earlier export of the same name', async () => {
      const firstUri = await files.writeExport('Results.csv', 'first family');
      await files.writeExport('Results.csv', 'second family');
      await harness.services.sharing.shareFile(firstUri, 'text/csv');
      expect(harness.getSharedFile()).toMatchObject({ name: 'Results.csv', text: 'first family' });
    });

    test('rejects a slash in name', async () => {
      await expect(files.writeExport('Level 3/4.csv', '')).rejects.toThrow();
    });

    test('rejects on a full disk', async () => {
      harness.fillDisk();
      await expect(files.writeExport('Results.csv', '')).rejects.toThrow('ENOSPC');
    });
  });

  describe('saveToDirectory', () => {
    const saveBackup = () => files.saveToDirectory('backup.json', 'application/json', '{}');

    test('writes the file and returns true', async () => {
      expect(await saveBackup()).toBe(true);
      expect(harness.listSavedFiles()).toMatchObject([{ name: 'backup.json', text: '{}' }]);
    });

    test('writes nothing and returns false when cancelled', async () => {
      harness.cancelDirectoryPicker();
      expect(await saveBackup()).toBe(false);
      expect(harness.listSavedFiles()).toEqual([]);
    });

    test('rejects and leaves no file on a full disk', async () => {
      harness.fillDisk();
      await expect(saveBackup()).rejects.toThrow('ENOSPC');
      expect(harness.listSavedFiles()).toEqual([]);
    });
  });

  describe('pickFile', () => {
    function pickRoster() {
      harness.setPickedFile('roster.csv', 'ñ');
      return documentPicker.pickFile();
    }

    test('returns null when cancelled', async () => {
      expect(await documentPicker.pickFile()).toBeNull();
    });

    test('returns the name and the size in bytes', async () => {
      expect(await pickRoster()).toMatchObject({ name: 'roster.csv', size: 2 });
    });

    test('readBytes returns a plain Uint8Array', async () => {
      const file = await pickRoster();
      expect(await file.readBytes()).toStrictEqual(new Uint8Array([0xc3, 0xb1]));
    });

    test.each(['readBytes', 'discard'])('%s deletes the cached copy', async (method) => {
      const file = await pickRoster();
      await file[method]();
      await expect(file.readBytes()).rejects.toThrow();
    });

    test('discard resolves after readBytes', async () => {
      const file = await pickRoster();
      await file.readBytes();
      await expect(file.discard()).resolves.toBeUndefined();
    });
  });
});
