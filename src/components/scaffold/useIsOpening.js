import { use, useEffect, useState } from 'react';
import { DOUBLE_TAP_INTERVAL_MS } from '../hooks';
import { IsPreloadedContext } from '../ui';

/** True for as long as a touch could be the second tap on the button that opened the screen. */
export default function useIsOpening() {
  const isPreloaded = use(IsPreloadedContext);
  const [isOpening, setIsOpening] = useState(true);

  useEffect(() => {
    if (isPreloaded) return undefined;
    const timer = setTimeout(() => setIsOpening(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isPreloaded]);

  return isOpening;
}
