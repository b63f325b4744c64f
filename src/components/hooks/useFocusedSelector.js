import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

/**
 * Like useSelector, but does not run `selector` for changes that happen while another screen covers
 * this one. `selector` must be memoized or return a primitive.
 */
export default function useFocusedSelector(selector) {
  const store = useStore();
  const navigation = useNavigation();

  function subscribeWhileFocused(listener) {
    const unsubscribeFromStore = store.subscribe(() => {
      if (navigation.isFocused()) listener();
    });
    const unsubscribeFromFocus = navigation.addListener('focus', listener);
    return () => {
      unsubscribeFromStore();
      unsubscribeFromFocus();
    };
  }

  return useSyncExternalStore(subscribeWhileFocused, () => selector(store.getState()));
}
