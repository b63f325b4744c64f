import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` when it appears, since iOS has no live regions. Later
 * changes to it, such as a countdown, are not spoken.
 */
export default function useAnnouncement(message) {
  const hasMessage = Boolean(message);
  const announceMessage = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(message));

  useEffect(() => {
    if (hasMessage) announceMessage();
  }, [hasMessage]);
}
