export { default as RootNavigator } from './RootNavigator';
export { default as StartupGate } from './StartupGate';
