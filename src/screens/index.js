// The screens outside the root stack. src/navigation/routes lists the others.
export { default as HomeScreen } from './HomeScreen/HomeScreen';
export { default as LockScreen } from './LockScreen';
export { default as MeetsScreen } from './MeetsScreen';
export { default as ProgressScreen } from './ProgressScreen/ProgressScreen';
export { default as RecoveryScreen } from './RecoveryScreen';
export { default as RosterScreen } from './RosterScreen/RosterScreen';
export { default as SettingsScreen } from './SettingsScreen/SettingsScreen';
