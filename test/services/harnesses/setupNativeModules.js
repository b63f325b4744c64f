import { NativeModules } from 'react-native';
import { asyncStorageModule, expoModules, viewShotModule } from './nativeModules';

// Each library looks its native module up on import, so import this file before any of them.

// The date picker is a native view, so its whole library is mocked.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

NativeModules.RNCAsyncStorage = asyncStorageModule;
Object.assign(NativeModules.RNViewShot, viewShotModule);

const expoModulesCore = jest.requireMock('expo-modules-core');
const findDefaultMock = expoModulesCore.requireOptionalNativeModule;

function findModule(name) {
  const defaultMock = findDefaultMock(name);
  return name in expoModules ? { ...defaultMock, ...expoModules[name] } : defaultMock;
}

expoModulesCore.requireNativeModule = findModule;
expoModulesCore.requireOptionalNativeModule = findModule;
