import { createHash, randomUUID } from 'node:crypto';
import { PixelRatio, Platform } from 'react-native';

// Mocks of the Kotlin and Swift side only. The libraries' JavaScript runs unchanged on top of them.

const createDefaultState = () => ({
  storedValues: new Map(),
  secureValues: new Map(),
  keepAwakeTags: new Set(),
  isWindowSecure: false,
  isDiskFull: false,
  hasMailApp: true,
  isPrintCancelled: false,
  clipboardText: '',
  regionCode: 'US',
  pickedAsset: null,
  pickedDirectoryUri: null,
});

export const nativeState = createDefaultState();

export const resetNativeState = () => Object.assign(nativeState, createDefaultState());

const createCodedError = (code) => Object.assign(new Error(code), { code });

export const expoModules = {
  ExpoClipboard: { getStringAsync: async () => nativeState.clipboardText },
  ExpoCrypto: {
    randomUUID: () => randomUUID(),
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  },
  ExpoDocumentPicker: {
    getDocumentAsync: jest.fn(async () => ({
      canceled: !nativeState.pickedAsset,
      assets: nativeState.pickedAsset && [nativeState.pickedAsset],
    })),
  },
  ExpoHaptics: { impactAsync: jest.fn(), performHapticsAsync: jest.fn() },
  ExpoKeepAwake: {
    activate: async (tag) => nativeState.keepAwakeTags.add(tag),
    deactivate: jest.fn(async (tag) => nativeState.keepAwakeTags.delete(tag)),
  },
  ExpoLocalization: {
    getLocales: () => [{ languageTag: 'en-US', regionCode: nativeState.regionCode }],
  },
  ExpoMailComposer: {
    isAvailableAsync: async () => nativeState.hasMailApp,
    composeAsync: jest.fn(async () => {
      if (!nativeState.hasMailApp) throw new Error('Mail services are not available.');
      return { status: 'sent' };
    }),
  },
  ExpoPrint: {
    print: jest.fn(async () => {
      if (nativeState.isPrintCancelled && Platform.OS === 'ios') {
        throw createCodedError('ERR_PRINT_INCOMPLETE');
      }
    }),
    // The HTML stands for the rendered PDF.
    printToFileAsync: jest.fn(async ({ html }) => {
      const { File, Paths } = require('expo-file-system');
      const file = new File(Paths.cache, `${randomUUID()}.pdf`);
      file.write(html);
      return { uri: file.uri };
    }),
  },
  ExpoScreenCapture: {
    preventScreenCapture: async () => (nativeState.isWindowSecure = true),
    allowScreenCapture: async () => (nativeState.isWindowSecure = false),
  },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => nativeState.secureValues.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => nativeState.secureValues.set(key, value),
    deleteValueWithKeyAsync: async (key) => nativeState.secureValues.delete(key),
  },
  ExpoSharing: { shareAsync: jest.fn() },
  // The rest of this module is the in-memory mock that expo-file-system ships.
  FileSystem: {
    pickDirectoryAsync: jest.fn(async () => {
      if (nativeState.pickedDirectoryUri) return { uri: nativeState.pickedDirectoryUri };
      throw createCodedError(
        Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED',
      );
    }),
  },
};

export const asyncStorageModule = {
  multiGet(keys, callback) {
    const pairs = keys.map((key) => [key, nativeState.storedValues.get(key) ?? null]);
    callback(null, pairs);
  },
  multiSet(pairs, callback) {
    for (const [key, value] of pairs) nativeState.storedValues.set(key, value);
    callback(null);
  },
  multiRemove(keys, callback) {
    for (const key of keys) nativeState.storedValues.delete(key);
    callback(null);
  },
  getAllKeys: (callback) => callback(null, [...nativeState.storedValues.keys()]),
};

export const viewShotModule = {
  // The text "png 1080x1350" stands for a picture of that format and size in pixels.
  async captureRef(_viewTag, { format, width, height }) {
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    return Buffer.from(`${format} ${width * scale}x${height * scale}`).toString('base64');
  },
};
