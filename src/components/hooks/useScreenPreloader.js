import { useNavigation } from '@react-navigation/native';
import { useCardAnimation } from '@react-navigation/stack';
import useLatestCallback from 'use-latest-callback';

/** Returns a stable `preloadScreen(routeName, params)`, for a control's `onPreload`. */
export default function useScreenPreloader() {
  const navigation = useNavigation();
  const hasCardAbove = Boolean(useCardAnimation().next);

  return useLatestCallback((routeName, params) => {
    // The stack would reorder a card that is still closing, and then detach the visible screen.
    if (!hasCardAbove) navigation.preload(routeName, params);
  });
}
