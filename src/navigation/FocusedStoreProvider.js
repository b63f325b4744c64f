import { useState } from 'react';
import { Provider, useStore } from 'react-redux';

/** A view of `store` that stands still while the screen of `navigation` is not focused. */
function createFocusedStore(store, navigation) {
  let state = store.getState();
  return {
    ...store,
    getState() {
      if (state !== store.getState() && navigation.isFocused()) state = store.getState();
      return state;
    },
    subscribe(listener) {
      const unsubscribeFromStore = store.subscribe(() => navigation.isFocused() && listener());
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
  };
}

function FocusedStoreProvider({ navigation, children }) {
  const store = useStore();
  const [focusedStore] = useState(() => createFocusedStore(store, navigation));
  return <Provider store={focusedStore}>{children}</Provider>;
}

/**
 * A navigator's `screenLayout`. Hidden screens stay mounted, and would otherwise run their selectors
 * and render at every save. They catch up when they are focused again.
 */
export const renderScreenLayout = ({ navigation, children }) => (
  <FocusedStoreProvider navigation={navigation}>{children}</FocusedStoreProvider>
);
