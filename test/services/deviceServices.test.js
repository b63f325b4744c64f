import './harnesses/setupNativeModules';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { deviceServices } from '../../src/services/device';
import { createDeviceHarness } from './harnesses/deviceHarness';
import { expoModules, nativeState } from './harnesses/nativeModules';

// This file covers what is particular to phones. The tests in contract/ cover the rest.

const { DatePicker, documentPicker, files, haptics, links, printer, screen, sharing, viewCapture } =
  deviceServices;
const isAndroid = Platform.OS === 'android';

let harness;
beforeEach(() => {
  harness = createDeviceHarness();
});

describe('files', () => {
  const saveBackup = (text) => files.saveToDirectory('backup.json', 'application/json', text);

  test('exports are deleted after a day', async () => {
    const oldUri = await files.writeExport('Old.csv', 'old');
    jest.setSystemTime(Date.now() + 25 * 60 * 60 * 1000);
    await files.writeExport('New.csv', 'new');
    expect(new File(oldUri).exists).toBe(false);
  });

  test('listDocuments omits directories', async () => {
    new Directory(Paths.document, 'library').create();
    expect(await files.listDocuments()).toEqual([]);
  });

  test('saveToDirectory rejects when the picker fails', async () => {
    expoModules.FileSystem.pickDirectoryAsync.mockRejectedValueOnce(new Error('In progress'));
    await expect(saveBackup('{}')).rejects.toThrow('In progress');
  });

  if (!isAndroid) {
    test('saveToDirectory numbers a file whose name exists', async () => {
      await saveBackup('first');
      await saveBackup('second');
      await saveBackup('third');
      expect(harness.listSavedFiles()).toEqual([
        { name: 'backup.json', text: 'first' },
        { name: 'backup-2.json', text: 'second' },
        { name: 'backup-3.json', text: 'third' },
      ]);
    });
  }
});

test('the document picker accepts every MIME type', async () => {
  await documentPicker.pickFile();
  expect(expoModules.ExpoDocumentPicker.getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ type: ['*/*'] }),
  );
});

test('shareFile passes the MIME type', async () => {
  await sharing.shareFile('file:///a.csv', 'text/csv');
  expect(expoModules.ExpoSharing.shareAsync).toHaveBeenCalledWith('file:///a.csv', {
    mimeType: 'text/csv',
  });
});

describe('printer', () => {
  const { print, printToFileAsync } = expoModules.ExpoPrint;

  test.each([
    ['US', 612, 792],
    ['MX', 612, 792],
    ['ES', 595, 842],
    [null, 595, 842],
  ])('in region %s, the page is %i by %i points', async (regionCode, width, height) => {
    nativeState.regionCode = regionCode;
    await printer.printHtml('<p>');
    await printer.writePdf('Awards.pdf', '<p>');
    expect(print).toHaveBeenCalledWith(expect.objectContaining({ width, height }));
    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width, height }));
  });

  test('printHtml rejects when the print job fails', async () => {
    print.mockRejectedValueOnce(new Error('Job failed'));
    await expect(printer.printHtml('<p>')).rejects.toThrow('Job failed');
  });

  test('writePdf leaves no copy outside the exports', async () => {
    await printer.writePdf('Awards.pdf', '<p>');
    const { uri } = await printToFileAsync.mock.results[0].value;
    expect(new File(uri).exists).toBe(false);
  });
});

test.each([2, 3])('at pixel ratio %i, a picture has the requested pixels', async (pixelRatio) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  const options = { name: 'Card.png', width: 1080, height: 1350 };
  const uri = await viewCapture.writePicture({ current: 1 }, options);
  expect(await new File(uri).text()).toBe('png 1080x1350');
});

describe('haptics', () => {
  const { impactAsync, performHapticsAsync } = expoModules.ExpoHaptics;
  const nativeMethod = isAndroid ? performHapticsAsync : impactAsync;

  test('playTick uses the native method that needs no permission', async () => {
    await haptics.playTick();
    expect(nativeMethod).toHaveBeenCalledWith(isAndroid ? 'context-click' : 'light');
  });

  test('playTick resolves when the native method fails', async () => {
    nativeMethod.mockRejectedValueOnce(new Error('Not supported'));
    await expect(haptics.playTick()).resolves.toBeUndefined();
  });
});

describe('screen', () => {
  test('allowSleep releases only its own tag', async () => {
    await screen.keepAwake('scoring');
    await screen.keepAwake('awards');
    await screen.allowSleep('scoring');
    expect([...nativeState.keepAwakeTags]).toEqual(['awards']);
  });

  test('allowSleep resolves when the activity is destroyed', async () => {
    expoModules.ExpoKeepAwake.deactivate.mockRejectedValueOnce(new Error('Missing activity'));
    await expect(screen.allowSleep('scoring')).resolves.toBeUndefined();
  });

  test('setPrivate(true) secures the window on Android only', async () => {
    await screen.setPrivate(true);
    expect(nativeState.isWindowSecure).toBe(isAndroid);
  });

  test('the last of two concurrent setPrivate calls applies', async () => {
    await Promise.all([screen.setPrivate(true), screen.setPrivate(false)]);
    expect(nativeState.isWindowSecure).toBe(false);
  });

  if (isAndroid) {
    test('setPrivate(true) secures the window of a recreated activity', async () => {
      await screen.setPrivate(true);
      nativeState.isWindowSecure = false;
      await screen.setPrivate(true);
      expect(nativeState.isWindowSecure).toBe(true);
    });
  }
});

describe('links', () => {
  const url = deviceServices.appInfo.helpUrl;

  test('an address that answers a HEAD request is reachable', async () => {
    global.fetch = jest.fn().mockResolvedValue({});
    expect(await links.isReachable(url)).toBe(true);
    expect(global.fetch).toHaveBeenCalledWith(url, expect.objectContaining({ method: 'HEAD' }));
  });

  test('a request that never completes is aborted after four seconds', async () => {
    global.fetch = (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    const result = links.isReachable(url);
    await jest.advanceTimersByTimeAsync(4000);
    expect(await result).toBe(false);
  });
});

test('the date picker reports the chosen date through onValueChange', () => {
  const onChange = jest.fn();
  const chosenDate = new Date(2027, 2, 14);
  render(<DatePicker value={new Date()} locale="en" onChange={onChange} onClose={jest.fn()} />);
  const nativePicker = Platform.select({
    android: DateTimePickerAndroid.open,
    ios: DateTimePicker,
  });
  nativePicker.mock.lastCall[0].onValueChange({}, chosenDate);
  expect(onChange).toHaveBeenCalledWith(chosenDate);
});
