import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { IsPreloadedContext } from '../components';
import { DISCARD_PRELOADED_ROUTES } from './extendStackRouter';

// A screen that has not opened by then was preloaded by a touch that became a scroll.
const PRELOAD_TIMEOUT_MS = 1000;

/** Provides `isPreloaded` to a screen, and discards the screen if that stays true. */
export default function PreloadProvider({ isPreloaded, children }) {
  // The screen's own `navigation` cannot dispatch while it is preloaded.
  const navigationContainer = useContext(NavigationContainerRefContext);

  useEffect(() => {
    if (!isPreloaded) return undefined;
    const timer = setTimeout(
      () => navigationContainer.dispatch({ type: DISCARD_PRELOADED_ROUTES }),
      PRELOAD_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [isPreloaded, navigationContainer]);

  return <IsPreloadedContext value={isPreloaded}>{children}</IsPreloadedContext>;
}
