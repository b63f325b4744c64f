import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { useAppStateListener } from '../components';
import { getMinutesBetween } from '../domain';
import { selectSettings } from '../redux';
import { useServices } from '../services';

const BACKGROUND_TIMEOUT_MINUTES = 5;

export default function useLockState() {
  const passwordEnabled = useSelector((state) => selectSettings(state).passwordEnabled);
  // 'launch', 'timeout' or null.
  const [lockReason, setLockReason] = useState('launch');
  const [isForeground, setIsForeground] = useState(true);
  const backgroundedAtRef = useRef(null);

  // Cleared here, so that turning the password on later does not lock the app at once.
  if (!passwordEnabled && lockReason) setLockReason(null);

  // React Native draws nothing while an Android app is paused, so a cover cannot hide it in Recents.
  const { screen } = useServices();
  useEffect(() => {
    screen.setPrivate(passwordEnabled);
  }, [screen, passwordEnabled]);

  useAppStateListener((appState) => {
    setIsForeground(appState === 'active');
    if (backgroundedAtRef.current === null) backgroundedAtRef.current = Date.now();
    if (appState !== 'active') return;

    const minutesAway = getMinutesBetween(backgroundedAtRef.current, Date.now());
    backgroundedAtRef.current = null;
    if (passwordEnabled && !lockReason && minutesAway >= BACKGROUND_TIMEOUT_MINUTES) {
      Keyboard.dismiss();
      setLockReason('timeout');
    }
  });

  return {
    lockReason,
    // The system shows the last frame in the app switcher, and again before a lock can draw.
    needsCover: passwordEnabled && !isForeground,
    unlock: () => setLockReason(null),
  };
}
