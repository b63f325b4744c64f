// The mocks that these two libraries ship for Jest.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native has these globals, but its Jest preset does not.
global.requestIdleCallback = (callback) => setTimeout(callback);
global.cancelIdleCallback = (callbackId) => clearTimeout(callbackId);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) });
});

// @react-navigation/stack reads this deprecated API on import, which warns in every test file.
const logWarning = console.warn;
console.warn = (message, ...args) => {
  if (!/^InteractionManager has been deprecated/.test(message)) logWarning(message, ...args);
};
