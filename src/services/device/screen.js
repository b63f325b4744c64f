import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

// These calls reject on Android once the activity is destroyed, when no window is left to update.
const ignoreMissingActivity = () => {};

async function setPrivate(isPrivate) {
  // iOS keeps rendering while the app is inactive, so the lock covers the app switcher's snapshot.
  if (Platform.OS !== 'android') return;
  // The library skips a repeated prevent call, but a recreated activity has lost FLAG_SECURE. The
  // allow call resets that. Both are queued together, so that a later call cannot run between them.
  const requests = [allowScreenCaptureAsync()];
  if (isPrivate) requests.push(preventScreenCaptureAsync());
  await Promise.all(requests).catch(ignoreMissingActivity);
}

export const screen = {
  keepAwake: (tag) => activateKeepAwakeAsync(tag).catch(ignoreMissingActivity),
  allowSleep: (tag) => deactivateKeepAwake(tag).catch(ignoreMissingActivity),
  setPrivate,
};
