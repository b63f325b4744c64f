import { useDeferredValue, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

/**
 * Like useSelector, for a slow `selector` that is memoized. After a store change it returns the
 * previous result until the screen has been drawn.
 */
export default function useDeferredSelector(selector) {
  const store = useStore();
  const state = useSyncExternalStore(store.subscribe, store.getState);
  return selector(useDeferredValue(state));
}
