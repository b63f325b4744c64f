import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

const playPlatformTick = Platform.select({
  // impactAsync needs the VIBRATE permission on Android. Context_Click exists at every API level.
  android: () => performAndroidHapticsAsync(AndroidHaptics.Context_Click),
  ios: () => impactAsync(ImpactFeedbackStyle.Light),
});

export const haptics = {
  // A failed tick must not fail the save that it confirms.
  playTick: () => playPlatformTick().catch(() => {}),
};
