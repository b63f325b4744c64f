import { useRef } from 'react';
import { useStore } from 'react-redux';
import { selectDraftEditCount } from '../../redux';
import useStableNavigation from './useStableNavigation';

export const DOUBLE_TAP_INTERVAL_MS = 333;

/**
 * `isDoubleTap()` is true while the screen is closing, and just after `recordTap()` unless a score
 * has been typed since. A button that stays on screen, such as Next, calls `recordTap`.
 */
export default function useDoubleTapGuard() {
  const store = useStore();
  const navigation = useStableNavigation();
  const lastTapRef = useRef({ timestamp: 0 });

  function recordTap() {
    lastTapRef.current = {
      timestamp: Date.now(),
      editCount: selectDraftEditCount(store.getState()),
    };
  }

  function isDoubleTap() {
    if (!navigation.isFocused()) return true;
    const { timestamp, editCount } = lastTapRef.current;
    const hasTypedSince = editCount !== selectDraftEditCount(store.getState());
    return !hasTypedSince && Math.abs(Date.now() - timestamp) < DOUBLE_TAP_INTERVAL_MS;
  }

  return { recordTap, isDoubleTap };
}
