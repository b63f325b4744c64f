import { openURL } from 'expo-linking';

const REQUEST_TIMEOUT_MS = 4000;

export const links = {
  // openURL succeeds offline, and fetch has no timeout of its own on Android.
  async isReachable(url) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      await fetch(url, { method: 'HEAD', signal: controller.signal });
      return true;
    } catch {
      return false;
    } finally {
      clearTimeout(timer);
    }
  },
  openUrl: (url) => openURL(url),
};
