import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { deviceServices } from '../../src/services/device';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { DatePicker, documentPicker, files, links, sharing } = deviceServices;

describe('files', () => {
  test('an export does not overwrite an earlier one of the same name', async () => {
    const firstUri = await files.writeExport('Results.csv', 'first family');
    await files.writeExport('Results.csv', 'second family');
    expect(await new File(firstUri).text()).toBe('first family');
  });

  test('exports are deleted after a day', async () => {
    const oldUri = await files.writeExport('Old.csv', 'old');
    jest.setSystemTime(Date.now() + 25 * 60 * 60 * 1000);
    await files.writeExport('New.csv', 'new');
    expect(new File(oldUri).exists).toBe(false);
  });

  test('a document is read back as bytes', async () => {
    await files.writeDocument('copy.json', '{}');
    expect([...(await files.readDocument('copy.json'))]).toEqual([123, 125]);
  });
});

describe('documentPicker', () => {
  test('accepts every type and resolves to null when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await documentPicker.pickFile()).toBeNull();
    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  });

  test('measures the file itself, because the picker’s size can be null', async () => {
    const file = new File(Paths.cache, 'picked.csv');
    file.write('12345');
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: file.uri, size: null }],
    });
    expect((await documentPicker.pickFile()).size).toBe(5);
  });
});

describe('sharing', () => {
  test('text goes through React Native’s Share', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await sharing.shareText('Vault 9.500');
    expect(share).toHaveBeenCalledWith({ message: 'Vault 9.500' });
  });

  test('a file goes through expo-sharing with its type', async () => {
    await sharing.shareFile('file:///a.csv', 'text/csv');
    expect(shareAsync).toHaveBeenCalledWith('file:///a.csv', { mimeType: 'text/csv' });
  });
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
