import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync } from 'expo-clipboard';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { hide } from 'expo-splash-screen';
import { Share } from 'react-native';
import appConfig from '../../../app.json';
import DatePicker from './DatePicker';
import { documentPicker, files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { printer } from './printer';
import { screen } from './screen';
import { viewCapture } from './viewCapture';

export const deviceServices = {
  appInfo: { version: appConfig.expo.version, helpUrl: appConfig.expo.extra.helpUrl },
  storage: AsyncStorage,
  secureStore: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
  crypto: {
    createId: randomUUID,
    hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  },
  files,
  documentPicker,
  clipboard: { readText: () => getStringAsync() },
  mail: { isAvailable: isAvailableAsync, composeMessage: composeAsync },
  sharing: {
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    // expo-sharing sends only files, so text would arrive as an attachment.
    shareText: (text) => Share.share({ message: text }),
  },
  printer,
  viewCapture,
  links,
  localization: { getLanguageTags: () => getLocales().map((locale) => locale.languageTag) },
  haptics,
  screen,
  splashScreen: { hide },
  DatePicker,
};
