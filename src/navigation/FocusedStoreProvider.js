import { useEffect, useState } from 'react';
import { Provider, useStore } from 'react-redux';
import useLatestCallback from 'use-latest-callback';

/** A view of `store` whose state is not updated while `isFocused()` is false. */
function createFocusedStore(store, isFocused) {
  const listeners = new Set();
  let state = store.getState();
  return {
    ...store,
    getState() {
      if (state !== store.getState() && isFocused()) state = store.getState();
      return state;
    },
    subscribe(listener) {
      const unsubscribeFromStore = store.subscribe(() => isFocused() && listener());
      listeners.add(listener);
      return () => {
        unsubscribeFromStore();
        listeners.delete(listener);
      };
    },
    notifyListeners: () => listeners.forEach((listener) => listener()),
  };
}

/**
 * Hidden screens stay mounted, and would otherwise run their selectors and render at every save.
 * They catch up when they are focused again.
 */
export default function FocusedStoreProvider({ navigation, children }) {
  const store = useStore();
  // A preloaded screen receives another `navigation` when it opens.
  const isFocused = useLatestCallback(navigation.isFocused);
  const [focusedStore] = useState(() => createFocusedStore(store, isFocused));

  useEffect(
    () => navigation.addListener('focus', focusedStore.notifyListeners),
    [navigation, focusedStore],
  );

  return <Provider store={focusedStore}>{children}</Provider>;
}
