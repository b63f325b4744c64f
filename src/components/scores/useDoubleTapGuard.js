import { useRef } from 'react';
import { useStore } from 'react-redux';
import { selectDrafts } from '../../redux';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Detects the second tap on a button that advances, which would otherwise skip a gymnast. */
export default function useDoubleTapGuard() {
  const store = useStore();
  const lastTapRef = useRef({ timestamp: 0 });

  function recordTap() {
    lastTapRef.current = { timestamp: Date.now(), drafts: selectDrafts(store.getState()) };
  }

  function isDoubleTap() {
    const { timestamp, drafts } = lastTapRef.current;
    const hasTypedSince = drafts !== selectDrafts(store.getState());
    return !hasTypedSince && Math.abs(Date.now() - timestamp) < DOUBLE_TAP_INTERVAL_MS;
  }

  return { recordTap, isDoubleTap };
}
