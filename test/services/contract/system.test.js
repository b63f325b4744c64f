import '../harnesses/setupNativeModules';
import { deviceServices } from '../../../src/services/device';
import { describeImplementations } from '../harnesses';

const HTML = '<h1>Awards</h1>';
const PICTURE_OPTIONS = { name: 'Ana Núñez.png', width: 1080, height: 1350 };

const listMembers = (services) =>
  Object.entries(services).flatMap(([serviceName, service]) => [
    serviceName,
    ...Object.keys(service).map((memberName) => `${serviceName}.${memberName}`),
  ]);

describeImplementations((harness) => {
  let services;
  beforeEach(() => {
    ({ services } = harness);
  });

  describe('mail', () => {
    const email = { subject: 'Results', body: 'Attached.', attachments: [] };

    test('composeMessage passes the subject, body and attachments', async () => {
      const uri = await services.files.writeExport('Results.csv', '9.5');
      await services.mail.composeMessage({ ...email, attachments: [uri] });
      expect(harness.getEmail()).toEqual({
        ...email,
        attachments: [{ name: 'Results.csv', text: '9.5' }],
      });
    });

    test('isAvailable returns whether there is a mail app', async () => {
      expect(await services.mail.isAvailable()).toBe(true);
      harness.removeMailApp();
      expect(await services.mail.isAvailable()).toBe(false);
    });

    test('composeMessage rejects without a mail app', async () => {
      harness.removeMailApp();
      await expect(services.mail.composeMessage(email)).rejects.toThrow(/mail/i);
    });
  });

  test('shareText passes the text', async () => {
    await services.sharing.shareText('Vault 9.500');
    expect(harness.getSharedText()).toBe('Vault 9.500');
  });

  describe('printer', () => {
    test('printHtml passes the page', async () => {
      await services.printer.printHtml(HTML);
      expect(harness.getPrintedHtml()).toBe(HTML);
    });

    test('printHtml resolves when cancelled', async () => {
      harness.cancelPrintDialog();
      await expect(services.printer.printHtml(HTML)).resolves.toBeUndefined();
    });

    test('writePdf returns an export with the given name', async () => {
      const uri = await services.printer.writePdf('Premios año 1.pdf', HTML);
      await services.sharing.shareFile(uri, 'application/pdf');
      expect(harness.getSharedFile().name).toBe('Premios año 1.pdf');
    });

    test('writePdf rejects on a full disk', async () => {
      harness.fillDisk();
      await expect(services.printer.writePdf('Awards.pdf', HTML)).rejects.toThrow('ENOSPC');
    });
  });

  describe('writePicture', () => {
    const writePicture = (viewTag) =>
      services.viewCapture.writePicture({ current: viewTag }, PICTURE_OPTIONS);

    test('returns an export with the given name', async () => {
      await services.sharing.shareFile(await writePicture(1), 'image/png');
      expect(harness.getSharedFile().name).toBe('Ana Núñez.png');
    });

    test('rejects when the view is not mounted', async () => {
      await expect(writePicture(null)).rejects.toThrow();
    });

    test('rejects on a full disk', async () => {
      harness.fillDisk();
      await expect(writePicture(1)).rejects.toThrow('ENOSPC');
    });
  });

  test.each(['', 'Ana\t9.5\n'])('readText returns the clipboard text %j', async (text) => {
    harness.setClipboardText(text);
    expect(await services.clipboard.readText()).toBe(text);
  });

  test('createId returns a new UUID each time', () => {
    const id = services.crypto.createId();
    expect(id).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
    expect(services.crypto.createId()).not.toBe(id);
  });

  test('hashSha256 returns the hex digest', async () => {
    expect(await services.crypto.hashSha256('abc')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('getLanguageTags returns the preferred languages', () => {
    expect(services.localization.getLanguageTags()).toEqual(['en-US']);
  });

  test.each([
    ['haptics', 'playTick', undefined],
    ['screen', 'keepAwake', 'scoring'],
    ['screen', 'allowSleep', 'unknown tag'],
    ['screen', 'setPrivate', true],
  ])('%s.%s(%p) resolves to undefined', async (serviceName, methodName, argument) => {
    await expect(services[serviceName][methodName](argument)).resolves.toBeUndefined();
  });

  test('has every member of the device services', () => {
    // AsyncStorage has more methods than the contract includes. storage.test.js covers those.
    const { storage, ...otherServices } = deviceServices;
    expect(listMembers(services)).toEqual(expect.arrayContaining(listMembers(otherServices)));
  });
});
