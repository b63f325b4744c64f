import { DateTime } from 'luxon';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getToday } from '../../domain';

// All components share one timer and one AppState subscription.
const listeners = new Set();
let midnightTimer;
let appStateSubscription;

function scheduleMidnightUpdate() {
  const nextMidnight = DateTime.now().plus({ days: 1 }).startOf('day');
  clearTimeout(midnightTimer);
  midnightTimer = setTimeout(notifyListeners, nextMidnight.diffNow().toMillis());
}

function notifyListeners() {
  scheduleMidnightUpdate();
  for (const listener of listeners) listener();
}

function subscribeToDate(listener) {
  if (listeners.size === 0) {
    scheduleMidnightUpdate();
    // Timers pause in the background, where the time zone can also change.
    appStateSubscription = AppState.addEventListener('change', notifyListeners);
  }
  listeners.add(listener);

  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearTimeout(midnightTimer);
    appStateSubscription.remove();
  };
}

/** Today's ISO date, which changes at midnight. React Compiler would cache a getToday() call. */
export default function useToday() {
  return useSyncExternalStore(subscribeToDate, getToday);
}
