import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectLoadStatus } from '../redux';
import { RecoveryScreen } from '../screens';
import { useServices } from '../services';
import { FONT_ASSETS } from '../theme';
import LockGate from './LockGate';

/**
 * Keeps the splash screen up until the fonts and the stored state have loaded. The lock comes before
 * both the app and its recovery screen.
 */
export default function StartupGate({ onRetry, children }) {
  const { splashScreen } = useServices();
  const loadStatus = useSelector(selectLoadStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = loadStatus === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) splashScreen.hide();
  }, [isLoading, splashScreen]);

  if (isLoading) return null;
  return (
    <LockGate>{loadStatus === 'failed' ? <RecoveryScreen onRetry={onRetry} /> : children}</LockGate>
  );
}
