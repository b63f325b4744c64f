import { use, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import IsPreloadedContext from './IsPreloadedContext';

// Longer than the pause between two keys, so that a total is spoken once per score.
const LIVE_DEBOUNCE_MS = 700;

/**
 * Has the screen reader speak `text` when it appears. Later changes to it, such as a countdown,
 * are not spoken. Set `isLive` for the text of an `aria-live` view: Android speaks each change to
 * that by itself, and this does the same on iOS, which has no live regions.
 */
export default function useAnnouncement(text, { isLive = false } = {}) {
  const message = text && !use(IsPreloadedContext) ? text : null;
  const hasAlert = !isLive && Boolean(message);
  const announceAlert = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(message));

  useEffect(() => {
    if (hasAlert) announceAlert();
  }, [hasAlert]);

  useEffect(() => {
    if (!isLive || !message || Platform.OS !== 'ios') return undefined;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
      LIVE_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [isLive, message]);
}
